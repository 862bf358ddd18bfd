import { useNavigation } from '@react-navigation/native';
import { formatPrice } from '@teeward/rules/money/format';
import { Notice, Tag } from '../../design-system';
import ActionBar from '../layout/ActionBar';
import Body from '../layout/Body';
import OfferingSummary from './OfferingSummary';
import SessionCard from './SessionCard';

export default function OwnOffering({ offering, query }) {
  const navigation = useNavigation();
  return (
    <>
      <Body query={query}>
        {!offering.active && (
          <Notice tone="warning" icon="eye-off-outline">Hidden from the Academy. Existing bookings still stand.</Notice>
        )}
        <OfferingSummary
          offering={offering}
          tags={<Tag tone="neutral" title={formatPrice(offering.priceMinor, offering.currency)} />}
          emptyText="Add a time so that golfers can book."
          renderSession={(session) => (
            <SessionCard
              key={session.id}
              session={session}
              tag={{ title: `${session.seatsTaken} of ${session.seats} booked`, tone: session.seatsTaken ? 'primary' : 'neutral' }}
              onPress={() => navigation.navigate('SessionBookings', { offeringId: offering.id, id: session.id })}
            />
          )}
        />
      </Body>
      <ActionBar
        secondary={{ title: 'Edit offering', onPress: () => navigation.navigate('OfferingEditor', { offering }) }}
        action={{ title: 'Add a time', onPress: () => navigation.navigate('SessionEditor', { offering }) }}
      />
    </>
  );
}
