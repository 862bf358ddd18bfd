import { MY_EVENT_LISTS, ROSTER_STATES } from '@teeward/rules/events/labels';
import { countOf } from '@teeward/rules/text';
import { Row, Tag } from '../../design-system';
import useWatchEvent from '../../hooks/useWatchEvent';
import InviteButtons from './InviteButtons';

const CLOSED_LABELS = { cancelled: 'Cancelled', completed: 'Ended' };
const STATE_LABELS = { ...MY_EVENT_LISTS, ...ROSTER_STATES };

export default function EventCardFooter({ card }) {
  const { status, spotsLeft, myState } = card.event;
  useWatchEvent(card.id);
  if (status in CLOSED_LABELS) return <Row><Tag tone="neutral" title={CLOSED_LABELS[status]} /></Row>;
  return (
    <>
      <Row wrap>
        {myState && <Tag title={STATE_LABELS[myState]} />}
        <Tag tone="neutral" title={spotsLeft > 0 ? `${countOf(spotsLeft, 'spot')} left` : 'Full'} />
      </Row>
      {myState === 'invited' && <InviteButtons card={card} />}
    </>
  );
}
