const SELLER_ACTIONS = {
  draft: ['edit', 'publish', 'duplicate', 'remove'],
  active: ['edit', 'restock', 'duplicate', 'remove'],
  sold_out: ['edit', 'restock', 'duplicate', 'remove'],
  removed: ['duplicate'],
};

export const getSellerActions = ({ status }, seller) => SELLER_ACTIONS[status]
  .filter((action) => action !== 'restock' || seller.isShop || status === 'sold_out');
