import startDevApi from './api/devApi.js';
import readDevApiOptions from './api/options.js';
import startMetro from './phone/startMetro.js';
import { readFreePort } from './ports.js';
import startPreview from './preview/startPreview.js';
import runUntilStopped from './runUntilStopped.js';
import { describeAddresses, describeLogins } from './summary.js';

await runUntilStopped(async (onStop) => {
  const options = readDevApiOptions();
  const { host, onProgress } = options;
  // Checked first, so that a port conflict is reported before the slow steps.
  const apiPort = await readFreePort('PORT', 3000, host);
  const metroPort = await readFreePort('RCT_METRO_PORT', 8081, host);
  const previewPort = await readFreePort('PREVIEW_PORT', 3001, '127.0.0.1');

  const api = await startDevApi({ ...options, port: apiPort });
  onStop(api.stop);

  onProgress('Starting Metro for phones');
  const metro = startMetro({ host, port: metroPort });
  onStop(metro.stop);

  onProgress('Building the browser preview, which takes about a minute the first time');
  const preview = await startPreview({ apiUrl: api.url, port: previewPort, onProgress });
  onStop(preview.stop);
  await metro.waitUntilReady();

  const addresses = describeAddresses({
    'App preview': preview.url,
    'Dev panel and inbox': `${preview.url}/panel`,
    API: api.url,
    'Admin console': `${api.url}/admin`,
    'Metro for phones': metro.url,
  });
  console.log(`\nTeeward is running. Ctrl-C stops it.\n${addresses}\n\n${describeLogins(api.seeded)}`);
});
