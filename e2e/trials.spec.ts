import { expect, type Locator, type Page } from '@playwright/test';
import { test } from './support/test';

/** Presses at `fromFraction` of the element's width and moves to `toFraction`, without releasing. */
async function dragAcross(page: Page, element: Locator, fromFraction: number, toFraction: number) {
  const { x, y, width, height } = await element.evaluate(
    (node) => node.getBoundingClientRect().toJSON() as DOMRect,
  );
  await page.mouse.move(x + width * fromFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * toFraction, y + height / 2, { steps: 8 });
}

test('the Bench follows a drag before it is released', async ({ page }) => {
  await page.goto('/formulas/fig-3/bench?workspace=sample');
  await dragAcross(page, page.getByRole('slider'), 0.1, 0.5);
  await expect(page.getByText('Strongest at 12 h')).toBeVisible();
});

test('the total curve is redrawn for another carrier', async ({ page }) => {
  await page.goto('/formulas/fig-3/bench?workspace=sample');
  const curve = page.getByTestId('curve-total');
  const getEndY = async () => Number((await curve.getAttribute('d'))?.split(' ').at(-1));
  await expect(curve).toBeVisible();
  const endYInAlcohol = await getEndY();
  await page.getByRole('radio', { name: 'Jojoba' }).click();
  await expect.poll(getEndY).toBeLessThan(endYInAlcohol - 10);
});

test('the radar follows a slider before it is released', async ({ page }) => {
  await page.goto('/formulas/fig-3/evaluations?workspace=sample');
  await dragAcross(page, page.getByTestId('slider-Freshness'), 0.8, 0);
  await expect(page.getByTestId('radar-trial')).toHaveAttribute('d', /^M0.00 -?0.00L/);
});

test('the only trial is cloned from Compare and opens in the editor', async ({ page }) => {
  await page.goto('/formulas/cologne?workspace=sample');
  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('button', { name: 'Clone trial' }).click();
  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByRole('button', { name: 'B: Trial 2' })).toBeVisible();
});
