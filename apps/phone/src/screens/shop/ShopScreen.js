import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';

export default function ShopScreen() {
  return <Screen header={<TabHeader title="Shop" />} />;
}
