import { MAX_PAGE_SIZE } from '@teeward/rules/fields';
import { ensureByteOrderMark } from '../utils/text';

export const createEvent = async (api, input) => (await api.post('/events', input)).event;

export const updateEvent = async (api, { id, ...changes }) => (await api.patch(`/events/${id}`, changes)).event;

export const cancelEvent = async (api, { eventId, reason }) => (
  await api.post(`/events/${eventId}/cancel`, { reason })
).event;

export const sendAnnouncement = async (api, { eventId, ...announcement }) => (
  await api.post(`/events/${eventId}/announcements`, announcement)
).event;

/** `decision` is 'approve', 'decline' or 'remove'. */
export const decideOnAttendee = async (api, { eventId, userId, decision }) => (
  await api.post(`/events/${eventId}/attendees/${userId}/${decision}`)
).event;

export const findPlayers = (api, eventId) => api.post(`/events/${eventId}/find-players`);

export const getRepeatDraft = (api, eventId) => api.get(`/events/${eventId}/host-again`);

export const getRoster = (api, eventId) => api.get(`/events/${eventId}/roster`);

export const getRosterCsv = async (api, eventId) => ensureByteOrderMark(await api.get(`/events/${eventId}/roster.csv`));

export const listInvitees = (api, eventId, cursor) => (
  api.get(`/events/${eventId}/invitees`, { cursor, limit: MAX_PAGE_SIZE })
);

export const listInvitableEvents = (api, userId, cursor) => (
  api.get('/events/invitable', { userId, cursor, limit: MAX_PAGE_SIZE })
);

export const sendInvites = async (api, { eventId, toUserIds }) => (
  await api.post(`/events/${eventId}/invites`, { toUserIds })
).invites;
