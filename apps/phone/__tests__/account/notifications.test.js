import { act, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import createTestApp from '../support/testApp';
import { pressButton, pressByRole } from '../support/interactions';

const NOTIFICATION = {
  id: 'notification-2',
  kind: 'plan',
  title: 'Your lesson has moved',
  body: 'It now starts at 9:00 AM.',
  subject: { type: 'offering', id: 'offering-1' },
  read: false,
  createdAt: '2030-05-08T14:14:00.000Z',
};

const expectSubjectRequest = ({ endpoints }) => (
  waitFor(() => expect(endpoints.getRequests('GET /offerings/offering-1')).not.toEqual([]))
);

describe('NotificationsScreen', () => {
  async function renderInbox(notifications) {
    const app = createTestApp();
    app.endpoints.setResponse('GET /notifications', createPage('notifications', notifications));
    app.endpoints.setResponse('POST /notifications/read', {});
    await app.render('notifications');
    return app;
  }

  it('should mark the inbox read up to the newest notification', async () => {
    const { endpoints } = await renderInbox([NOTIFICATION, { ...NOTIFICATION, id: 'notification-1' }]);

    await waitFor(() => expect(endpoints.getRequests('POST /notifications/read'))
      .toMatchObject([{ body: { upToId: 'notification-2' } }]));
  });

  it('should open the subject of a pressed row', async () => {
    const app = await renderInbox([NOTIFICATION]);

    await pressButton(/Your lesson has moved/);

    await expectSubjectRequest(app);
  });

  it('should link the empty state to Events', async () => {
    await renderInbox([]);

    await pressButton('Find a round');

    expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
  });
});

describe('NotificationListener', () => {
  async function emitNotification(app, { muted }) {
    await app.render();
    await screen.findByRole('tab', { name: 'Match' });
    await act(async () => app.socket.emitFromServer('notification:new', { notification: NOTIFICATION, muted }));
  }

  it('should show a new notification on the device', async () => {
    const app = createTestApp();

    await emitNotification(app, { muted: false });

    expect(app.device.notifications.show).toHaveBeenCalledWith(NOTIFICATION);
  });

  it('should not show a muted notification', async () => {
    const app = createTestApp();

    await emitNotification(app, { muted: true });

    expect(app.device.notifications.show).not.toHaveBeenCalled();
  });

  it('should open the subject of the press that launched the app', async () => {
    const app = createTestApp();
    app.device.notifications.onOpen.mockImplementationOnce((listener) => {
      listener(NOTIFICATION.subject);
      return () => {};
    });

    await app.render();

    await expectSubjectRequest(app);
  });
});

describe('NotificationSettingsScreen', () => {
  function createAppWithSwitches() {
    const app = createTestApp();
    app.endpoints.setResponse('GET /notifications/switches', { switches: { invite: true } });
    return app;
  }

  it('should revert a switch when the request fails', async () => {
    const app = createAppWithSwitches();
    app.endpoints.setTimeoutError('PATCH /notifications/switches');
    await app.render('settings/notifications');

    await pressByRole('switch', 'Invitations');

    await screen.findByRole('button', { name: 'Retry' });
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Invitations' })).toBeChecked());
  });

  it('should link to the system settings after the permission is denied', async () => {
    const app = createAppWithSwitches();
    app.device.notifications.isAllowed.mockResolvedValue(false);
    app.device.notifications.requestPermission.mockResolvedValue(false);
    await app.render('settings/notifications');

    await pressButton('Allow alerts');
    await pressButton('Open phone settings');

    expect(app.device.links.openSettings).toHaveBeenCalledTimes(1);
  });
});
