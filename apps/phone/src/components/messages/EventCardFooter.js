import { Row } from '../../design-system';
import SpotsTag from '../events/SpotsTag';
import StatusTag from '../events/StatusTag';
import useEventWatch from '../events/useEventWatch';
import InviteButtons from './InviteButtons';

export default function EventCardFooter({ card }) {
  const { event } = card;
  const hasOpenInvite = event.myState === 'invited' && ['open', 'full'].includes(event.status);
  useEventWatch(event.id);
  return (
    <>
      <Row wrap>
        <StatusTag event={event} />
        {hasOpenInvite && <SpotsTag event={event} />}
      </Row>
      {hasOpenInvite && <InviteButtons card={card} />}
    </>
  );
}
