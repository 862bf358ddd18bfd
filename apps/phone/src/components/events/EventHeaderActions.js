import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../design-system';
import useExternalApps from '../../hooks/useExternalApps';
import { formatTimeAndVenue } from '../../utils/venueTime';
import SafetyMenu from '../safety/SafetyMenu';

export default function EventHeaderActions({ event }) {
  const navigation = useNavigation();
  const { shareText } = useExternalApps();
  const shareEvent = () => shareText(`${event.title}\n${formatTimeAndVenue(event)}\n${event.shareUrl}`);
  const editItem = event.actions.edit.allowed && {
    icon: 'create-outline', title: 'Edit event', onPress: () => navigation.navigate('EventEditor', { id: event.id }),
  };
  return (
    <>
      <IconButton icon="share-outline" label="Share" onPress={shareEvent} />
      <SafetyMenu golfer={event.host} target={{ type: 'event', id: event.id }} items={[editItem]} />
    </>
  );
}
