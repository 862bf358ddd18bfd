import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const APPS_DIRECTORY = fileURLToPath(new URL('../../../apps', import.meta.url));
const AREAS_DIRECTORY = path.join(APPS_DIRECTORY, 'phone/src/navigation/areas');

// These are only ever shown as part of another sheet.
const BASE_SHEET_NAMES = ['ConfirmSheet', 'MapSheet', 'MenuSheet'];

// The registry imports React Native, which Node cannot load, so its source text is searched.
const listScreenNames = () => readdirSync(AREAS_DIRECTORY)
  .flatMap((file) => [...readFileSync(path.join(AREAS_DIRECTORY, file), 'utf8').matchAll(/\bname: '(\w+)'/g)])
  .map(([, name]) => name);

const listSheetNames = () => readdirSync(path.join(APPS_DIRECTORY, 'phone/src/components'), { recursive: true })
  .filter((file) => file.endsWith('Sheet.js'))
  .map((file) => path.basename(file, '.js'))
  .filter((name) => !BASE_SHEET_NAMES.includes(name));

const listConsolePageNames = () => readdirSync(path.join(APPS_DIRECTORY, 'api/console/views'))
  .filter((file) => file.endsWith('.ejs') && file !== 'layout.ejs')
  .map((file) => path.basename(file, '.ejs'));

/** Returns the names of the screens, sheets and console pages that none of `scenes` shows. */
export default function findUncoveredNames(scenes) {
  const coveredNames = scenes.map(({ name }) => name.split('-')[0]);
  return [...listScreenNames(), ...listSheetNames(), ...listConsolePageNames()]
    .filter((name) => !coveredNames.includes(name));
}
