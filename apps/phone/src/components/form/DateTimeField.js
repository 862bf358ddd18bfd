import dayjs from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { Button, Sheet } from '../../design-system';
import { formatDay, formatTime, parseWallClock } from '../../utils/dates';
import PickerField from './PickerField';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Pick a date',
    getDefaultValue: () => dayjs().format('YYYY-MM-DD'),
    formatValue: (date) => formatDay(parseWallClock(date)),
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Pick a time',
    getDefaultValue: () => '08:00',
    formatValue: (time) => formatTime(parseWallClock(`2000-01-01T${time}`)),
  },
};

/** The field value is 'YYYY-MM-DD' or 'HH:mm'; the server interprets it in the venue time zone. */
export default function DateTimeField({
  form, name, label, mode, min, ...props
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { isDialog, Picker } = useDevice().datePicker;
  const { scheme } = useTheme();
  const [draft, setDraft] = useState(null);
  const { getDefaultValue, formatValue, ...pickerFieldProps } = MODES[mode];

  const closePicker = () => setDraft(null);
  const commitValue = (value) => { closePicker(); field.onChange(value); };
  const picker = draft && (
    <Picker mode={mode} value={draft} min={min} label={label} dark={scheme === 'dark'} onChange={isDialog ? commitValue : setDraft} onDismiss={closePicker} />
  );

  return (
    <>
      <PickerField
        {...pickerFieldProps}
        label={label}
        value={field.value && formatValue(field.value)}
        error={fieldState.error?.message}
        onPress={() => setDraft(field.value || min || getDefaultValue())}
        {...props}
      />
      {isDialog ? picker : (
        <Sheet visible={draft !== null} title={label} onClose={closePicker}>
          {picker}
          <Button title="Done" onPress={() => commitValue(draft)} />
        </Sheet>
      )}
    </>
  );
}
