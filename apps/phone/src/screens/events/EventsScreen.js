import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';

export default function EventsScreen() {
  return <Screen header={<TabHeader title="Events" />} />;
}
