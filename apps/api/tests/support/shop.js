export const ADDRESS = {
  shipName: 'Sam Ortiz',
  shipLine1: '12 Fairway Dr',
  shipLine2: null,
  shipCity: 'Scottsdale',
  shipRegion: 'AZ',
  shipPostal: '85251',
  shipCountry: 'US',
};
export const SHIPMENT = { carrier: 'UPS', trackingNo: '1Z999AA10123456784' };
export const DISPUTE = { reason: 'not_received', description: 'Nothing has arrived.' };

export const buildListingInput = async (seller, overrides) => ({
  title: 'Ping G425 Max',
  category: 'clubs',
  condition: 'good',
  priceMinor: 10000,
  shippingMinor: 1250,
  photos: [await seller.photo()],
  ...overrides,
});

export const createListing = async (seller, overrides) => {
  const response = await seller.post('/listings', await buildListingInput(seller, overrides)).expect(201);
  return response.body.listing;
};

export const getListing = async (viewer, { id }) => (await viewer.get(`/listings/${id}`).expect(200)).body.listing;

export const requestOrder = (buyer, listing, overrides) => (
  buyer.post('/orders', { listingId: listing.id, ...ADDRESS, ...overrides })
);

export const placeOrder = async (buyer, listing, overrides) => (
  (await requestOrder(buyer, listing, overrides).expect(201)).body.order
);

export const getOrder = async (viewer, { id }) => (await viewer.get(`/orders/${id}`).expect(200)).body.order;

export const confirmPayment = (buyer, order) => buyer.post(`/payments/${order.paymentId}/confirm`);

export const buyListing = async (buyer, listing, overrides) => {
  const order = await placeOrder(buyer, listing, overrides);
  await confirmPayment(buyer, order).expect(200);
  return order;
};

/** Creates a pro shop with one listing, and a buyer. */
export const createMarket = async (api, listingOverrides) => {
  const [seller, buyer] = await Promise.all([
    api.golfer({ payout: true, isShop: true, shopName: 'Saguaro Pro Shop' }), api.golfer(),
  ]);
  return { seller, buyer, listing: await createListing(seller, listingOverrides) };
};

/** One valid request per order action, each `(golfer, order)`. */
export const ORDER_REQUESTS = {
  pay: confirmPayment,
  changeAddress: (golfer, { id }) => golfer.patch(`/orders/${id}`, { shipLine1: '9 Bunker Rd' }),
  ship: (golfer, { id }) => golfer.post(`/orders/${id}/ship`, SHIPMENT),
  receive: (golfer, { id }) => golfer.post(`/orders/${id}/receive`),
  cancel: (golfer, { id }) => golfer.post(`/orders/${id}/cancel`),
  refund: (golfer, { id }) => golfer.post(`/orders/${id}/refund`),
  dispute: (golfer, { id }) => golfer.post(`/orders/${id}/dispute`, DISPUTE),
  replyToDispute: (golfer, { id }) => golfer.post(`/orders/${id}/dispute-reply`, { reply: 'It was sent.' }),
  withdrawDispute: (golfer, { id }) => golfer.post(`/orders/${id}/withdraw-dispute`),
};

export const STEPS_TO_STATUS = {
  pending_payment: [],
  cancelled: [['buyer', 'cancel']],
  paid: [['buyer', 'pay']],
  refunded: [['buyer', 'pay'], ['seller', 'cancel']],
  shipped: [['buyer', 'pay'], ['seller', 'ship']],
  delivered: [['buyer', 'pay'], ['seller', 'ship'], ['buyer', 'receive']],
  disputed: [['buyer', 'pay'], ['seller', 'ship'], ['buyer', 'dispute']],
};

/** Creates a market and one order in `status`. Returns `{ seller, buyer, listing, order }`. */
export const createSale = async (api, status, listingOverrides) => {
  const market = await createMarket(api, listingOverrides);
  const order = await placeOrder(market.buyer, market.listing);
  for (const [role, action] of STEPS_TO_STATUS[status]) {
    await ORDER_REQUESTS[action](market[role], order).expect(200);
  }
  return { ...market, order };
};

/** Returns a function that lists the statuses of the intents charged after this call. */
export const trackCharges = async (api) => {
  const earlierIds = new Set((await api.gateway.intents()).map(({ intentId }) => intentId));
  return async () => (await api.gateway.intents())
    .filter(({ intentId, status }) => !earlierIds.has(intentId) && ['succeeded', 'refunded'].includes(status))
    .map(({ status }) => status);
};

export const getMailSubjects = async (api, golfer) => (
  (await api.mailsTo(golfer.email)).map(({ subject }) => subject)
);
