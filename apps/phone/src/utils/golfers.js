import { describeHandicap } from '@teeward/rules/golfers/handicap';
import { LEVELS } from '@teeward/rules/golfers/labels';
import { joinWithDots } from './text';

export const getInitials = (name) => name.split(' ').filter(Boolean).slice(0, 2)
  .map((word) => [...word][0].toUpperCase())
  .join('');

export const getFirstName = (name) => name.split(' ')[0];

/** Returns an element of `choices`, selected by a hash of `name`. */
export const selectByHash = (name, choices) => (
  choices[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % choices.length]
);

/** Returns text such as "Handicap 14.2 · Intermediate". */
export const describeSkill = (golfer) => (
  joinWithDots(describeHandicap(golfer.handicap), LEVELS[golfer.level])
);
