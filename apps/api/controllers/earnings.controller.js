import { pageQuery } from '@teeward/rules/fields';
import sendCsv from '../lib/csv.js';
import { parse } from '../lib/parse.js';
import getEarningsStatement from '../services/payments/earnings.getStatement.service.js';
import listEarnings from '../services/payments/earnings.list.service.js';

export const handleList = async (req, res) => {
  const page = await listEarnings(req.ctx, req.viewer, parse(pageQuery, req.query));
  res.json({ success: true, ...page });
};

export const handleGetStatement = async (req, res) => {
  sendCsv(res, 'teeward-earnings.csv', await getEarningsStatement(req.ctx, req.viewer));
};
