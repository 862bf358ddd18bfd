import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import createHostingApp, { ALLOWED, buildUser } from '../support/hostingApp';
import { pressButton, typeText } from '../support/interactions';

const renderManage = async (options) => {
  const app = createHostingApp(options);
  await app.render('events/event-1/manage');
  return app;
};

describe('ManageEvent', () => {
  const request = {
    user: buildUser('Erin'),
    state: 'requested',
    paidMinor: 0,
    actions: { approve: { allowed: false, reason: 'This event is full.' }, decline: ALLOWED, remove: ALLOWED },
  };

  it('should show the takings', async () => {
    await renderManage();

    expect(await screen.findByText('$190.00')).toBeOnTheScreen();
  });

  it('should say why a request cannot be approved', async () => {
    await renderManage({ golfers: [request] });

    expect(await screen.findByRole('button', { name: 'Approve Erin' })).toBeDisabled();
    expect(screen.getByText('This event is full.')).toBeOnTheScreen();
  });

  it('should decline a request', async () => {
    const app = await renderManage({ golfers: [request] });

    await pressButton('Decline Erin');

    await waitFor(() => expect(app.getBodies('POST /events/event-1/attendees/erin/decline')).toHaveLength(1));
  });

  it('should suggest a next step when Find a fourth finds nobody', async () => {
    const app = await renderManage();
    app.endpoints.setResponse('POST /events/event-1/find-players', { alertedCount: 0 });

    await pressButton('Alert nearby golfers');

    expect(await screen.findByText(/Invite friends, or try again later/)).toBeOnTheScreen();
  });

  it('should keep a draft announcement when its sheet is closed', async () => {
    await renderManage();
    await pressButton('Announce');
    await typeText('Announcement', 'Frost delay.');

    await pressButton('Close');
    await pressButton('Announce');

    expect(await screen.findByDisplayValue('Frost delay.')).toBeOnTheScreen();
  });

  it.each([['Frost delay.', 1], ['Frost delay until 9.', 2]])('should resend a timed-out announcement as "%s" using %s ids', async (text, idCount) => {
    const route = 'POST /events/event-1/announcements';
    const app = await renderManage();
    app.endpoints.setTimeoutError(route);
    await pressButton('Announce');
    await typeText('Announcement', 'Frost delay.');
    await pressButton('Send announcement');
    await screen.findByRole('button', { name: 'Retry' });
    await screen.findByRole('button', { name: 'Send announcement', disabled: false });

    await typeText('Announcement', text);
    await pressButton('Send announcement');

    await waitFor(() => expect(app.getBodies(route)).toHaveLength(2));
    expect(new Set(app.getBodies(route).map(({ id }) => id)).size).toBe(idCount);
  });
});

describe('InviteSheet', () => {
  const openInviteSheet = async (invitees) => {
    const app = await renderManage();
    app.endpoints.setResponse('GET /events/event-1/invitees', createPage('invitees', invitees));
    await pressButton('Invite friends');
    return app;
  };

  it('should invite every checked connection in one request', async () => {
    const app = await openInviteSheet(['Ann', 'Bea', 'Cal'].map((name) => (
      { user: buildUser(name), inviteStatus: 'available', canInvite: true }
    )));
    await fireEventAsync.press(await screen.findByText('Ann'));
    await fireEventAsync.press(screen.getByText('Cal'));

    await pressButton('Send 2 invites');

    await waitFor(() => expect(app.getBodies('POST /events/event-1/invites')).toEqual([{ toUserIds: ['ann', 'cal'] }]));
  });

  it('should mark a connection who is outside the limits', async () => {
    await openInviteSheet([{ user: buildUser('Ann'), inviteStatus: 'outside_limits', canInvite: true }]);

    expect(await screen.findByText(/Outside the handicap limits/)).toBeOnTheScreen();
  });

  it('should share the profile link when there are no connections', async () => {
    const app = await openInviteSheet([]);

    await pressButton('Share my profile');

    expect(app.device.share.shareText).toHaveBeenCalledWith(expect.stringContaining('https://teeward.example/share/golfers/'));
  });
});
