import SCENES from './scenes/index.js';
import captureScene from './support/captureScene.js';
import findUncoveredNames from './support/findUncoveredNames.js';
import { expect, test } from './support/fixtures.js';
import VARIANTS from './support/variants.js';

const listVariantNames = (scene) => [
  'default',
  ...(scene.isConsole ? [] : ['large-text']),
  ...(scene.loadsData ? ['loading', 'failed', 'offline'] : []),
  ...(scene.emptyText ? ['empty'] : []),
  ...(scene.loadsData || scene.showsUserText ? ['long-text'] : []),
];

test('should have a scene for every screen, sheet and console page', () => {
  expect(findUncoveredNames(SCENES)).toEqual([]);
});

for (const variant of Object.values(VARIANTS)) {
  for (const scene of SCENES.filter((each) => listVariantNames(each).includes(variant.name))) {
    test(`should capture ${variant.name}/${scene.area}.${scene.name}`, async ({ openScene }) => {
      await captureScene(await openScene(scene, variant), scene, variant);
    });
  }
}
