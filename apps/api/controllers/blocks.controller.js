import { pageQuery } from '@teeward/rules/fields';
import { blockSchema } from '@teeward/rules/safety/schemas';
import { parse, parseId } from '../lib/parse.js';
import createBlock from '../services/safety/blocks.create.service.js';
import deleteBlock from '../services/safety/blocks.delete.service.js';
import listBlocks from '../services/safety/blocks.list.service.js';

export const handleList = async (req, res) => {
  const page = await listBlocks(req.ctx, req.viewer, parse(pageQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleCreate = async (req, res) => {
  await createBlock(req.ctx, req.viewer, parse(blockSchema, req.body));
  res.status(201).json({ success: true });
};

export const handleDelete = async (req, res) => {
  await deleteBlock(req.ctx, req.viewer, parseId(req.params.blockedId, 'golfer'));
  res.json({ success: true });
};
