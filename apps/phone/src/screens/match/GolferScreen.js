import { useQueryClient } from '@tanstack/react-query';
import Body from '../../components/layout/Body';
import QueryBoundary from '../../components/layout/QueryBoundary';
import Screen from '../../components/layout/Screen';
import GolferActionBar from '../../components/match/GolferActionBar';
import GolferCard from '../../components/match/GolferCard';
import SafetyMenu from '../../components/safety/SafetyMenu';
import useApiQuery from '../../hooks/useApiQuery';
import { CONNECTIONS_KEY, getGolfer, GOLFERS_KEY } from '../../services/matchService';

const findConnectedGolfer = (queryClient, id) => {
  const connection = queryClient.getQueryData(CONNECTIONS_KEY)?.pages
    .flatMap((page) => page.connections)
    .find(({ user }) => user.id === id);
  return connection && { ...connection.user, relation: 'connected', conversationId: connection.conversationId };
};

const omitMatchFields = (golfer) => ({ ...golfer, score: undefined, sharedSlots: undefined });

export default function GolferScreen({ route: { params: { id } } }) {
  const queryClient = useQueryClient();
  const query = useApiQuery([...GOLFERS_KEY, id], (api) => getGolfer(api, id), {
    placeholderData: () => findConnectedGolfer(queryClient, id),
  });
  const isAvailable = query.data && query.error?.code !== 'not_found';
  return (
    <Screen title="Golfer" actions={isAvailable && <SafetyMenu golfer={query.data} />}>
      <QueryBoundary query={query} skeleton={{ rows: 1, height: 480 }}>
        {(golfer) => (
          <>
            <Body query={query}>
              <GolferCard golfer={golfer.relation === 'self' ? omitMatchFields(golfer) : golfer} />
            </Body>
            <GolferActionBar golfer={golfer} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
