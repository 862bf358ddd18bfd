import { View } from 'react-native';
import { DAY_PARTS, WEEKDAYS } from '@teeward/rules/golfers/availability';
import {
  Column, Icon, makeStyles, MIN_TARGET, radii, Row, Text, Touchable,
} from '../../design-system';

const formatSlot = (dayIndex, partIndex) => `${WEEKDAYS[dayIndex]} ${DAY_PARTS[partIndex].toLowerCase()}`;

const formatFreeSlots = (grid) => grid
  .flatMap((day, dayIndex) => day.map((isFree, index) => isFree && formatSlot(dayIndex, index)))
  .filter(Boolean)
  .join(', ');

const toggleSlot = (grid, dayIndex, partIndex) => {
  const nextGrid = grid.map((day) => [...day]);
  nextGrid[dayIndex][partIndex] = !grid[dayIndex][partIndex];
  return nextGrid;
};

function AxisLabel(props) {
  return <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.1} {...props} />;
}

function ReadOnlyGrid({ label, value }) {
  const styles = useStyles();
  return (
    <Column gap="xs" accessible role="img" aria-label={`${label}: ${formatFreeSlots(value) || 'no times'}`}>
      <Row gap="xs">
        <View style={styles.partLabel} />
        {WEEKDAYS.map((day) => (
          <AxisLabel key={day} center style={styles.column}>{day[0]}</AxisLabel>
        ))}
      </Row>
      {DAY_PARTS.map((part, partIndex) => (
        <Row key={part} gap="xs">
          <AxisLabel style={styles.partLabel}>{part}</AxisLabel>
          {WEEKDAYS.map((day, dayIndex) => (
            <View key={day} style={[styles.cell, value[dayIndex][partIndex] && styles.free]} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

// Days are rows here, because seven 44 pt touch targets do not fit across a 320 pt screen.
function EditableGrid({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Row gap="none" aria-hidden>
        <View style={styles.dayLabel} />
        {DAY_PARTS.map((part) => (
          <AxisLabel key={part} center style={styles.column}>{part}</AxisLabel>
        ))}
      </Row>
      {WEEKDAYS.map((day, dayIndex) => (
        <Row key={day} gap="xs">
          <AxisLabel aria-hidden style={styles.dayLabel}>{day.slice(0, 3)}</AxisLabel>
          {value[dayIndex].map((isFree, partIndex) => (
            <Touchable
              key={DAY_PARTS[partIndex]}
              role="checkbox"
              label={formatSlot(dayIndex, partIndex)}
              aria-checked={isFree}
              onPress={() => onChange(toggleSlot(value, dayIndex, partIndex))}
              style={[styles.checkbox, isFree && styles.free]}
            >
              {isFree && <Icon name="checkmark" color="onPrimary" />}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/**
 * Weekly availability. `value` is `boolean[7][4]`, Monday first. With `onChange` the grid is
 * editable; without it the grid is read-only and belongs on a Card.
 */
export default function AvailabilityGrid({ label, value, onChange }) {
  return onChange
    ? <EditableGrid label={label} value={value} onChange={onChange} />
    : <ReadOnlyGrid label={label} value={value} />;
}

const useStyles = makeStyles((colors) => ({
  partLabel: { width: 66 },
  dayLabel: { width: 32 },
  column: { flex: 1 },
  cell: {
    flex: 1, height: 24, borderRadius: radii.sm / 2, backgroundColor: colors.background,
  },
  checkbox: {
    flex: 1,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  free: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
