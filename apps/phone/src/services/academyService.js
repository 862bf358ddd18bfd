/** The prefix of every Academy query key. */
export const ACADEMY_KEY = ['academy'];
export const getBookingKey = (id) => [...ACADEMY_KEY, 'booking', id];

const getSessionPath = ({ offeringId, id }) => `/offerings/${offeringId}/sessions/${id}`;

export const listOfferings = (api, query) => api.get('/offerings', query);
export const listOwnOfferings = (api, cursor) => api.get('/offerings/mine', { cursor });
export const getOffering = async (api, id) => (await api.get(`/offerings/${id}`)).offering;
export const createOffering = async (api, input) => (await api.post('/offerings', input)).offering;
export const updateOffering = async (api, { id, ...changes }) => (await api.patch(`/offerings/${id}`, changes)).offering;

export const createSession = (api, offeringId, input) => api.post(`/offerings/${offeringId}/sessions`, input);
export const updateSession = (api, session, changes) => api.patch(getSessionPath(session), changes);
export const cancelSession = (api, session) => api.post(`${getSessionPath(session)}/cancel`);
export const listSessionBookings = (api, session, cursor) => api.get(`${getSessionPath(session)}/bookings`, { cursor });

export const listBookings = (api, query) => api.get('/bookings', query);
export const getBooking = async (api, id) => (await api.get(`/bookings/${id}`)).booking;
export const createBooking = (api, input) => api.post('/bookings', input);
export const cancelBooking = (api, { id, cancelTerms }) => (
  api.post(`/bookings/${id}/cancel`, { expectedRefundMinor: cancelTerms.refundMinor })
);

export const listApplications = async (api) => (await api.get('/applications')).applications;
export const createApplication = async (api, input) => (await api.post('/applications', input)).application;
