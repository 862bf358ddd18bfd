import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';

export default function MatchScreen() {
  return <Screen header={<TabHeader title="Match" />} />;
}
