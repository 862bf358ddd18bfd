import dayjs from 'dayjs';
import { getPresetRanges } from '../../src/components/events/datePresets';

describe('getPresetRanges', () => {
  it.each([
    ['Monday', '2027-05-03'], ['Saturday', '2027-05-08'], ['Sunday', '2027-05-09'],
  ])('should select the weekend of the current week on a %s', (_weekday, today) => {
    expect(getPresetRanges(dayjs(today)).weekend).toEqual({ from: '2027-05-08', to: '2027-05-09' });
  });

  it('should carry tomorrow into the next year', () => {
    expect(getPresetRanges(dayjs('2027-12-31')).tomorrow).toEqual({ from: '2028-01-01', to: '2028-01-01' });
  });
});
