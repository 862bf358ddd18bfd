import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet } from 'react-native';
import useStableCallback from '../hooks/useStableCallback';

const isDialog = Platform.OS === 'android';

// The native pickers take a Date, so each wall-clock value maps to one that daylight saving cannot
// shift: a time in UTC, or a date at noon. Dates stay in the device's time zone, because Android's
// calendar applies `minimumDate` in that zone regardless of `timeZoneName`.
const MODES = {
  date: {
    parseValue: (value) => dayjs(`${value}T12:00`).toDate(),
    formatValue: (date) => dayjs(date).format('YYYY-MM-DD'),
    iosDisplay: 'inline',
  },
  time: {
    parseValue: (value) => new Date(`2000-01-01T${value}:00Z`),
    formatValue: (date) => date.toISOString().slice(11, 16),
    iosDisplay: 'spinner',
    timeZoneName: 'UTC',
  },
};

function Picker({
  mode, value, min, label, dark, onChange, onDismiss,
}) {
  const {
    parseValue, formatValue, iosDisplay, timeZoneName,
  } = MODES[mode];

  // Android resets an open dialog to `value` whenever a handler's identity changes.
  const handleDismiss = useStableCallback(() => onDismiss());
  const handleValueChange = useStableCallback((_event, date) => {
    const selectedValue = formatValue(date);
    // Android's time dialog ignores `minimumDate`.
    onChange(min && selectedValue < min ? min : selectedValue);
  });

  return (
    <DateTimePicker
      mode={mode}
      value={parseValue(value)}
      minimumDate={min ? parseValue(min) : undefined}
      timeZoneName={timeZoneName}
      display={isDialog ? 'default' : iosDisplay}
      themeVariant={dark ? 'dark' : 'light'}
      accessibilityLabel={label}
      style={styles.picker}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      onError={handleDismiss}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default { isDialog, Picker };
