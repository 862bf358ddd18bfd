import { formatPrice } from '@teeward/rules/money/format';
import { COUNTRIES } from '@teeward/rules/shop/addresses';
import { CONDITIONS, FLEXES } from '@teeward/rules/shop/labels';
import { listOf } from '@teeward/rules/text';
import { joinWithDots } from '../../utils/text';

const SHORT_HANDS = { right: 'Right', left: 'Left' };

/** Returns text such as "Left · Stiff · Like new". */
export const summarizeListing = ({
  hand, flex, size, condition,
}) => joinWithDots(SHORT_HANDS[hand], FLEXES[flex], size, CONDITIONS[condition]);

export const getSellerName = (seller) => (seller.isShop && seller.shopName) || seller.displayName;

/** A draft's `priceMinor` can be null. */
export const formatListingPrice = ({ priceMinor, currency }) => (
  priceMinor === null ? 'No price yet' : formatPrice(priceMinor, currency)
);

export const formatCountries = (countryCodes) => (
  listOf(countryCodes.map((code) => COUNTRIES[code]))
);
