import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { loadScenes, openScene } from './support/scene';
import { test } from './support/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// This rule is about scrolling with a desktop keyboard.
const DESKTOP_RULES = ['scrollable-region-focusable'];

for (const scene of loadScenes()) {
  test.describe(() => {
    test.use({ expectedErrorPattern: scene.expectedErrorPattern });

    test(`${scene.name} has no WCAG A or AA violation`, async ({ page }) => {
      await openScene(page, scene);
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        .disableRules(DESKTOP_RULES)
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
      ).toEqual([]);
    });
  });
}
