import { HOUR, SECOND } from '@teeward/rules/time';
import { Notice } from '../../design-system';
import useTimeLeft from './useTimeLeft';
import { formatDayAndTime } from '../../utils/dates';

const describeHold = (remainingMs, until) => {
  if (remainingMs === 0) return "No longer held for you. You can still pay if it hasn't gone to someone else.";
  if (remainingMs > HOUR) return `Held for you until ${formatDayAndTime(until)}`;
  const seconds = Math.floor(remainingMs / SECOND);
  return `Held for you for ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

export default function HoldNotice({ until }) {
  return <Notice tone="warning" icon="timer-outline">{describeHold(useTimeLeft(until), until)}</Notice>;
}
