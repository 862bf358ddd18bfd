import { formatPrice } from '@teeward/rules/money/format';
import { COUNTRIES, shipsToCountry } from '@teeward/rules/shop/addresses';
import { DELIVERED_AFTER } from '@teeward/rules/shop/limits';
import { DAY } from '@teeward/rules/time';
import { Card, ListRow, Notice } from '../../design-system';
import useMe from '../../hooks/useMe';
import { formatCountries } from './listingText';

const formatShipping = ({ shippingMinor, currency }) => (
  shippingMinor === null ? 'No shipping cost yet' : `${formatPrice(shippingMinor, currency)} shipping`
);

const formatDestinations = (shipsTo) => (
  shipsTo.length === 0 ? 'Ships anywhere' : `Ships to ${formatCountries(shipsTo)}`
);

/** `listing.shipsTo` is undefined while `listing` is a placeholder row. */
export default function ListingShippingCard({ listing, isOwn }) {
  const { homeCountry } = useMe();
  const { shipsTo } = listing;
  const excludesHome = Boolean(shipsTo && homeCountry) && !shipsToCountry(listing, homeCountry);
  return (
    <Card>
      <ListRow icon="cube-outline" title={formatShipping(listing)} subtitle={shipsTo && formatDestinations(shipsTo)} />
      {!isOwn && excludesHome && <Notice tone="warning">{`This seller doesn't ship to ${COUNTRIES[homeCountry]}.`}</Notice>}
      {!isOwn && (
        <ListRow
          icon="shield-checkmark-outline"
          title="Teeward holds your payment"
          subtitle={`The seller is paid when you confirm delivery, or ${DELIVERED_AFTER / DAY} days after shipping unless you report a problem.`}
        />
      )}
    </Card>
  );
}
