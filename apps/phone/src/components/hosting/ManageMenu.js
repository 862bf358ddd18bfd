import { useNavigation } from '@react-navigation/native';
import useApiMutation from '../../hooks/useApiMutation';
import useExternalApps from '../../hooks/useExternalApps';
import { getRosterCsv } from '../../services/hostingService';
import MenuSheet from '../layout/MenuSheet';

export default function ManageMenu({
  event, visible, onCancelEvent, onClose,
}) {
  const navigation = useNavigation();
  const { shareFile } = useExternalApps();
  const rosterExport = useApiMutation(getRosterCsv, {
    onSuccess: (csv) => {
      shareFile({ name: `${event.title} roster.csv`, mimeType: 'text/csv', text: csv });
    },
  });

  const items = [
    {
      icon: 'download-outline',
      title: 'Export roster',
      subtitle: 'Players, handicaps and payments as a spreadsheet',
      requiresNetwork: true,
      onPress: () => rosterExport.mutate(event.id),
    },
    {
      icon: 'repeat',
      title: 'Host again',
      subtitle: 'The same event, another week',
      onPress: () => navigation.navigate('EventEditor', { repeatId: event.id }),
    },
    event.actions.cancel.allowed && {
      icon: 'close-circle-outline', tone: 'danger', title: 'Cancel event', requiresNetwork: true, onPress: onCancelEvent,
    },
  ];
  return <MenuSheet visible={visible} title="Event options" items={items} onClose={onClose} />;
}
