import dayjs from 'dayjs';

const SUNDAY = 0;
const SATURDAY = 6;

export const DATE_PRESETS = {
  any: 'Any day', today: 'Today', tomorrow: 'Tomorrow', weekend: 'Weekend',
};

const toDateRange = (firstDay, lastDay = firstDay) => (
  { from: firstDay.format('YYYY-MM-DD'), to: lastDay.format('YYYY-MM-DD') }
);

/** Returns the inclusive `{ from, to }` range for each key of DATE_PRESETS. */
export const getPresetRanges = (today = dayjs()) => {
  const saturday = today.day(SATURDAY);
  return {
    any: { from: null, to: null },
    today: toDateRange(today),
    tomorrow: toDateRange(today.add(1, 'day')),
    weekend: today.day() === SUNDAY
      ? toDateRange(today.subtract(1, 'day'), today)
      : toDateRange(saturday, saturday.add(1, 'day')),
  };
};
