export const CATEGORIES = { clubs: 'Clubs', apparel: 'Apparel', accessories: 'Accessories' };

export const CONDITIONS = {
  new: 'New', like_new: 'Like new', good: 'Good', fair: 'Fair',
};

export const CLUB_TYPES = {
  driver: 'Driver',
  fairway_wood: 'Fairway wood',
  hybrid: 'Hybrid',
  iron_set: 'Iron set',
  iron: 'Single iron',
  wedge: 'Wedge',
  putter: 'Putter',
  full_set: 'Full set',
};

export const HANDS = { right: 'Right-handed', left: 'Left-handed' };

export const FLEXES = {
  ladies: 'Ladies', senior: 'Senior', regular: 'Regular', stiff: 'Stiff', extra_stiff: 'Extra stiff',
};

/** The details that each category has, besides the brand. */
export const CATEGORY_DETAILS = {
  clubs: ['clubType', 'hand', 'flex', 'loft'], apparel: ['size'], accessories: ['size'],
};

export const LISTING_STATUSES = {
  draft: 'Draft', active: 'For sale', sold_out: 'Sold out', removed: 'Removed',
};

export const LISTING_SORTS = {
  newest: 'Newest', price_asc: 'Price: low to high', price_desc: 'Price: high to low',
};

export const ORDER_ROLES = { buyer: 'Purchases', seller: 'Sales' };

export const ORDER_STATUSES = {
  pending_payment: 'Awaiting payment',
  paid: 'Paid',
  shipped: 'Shipped',
  delivered: 'Delivered',
  disputed: 'Problem reported',
  refunded: 'Refunded',
  cancelled: 'Cancelled',
};

export const DISPUTE_REASONS = {
  not_received: "It hasn't arrived",
  not_as_described: "It's not as described",
  damaged: 'It arrived damaged',
  other: 'Something else',
};

export const DISPUTE_DECISIONS = { refunded: 'Refund the buyer', delivered: 'Pay the seller' };

/** How each action reads in an order's timeline. */
export const TIMELINE_LABELS = {
  place: 'Order placed',
  pay: 'Paid',
  cancel: 'Cancelled',
  abandon: 'Cancelled',
  expire: 'Cancelled: not paid in time',
  ship: 'Shipped',
  correctTracking: 'Tracking corrected',
  refundUnshipped: 'Refunded: not shipped in time',
  receive: 'Received',
  assumeDelivered: 'Marked delivered',
  refund: 'Refunded',
  dispute: 'Problem reported',
  replyToDispute: 'Seller replied',
  withdrawDispute: 'Problem report withdrawn',
  decideRefunded: 'Decided: buyer refunded',
  decideDelivered: 'Decided: delivered',
};
