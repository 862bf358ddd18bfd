import { useNavigation } from '@react-navigation/native';
import { countOf } from '@teeward/rules/text';
import { useOrderCounts } from './useOrders';
import ActionBar from '../layout/ActionBar';

export default function ShippingQueueBar() {
  const navigation = useNavigation();
  const { toShip } = useOrderCounts();
  if (toShip === 0) return null;
  const title = `Ship ${countOf(toShip, 'order')}`;
  return <ActionBar action={{ title, icon: 'cube-outline', onPress: () => navigation.navigate('ShippingQueue') }} />;
}
