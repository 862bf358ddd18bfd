import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { CLOCK_OFFSET_KEY, CREDENTIALS_KEY } from './src/storageKeys.js';

const require = createRequire(import.meta.url);

const BUNDLE_PATH = '/src/index.bundle';
export const BUNDLE_URL = `${BUNDLE_PATH}?platform=web`;
const FONT_FILES = {
  '/fonts/ionicons.ttf': '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
  '/fonts/inter.woff2': '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  '/fonts/inter-ext.woff2': '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2',
};

export const serveFile = (file) => (_req, res) => res.sendFile(file, { dotfiles: 'allow' });

function createPreviewApp({ apiUrl, serveBundle }) {
  const app = express();
  app.set('views', fileURLToPath(new URL('views', import.meta.url)));
  app.get([BUNDLE_PATH, '/assets/'], serveBundle);
  Object.entries(FONT_FILES).forEach(([route, moduleId]) => {
    app.get(route, serveFile(require.resolve(moduleId)));
  });
  app.get('/panel', (_req, res) => res.render('panel.ejs', { apiUrl, CLOCK_OFFSET_KEY, CREDENTIALS_KEY }));
  app.use('/panel', express.static(fileURLToPath(new URL('../panel', import.meta.url))));
  // Every other path is a deep link into the app.
  app.get('/{*path}', (_req, res) => {
    res.render('app.ejs', { apiUrl, bundleUrl: BUNDLE_URL });
  });
  return app;
}

/**
 * Serves the browser preview on loopback, against the API at `apiUrl`. `serveBundle` is Metro's
 * middleware, or `serveFile` with a prebuilt bundle.
 */
export default async function startPreviewServer({ apiUrl, serveBundle, port = 0 }) {
  const server = createPreviewApp({ apiUrl, serveBundle }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
