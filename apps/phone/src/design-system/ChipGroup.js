import { ScrollView, StyleSheet } from 'react-native';
import Chip from './Chip';
import Row from './Row';
import { spacing } from './tokens';

/**
 * Chips for the `{ key: label }` map in `options`. With `multiple`, `value` is an array. `anyTitle`
 * adds a first chip whose value is null. `scroll` renders one horizontally scrolling row.
 */
export default function ChipGroup({
  label, options, value, onChange, multiple = false, anyTitle, scroll = false,
}) {
  const entries = [...(anyTitle ? [[null, anyTitle]] : []), ...Object.entries(options)];
  const isSelected = (key) => (multiple ? value.includes(key) : (value ?? null) === key);
  const toggleKey = (key) => (
    isSelected(key) ? value.filter((selectedKey) => selectedKey !== key) : [...value, key]
  );

  const chips = (
    <Row gap="none" role={multiple ? 'group' : 'radiogroup'} aria-label={label} wrap={!scroll} style={{ columnGap: spacing.sm }}>
      {entries.map(([key, title]) => (
        <Chip
          key={title}
          title={title}
          role={multiple ? 'checkbox' : 'radio'}
          selected={isSelected(key)}
          onPress={() => onChange(multiple ? toggleKey(key) : key)}
        />
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
