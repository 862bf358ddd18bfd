export const countUnreadNotifications = async (api) => (await api.get('/notifications/unread')).count;
