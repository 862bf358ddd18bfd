import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { foldText } from './text.js';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

// Real names, places, brands and golf terms that the matcher flags as whole words.
const ALLOWED_WORDS = new Set([
  'abo', 'asse', 'bich', 'bitche', 'cum', 'dick', 'dicks', 'dicky', 'dyke', 'dykes', 'fu', 'fukin', 'hooker',
  'hookers', 'kanal', 'negro', 'negros', 'panal', 'panales', 'pannal', 'pissy', 'rrape', 'semene', 'sex',
  'tanalt', 'tit', 'turda', 'turdas',
]);

// The matcher also flags substrings, as in Fagan or Fukuoka. A match counts only if the rest of the
// word is one of these affixes.
const PREFIX_PATTERN = /^(bat|bull|cluster|dip|horse|mother)?$/;
const SUFFIX_PATTERN = /^[gkt]?(e|a|y|ed|er|in|ing|ist|ot|ate|ation|bag|face|head|hole|tard|wit)?s?$/;

const isProfaneWord = (word) => !ALLOWED_WORDS.has(foldText(word))
  && matcher.getAllMatches(word).some(({ startIndex, endIndex }) => (
    PREFIX_PATTERN.test(foldText(word.slice(0, startIndex)))
    && SUFFIX_PATTERN.test(foldText(word.slice(endIndex + 1)))
  ));

export const containsProfanity = (text) => (
  matcher.hasMatch(text) && text.split(/[\s\-–—_/,.;:()]+/).some(isProfaneWord)
);
