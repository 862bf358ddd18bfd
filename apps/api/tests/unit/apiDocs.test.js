import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { HTTP_ROUTES, SOCKET_EVENTS } from '../support/routes.js';

const DOCS_DIRECTORY = new URL('../../../../docs/api/', import.meta.url);
const SERVICES_DIRECTORY = new URL('../../services/', import.meta.url);

const readPage = (filename) => readFileSync(new URL(filename, DOCS_DIRECTORY), 'utf8');

const readDirectory = (directory, extension) => readdirSync(directory, { recursive: true })
  .filter((filename) => filename.endsWith(extension))
  .map((filename) => readFileSync(new URL(filename, directory), 'utf8'))
  .join('\n');

const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

/** Returns the event names in the first column of the tables under `heading` in socket.md. */
const listDocumentedEvents = (heading) => {
  const section = readPage('socket.md').split(/^## /m).find((text) => text.startsWith(heading));
  const firstColumn = findCaptures(section, /^\|(.+?)\|/gm).join();
  return [...new Set(findCaptures(firstColumn, /`(\w+:\w+)`/g))];
};

describe('docs/api', () => {
  it('should have exactly one heading per route', () => {
    const headings = findCaptures(readDirectory(DOCS_DIRECTORY, '.md'), /^#+ `([A-Z]+ \/.*)`$/gm);

    expect(headings).toEqual(HTTP_ROUTES.map(({ name }) => name).sort());
  });

  it('should list exactly the socket events that the server handles', () => {
    expect(listDocumentedEvents('From the phone')).toEqual(SOCKET_EVENTS.toSorted());
  });

  it('should list exactly the socket events that the server emits', () => {
    const emitted = findCaptures(readDirectory(SERVICES_DIRECTORY, '.js'), /emitTo\w+\([^;]*?'(\w+:\w+)'/g);

    expect(listDocumentedEvents('From the server')).toEqual([...new Set(emitted)]);
  });

  it('should link exactly the existing pages from the index', () => {
    const pages = readdirSync(DOCS_DIRECTORY).filter((filename) => filename !== 'README.md');

    expect([...new Set(findCaptures(readPage('README.md'), /\]\((\w+\.md)/g))]).toEqual(pages.sort());
  });
});
