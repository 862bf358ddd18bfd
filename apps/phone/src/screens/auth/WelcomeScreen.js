import Body from '../../components/layout/Body';
import Screen from '../../components/layout/Screen';
import { Text } from '../../design-system';

export default function WelcomeScreen() {
  return (
    <Screen header={null}>
      <Body centered><Text variant="display" role="heading" center>Teeward</Text></Body>
    </Screen>
  );
}
