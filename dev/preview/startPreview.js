import Metro from 'metro';
import { SECOND } from '@teeward/rules/time';
import { metroConfig } from './metroConfig.js';
import startPreviewServer, { BUNDLE_URL } from './previewServer.js';

const PROGRESS_INTERVAL = 5 * SECOND;

const createProgressReporter = (onProgress) => {
  let reportedAt;
  return {
    update: ({ type, transformedFileCount }) => {
      if (type === 'bundle_build_started') reportedAt = Date.now();
      if (type !== 'bundle_transform_progressed' || Date.now() - reportedAt < PROGRESS_INTERVAL) return;
      reportedAt = Date.now();
      onProgress(`  ${transformedFileCount} modules compiled`);
    },
  };
};

/** Serves the preview on loopback with Metro in watch mode. Resolves after the first build. */
export default async function startPreview({ apiUrl, port, onProgress }) {
  const reporter = createProgressReporter(onProgress);
  const metro = await Metro.createConnectMiddleware({ ...metroConfig, reporter });
  const server = await startPreviewServer({ apiUrl, serveBundle: metro.middleware, port });

  // A build error is not fatal: the page displays it, and a reload rebuilds.
  const response = await fetch(server.url + BUNDLE_URL);
  await response.body.cancel();

  const stop = async () => {
    server.stop();
    await metro.end();
  };
  return { url: server.url, stop };
}
