import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';

export default function MessagesScreen() {
  return <Screen header={<TabHeader title="Messages" />} />;
}
