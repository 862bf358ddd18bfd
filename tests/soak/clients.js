import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@teeward/rules/time';
import { issueAccessToken, readAccessToken } from '../../apps/api/services/auth/accessTokens.js';
import connectSocket from '../../apps/api/tests/support/connectSocket.js';
import { connectGolfers, createGolfer } from '../../apps/api/tests/support/golfers.js';
import createHttpClient from '../../apps/api/tests/support/httpClient.js';
import { SIMULATED_PROFILE } from '../../apps/api/tests/support/simulation/operations.js';
import retryUntil from './retryUntil.js';

const RESPONSE_TIMEOUT = 30 * SECOND;
const RETRY_TIMEOUT = 2 * MINUTE;

/** Clients that, like a phone, repeat a request on a random node until it gets a response. */
export default function createClients({ ctx, nodes }, chance) {
  const emailsById = new Map();
  const acknowledgedMessageIds = [];
  const internalErrors = [];
  const counts = { retriedRequests: 0 };

  // Issued per request, because a run can outlast an access token.
  const getToken = (golfer) => issueAccessToken(ctx, { id: golfer.signInId, accountId: golfer.id });

  const withSocket = async (node, golfer, work) => {
    const socket = await connectSocket(node.url, getToken(golfer));
    try {
      return await work(socket);
    } finally {
      socket.close();
    }
  };

  const emitMessage = (node, golfer, message) => withSocket(node, golfer, (socket) => (
    socket.timeout(RESPONSE_TIMEOUT).emitWithAck('message:send', message)
  ));

  const buildMessage = ({ conversationId }) => ({ id: randomUUID(), conversationId, text: 'Saturday at nine?' });

  const requestWithRetries = (description, sendRequest) => (
    retryUntil(description, RETRY_TIMEOUT, async (retryCount) => {
      const { ok, status, body } = await sendRequest(chance.pickone(nodes));
      if (body.code === 'service_unavailable') return null;
      if (body.code === 'internal') internalErrors.push(description);
      if (retryCount > 0) counts.retriedRequests += 1;
      return {
        ok, status, body, retryCount,
      };
    })
  );

  const createSimulatedGolfer = () => retryUntil('a new golfer', RETRY_TIMEOUT, async () => {
    const golfer = await createGolfer({ ctx }, SIMULATED_PROFILE);
    emailsById.set(golfer.id, golfer.email);
    const signInId = readAccessToken(ctx, golfer.accessToken);
    return { id: golfer.id, signInId, photoUrl: await golfer.photo() };
  });

  return {
    emailsById,
    acknowledgedMessageIds,
    internalErrors,
    counts,
    createGolfer: createSimulatedGolfer,

    async createChat() {
      const golfers = [await createSimulatedGolfer(), await createSimulatedGolfer()];
      return { golfers, conversationId: await connectGolfers({ ctx }, ...golfers) };
    },

    send: (golfer, method, path, body) => requestWithRetries(`${method} ${path}`, (node) => (
      createHttpClient(node.url, getToken(golfer))[method](path, body).timeout(RESPONSE_TIMEOUT)
    )),

    async sendMessage(chat) {
      const [sender, message] = [chance.pickone(chat.golfers), buildMessage(chat)];
      const { body } = await requestWithRetries('message:send', async (node) => (
        { body: await emitMessage(node, sender, message) }
      ));
      if (body.success) acknowledgedMessageIds.push(message.id);
    },

    /** Resolves once a message that is sent through `fromNode` reaches a socket on `toNode`. */
    waitForFanOut: (chat, fromNode, toNode) => (
      retryUntil('socket fan-out', MINUTE, () => withSocket(toNode, chat.golfers[0], async (socket) => {
        let isDelivered = false;
        socket.once('message:new', () => { isDelivered = true; });
        await emitMessage(fromNode, chat.golfers[1], buildMessage(chat));
        return retryUntil('message:new', SECOND, () => isDelivered);
      }))
    ),
  };
}
