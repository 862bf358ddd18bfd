import {
  cardSchema, messagesQuery, openConversationSchema, readUpToSchema,
} from '@teeward/rules/chat/schemas';
import { pageQuery } from '@teeward/rules/fields';
import { parse, parseId } from '../lib/parse.js';
import { fillCard } from '../services/chat/cards.js';
import countUnread from '../services/chat/conversations.countUnread.service.js';
import getConversation from '../services/chat/conversations.get.service.js';
import listConversations from '../services/chat/conversations.list.service.js';
import markRead from '../services/chat/conversations.markRead.service.js';
import openConversationWith from '../services/chat/conversations.open.service.js';
import listMessages from '../services/chat/messages.list.service.js';

const chatId = (req) => parseId(req.params.id, 'chat');

export const list = async (req, res) => {
  const page = await listConversations(req.ctx, req.viewer, parse(pageQuery, req.query));
  res.json({ success: true, ...page });
};

export const open = async (req, res) => {
  const input = parse(openConversationSchema, req.body);
  res.json({ success: true, conversation: await openConversationWith(req.ctx, req.viewer, input) });
};

export const unread = async (req, res) => {
  res.json({ success: true, count: await countUnread(req.ctx, req.viewer) });
};

export const card = async (req, res) => {
  const wanted = parse(cardSchema, req.query);
  res.json({ success: true, card: await fillCard(req.ctx, req.viewer, wanted) });
};

export const get = async (req, res) => {
  const conversation = await getConversation(req.ctx, req.viewer, chatId(req));
  res.json({ success: true, conversation });
};

export const messages = async (req, res) => {
  const query = parse(messagesQuery, req.query);
  res.json({ success: true, ...await listMessages(req.ctx, req.viewer, chatId(req), query) });
};

export const read = async (req, res) => {
  await markRead(req.ctx, req.viewer, chatId(req), parse(readUpToSchema, req.body));
  res.json({ success: true });
};
