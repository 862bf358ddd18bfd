import { LISTING_STATUSES } from '@teeward/rules/shop/labels';
import { Tag } from '../../design-system';

const STATUS_TONES = {
  draft: 'warning', active: 'primary', sold_out: 'neutral', removed: 'danger',
};

export default function ListingStatusTag({ status }) {
  return <Tag tone={STATUS_TONES[status]} title={LISTING_STATUSES[status]} />;
}
