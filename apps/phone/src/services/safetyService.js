export const sendReport = (api, report) => api.post('/reports', report);

export const blockGolfer = (api, blockedId) => api.post('/blocks', { blockedId });
