export const ADDRESS = {
  shipName: 'Sam Ortiz',
  shipLine1: '12 Fairway Dr',
  shipLine2: null,
  shipCity: 'Scottsdale',
  shipRegion: 'AZ',
  shipPostal: '85251',
  shipCountry: 'US',
};

export const PAYMENT = {
  id: 'payment-1', purpose: 'order', subjectId: 'order-1', status: 'created', providerIntentId: null, pending: false,
};

export const buildOrder = (overrides) => ({
  ...ADDRESS,
  id: 'order-1',
  number: '100001',
  role: 'buyer',
  status: 'paid',
  listingId: 'listing-1',
  title: 'Tour driver',
  photos: ['/photos/driver.jpg'],
  item: { condition: 'good', hand: 'left', flex: 'stiff' },
  qty: 1,
  itemMinor: 10000,
  shippingMinor: 1250,
  totalMinor: 11250,
  feeMinor: 800,
  netMinor: 10450,
  currency: 'USD',
  carrier: null,
  trackingNo: null,
  paidAt: '2030-05-01T15:00:00.000Z',
  createdAt: '2030-05-01T15:00:00.000Z',
  actions: [],
  buyer: { id: 'buyer-1', displayName: 'Sam Ortiz' },
  seller: { id: 'seller-1', displayName: 'Dana K.' },
  payment: PAYMENT,
  next: { text: 'The seller is getting your order ready.', dueLabel: null, dueAt: null },
  timeline: [],
  disputes: [],
  ...overrides,
});
