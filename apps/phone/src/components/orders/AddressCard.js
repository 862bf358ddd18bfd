import { StyleSheet } from 'react-native';
import { addressLines } from '@teeward/rules/shop/addresses';
import {
  Button, Card, Column, Row, spacing, Text,
} from '../../design-system';

/** `action` holds the Button props of a link next to `title`. */
export default function AddressCard({
  address, title, action, children,
}) {
  const [name, ...lines] = addressLines(address);
  return (
    <Card gap="sm">
      {title ? (
        <Row justify="space-between">
          <Text variant="overline" color="muted">{title}</Text>
          {action && <Button small variant="link" style={styles.link} {...action} />}
        </Row>
      ) : null}
      <Column>
        <Text variant="strong" selectable>{name}</Text>
        <Text variant="small" color="muted" selectable>{lines.join('\n')}</Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });
