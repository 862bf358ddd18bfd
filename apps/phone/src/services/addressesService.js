export const ADDRESSES_KEY = ['addresses'];

export const listAddresses = async (api) => (await api.get('/addresses')).addresses;

export const createAddress = (api, address) => api.post('/addresses', address);

export const updateAddress = (api, id, address) => api.patch(`/addresses/${id}`, address);

export const deleteAddress = (api, id) => api.delete(`/addresses/${id}`);
