import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../../context/DeviceContext';
import { IconButton } from '../../design-system';
import SafetyMenu from '../safety/SafetyMenu';
import { formatTimeAndVenue } from './eventText';

export default function EventHeaderActions({ event }) {
  const navigation = useNavigation();
  const { share } = useDevice();
  const shareEvent = () => share.shareText(`${event.title}\n${formatTimeAndVenue(event)}\n${event.shareUrl}`);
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
