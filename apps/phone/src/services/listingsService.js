export const LISTINGS_KEY = ['listings'];
export const LISTING_DETAILS_KEY = [...LISTINGS_KEY, 'detail'];
export const getListingKey = (id) => [...LISTING_DETAILS_KEY, id];

export const listListings = (api, query) => api.get('/listings', query);

export const listOwnListings = (api, query) => api.get('/listings/mine', query);

export const getListing = async (api, id) => (await api.get(`/listings/${id}`)).listing;

export const createListing = async (api, input) => (await api.post('/listings', input)).listing;

export const updateListing = async (api, { id, ...changes }) => (
  await api.patch(`/listings/${id}`, changes)
).listing;

export const removeListing = async (api, id) => (await api.delete(`/listings/${id}`)).listing;
