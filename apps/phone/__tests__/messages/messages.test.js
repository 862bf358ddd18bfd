import {
  act, fireEvent, screen, waitFor,
} from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { FIXED_USER } from '../../../../dev/stand-ins/signIn';
import { CONVERSATION, createMessage } from '../support/chatFixtures';
import { pressButton } from '../support/interactions';
import createTestApp from '../support/testApp';

const MESSAGES_ROUTE = 'GET /conversations/chat-1/messages';

const createThreadPage = (seqs) => createPage('messages', seqs.map((seq) => createMessage(seq)));
const typeDraft = async (text) => fireEvent.changeText(await screen.findByLabelText('Message'), text);
const getBubbleTexts = () => screen.getAllByText(/^Text \d/).map(({ props }) => props.children);

const sendText = async (text) => {
  await typeDraft(text);
  await pressButton('Send');
};

const receiveMessage = (app, seq) => (
  act(() => app.socket.emitFromServer('message:new', { message: createMessage(seq) }))
);

const createChatApp = (conversation = CONVERSATION) => {
  const app = createTestApp();
  app.endpoints.setResponse('GET /conversations/chat-1', { conversation });
  app.endpoints.setResponse('POST /conversations/chat-1/read', {});
  app.endpoints.setResponse(MESSAGES_ROUTE, createThreadPage([1]));
  return app;
};

const renderChat = async (conversation) => {
  const app = createChatApp(conversation);
  await app.render('conversations/chat-1');
  await screen.findByText('Text 1');
  return app;
};

describe('MessagesScreen', () => {
  it('should show unread counts on the row and the tab', async () => {
    const app = createTestApp();
    app.endpoints.setResponse('GET /conversations', createPage('conversations', [
      { ...CONVERSATION, unreadCount: 2, lastMessage: createMessage(2) },
    ]));
    app.endpoints.setResponse('GET /conversations/unread', { count: 2 });

    await app.render('messages');

    expect(await screen.findByLabelText('2 unread')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Messages, 2 waiting' })).toBeOnTheScreen();
  });
});

describe('ChatScreen', () => {
  it('should fetch the missed messages when an event skips a seq', async () => {
    const app = await renderChat();
    app.endpoints.setResponse(MESSAGES_ROUTE, createThreadPage([3, 2, 1]));

    receiveMessage(app, 3);

    await waitFor(() => expect(getBubbleTexts()).toEqual(['Text 3', 'Text 2', 'Text 1']));
  });

  it('should keep a message that arrives while an older response is in flight', async () => {
    const app = createChatApp();
    let resolveResponse;
    const response = new Promise((resolve) => { resolveResponse = resolve; });
    app.endpoints.setResponse(MESSAGES_ROUTE, () => response);
    await app.render('conversations/chat-1');
    await screen.findByLabelText('Message');

    receiveMessage(app, 2);
    resolveResponse(createThreadPage([1]));

    await waitFor(() => expect(getBubbleTexts()).toEqual(['Text 2', 'Text 1']));
  });

  it('should retry timed-out messages in their original order', async () => {
    const app = await renderChat();
    await sendText('First');
    await sendText('Second');
    await waitFor(() => expect(screen.getAllByText(/^Not sent/)).toHaveLength(2));
    const storedTexts = [];
    app.socket.setAckHandler('message:send', ({ id, text }) => {
      storedTexts.push(text);
      const message = createMessage(storedTexts.length + 1, { id, text, senderId: FIXED_USER.id });
      return { success: true, message };
    });

    fireEvent.press((await screen.findAllByRole('button', { name: 'Retry sending' }))[0]);

    await waitFor(() => expect(screen.queryAllByText(/^(Not sent|Sending)/).length).toBe(0));
    expect(storedTexts).toEqual(['First', 'Second']);
  });

  it("should show the server's reason for rejecting a message", async () => {
    const app = await renderChat();
    app.socket.setAckHandler('message:send', () => ({ success: false, code: 'wrong_state', message: 'The chat is closed.' }));

    await sendText('Hello');

    expect(await screen.findByText('Not sent. The chat is closed.')).toBeOnTheScreen();
  });

  it('should explain why an oversized draft cannot be sent', async () => {
    await renderChat();

    await typeDraft('a'.repeat(2001));

    expect(screen.getByText('A message can have at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('should disable Send while offline', async () => {
    const app = await renderChat();
    await typeDraft('Hello');

    act(() => app.device.setOnline(false));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('should replace the composer when the other golfer deleted their account', async () => {
    await renderChat({ ...CONVERSATION, user: null, closed: true });

    expect(screen.getByText('This golfer has left Teeward, so the chat is closed.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('should hide cached messages once the chat responds with 404', async () => {
    const app = await renderChat();
    app.endpoints.setError('GET /conversations/chat-1', { status: 404, code: 'not_found', message: "We couldn't find that chat." });

    act(() => { app.socket.disconnect().connect(); });

    expect(await screen.findByText(/We couldn't find that chat/)).toBeOnTheScreen();
    expect(screen.queryByText('Text 1')).toBeNull();
  });
});

describe('outbox', () => {
  it('should store an unacknowledged message without a delay', async () => {
    const app = await renderChat();

    await sendText('Running late');

    expect(await app.device.storage.getItem('teeward.outbox')).toContain('Running late');
  });

  it('should send a stored message when there is no query cache', async () => {
    const app = createChatApp();
    const entry = { id: 'message-9', conversationId: 'chat-1', text: 'Running late' };
    await app.device.storage.setItem('teeward.outbox', JSON.stringify([{ ...entry, error: { retryable: true } }]));

    await app.render();

    await waitFor(() => expect(app.socket.sentEvents).toContainEqual({ event: 'message:send', payload: entry }));
  });

  it('should erase stored messages when signed out', async () => {
    const app = createTestApp({ isSignedIn: false });
    await app.device.storage.setItem('teeward.outbox', '[]');

    await app.render();

    await waitFor(async () => expect(await app.device.storage.getItem('teeward.outbox')).toBeNull());
  });
});
