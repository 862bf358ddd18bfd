import { useNavigation } from '@react-navigation/native';
import { Card, ListRow } from '../../design-system';
import useMe from '../../hooks/useMe';

/** Links to PayoutSetup, which is pushed over the editor so that form state is preserved. */
export default function PayoutNeeded({ purpose }) {
  const navigation = useNavigation();
  if (useMe().payoutAccountId) return null;
  return (
    <Card>
      <ListRow
        icon="wallet-outline"
        tone="warning"
        title="Set up payouts"
        subtitle={`You need a payout account to ${purpose}. What you've entered here will wait.`}
        onPress={() => navigation.navigate('PayoutSetup')}
      />
    </Card>
  );
}
