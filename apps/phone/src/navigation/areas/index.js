import academy from './academy';
import account from './account';
import events from './events';
import hosting from './hosting';
import match from './match';
import messages from './messages';
import orders from './orders';
import shop from './shop';

/**
 * Each area's part of the signed-in app, in tab order.
 *
 * @type {Object<string, {
 *   tab?: { name: string, icon: string, path: string, load: Function, useBadge?: () => number },
 *   screens: Array<{ name: string, load: Function, path?: string, isEditor?: boolean }>,
 *   Listener?: Function,
 * }>} `path` is the deep-link path. `Listener` stays mounted to subscribe to socket events.
 * `load` returns the screen's module: Metro would evaluate a default import at start-up.
 */
export const areas = {
  match, events, hosting, academy, shop, orders, messages, account,
};

export const tabs = Object.values(areas).map(({ tab }) => tab).filter(Boolean);

export const areaScreens = Object.values(areas).flatMap(({ screens }) => screens);
