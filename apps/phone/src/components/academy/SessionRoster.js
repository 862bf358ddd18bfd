import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import {
  Card, ListRow, spacing, Text,
} from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import usePagedQuery from '../../hooks/usePagedQuery';
import { ACADEMY_KEY, cancelSession, listSessionBookings } from '../../services/academyService';
import ActionBar from '../layout/ActionBar';
import ConfirmSheet from '../layout/ConfirmSheet';
import PagedList from '../layout/PagedList';
import VenueTimeRow from '../places/VenueTimeRow';
import StudentCard from './StudentCard';

const renderStudent = ({ item }) => <StudentCard booking={item} />;

export default function SessionRoster({ offering, session }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = usePagedQuery(
    [...ACADEMY_KEY, 'roster', session.id],
    'bookings',
    (api, cursor) => listSessionBookings(api, session, cursor),
  );
  const cancellation = useApiMutation(cancelSession, {
    invalidates: [ACADEMY_KEY],
    onSuccess: () => { navigation.goBack(); showToast('Time cancelled'); },
  });
  const heldCount = session.seats - session.seatsTaken - session.seatsLeft;
  const canEdit = session.actions.includes('edit');

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderStudent}
        skeleton={{ rows: 2, height: 78 }}
        ListHeaderComponent={(
          <Card>
            <Text variant="subheading">{offering.title}</Text>
            <VenueTimeRow activity={{ ...offering, ...session }} />
            <ListRow
              icon="people-outline"
              title={`${session.seatsTaken} of ${session.seats} booked`}
              subtitle={heldCount > 0 && `${heldCount} more paying now`}
            />
          </Card>
        )}
        ListHeaderComponentStyle={{ paddingBottom: spacing.md }}
        empty={{ icon: 'people-outline', title: 'No bookings yet', body: "We'll tell you as soon as someone books." }}
      />
      <ActionBar
        note={!canEdit && 'This lesson has started'}
        secondary={{ title: 'Cancel time', requiresNetwork: true, onPress: () => setIsSheetOpen(true) }}
        action={{ title: 'Edit time', disabled: !canEdit, onPress: () => navigation.navigate('SessionEditor', { offering, session }) }}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title="Cancel this time?"
        body="Everyone who booked is told, and anyone who paid gets a full refund. This can't be undone."
        cancelTitle="Keep it"
        action={{
          title: 'Cancel time', variant: 'danger', busy: cancellation.isPending, onPress: () => cancellation.mutate(session),
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
