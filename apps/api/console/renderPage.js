import { fileURLToPath } from 'node:url';
import LIST_PAGES from './listPages.js';
import * as viewHelpers from './viewHelpers.js';

const LAYOUT_FILE = fileURLToPath(new URL('views/layout.ejs', import.meta.url));

/** Renders `views/<view>.ejs` inside the layout. `data` needs a `title`. */
export default function renderPage(res, view, data) {
  res.render(LAYOUT_FILE, {
    ...viewHelpers, LIST_PAGES, view, ...data, cache: true,
  });
}
