import { useNavigation } from '@react-navigation/native';
import { Button, Row } from '../../design-system';

const SCREEN_NAMES = ['Terms', 'Privacy', 'Support'];

export default function LegalLinks({ justify }) {
  const navigation = useNavigation();
  return (
    <Row wrap gap="xl" justify={justify}>
      {SCREEN_NAMES.map((name) => (
        <Button key={name} small variant="link" title={name} onPress={() => navigation.navigate(name)} />
      ))}
    </Row>
  );
}
