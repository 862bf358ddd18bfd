import { FIXED_USER } from '../../../../dev/stand-ins/signIn';

export const buildPhotoUrl = (digit) => `/photos/00000000-0000-4000-8000-00000000000${digit}.jpg`;

export const buildListing = (overrides) => ({
  id: 'listing-1',
  sellerId: 'seller-1',
  title: 'Tour driver',
  brand: 'Arroyo',
  category: 'clubs',
  condition: 'like_new',
  clubType: 'driver',
  hand: 'left',
  flex: 'stiff',
  loft: 10.5,
  size: null,
  priceMinor: 10000,
  shippingMinor: 1250,
  currency: 'USD',
  quantity: 1,
  photos: [buildPhotoUrl(1), buildPhotoUrl(2)],
  status: 'active',
  createdAt: '2030-05-01T15:00:00.000Z',
  seller: {
    id: 'seller-1', displayName: 'Dana Kowalski', photoUrl: null, isShop: false, completedSales: 3,
  },
  description: 'Comes with its headcover.',
  shipsTo: ['US'],
  available: 1,
  otherListings: [],
  unpaidOrderId: null,
  actions: ['buy', 'message'],
  whyNot: {},
  ...overrides,
});

export const buildOwnListing = (overrides) => buildListing({
  sellerId: FIXED_USER.id, seller: FIXED_USER, actions: ['edit', 'duplicate', 'remove'], ...overrides,
});
