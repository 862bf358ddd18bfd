import { createHash, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { addressOf, COUNTRIES, shipsToCountry } from '@teeward/rules/shop/addresses';
import { addressSchema } from '@teeward/rules/shop/addressSchemas';
import { MAX_SAVED_ADDRESSES } from '@teeward/rules/shop/limits';
import { foldText } from '@teeward/rules/text';
import { assignments, insertSelect } from '../../lib/columns.js';
import { invalidField } from '../../lib/errors.js';
import { parse } from '../../lib/parse.js';

export const toAddressResponse = (row) => ({ id: row.id, ...addressOf(row) });

/** Applies partial `changes` to `current` and validates the result as a whole address. */
export const mergeAddress = (current, changes) => (
  addressOf(parse(addressSchema, { ...addressOf(current), ...changes }))
);

export const toAddressColumns = (source) => {
  const address = addressOf(source);
  const folded = Object.values(address).map((value) => foldText(value ?? '')).join('\n');
  return { fingerprint: createHash('sha256').update(folded).digest('base64url'), ...address };
};

/**
 * Saves `source` as the most recently used address, updating an equivalent one if there is one.
 * Writes nothing when MAX_SAVED_ADDRESSES is reached. Requires `lockBuyer`.
 */
export const buildAddressUpsert = (userId, source, id = randomUUID()) => {
  const columns = toAddressColumns(source);
  return sql`
    INSERT INTO addresses ${insertSelect({ id, userId, ...columns })}
    WHERE (
      SELECT count(*) FROM addresses WHERE user_id = ${userId} AND fingerprint <> ${columns.fingerprint}
    ) < ${MAX_SAVED_ADDRESSES}
    ON CONFLICT (user_id, fingerprint) DO UPDATE SET position = DEFAULT, ${assignments(columns)}`;
};

export const requireShippingCountry = (listing, { shipCountry }) => {
  if (!shipsToCountry(listing, shipCountry)) {
    throw invalidField('shipCountry', `The seller doesn't ship to ${COUNTRIES[shipCountry]}.`);
  }
};

export const eraseOrderAddresses = (tx, condition) => (
  tx.db.run(sql`UPDATE orders SET ${assignments(addressOf({}))} WHERE ${condition}`)
);
