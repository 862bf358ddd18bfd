import {
  Card, Row, spacing, Touchable,
} from '../../design-system';
import useOpenSubject from '../../navigation/useOpenSubject';
import ListingStatusTag from '../shop/ListingStatusTag';
import CardSummary from './CardSummary';
import EventCardFooter from './EventCardFooter';
import useCard from './useCard';

/** An event or listing in a message, in its current state. */
export default function MessageCard({ card: messageCard }) {
  const openSubject = useOpenSubject();
  const card = useCard(messageCard);
  const summary = <CardSummary card={card} />;
  return (
    <Card style={{ width: '100%', padding: spacing.md }}>
      {card.available
        ? <Touchable onPress={() => openSubject(card)}>{summary}</Touchable>
        : summary}
      {card.event && <EventCardFooter card={card} />}
      {card.listing?.status === 'sold_out' && <Row><ListingStatusTag status="sold_out" /></Row>}
    </Card>
  );
}
