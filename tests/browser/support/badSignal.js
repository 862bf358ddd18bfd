import { expect, test } from './fixtures.js';
import { getButton } from './locators.js';

export const SERVER_ERROR = {
  status: 503, json: { success: false, code: 'service_unavailable', message: 'Teeward is busy.' },
};

export const getToastRetry = (page) => getButton(page.getByRole('alert'), 'Retry');

export const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Opens the deep link `path` without reloading the page. */
export const openPath = (page, path) => page.evaluate((url) => {
  window.history.pushState(null, '', url);
  window.dispatchEvent(new PopStateEvent('popstate'));
}, path);

/** `setOffline` would also block the bundle, which a phone loads from its own storage. */
export async function restartOffline(page, api) {
  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}

const readInputValues = (page) => (
  page.getByRole('textbox').evaluateAll((inputs) => inputs.map(({ value }) => value))
);

/** Goes offline and back. Meanwhile `control` must be disabled, and a retry prompt uncovered. */
export async function expectDisabledOffline(page, control) {
  await expect(control).toBeEnabled();
  await page.context().setOffline(true);
  await expect(control).toBeDisabled();
  await getButton(page, 'Retry connection').last().click({ trial: true });
  await page.context().setOffline(false);
}

/**
 * Fails the first request to `apiRoute` ('POST /events/:id/join') that `submit` causes with a 503.
 * The inputs must keep their values, and `retryButton` must repeat the request successfully.
 */
export async function expectSuccessOnRetry(page, apiRoute, submit, retryButton) {
  const [method, path] = apiRoute.split(' ');
  const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
  const isMatch = (request) => (
    request.method() === method && pathPattern.test(new URL(request.url()).pathname)
  );
  let failedRequest;
  await page.route(({ pathname }) => pathPattern.test(pathname), (route, request) => {
    if (failedRequest || !isMatch(request)) return route.fallback();
    failedRequest = request;
    return route.fulfill(SERVER_ERROR);
  });
  const inputValues = await readInputValues(page);

  await submit();

  await retryButton.waitFor();
  expect(await readInputValues(page)).toEqual(inputValues);
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => isMatch(candidate.request())), retryButton.click(),
  ]);
  expect(response.status(), await response.text()).toBeLessThan(300);
}

/** Checks the write that `control` (a locator or a button's name) sends, then completes it. */
export const submitOnBadSignal = (page, apiRoute, control, retryButton = getToastRetry(page)) => (
  test.step(apiRoute, async () => {
    const locator = typeof control === 'string' ? getButton(page, control).last() : control;
    await expectDisabledOffline(page, locator);
    await expectSuccessOnRetry(page, apiRoute, () => locator.click(), retryButton);
  })
);

/** `submitOnBadSignal` for the button `name` of the open sheet, which must then close. */
export async function confirmOnBadSignal(page, apiRoute, name) {
  await submitOnBadSignal(page, apiRoute, getButton(page.getByRole('dialog'), name));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
