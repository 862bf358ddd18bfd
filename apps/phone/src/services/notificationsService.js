export const countUnreadNotifications = async (api) => (await api.get('/notifications/unread')).count;

export const getNotificationSwitches = async (api) => (await api.get('/notifications/switches')).switches;
