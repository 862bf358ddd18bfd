import {
  Column, Row, Tag, Text,
} from '../../design-system';
import ListingStatusTag from './ListingStatusTag';
import { formatListingPrice, summarizeListing } from './listingText';

export default function ListingHeadline({ listing }) {
  const summary = summarizeListing(listing);
  return (
    <Column gap="xs">
      <Text variant="title" role="heading">{listing.title}</Text>
      <Row wrap>
        <Text variant="heading" color="primary">{formatListingPrice(listing)}</Text>
        {summary ? <Text variant="small" color="muted">{summary}</Text> : null}
        {listing.status !== 'active' && <ListingStatusTag status={listing.status} />}
        {listing.status === 'active' && listing.quantity > 1 && <Tag title={`${listing.quantity} in stock`} />}
      </Row>
    </Column>
  );
}
