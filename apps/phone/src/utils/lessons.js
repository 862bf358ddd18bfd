import { formatDayAndTime, formatTime, parseWallClock } from './dates';

export const formatLessonStart = (startsAt) => formatDayAndTime(parseWallClock(startsAt));

export const formatLessonHours = ({ startsAt, endsAt }) => (
  `${formatTime(parseWallClock(startsAt))} – ${formatTime(parseWallClock(endsAt))}`
);
