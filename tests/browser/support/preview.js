import startPreviewServer, { serveFile } from '../../../dev/preview/previewServer.js';
import createStorageState from '../../../dev/preview/storageState.js';

// Chromium logs these itself for every 4xx response and failed connection, handled or not.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const startPrebuiltPreview = (apiUrl) => (
  startPreviewServer({ apiUrl, serveBundle: serveFile(process.env.PREVIEW_BUNDLE_FILE) })
);

/** Creates a browser context signed in as `golfer`. `onError` receives console and page errors. */
export async function createAppContext(browser, {
  previewUrl, golfer, onError, ...contextOptions
}) {
  const context = await browser.newContext({
    baseURL: previewUrl,
    permissions: ['clipboard-read', 'clipboard-write', 'notifications'],
    storageState: golfer && createStorageState(previewUrl, golfer),
    ...contextOptions,
  });
  context.on('weberror', (webError) => onError(webError.error().stack));
  context.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(text)) onError(text);
  });
  return context;
}
