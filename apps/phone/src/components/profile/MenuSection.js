import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card, Column, Divider, ListRow, spacing, Text,
} from '../../design-system';

/** `items` hold ListRow props, with `onPress` or `screen` and `params`. Falsy items are skipped. */
export default function MenuSection({ title, items }) {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <Text variant="overline" color="muted" role="heading">{title}</Text>
      <Card gap="sm" style={styles.card}>
        {items.filter(Boolean).map(({
          key, screen, params, ...rowProps
        }, index) => (
          <Fragment key={key ?? rowProps.title}>
            {index > 0 && <Divider />}
            <ListRow onPress={() => navigation.navigate(screen, params)} {...rowProps} />
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
