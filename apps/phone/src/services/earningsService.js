import { ensureByteOrderMark } from '../utils/text';

export const EARNINGS_KEY = ['earnings'];

export const listEarnings = (api, cursor) => api.get('/earnings', { cursor });

export const getStatement = async (api) => ensureByteOrderMark(await api.get('/earnings/statement'));
