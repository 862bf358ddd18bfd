import { messageSchema } from '@teeward/rules/chat/schemas';
import { parse } from '../lib/parse.js';
import sendMessage from '../services/chat/messages.send.service.js';

export default {
  'message:send': async (ctx, viewer, input) => ({
    message: await sendMessage(ctx, viewer, parse(messageSchema, input)),
  }),
};
