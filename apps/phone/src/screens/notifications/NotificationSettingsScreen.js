import { NOTIFICATION_KINDS } from '@teeward/rules/notifications/kinds';
import Body from '../../components/layout/Body';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import NotificationSwitch from '../../components/notifications/NotificationSwitch';
import PermissionCard from '../../components/notifications/PermissionCard';
import { Card, Text } from '../../design-system';
import useApiQuery from '../../hooks/useApiQuery';
import { getNotificationSwitches, NOTIFICATION_SWITCHES_KEY } from '../../services/notificationsService';

export default function NotificationSettingsScreen() {
  const query = useApiQuery(NOTIFICATION_SWITCHES_KEY, getNotificationSwitches);
  return (
    <Screen title="Notification settings">
      <QueryBoundary query={query}>
        {(switches) => (
          <Body query={query}>
            <PermissionCard />
            <Text color="muted">Choose what reaches you as an alert or an e-mail. Everything still appears behind the bell.</Text>
            <Card>
              {Object.keys(NOTIFICATION_KINDS).map((kind) => (
                <NotificationSwitch key={kind} kind={kind} savedValue={switches[kind]} />
              ))}
            </Card>
          </Body>
        )}
      </QueryBoundary>
    </Screen>
  );
}
