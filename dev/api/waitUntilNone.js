import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@teeward/rules/time';

const POLL_MS = 10;
// A dev API that was killed mid-job, or sits at a breakpoint, must not hold the others up for good.
const PATIENCE = 10 * SECOND;

/** Waits until `statement` finds no row. */
export default async function waitUntilNone(db, statement) {
  const givesUpAt = Date.now() + PATIENCE;
  while (await db.row(statement) && Date.now() < givesUpAt) await pause(POLL_MS);
}
