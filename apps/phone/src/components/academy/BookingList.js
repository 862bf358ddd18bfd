import { useState } from 'react';
import { BOOKING_PERIODS } from '@teeward/rules/academy/labels';
import { ChipGroup, spacing } from '../../design-system';
import usePagedQuery from '../../hooks/usePagedQuery';
import { ACADEMY_KEY, listBookings } from '../../services/academyService';
import PagedList from '../layout/PagedList';
import BookingCard from './BookingCard';

const renderBooking = ({ item }) => <BookingCard booking={item} />;

export default function BookingList({ onBrowse }) {
  const [period, setPeriod] = useState('upcoming');
  const query = usePagedQuery(
    [...ACADEMY_KEY, 'bookings', period],
    'bookings',
    (api, cursor) => listBookings(api, { period, cursor }),
    { meta: { persist: 'always' } },
  );
  return (
    <PagedList
      query={query}
      renderItem={renderBooking}
      skeleton={{ height: 132 }}
      ListHeaderComponent={<ChipGroup label="Bookings" options={BOOKING_PERIODS} value={period} onChange={setPeriod} />}
      ListHeaderComponentStyle={{ paddingBottom: spacing.sm }}
      empty={{
        icon: 'calendar-outline',
        title: period === 'upcoming' ? 'No lessons booked' : 'No past lessons',
        body: 'Book a lesson or a clinic with a verified instructor near you.',
        action: { title: 'Find a lesson', onPress: onBrowse },
      }}
    />
  );
}
