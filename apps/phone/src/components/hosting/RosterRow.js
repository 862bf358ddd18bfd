import { useNavigation } from '@react-navigation/native';
import { describeHandicap } from '@teeward/rules/golfers/handicap';
import {
  Avatar, Card, Column, IconButton, ListRow, Row, spacing, Tag,
} from '../../design-system';
import { describeSkill } from '../../utils/golfers';
import { formatVenueTime } from '../../utils/venueTime';
import RequestActions from './RequestActions';

const CARD_STYLE = { padding: spacing.md };

const getTag = (event, { user, state, paidMinor }) => {
  if (user.id === event.hostId) return { title: 'Host', tone: 'neutral' };
  if (paidMinor > 0) return { title: 'Paid' };
  const isPaymentExpected = event.priceMinor > 0 && event.status !== 'cancelled' && ['going', 'held'].includes(state);
  return isPaymentExpected ? { title: 'Unpaid', tone: 'warning' } : null;
};

const getSubtitle = ({ user, state, holdExpiresAt }) => {
  if (holdExpiresAt) return `Until ${formatVenueTime(holdExpiresAt)}`;
  return state === 'requested' ? describeSkill(user) : describeHandicap(user.handicap);
};

export function GuestRow({ name }) {
  return (
    <Card style={CARD_STYLE}>
      <ListRow leading={<Avatar golfer={{ displayName: name }} />} title={name} trailing={<Tag title="Guest" tone="neutral" />} />
    </Card>
  );
}

export default function RosterRow({ event, entry, onRemove }) {
  const navigation = useNavigation();
  const { user, actions } = entry;
  const tag = getTag(event, entry);
  const isOpenRequest = actions.decline.allowed;
  return (
    <Card style={CARD_STYLE}>
      <Row gap="none">
        <Column grow>
          <ListRow
            leading={<Avatar golfer={user} />}
            title={user.displayName}
            subtitle={getSubtitle(entry)}
            trailing={tag && <Tag {...tag} />}
            chevron={false}
            onPress={user.id === event.hostId ? undefined : () => navigation.navigate('Golfer', { id: user.id })}
          />
        </Column>
        {actions.remove.allowed && !isOpenRequest && (
          <IconButton requiresNetwork icon="remove-circle-outline" color="muted" label={`Remove ${user.displayName}`} style={{ marginRight: -spacing.sm }} onPress={() => onRemove(entry)} />
        )}
      </Row>
      {isOpenRequest && <RequestActions key={user.id} eventId={event.id} entry={entry} />}
    </Card>
  );
}
