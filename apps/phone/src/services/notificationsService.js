export const NOTIFICATION_KEYS = {
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unread'],
  switches: ['notifications', 'switches'],
};

export const countUnreadNotifications = async (api) => (await api.get('/notifications/unread')).count;

export const listNotifications = (api, cursor) => api.get('/notifications', { cursor });

export const markNotificationsRead = (api, upToId) => api.post('/notifications/read', { upToId });

export const getNotificationSwitches = async (api) => (await api.get('/notifications/switches')).switches;

export const updateNotificationSwitches = (api, changes) => api.patch('/notifications/switches', changes);
