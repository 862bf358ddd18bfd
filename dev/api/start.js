import runUntilStopped from '../runUntilStopped.js';
import { describeLogins } from '../summary.js';
import startDevApi from './devApi.js';
import readDevApiOptions from './options.js';

await runUntilStopped(async (onStop) => {
  const options = readDevApiOptions();
  const api = await startDevApi(options);
  onStop(api.stop);
  console.log(`The Teeward dev API is listening on ${api.url}`);
  if (options.seed) console.log(`\n${describeLogins(api.seeded)}`);
});
