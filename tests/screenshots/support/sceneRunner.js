import { expect } from '@playwright/test';
import { emailOf, PASSWORD } from '../../../dev/logins.js';
import { USUAL_BEHAVIOUR } from '../../../dev/stand-ins/gateway.js';
import { signInAsAdmin } from '../../browser/support/adminConsole.js';
import { createAppContext } from '../../browser/support/preview.js';
import VARIANTS from './variants.js';
import { trackRequests } from './waitForIdle.js';

const VIEWPORT = { width: 390, height: 844 };

/** React Navigation resets its state to the URL's on `popstate`. */
const replaceUrl = (page, path) => page.evaluate((url) => {
  window.history.replaceState(null, '', url);
  window.dispatchEvent(new PopStateEvent('popstate'));
}, path);

const navigateInApp = async (page, path) => {
  // An unchanged URL would keep the previous scene's state, so another screen is opened first.
  await replaceUrl(page, '/about');
  await expect(page.getByText('Place names')).toBeVisible();
  await expect(page.locator('[role="dialog"]')).toHaveCount(0);
  await page.context().setOffline(false);
  await page.setViewportSize(VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  await replaceUrl(page, path);
};

// A sheet follows its screen in the DOM, so the last match is the topmost button.
const runStep = (step, context) => (typeof step === 'function'
  ? step(context)
  : context.page.getByRole('button', { name: step, exact: true }).last().click());

/** Opens scenes one at a time. Consecutive scenes with the same login and variant share a page. */
export default function createSceneRunner({ api, browser, previewUrl }) {
  const errors = [];
  const openedStates = [];
  let page = null;
  let pageKey = null;

  const closePage = async () => {
    await page?.unrouteAll({ behavior: 'ignoreErrors' });
    await page?.context().close();
  };

  const replacePage = async (key, options) => {
    await closePage();
    const context = await createAppContext(browser, {
      previewUrl, viewport: VIEWPORT, reducedMotion: 'reduce', onError: (error) => errors.push(error), ...options,
    });
    page = await context.newPage();
    pageKey = key;
    trackRequests(page);
  };

  const loadConsolePath = async ({ login }, path) => {
    const key = `console:${login}`;
    if (key !== pageKey) {
      await replacePage(key, { baseURL: api.url });
      await page.goto('/admin');
      if (login) await signInAsAdmin(page);
    }
    await page.goto(path);
  };

  const loadAppPath = async ({ login, golfer, needsOwnPage }, path, variant) => {
    const key = login && !golfer && !needsOwnPage ? `${variant.name}:${login}` : null;
    if (key && key === pageKey) return navigateInApp(page, path);
    const account = golfer
      ?? (login && await api.signIn({ email: emailOf(login), password: PASSWORD }));
    await replacePage(key, { golfer: account });
    await variant.interceptRequests?.(page, api.url);
    return page.goto(path);
  };

  const openScene = async (scene, variant = VARIANTS.default) => {
    const state = { ...scene, ...await scene.setUp?.(api), ...await variant.setUp?.(api) };
    openedStates.push(state);
    const path = typeof state.path === 'function' ? await state.path(api) : state.path ?? '/';
    if (scene.isConsole) await loadConsolePath(state, path);
    else await loadAppPath(state, path, variant);
    for (const step of scene.steps ?? []) await runStep(step, { ...state, api, page });
    await variant.waitUntilReady(page, scene);
    return page;
  };

  /** Undoes the server state of the opened scenes, and resolves to the errors that they logged. */
  const finishScenes = async () => {
    for (const state of openedStates.splice(0)) await state.tearDown?.(state);
    await api.setGatewayBehaviour(USUAL_BEHAVIOUR);
    return errors.splice(0);
  };

  return { openScene, finishScenes, closePage };
}
