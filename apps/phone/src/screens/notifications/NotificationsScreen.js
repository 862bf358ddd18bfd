import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import NotificationRow from '../../components/notifications/NotificationRow';
import { IconButton } from '../../design-system';
import useMarkNotificationsRead from '../../components/notifications/useMarkNotificationsRead';
import usePagedQuery from '../../hooks/usePagedQuery';
import { listNotifications, NOTIFICATION_LIST_KEY } from '../../services/notificationsService';

const renderNotification = ({ item }) => <NotificationRow notification={item} />;

export default function NotificationsScreen({ navigation }) {
  const query = usePagedQuery(NOTIFICATION_LIST_KEY, 'notifications', listNotifications);
  useMarkNotificationsRead(query.data?.[0]);

  return (
    <Screen
      title="Notifications"
      actions={<IconButton icon="settings-outline" label="Notification settings" onPress={() => navigation.navigate('NotificationSettings')} />}
    >
      <PagedList
        query={query}
        renderItem={renderNotification}
        empty={{
          icon: 'notifications-outline',
          title: 'Nothing yet',
          body: 'Matches, invitations, changed plans and orders will show up here.',
          action: { title: 'Find a round', onPress: () => navigation.popTo('Home', { screen: 'Events' }) },
        }}
      />
    </Screen>
  );
}
