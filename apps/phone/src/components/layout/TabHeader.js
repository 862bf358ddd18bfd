import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Avatar, Column, Icon, IconButton, MIN_TARGET, Row, spacing, Text, Touchable,
} from '../../design-system';
import useMe from '../../hooks/useMe';
import useApiQuery from '../../hooks/useApiQuery';
import { countUnreadNotifications, UNREAD_NOTIFICATIONS_KEY } from '../../services/notificationsService';

/** `scope` (`{ title, label, onPress }`) is the button under the title: "Scottsdale · 40 km". */
export default function TabHeader({ title, scope, actions }) {
  const navigation = useNavigation();
  const me = useMe();
  const { data: unread = 0 } = useApiQuery(UNREAD_NOTIFICATIONS_KEY, countUnreadNotifications);
  return (
    <Column style={styles.header}>
      <Row gap="none">
        <Text variant="display" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>{title}</Text>
        {actions}
        <IconButton
          icon="notifications-outline"
          label={unread ? `Notifications, ${unread} unread` : 'Notifications'}
          count={unread}
          onPress={() => navigation.navigate('Notifications')}
        />
        <Touchable label="Your profile" style={styles.avatar} onPress={() => navigation.navigate('Profile')}>
          <Avatar golfer={me} size={36} />
        </Touchable>
      </Row>
      {scope && (
        <Touchable label={`${scope.label}: ${scope.title}`} style={styles.scope} onPress={scope.onPress}>
          <Icon name="location" size={14} color="primary" />
          <Text variant="label" color="primary" numberOfLines={1}>{scope.title}</Text>
          <Icon name="chevron-down" size={14} color="primary" />
        </Touchable>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  title: { flex: 1 },
  avatar: {
    width: MIN_TARGET, height: MIN_TARGET, alignItems: 'flex-end', justifyContent: 'center',
  },
  // Negative margins keep a 44 pt touch target without adding height to the layout.
  scope: {
    minHeight: MIN_TARGET,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
