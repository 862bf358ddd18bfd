import { MAX_CANDIDATES } from '@teeward/rules/match/limits';

export const CANDIDATES_KEY = ['candidates'];
export const CONNECTIONS_KEY = ['connections'];
export const GOLFERS_KEY = ['golfers'];

export const listCandidates = async (api, filters) => {
  const { candidates } = await api.get('/candidates', filters);
  return { candidates, hasMore: candidates.length === MAX_CANDIDATES };
};

/** Resolves to the connection if both users have chosen Connect, otherwise to null. */
export const createSwipe = async (api, swipe) => (await api.post('/swipes', swipe)).connection;

export const listConnections = (api, cursor) => api.get('/connections', { cursor });

export const getGolfer = async (api, id) => (await api.get(`/users/${id}`)).user;
