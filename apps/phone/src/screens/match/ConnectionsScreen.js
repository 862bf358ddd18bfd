import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import ConnectionRow from '../../components/match/ConnectionRow';
import usePagedQuery from '../../hooks/usePagedQuery';
import { CONNECTIONS_KEY, listConnections } from '../../services/matchService';

export default function ConnectionsScreen({ navigation }) {
  const query = usePagedQuery(CONNECTIONS_KEY, 'connections', listConnections);
  return (
    <Screen title="Connections">
      <PagedList
        query={query}
        renderItem={({ item }) => <ConnectionRow connection={item} />}
        skeleton={{ height: 136 }}
        empty={{
          icon: 'people-outline',
          title: 'No connections yet',
          body: 'When you and another golfer both choose Connect, they appear here.',
          action: { title: 'Find golfers', onPress: () => navigation.popTo('Home', { screen: 'Match' }) },
        }}
      />
    </Screen>
  );
}
