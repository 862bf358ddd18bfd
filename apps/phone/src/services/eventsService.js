// Every events query key starts with EVENTS_KEY, so that one invalidation covers them all.
export const EVENTS_KEY = ['events'];
export const EVENT_LISTS_KEY = [...EVENTS_KEY, 'list'];
export const getEventKey = (id) => [...EVENTS_KEY, 'detail', id];

export const listEvents = (api, query) => api.get('/events', query);

export const listEventPins = (api, query) => api.get('/events/pins', query);

export const listOwnEvents = (api, query) => api.get('/events/mine', query);

export const getEvent = async (api, id) => (await api.get(`/events/${id}`)).event;

export const getCalendarFile = (api, id) => api.get(`/events/${id}/calendar.ics`);

// These send the amounts displayed for `event`, so that the server rejects any that have changed.
export const joinEvent = (api, event) => (
  api.post(`/events/${event.id}/join`, { expectedTotalMinor: event.priceMinor })
);

export const leaveEvent = (api, event) => (
  api.post(`/events/${event.id}/leave`, { expectedRefundMinor: event.leaveTerms?.refundMinor })
);

export const joinWaitlist = (api, event) => api.post(`/events/${event.id}/waitlist`);

export const declineInvite = (api, event) => api.post(`/events/${event.id}/invites/decline`);
