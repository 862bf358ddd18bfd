import sql from 'sql-template-tag';
import createChat from './support/chats.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/locators.js';
import choosePhotos from './support/photos.js';

const getThread = (page) => page.getByRole('log', { name: 'Messages' });
const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });

/** The list is inverted, so the bubbles are in newest-first order. */
const getBubbles = (page) => getThread(page).getByRole('button');

const sendText = async (page, text) => {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
};

/** Reloads `page` behind a socket proxy that drops the frames selected on the returned object. */
const proxySocket = async (page) => {
  const proxy = { dropsOutgoing: false, dropsIncoming: false, isConnected: false };
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) => proxy.dropsOutgoing || server.send(frame));
    server.onMessage((frame) => {
      // "40" is socket.io's CONNECT packet.
      proxy.isConnected ||= frame.startsWith('40');
      if (!proxy.dropsIncoming) client.send(frame);
    });
    proxy.reconnect = () => {
      Object.assign(proxy, { dropsOutgoing: false, dropsIncoming: false });
      return client.close();
    };
  });
  await page.reload();
  await expect.poll(() => proxy.isConnected).toBe(true);
  return proxy;
};

test('should deliver messages live in both directions', async ({ api, openApp }) => {
  const { morgan, tess, path } = await createChat(api);
  const morganPage = await openApp({ golfer: morgan, path });
  const tessPage = await openApp({ golfer: tess, path });

  await sendText(morganPage, '<b>Saturday?</b>');
  await expect(getBubbles(tessPage)).toHaveText(['<b>Saturday?</b>']);
  await sendText(tessPage, 'Yes please');

  await expect(getBubbles(morganPage)).toHaveText(['Yes please', '<b>Saturday?</b>']);
});

test('should count unread messages on the tab and the row until the chat is opened', async ({ api, openApp }) => {
  const { morgan, sendAsTess } = await createChat(api);
  const page = await openApp({ golfer: morgan, path: '/messages' });
  await expect(page.getByText('You matched. Say hello.')).toBeVisible();

  await sendAsTess({ text: 'Range tonight?' });
  await sendAsTess({ text: 'At six' });
  await expect(page.getByRole('tab', { name: 'Messages, 2 waiting' })).toBeVisible();
  await page.getByRole('button', { name: 'At six 2 unread' }).click();
  await expect(getBubbles(page)).toHaveCount(2);
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('should send a photo', async ({ api, openApp }) => {
  const { morgan, path } = await createChat(api);
  const page = await openApp({ golfer: morgan, path });

  await getButton(page, 'Add a photo').click();
  await choosePhotos(page);
  await getButton(page, 'Send').click();
  await getButton(page, 'Open photo').click();

  await expect(getButton(page, 'Close photos')).toBeVisible();
});

test('should show every message once and in order after a long absence', async ({ api, openApp }) => {
  const { morgan, path, sendAsTess } = await createChat(api);
  const texts = Array.from({ length: 75 }, (_, index) => `Message ${index + 1}`);
  await sendAsTess({ text: texts[0] });
  const page = await openApp({ golfer: morgan, path });
  await expect(getBubbles(page)).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(getButton(page, 'Retry connection')).toBeVisible();
  for (const text of texts.slice(1)) await sendAsTess({ text });
  await page.context().setOffline(false);

  await expect(getButton(page, 'Message 75')).toBeInViewport();
  await expect.poll(async () => {
    await getThread(page).evaluate((list) => list.scrollBy(0, list.scrollHeight));
    return getBubbles(page).allTextContents();
  }).toEqual(texts.toReversed());
});

test('should send failed messages in order after reconnecting', async ({ api, openApp }) => {
  const { morgan, tess, path } = await createChat(api);
  const page = await openApp({ golfer: morgan, path });
  const proxy = await proxySocket(page);

  proxy.dropsOutgoing = true;
  await sendText(page, 'First');
  await sendText(page, 'Second');
  await proxy.reconnect();

  await expect(getBubbles(await openApp({ golfer: tess, path }))).toHaveText(['Second', 'First']);
});

test('should store a message once when its acknowledgement is lost', async ({ api, openApp }) => {
  const { morgan, tess, path } = await createChat(api);
  const page = await openApp({ golfer: morgan, path });
  const tessPage = await openApp({ golfer: tess, path });
  const proxy = await proxySocket(page);

  proxy.dropsIncoming = true;
  await sendText(page, 'First');
  await expect(getBubbles(tessPage)).toHaveText(['First']);
  await proxy.reconnect();
  await sendText(page, 'Second');

  await expect(getBubbles(tessPage)).toHaveText(['Second', 'First']);
  await expect(getBubbles(page)).toHaveText(['Second', 'First']);
});

test('should send an unsent message after a restart', async ({ api, openApp }) => {
  const { morgan, tess, path } = await createChat(api);
  const page = await openApp({ golfer: morgan, path });
  const proxy = await proxySocket(page);
  proxy.dropsOutgoing = true;
  await sendText(page, 'Running late');
  await expect.poll(async () => JSON.stringify(await page.context().storageState())).toContain('Running late');

  proxy.dropsOutgoing = false;
  await page.reload();

  await expect(getBubbles(await openApp({ golfer: tess, path }))).toHaveText(['Running late']);
});

test('should keep a draft after Back', async ({ api, openApp }) => {
  const page = await openApp({ golfer: (await createChat(api)).morgan, path: '/messages' });
  const row = page.getByRole('button', { name: 'You matched' });
  await row.click();
  await getComposer(page).fill('Are you free on');

  await getButton(page, 'Back').click();
  await row.click();

  await expect(getComposer(page)).toHaveValue('Are you free on');
});

test('should report a message', async ({ api, openApp }) => {
  const { morgan, path, sendAsTess } = await createChat(api);
  const message = await sendAsTess({ text: 'Pay me outside the app' });
  const page = await openApp({ golfer: morgan, path });

  await getButton(page, 'Pay me outside the app').click();
  await getButton(page, 'Report this message').click();
  await page.getByLabel("What's wrong?").fill('Looks like a scam');
  await getButton(page, 'Send report').click();

  await expect.poll(() => api.ctx.db.rows(sql`SELECT target_type, target_id FROM reports`))
    .toEqual([{ targetType: 'message', targetId: message.id }]);
});
