import {
  formatDayAndTime, formatTime, hasDeviceOffset, parseWallClock,
} from './dates';
import { getCityName } from './places';

export const formatZoneName = ({ cityLabel }) => `${getCityName(cityLabel)} time`;

/** Returns null when the venue's offset at `startsAt` equals the device's. */
export const getForeignZoneName = (lesson) => (
  hasDeviceOffset(lesson.startsAt) ? null : formatZoneName(lesson)
);

export const formatLessonStart = (startsAt) => formatDayAndTime(parseWallClock(startsAt));

export const formatLessonHours = ({ startsAt, endsAt }) => (
  `${formatTime(parseWallClock(startsAt))} – ${formatTime(parseWallClock(endsAt))}`
);
