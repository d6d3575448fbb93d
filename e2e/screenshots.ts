import { loadScenes, openScene } from './support/scene';
import { test } from './support/test';

const REPAINT_TIMEOUT_MS = 400;

for (const scene of loadScenes()) {
  test.describe(() => {
    test.use({ expectedErrorPattern: scene.expectedErrorPattern, deviceScaleFactor: 2 });

    test(scene.name, async ({ page, viewport }) => {
      const pathPrefix = `screenshots/${viewport?.width}/${scene.name}`;
      await openScene(page, scene);
      await page.screenshot({ path: `${pathPrefix}.light.png` });
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.waitForTimeout(REPAINT_TIMEOUT_MS);
      await page.screenshot({ path: `${pathPrefix}.dark.png` });
    });
  });
}
