import academy from './academy.js';
import account from './account.js';
import admin from './admin.js';
import auth from './auth.js';
import checkout from './checkout.js';
import events from './events.js';
import hosting from './hosting.js';
import orders from './orders.js';
import shop from './shop.js';
import social from './social.js';

/**
 * One state of the app or the console. Its key is the name of the screen, sheet or console template
 * that it shows, optionally followed by a hyphen and a qualifier.
 *
 * @typedef {object} Scene
 * @property {string} [login] the key of a seeded account; without one the app is signed out
 * @property {string | Function} [path] the deep link, or a function of `api` that resolves to it
 * @property {Function} [setUp] creates state through `api`, and resolves to `{ golfer?, path? }`
 *   and any other values that the steps need
 * @property {Function} [tearDown] receives the result of `setUp` after the test
 * @property {Array<string | RegExp | Function>} [steps] button names, or functions of
 *   `{ page, api }` and the result of `setUp`
 * @property {string | RegExp} text is visible once the scene has been reached
 * @property {boolean} [needsOwnPage] the scene leaves state behind that navigation does not reset
 * @property {boolean} [loadsData] adds the loading, failed, offline and long-text variants
 * @property {boolean} [showsUserText] adds the long-text variant
 * @property {string} [emptyText] adds the empty variant, in which this text is visible
 */

const AREAS = {
  auth, social, events, hosting, academy, shop, checkout, orders, account, admin,
};

export default Object.entries(AREAS).flatMap(([area, scenes]) => (
  Object.entries(scenes).map(([name, scene]) => ({ area, name, ...scene }))
));
