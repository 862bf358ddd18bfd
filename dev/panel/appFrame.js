import { getElement } from './dom.js';

const frame = getElement('app');

export const openAppPath = (path) => { frame.src = window.location.origin + path; };

/** Opens the deep link in the URL fragment, as in `/panel#/shop`. */
export const openFragmentPath = () => {
  const path = window.location.hash.slice(1);
  openAppPath(path.startsWith('/') ? path : '/');
};

/** Stores the app's path in the URL fragment, so that a reload returns to the same screen. */
export const saveFragmentPath = () => {
  const { pathname, search } = frame.contentDocument?.location ?? {};
  if (pathname?.startsWith('/')) window.history.replaceState(null, '', `#${pathname}${search}`);
};
