import { MAX_PLACE_RESULTS } from '@teeward/rules/places/limits';
import { regionCodeOf } from '@teeward/rules/places/regionCodes';
import { foldText } from '@teeward/rules/text';
import { getArea, loadGazetteer, toPlace } from './gazetteer.js';
import {
  ALIAS, forEachNamed, LATER_WORDS, NAME, searchKey,
} from './nameIndex.js';

// A point is worth ten times the population, so a town's own whole name beats any other match.
const POINTS = {
  [NAME]: { whole: 10, begun: 0 },
  [LATER_WORDS]: { whole: 0, begun: -1 },
  [ALIAS]: { whole: 0, begun: -4 },
};
const FAME_POINTS = 1;
// "Portland, ME" is in Maine before it is in Mexico.
const AREA_POINTS = { whole: 0, begun: -3 };

// What else people write after a town there.
const ADDRESS_WORDS = {
  US: 'usa u s a of america',
  GB: 'uk u k great britain',
  IE: 'co county',
  AE: 'uae',
  NL: 'holland',
  TR: 'turkey',
  CZ: 'czech republic',
};

const areaWords = new WeakMap();

const wordsOf = (area) => {
  if (!areaWords.has(area)) {
    const { country, regionName } = area;
    const names = [
      area.countyName, regionName, regionCodeOf(country, regionName),
      area.countryName, country, ADDRESS_WORDS[country],
    ];
    areaWords.set(area, ` ${searchKey(names.join(' '))} `);
  }
  return areaWords.get(area);
};

/** Scores the words typed after a town's name, such as "az" or "scotland uk", against an area. */
const areaScorer = (words) => {
  const begun = words.map((word) => ` ${word}`);
  const whole = words.map((word) => ` ${word} `);
  return (area) => {
    if (!begun.every((word) => wordsOf(area).includes(word))) return -Infinity;
    return AREA_POINTS[whole.every((word) => wordsOf(area).includes(word)) ? 'whole' : 'begun'];
  };
};

/** Each way to read the text as a name followed by an area. A postcode after it is ignored. */
const readingsOf = (text) => {
  // "fort" may be the word "ft" or the start of "fortaleza".
  const spellings = new Set([searchKey(text), foldText(text)]);
  return [...spellings].filter(Boolean).flatMap((spelling) => {
    const words = spelling.split(' ');
    return words.map((_word, last) => ({
      name: words.slice(0, last + 1).join(' '),
      area: words.slice(last + 1).filter((word) => !/\d/.test(word)),
    }));
  });
};

/** Keeps the best few, highest first, with each town once at its highest score. */
const createRanking = () => {
  let best = [];
  return {
    offer(id, score) {
      if (score <= (best[MAX_PLACE_RESULTS - 1]?.score ?? -Infinity)) return;
      if (best.some((held) => held.id === id && held.score >= score)) return;
      best = [...best.filter((held) => held.id !== id), { id, score }]
        .sort((one, other) => other.score - one.score)
        .slice(0, MAX_PLACE_RESULTS);
    },
    ids: () => best.map(({ id }) => id),
  };
};

/** The towns that `text` may mean, likeliest first. */
export default async function searchPlaces(text) {
  const gazetteer = await loadGazetteer();
  const { nameIndex, populations, golfTownIds } = gazetteer;
  const ranking = createRanking();
  for (const { name, area } of readingsOf(text)) {
    const scoreArea = areaScorer(area);
    forEachNamed(nameIndex, name, (id, kind, isWhole) => {
      const fame = golfTownIds.has(id) ? FAME_POINTS : 0;
      // A name with more typed after it is not the whole of what the golfer means: "san fr".
      const fit = POINTS[kind][isWhole ? 'whole' : 'begun'] - (area.length > 0 ? POINTS[NAME].whole : 0);
      const areaFit = scoreArea(getArea(gazetteer, id));
      ranking.offer(id, Math.log10(populations[id]) + fame + fit + areaFit);
    });
  }
  return ranking.ids().map((id) => toPlace(gazetteer, id));
}
