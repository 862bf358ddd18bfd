export const openConversation = async (api, userId) => (
  await api.post('/conversations', { userId })
).conversation;
