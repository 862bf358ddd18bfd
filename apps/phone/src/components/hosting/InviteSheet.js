import { useState } from 'react';
import { countOf } from '@teeward/rules/text';
import {
  Avatar, Button, EmptyState, SearchInput, Sheet, Text,
} from '../../design-system';
import usePagedQuery from '../../hooks/usePagedQuery';
import useShareProfile from '../../hooks/useShareProfile';
import { EVENTS_KEY } from '../../services/eventsService';
import { listInvitees } from '../../services/hostingService';
import { describeSkill } from '../../utils/golfers';
import { matchesSearch } from '../../utils/text';
import QueryFallback from '../layout/QueryFallback';
import InviteOption from './InviteOption';
import useAllPages from './useAllPages';
import useSendInvites from './useSendInvites';

const MIN_SEARCHABLE_COUNT = 8;

const compareInvitees = (first, second) => Number(second.canInvite) - Number(first.canInvite)
  || first.user.displayName.localeCompare(second.user.displayName);

function NoConnections() {
  const shareProfile = useShareProfile();
  return (
    <EmptyState
      icon="people-outline"
      title="No connections yet"
      body="Connect with golfers in Match, or send a friend your profile."
      action={{ title: 'Share my profile', onPress: shareProfile }}
    />
  );
}

function OpenInviteSheet({ event, onClose }) {
  const [searchText, setSearchText] = useState('');
  const [checkedIds, setCheckedIds] = useState([]);
  const query = usePagedQuery([...EVENTS_KEY, 'invitees', event.id], 'invitees', (api, cursor) => listInvitees(api, event.id, cursor));
  useAllPages(query);
  const send = useSendInvites(onClose);

  const invitees = query.data ?? [];
  // A checked golfer may since have joined, or been invited by someone else.
  const toUserIds = invitees
    .filter(({ user, canInvite }) => canInvite && checkedIds.includes(user.id))
    .map(({ user }) => user.id);
  const matches = invitees
    .filter(({ user }) => matchesSearch(user.displayName, searchText))
    .sort(compareInvitees);
  const toggleId = (id) => setCheckedIds((ids) => (
    ids.includes(id) ? ids.filter((checkedId) => checkedId !== id) : [...ids, id]
  ));

  const needsApproval = event.visibility === 'private' && event.myState !== 'hosting';
  const prompt = invitees.some(({ canInvite }) => canInvite) ? 'Choose who to invite' : 'Nobody left to invite';
  const sendButton = (
    <Button
      requiresNetwork
      title={toUserIds.length > 0 ? `Send ${countOf(toUserIds.length, 'invite')}` : prompt}
      disabled={toUserIds.length === 0}
      busy={send.isPending}
      onPress={() => send.mutate({ eventId: event.id, toUserIds })}
    />
  );

  return (
    <Sheet tall title="Invite friends" footer={invitees.length > 0 && sendButton} onClose={onClose}>
      <Text variant="small" color="muted">
        {`They get a notification, and a card for “${event.title}” in your chat.${needsApproval ? ' The host approves them before they join.' : ''}`}
      </Text>
      {!query.data && <QueryFallback query={query} skeleton={{ height: 44 }} />}
      {query.data?.length === 0 && <NoConnections />}
      {invitees.length >= MIN_SEARCHABLE_COUNT && <SearchInput label="Search connections" value={searchText} onChangeText={setSearchText} />}
      {invitees.length > 0 && matches.length === 0 && <Text color="muted" center>No connection by that name.</Text>}
      {matches.map((invitee) => (
        <InviteOption
          key={invitee.user.id}
          option={invitee}
          role="checkbox"
          leading={<Avatar golfer={invitee.user} />}
          title={invitee.user.displayName}
          subtitle={describeSkill(invitee.user)}
          isSelected={toUserIds.includes(invitee.user.id)}
          onPress={() => toggleId(invitee.user.id)}
        />
      ))}
    </Sheet>
  );
}

/** Invites any number of the viewer's connections to `event`. */
export default function InviteSheet({ visible, ...props }) {
  return visible ? <OpenInviteSheet {...props} /> : null;
}
