import { StyleSheet } from 'react-native';
import { CARD_TYPES } from '@teeward/rules/chat/labels';
import { formatPrice } from '@teeward/rules/money/format';
import { ListRow, Photo, radii } from '../../design-system';
import { joinWithDots } from '../../utils/text';
import { formatVenueTime, getForeignZoneName } from '../../utils/venueTime';
import { summarizeListing } from '../shop/listingText';

const ICONS = { event: 'golf-outline', listing: 'pricetag-outline' };

const describeEvent = (event) => [
  formatVenueTime(event.startsAt),
  getForeignZoneName(event),
  joinWithDots(event.venueName, formatPrice(event.priceMinor, event.currency)),
].filter(Boolean).join('\n');

const describeListing = (listing) => joinWithDots(
  formatPrice(listing.priceMinor, listing.currency),
  summarizeListing(listing),
);

/** The title and key facts of a card's event or listing. */
export default function CardSummary({ card }) {
  const { type, event, listing } = card;
  if (event) {
    return <ListRow icon={ICONS.event} title={event.title} subtitle={describeEvent(event)} />;
  }
  if (listing) {
    const photo = <Photo url={listing.photos[0]} style={styles.photo} />;
    return <ListRow leading={photo} title={listing.title} subtitle={describeListing(listing)} />;
  }
  return <ListRow icon={ICONS[type]} tone="neutral" title={CARD_TYPES[type]} subtitle={card.available === false && 'No longer available'} />;
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: radii.sm },
});
