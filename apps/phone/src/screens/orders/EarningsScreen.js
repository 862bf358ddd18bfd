import ActionBar from '../../components/layout/ActionBar';
import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/layout/Screen';
import BalanceCard from '../../components/orders/BalanceCard';
import EarningCard from '../../components/orders/EarningCard';
import { spacing } from '../../design-system';
import useApiMutation from '../../hooks/useApiMutation';
import useExternalApps from '../../hooks/useExternalApps';
import usePagedQuery from '../../hooks/usePagedQuery';
import { EARNINGS_KEY, getStatement, listEarnings } from '../../services/earningsService';

const selectEarnings = ({ pages }) => (
  { balance: pages[0].balance, entries: pages.flatMap((page) => page.earnings) }
);

const renderEntry = ({ item }) => <EarningCard entry={item} />;

export default function EarningsScreen() {
  const { shareFile } = useExternalApps();
  const query = usePagedQuery(EARNINGS_KEY, 'earnings', listEarnings, { select: selectEarnings });
  const statement = useApiMutation(getStatement, {
    onSuccess: (text) => { shareFile({ name: 'teeward-earnings.csv', mimeType: 'text/csv', text }); },
  });

  return (
    <Screen title="Earnings">
      <PagedList
        query={query}
        data={query.data?.entries}
        renderItem={renderEntry}
        ListHeaderComponent={query.data && <BalanceCard balance={query.data.balance} />}
        ListHeaderComponentStyle={{ paddingBottom: spacing.md }}
        empty={{ icon: 'wallet-outline', title: 'Nothing earned yet', body: 'Sell some gear or host a paid event, and each payment shows here.' }}
      />
      {query.data?.entries.length > 0 && (
        <ActionBar
          action={{
            title: 'Export statement (CSV)', icon: 'share-outline', requiresNetwork: true, busy: statement.isPending, onPress: () => statement.mutate(),
          }}
        />
      )}
    </Screen>
  );
}
