export const ORDER_LISTS_KEY = ['orders', 'list'];
export const ORDER_COUNTS_KEY = ['orders', 'counts'];
export const ORDER_DETAILS_KEY = ['orders', 'detail'];
export const getOrderKey = (id) => [...ORDER_DETAILS_KEY, id];

export const listOrders = (api, role, cursor) => api.get('/orders', { role, cursor });

export const listOrdersToShip = (api, cursor) => api.get('/orders/to-ship', { cursor });

export const getOrderCounts = async (api) => (await api.get('/orders/counts')).counts;

export const getOrder = async (api, id) => (await api.get(`/orders/${id}`)).order;

export const placeOrder = async (api, input) => (await api.post('/orders', input)).order;

export const changeOrderAddress = async (api, id, address) => (await api.patch(`/orders/${id}`, address)).order;

/** `path` is the action's route under the order, such as 'ship' or 'withdraw-dispute'. */
export const sendOrderAction = async (api, id, path, input) => (await api.post(`/orders/${id}/${path}`, input)).order;
