import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { USUAL_DURATION } from '@teeward/rules/events/limits';
import { Row, Text } from '../../design-system';
import { parseWallClock } from '../../utils/dates';
import DateTimeField from '../form/DateTimeField';

const parseDateTime = (date, time) => (date && time ? parseWallClock(`${date}T${time}`) : null);

const getDurationMs = (values) => {
  const start = parseDateTime(values.startDate, values.startTime);
  const end = parseDateTime(values.endDate, values.endTime);
  return start && end?.isAfter(start) ? end.diff(start) : USUAL_DURATION;
};

/** Moves the end whenever the start changes, preserving the duration. */
const useLinkedEnd = (form) => useEffect(() => {
  let durationMs = getDurationMs(form.getValues());
  const subscription = form.watch((values, { name, type }) => {
    if (type !== 'change') return;
    if (['endDate', 'endTime'].includes(name)) durationMs = getDurationMs(values);
    const start = parseDateTime(values.startDate, values.startTime);
    if (!start || !['startDate', 'startTime'].includes(name)) return;

    const end = start.add(durationMs, 'millisecond');
    form.setValue('endDate', end.format('YYYY-MM-DD'));
    form.setValue('endTime', end.format('HH:mm'));
    form.clearErrors(['startTime', 'endDate', 'endTime']);
  });
  return () => subscription.unsubscribe();
}, [form]);

export default function ScheduleFields({ form }) {
  useLinkedEnd(form);
  const endTime = useWatch({ control: form.control, name: 'endTime' });
  return (
    <>
      <Row align="flex-start">
        <DateTimeField grow form={form} name="startDate" label="Date" mode="date" />
        <DateTimeField grow form={form} name="startTime" label="Start time" mode="time" />
      </Row>
      {endTime ? (
        <Row align="flex-start">
          <DateTimeField grow form={form} name="endDate" label="End date" mode="date" />
          <DateTimeField grow form={form} name="endTime" label="End time" mode="time" />
        </Row>
      ) : null}
      <Text variant="small" color="muted">Times are local to the venue.</Text>
    </>
  );
}
