import { foldText } from '@teeward/rules/text';
import { gazetteer, onFirstUse } from './gazetteer.js';

/** How a key names its town: "las vegas", "vegas" and "sin city". */
export const NAME = 0;
export const LATER_WORDS = 1;
export const ALIAS = 2;
const KINDS = 3;

const SHORT_FORMS = {
  saint: 'st', sankt: 'st', sainte: 'ste', mount: 'mt', fort: 'ft',
};
const LONG_FORM = new RegExp(`\\b(${Object.keys(SHORT_FORMS).join('|')})\\b`, 'g');

const shorten = (folded) => folded.replace(LONG_FORM, (word) => SHORT_FORMS[word]);

export const searchKey = (text) => shorten(foldText(text));

const shelfOf = (key) => key.slice(0, 2);

/** Keys by their first two letters. A shelf is one text, a fifth of the memory of an array. */
const shelves = onFirstUse(() => {
  const { names, aliases } = gazetteer();
  const lines = new Map();
  const add = (key, id, kind) => {
    const start = shelfOf(key);
    (lines.get(start) ?? lines.set(start, []).get(start)).push(`\n${key}\t${id * KINDS + kind}`);
  };
  names.forEach((name, id) => {
    const spelledOut = foldText(name);
    const key = shorten(spelledOut);
    add(key, id, NAME);
    if (spelledOut !== key) add(spelledOut, id, NAME);
    for (let space = key.indexOf(' '); space > 0; space = key.indexOf(' ', space + 1)) {
      add(key.slice(space + 1), id, LATER_WORDS);
    }
  });
  for (const [id, list] of aliases) {
    new Set(list.split(',').map(searchKey)).forEach((key) => add(key, id, ALIAS));
  }
  return new Map([...lines].map(([start, shelf]) => [start, [...shelf, '\n'].join('')]));
});

/** Calls `visit(townId, kind, isWhole)` for every key that starts with `typed`. */
export const forEachNamed = (typed, visit) => {
  const shelf = shelves().get(shelfOf(typed)) ?? '';
  const needle = `\n${typed}`;
  for (let at = shelf.indexOf(needle); at >= 0; at = shelf.indexOf(needle, at + 1)) {
    const tab = shelf.indexOf('\t', at);
    const entry = Number(shelf.slice(tab, shelf.indexOf('\n', tab)));
    visit(Math.floor(entry / KINDS), entry % KINDS, tab === at + needle.length);
  }
};
