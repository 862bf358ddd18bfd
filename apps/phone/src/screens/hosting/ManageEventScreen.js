import { useState } from 'react';
import AnnouncementSheet from '../../components/hosting/AnnouncementSheet';
import CancelEventSheet from '../../components/hosting/CancelEventSheet';
import InviteSheet from '../../components/hosting/InviteSheet';
import ManageMenu from '../../components/hosting/ManageMenu';
import ManageOverview from '../../components/hosting/ManageOverview';
import RosterList from '../../components/hosting/RosterList';
import ActionBar from '../../components/layout/ActionBar';
import Body from '../../components/layout/Body';
import QueryFallback from '../../components/layout/QueryFallback';
import Screen from '../../components/layout/Screen';
import { IconButton } from '../../design-system';
import useApiQuery from '../../hooks/useApiQuery';
import { EVENTS_KEY } from '../../services/eventsService';
import { getRoster } from '../../services/hostingService';

const REFUND_POLL_INTERVAL_MS = 5000;

// No socket event tells the host that the gateway has accepted a refund.
const getRefetchInterval = ({ state }) => (
  state.data?.roster.takings.pendingRefundCount > 0 && REFUND_POLL_INTERVAL_MS
);

export default function ManageEventScreen({ navigation, route: { params: { id } } }) {
  const [openSheet, setOpenSheet] = useState(null);
  const query = useApiQuery([...EVENTS_KEY, 'roster', id], (api) => getRoster(api, id), { refetchInterval: getRefetchInterval });

  if (!query.data || query.error?.code === 'not_found') {
    return <Screen title="Manage"><Body><QueryFallback query={query} /></Body></Screen>;
  }

  const { event, roster: { takings } } = query.data;
  const getSheetProps = (name) => ({
    event, visible: openSheet === name, onClose: () => setOpenSheet(null),
  });
  const primaryAction = event.actions.invite.allowed
    ? { title: 'Invite friends', requiresNetwork: true, onPress: () => setOpenSheet('invite') }
    : { title: 'Host again', onPress: () => navigation.navigate('EventEditor', { repeatId: id }) };

  return (
    <Screen title="Manage" actions={<IconButton icon="ellipsis-horizontal" label="Event options" onPress={() => setOpenSheet('menu')} />}>
      <RosterList query={query}>
        <ManageOverview event={event} takings={takings} onAnnounce={() => setOpenSheet('announce')} />
      </RosterList>
      <ActionBar note={event.actions.invite.reason} action={primaryAction} />
      <ManageMenu {...getSheetProps('menu')} onCancelEvent={() => setOpenSheet('cancel')} />
      <InviteSheet {...getSheetProps('invite')} />
      <AnnouncementSheet {...getSheetProps('announce')} />
      <CancelEventSheet {...getSheetProps('cancel')} takings={takings} />
    </Screen>
  );
}
