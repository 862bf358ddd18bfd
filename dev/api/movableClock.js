import sql from 'sql-template-tag';
import { SECOND } from '@teeward/rules/time';
import repeat from '../../apps/api/jobs/repeat.js';
import waitUntilNone from './waitUntilNone.js';

const RECONNECT_PAUSE = 2 * SECOND;

/**
 * Real time plus an offset that every dev API on the database shares. Each one listens for moves
 * on a connection named after the offset it uses, so a mover can see when all have caught up, and
 * requests pay nothing for it.
 */
export default async function startMovableClock({ db, store, log }) {
  let offsetMs = 0;
  let listener = null;
  let following;

  const announce = () => listener.query("SELECT set_config('application_name', $1, false)", [`dev-clock ${offsetMs}`]);

  const hangUp = () => {
    listener?.release(true);
    listener = null;
  };

  const catchUp = async () => {
    if (!listener) {
      listener = await db.connection.connect();
      listener.on('notification', () => following?.wake()).once('error', hangUp);
      await listener.query('LISTEN dev_clock');
      await announce();
    }
    offsetMs = Math.max(await store.read('clock') ?? 0, offsetMs);
    await announce();
  };

  await catchUp();
  following = repeat(catchUp, RECONNECT_PAUSE, log);

  return {
    now: () => new Date(Date.now() + offsetMs),
    offsetMs: () => offsetMs,

    async advance(ms) {
      const moved = await store.update('clock', (offset = 0) => offset + ms);
      offsetMs = Math.max(moved, offsetMs);
      await db.run(sql`NOTIFY dev_clock`);
      await waitUntilNone(db, sql`
        SELECT 1 FROM pg_stat_activity
        WHERE datname = current_database()
          AND substring(application_name FROM '^dev-clock ([0-9]+)$')::bigint < ${moved}`);
    },

    stop: () => following.stop().then(hangUp),
  };
}
