import SCENES from '../screenshots/scenes/index.js';
import findUncoveredNames from '../screenshots/support/findUncoveredNames.js';
import { expect, test } from '../screenshots/support/fixtures.js';
import { findSeriousViolations, findSmallTargets } from './support/accessibility.js';

// One worker runs every scene, so the database is seeded once and pages are shared.
test.describe.configure({ mode: 'default' });

test('should have a scene for every screen, sheet and console page', () => {
  expect(findUncoveredNames(SCENES)).toEqual([]);
});

test('should report a screen, a sheet and a console page that have no scene', () => {
  const removedNames = ['Welcome', 'LeaveSheet', 'payouts'];

  const scenes = SCENES.filter(({ name }) => !removedNames.includes(name));

  expect(findUncoveredNames(scenes)).toEqual(removedNames);
});

for (const scene of SCENES) {
  test(`should be accessible in ${scene.area}.${scene.name}`, async ({ openScene }) => {
    const page = await openScene(scene);

    expect.soft(await findSeriousViolations(page), 'axe-core violations').toEqual([]);
    expect(await findSmallTargets(page), 'targets under 44 pt').toEqual([]);
  });
}
