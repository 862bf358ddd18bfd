export const BLOCKS_KEY = ['blocks'];

export const sendReport = (api, report) => api.post('/reports', report);

export const blockGolfer = (api, blockedId) => api.post('/blocks', { blockedId });

export const listBlocks = (api, cursor) => api.get('/blocks', { cursor });

export const unblockGolfer = (api, blockedId) => api.delete(`/blocks/${blockedId}`);
