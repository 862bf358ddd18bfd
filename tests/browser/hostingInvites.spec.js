import { expect, test } from './support/fixtures.js';
import { hostEvent, seatPlayer } from './support/hosting.js';
import { clickButton } from './support/locators.js';

const createConnection = async (api, golfer, displayName) => {
  const friend = await api.createGolfer({ displayName });
  await api.connectGolfers(golfer, friend);
  return friend;
};

test('should let an attendee invite a connection once', async ({ api, openApp }) => {
  const event = await hostEvent(await api.createGolfer());
  const golfer = await seatPlayer(event, await api.createGolfer({ displayName: 'Cara Cole' }));
  const friend = await createConnection(api, golfer, 'Erin East');
  const page = await openApp({ golfer, path: event.path });

  await clickButton(page, 'Invite friends');
  await page.getByRole('checkbox', { name: 'Erin East' }).click();
  await clickButton(page, 'Send 1 invite');
  await expect(page.getByRole('dialog')).toBeHidden();

  await clickButton(page, 'Invite friends');
  await expect(page.getByText('Already invited')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Erin East' })).toBeHidden();

  const friendPage = await openApp({ golfer: friend, path: '/messages' });
  await clickButton(friendPage, /^Notifications/);
  await expect(friendPage.getByText('Cara Cole invited you to Saturday foursome')).toBeVisible();
  await clickButton(friendPage, 'Back');
  await clickButton(friendPage, /Cara Cole/);
  await expect(friendPage.getByRole('button', { name: 'Saturday foursome' })).toBeVisible();
});

test('should invite from Connections to a private event, for the host to approve', async ({ api, openApp }) => {
  const host = await api.createGolfer();
  const event = await hostEvent(host, { visibility: 'private' });
  const golfer = await createConnection(api, host, 'Cara Cole');
  await host.post(`${event.path}/invites`, { toUserIds: [golfer.id] }).expect(201);
  const friend = await createConnection(api, await seatPlayer(event, golfer), 'Erin East');
  const page = await openApp({ golfer, path: '/connections' });

  await clickButton(page, 'Invite to event: Erin East');
  await page.getByRole('radio', { name: 'Saturday foursome' }).click();
  await clickButton(page, 'Send invite');
  await expect(page.getByText('1 invite sent')).toBeVisible();
  await friend.post(`${event.path}/join`).expect(200);

  const hostPage = await openApp({ golfer: host, path: `${event.path}/manage` });
  await clickButton(hostPage, 'Approve Erin East');
  await expect(hostPage.getByText('3 of 4 going')).toBeVisible();
});
