import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

const SCREENS = {
  event: 'Event',
  order: 'Order',
  listing: 'Listing',
  booking: 'Bookings',
  offering: 'Offering',
  conversation: 'Chat',
  user: 'Golfer',
};

/** Returns a function that navigates to the `{ type, id }` subject of a notification or card. */
export default function useOpenSubject() {
  const navigation = useNavigation();
  return useCallback((subject) => {
    if (subject?.type in SCREENS) navigation.navigate(SCREENS[subject.type], { id: subject.id });
    else navigation.navigate('Profile');
  }, [navigation]);
}
