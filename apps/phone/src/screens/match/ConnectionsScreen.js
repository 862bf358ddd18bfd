import { useState } from 'react';
import InviteToEventSheet from '../../components/hosting/InviteToEventSheet';
import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import ConnectionRow from '../../components/match/ConnectionRow';
import usePagedQuery from '../../hooks/usePagedQuery';
import { CONNECTIONS_KEY, listConnections } from '../../services/matchService';

export default function ConnectionsScreen({ navigation }) {
  const query = usePagedQuery(CONNECTIONS_KEY, 'connections', listConnections);
  const [invitee, setInvitee] = useState(null);
  return (
    <Screen title="Connections">
      <PagedList
        query={query}
        renderItem={({ item }) => <ConnectionRow connection={item} onInvite={setInvitee} />}
        skeleton={{ height: 136 }}
        empty={{
          icon: 'people-outline',
          title: 'No connections yet',
          body: 'When you and another golfer both choose Connect, they appear here.',
          action: { title: 'Find golfers', onPress: () => navigation.popTo('Home', { screen: 'Match' }) },
        }}
      />
      <InviteToEventSheet
        golfer={invitee}
        visible={invitee !== null}
        onClose={() => setInvitee(null)}
      />
    </Screen>
  );
}
