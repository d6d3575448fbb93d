import { expect, type Page } from '@playwright/test';
import { pressButton } from './support/press-button';
import { ANIMATION_TIMEOUT_MS } from './support/scene';
import { test } from './support/test';

const ROW_COUNT = 40;

test('the return key reaches all 40 rows of a recycled list', async ({ page }) => {
  await page.goto('/?workspace=typical');
  // The first card is the 150-row formula.
  await page
    .getByText(/^Trial \d/)
    .nth(1)
    .click();
  await page
    .getByLabel(/^Parts of/)
    .first()
    .click();

  for (let index = 0; index < ROW_COUNT; index += 1) {
    await page.keyboard.type('5');
    await expect(page.locator('input:focus')).toHaveValue('5');
    await expect(page.locator('input:focus')).toBeInViewport();
    await page.keyboard.press('Enter');
  }

  await expect(page.getByRole('button', { name: /total 200\.00$/ })).toBeVisible();
  await expect(page.locator('input:focus')).toHaveCount(0);
});

test('a clone of one of 30 trials is scrolled into view', async ({ page }) => {
  await page.goto('/formulas/long-2?workspace=stress');
  await page.getByRole('button', { name: 'Clone trial' }).click();
  await expect(page.getByRole('checkbox', { name: 'Trial 31', checked: true })).toBeInViewport();
});

test('the ceiling count leads to a badge that is out of view', async ({ page }) => {
  await page.goto('/formulas/ambre?workspace=sample');
  await page.getByRole('button', { name: '1 over ceiling' }).click();
  await expect(page.getByRole('button', { name: /^Clamp/ })).toBeInViewport();
});

function startCountingAnimations(page: Page) {
  return page.evaluate(() => {
    const counts = { animationstart: 0, transitionstart: 0 };
    for (const type of ['animationstart', 'transitionstart'] as const)
      addEventListener(type, () => (counts[type] += 1));
    Object.assign(window, { animationCounts: counts });
  });
}

async function undoFirstRowRemoval(page: Page) {
  await page.goto('/formulas/fig-3?workspace=sample');
  await pressButton(page, /^Bergamot/);
  await pressButton(page, 'Remove');
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await startCountingAnimations(page);
  await page.getByRole('button', { name: 'Undo' }).first().click();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  return page.evaluate<Record<string, number>>('animationCounts');
}

test('a restored row slides in, and the rows below it slide down', async ({ page }) => {
  const counts = await undoFirstRowRemoval(page);
  expect(counts.animationstart).toBe(1);
  expect(counts.transitionstart).toBeGreaterThan(0);
});

test('rows do not slide with Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await undoFirstRowRemoval(page)).toEqual({ animationstart: 0, transitionstart: 0 });
});

test('text entered as a field gains focus is not selected again', async ({ page }) => {
  await page.goto('/formulas/ambre?workspace=sample');
  const field = page.getByLabel(/^Parts of/).first();
  await field.fill('1');
  await page.keyboard.type('25', { delay: 50 });
  await expect(field).toHaveValue('125');
});
