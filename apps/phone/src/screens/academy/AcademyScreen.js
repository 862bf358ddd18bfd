import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';

export default function AcademyScreen() {
  return <Screen header={<TabHeader title="Academy" />} />;
}
