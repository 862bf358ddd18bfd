import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const SERIOUS_IMPACTS = ['serious', 'critical'];
const TARGET_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider']
  .map((role) => `[role="${role}"]:visible`)
  .join(', ');

/** Returns one line per element with a serious or critical axe-core violation. */
export async function findSeriousViolations(page) {
  if (!await page.evaluate(() => 'axe' in window)) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    // An open sheet is modal, and the screen under it has a scene of its own.
    const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document;
    return (await window.axe.run(root, { resultTypes: ['violations'], preload: false })).violations;
  });
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Returns one line per control that is narrower or shorter than MIN_TARGET_SIZE. */
export const findSmallTargets = (page) => page.locator(TARGET_SELECTOR).evaluateAll(
  (elements, minSize) => elements
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((element) => `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} × ${element.offsetHeight}`),
  MIN_TARGET_SIZE,
);
