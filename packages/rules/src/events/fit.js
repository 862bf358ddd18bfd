import { isWithinLimits } from './handicapLimits.js';

/** Compares `golfer` with the other `players`, each of which has `isConnection`. */
export default function getGroupFit(event, players, golfer) {
  const others = players.filter(({ id }) => id !== golfer.id);
  const handicaps = others.map(({ handicap }) => handicap).filter((value) => value !== null);
  return {
    myHandicap: golfer.handicap,
    withinLimits: isWithinLimits(event, golfer.handicap),
    handicapSpread: handicaps.length > 0
      ? { min: Math.min(...handicaps), max: Math.max(...handicaps) }
      : null,
    sharedVibes: golfer.vibeTags
      .filter((tag) => others.some(({ vibeTags }) => vibeTags.includes(tag))),
    connectionsGoing: others.filter(({ isConnection }) => isConnection).length,
  };
}
