import mailUnreadChats from './conversations.mailUnread.service.js';

export default [mailUnreadChats];
