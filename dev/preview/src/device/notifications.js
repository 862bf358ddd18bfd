import { SCHEDULED_NOTIFICATIONS_KEY } from '../storageKeys';

const POLL_INTERVAL = 5000;
const openListeners = new Set();

const isAllowed = async () => Notification.permission === 'granted';

const loadScheduled = () => JSON.parse(localStorage.getItem(SCHEDULED_NOTIFICATIONS_KEY)) ?? [];
const saveScheduled = (notifications) => (
  localStorage.setItem(SCHEDULED_NOTIFICATIONS_KEY, JSON.stringify(notifications))
);
const loadScheduledExcept = (id) => loadScheduled().filter((scheduled) => scheduled.id !== id);

const showNotification = async ({
  id, title, body, subject,
}) => {
  if (!await isAllowed()) return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => openListeners.forEach((listener) => listener(subject));
};

const showDueNotifications = () => {
  loadScheduled().filter(({ at }) => new Date(at) <= Date.now()).forEach((notification) => {
    saveScheduled(loadScheduledExcept(notification.id));
    showNotification(notification);
  });
};
setInterval(showDueNotifications, POLL_INTERVAL);

export default {
  requestPermission: async () => await Notification.requestPermission() === 'granted',
  isAllowed,
  show: showNotification,
  schedule: async (notification) => {
    if (notification.at <= Date.now()) return;
    saveScheduled([...loadScheduledExcept(notification.id), notification]);
  },
  getScheduledIds: async () => loadScheduled().map(({ id }) => id),
  cancel: async (id) => saveScheduled(loadScheduledExcept(id)),
  cancelAll: async () => saveScheduled([]),
  onOpen: (listener) => {
    openListeners.add(listener);
    return () => { openListeners.delete(listener); };
  },
};
