import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@teeward/rules/time';

const POLL_MS = 10;
// A dev API that was killed mid-job, or sits at a breakpoint, must not block the others forever.
const TIMEOUT = 10 * SECOND;

/** Waits until `statement` finds no row. */
export default async function waitUntilNone(db, statement) {
  const deadline = Date.now() + TIMEOUT;
  while (await db.row(statement) && Date.now() < deadline) await sleep(POLL_MS);
}
