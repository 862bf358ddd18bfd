const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const encodeCursor = (parts) => Buffer.from(JSON.stringify(parts)).toString('base64url');

export const BAD_IDS = ["1'--", '%00', '%E0%A4%A'];

export const BAD_CURSORS = [
  'not-a-cursor',
  encodeCursor([1e300]),
  encodeCursor(['0000-01-01T00:00:00.000Z', NIL_UUID]),
  encodeCursor([`2030-01-01T00:00:00.${'0'.repeat(200)}Z`, NIL_UUID]),
];

export const UNUSUAL_TEXTS = [
  '\'"\\%_:*&|!(){},<b>',
  // Each character expands to six when it is folded for search.
  '㌖'.repeat(40),
];
