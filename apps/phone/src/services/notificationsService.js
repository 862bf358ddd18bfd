export const NOTIFICATION_LIST_KEY = ['notifications', 'list'];
export const UNREAD_NOTIFICATIONS_KEY = ['notifications', 'unread'];
export const NOTIFICATION_SWITCHES_KEY = ['notifications', 'switches'];

export const countUnreadNotifications = async (api) => (await api.get('/notifications/unread')).count;

export const listNotifications = (api, cursor) => api.get('/notifications', { cursor });

export const markNotificationsRead = (api, upToId) => api.post('/notifications/read', { upToId });

export const getNotificationSwitches = async (api) => (await api.get('/notifications/switches')).switches;

export const updateNotificationSwitches = (api, changes) => api.patch('/notifications/switches', changes);
