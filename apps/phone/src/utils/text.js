import { decimalAmount } from '@teeward/rules/money/format';
import { foldText } from '@teeward/rules/text';

/** Joins the non-empty `parts`, as in "Left hand · Stiff · Like new". */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ');

/** Ignores letter case, accents and punctuation. */
export const matchesSearch = (text, searchText) => foldText(text).includes(foldText(searchText));

/** The text of an amount field, which is blank unless `minor` is a number. */
export const toAmountText = (minor, currency) => (typeof minor === 'number' ? decimalAmount(minor, currency) : '');

/** Response decoding can strip the byte order mark, without which Excel misreads UTF-8. */
export const ensureByteOrderMark = (csv) => csv.replace(/^\ufeff?/, '\ufeff');
