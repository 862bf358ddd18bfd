// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', þ: 'th', ı: 'i',
};

/** The form in which text is searched: lower case, no accents, words split by single spaces. */
export const foldText = (text) => text
  .normalize('NFKD')
  .toLowerCase()
  .replace(/[\u0300-\u036f]|['’‘`]/g, '')
  .replace(/[ßæœøđðłþı]/g, (letter) => PLAIN_LETTERS[letter])
  .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
  .trim();

export const splitFoldedWords = (text) => foldText(text ?? '').split(' ').filter(Boolean);

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const listOf = (words) => (
  words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('')
);
