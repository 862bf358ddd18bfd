export const EARNINGS_KEY = ['earnings'];

export const listEarnings = (api, cursor) => api.get('/earnings', { cursor });

// Decoding the response can strip the byte order mark, which Excel needs to read UTF-8.
export const getStatement = async (api) => (await api.get('/earnings/statement')).replace(/^\ufeff?/, '\ufeff');
