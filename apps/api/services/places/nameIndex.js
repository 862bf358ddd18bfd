import { foldText } from '@teeward/rules/text';
import { findLowerBound, packStrings } from './packedStrings.js';

/** How a key names its town: "las vegas", "vegas" and "sin city". */
export const NAME = 0;
export const LATER_WORDS = 1;
export const ALIAS = 2;

const MIN_PREFIX_LENGTH = 2;

const SHORT_FORMS = {
  saint: 'st', sankt: 'st', sainte: 'ste', mount: 'mt', fort: 'ft',
};
const LONG_FORM = new RegExp(`\\b(${Object.keys(SHORT_FORMS).join('|')})\\b`, 'g');

const shorten = (folded) => folded.replace(LONG_FORM, (word) => SHORT_FORMS[word]);

export const searchKey = (text) => shorten(foldText(text));

/** Returns the sorted search keys, with each one's town id and kind at the same index. */
export const buildNameIndex = ({ names, aliases }) => {
  const entries = [];
  const addEntry = (key, townId, kind) => entries.push({ key, townId, kind });
  names.forEach((name, townId) => {
    const spelledOut = foldText(name);
    const key = shorten(spelledOut);
    addEntry(key, townId, NAME);
    if (spelledOut !== key) addEntry(spelledOut, townId, NAME);
    for (let space = key.indexOf(' '); space > 0; space = key.indexOf(' ', space + 1)) {
      addEntry(key.slice(space + 1), townId, LATER_WORDS);
    }
  });
  for (const [townId, list] of aliases) {
    new Set(list.split(',').map(searchKey)).forEach((key) => addEntry(key, townId, ALIAS));
  }
  entries.sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)));
  return {
    keys: packStrings(entries.map(({ key }) => key)),
    townIds: new Uint32Array(entries.map(({ townId }) => townId)),
    kinds: new Uint8Array(entries.map(({ kind }) => kind)),
  };
};

/** Calls `visit(townId, kind, isWhole)` for every key that starts with `prefix`. */
export const forEachNamed = ({ keys, townIds, kinds }, prefix, visit) => {
  const wholeEnd = findLowerBound(keys, `${prefix}\0`);
  const end = prefix.length < MIN_PREFIX_LENGTH ? wholeEnd : findLowerBound(keys, `${prefix}\uffff`);
  for (let index = findLowerBound(keys, prefix); index < end; index += 1) {
    visit(townIds[index], kinds[index], index < wholeEnd);
  }
};
