import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import { pressButton } from '../support/press-button';
import type { Scene } from '../support/scene';

const getSampleUrl = (formulaId: string, screenName: string) =>
  `/formulas/${formulaId}/${screenName}?workspace=sample`;
const getStressUrl = (formulaId: string, screenName: string) =>
  `/formulas/${formulaId}/${screenName}?workspace=stress`;

const scrollToText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());

export const scenes: Scene[] = [
  { name: 'bench-default', url: getSampleUrl('fig-3', 'bench') },
  {
    name: 'bench-end-of-day',
    url: getSampleUrl('ambre', 'bench'),
    async prepare(page) {
      await page.getByRole('radio', { name: 'Jojoba' }).click();
      const scrubber = page.getByRole('slider');
      const width = await scrubber.evaluate((element) => element.clientWidth);
      await scrubber.click({ position: { x: width - 1, y: 100 } });
    },
  },
  { name: 'bench-long-names', url: getStressUrl('long-30', 'bench') },
  { name: 'bench-no-materials', url: getSampleUrl('blank', 'bench') },
  { name: 'bench-not-found', url: getSampleUrl('deleted', 'bench') },

  { name: 'compare-default', url: getSampleUrl('fig-3', 'compare') },
  {
    name: 'compare-unchanged-open',
    url: getSampleUrl('fig-3', 'compare'),
    async prepare(page) {
      await pressButton(page, /unchanged/);
      await scrollToText(page, 'B − A, points');
    },
  },
  {
    name: 'compare-evaluations',
    url: getSampleUrl('fig-3', 'compare'),
    prepare: (page) => scrollToText(page, 'Ratings'),
  },
  {
    name: 'compare-one-rated',
    url: getSampleUrl('fig-2', 'compare'),
    prepare: (page) => scrollToText(page, 'Ratings'),
  },
  {
    name: 'compare-choose-trial',
    url: getStressUrl('long-30', 'compare'),
    prepare: (page) => pressButton(page, /^A:/),
  },
  { name: 'compare-long-names', url: getStressUrl('long-30', 'compare') },
  { name: 'compare-one-trial', url: getSampleUrl('cologne', 'compare') },
  { name: 'compare-not-found', url: getSampleUrl('deleted', 'compare') },
  { name: 'compare-empty-side', url: getStressUrl('empty-first', 'compare') },

  { name: 'evaluations-running', url: getSampleUrl('fig-3', 'evaluations') },
  { name: 'evaluations-unrated', url: getSampleUrl('fig-1', 'evaluations') },
  { name: 'evaluations-ready', url: getSampleUrl('cologne', 'evaluations') },
  {
    name: 'evaluations-scheduled',
    url: getStressUrl('long-30', 'evaluations'),
    async prepare(page) {
      await pressButton(page, /^Start maceration\./);
      await page.getByLabel('Start date').fill(format(addDays(new Date(), 5), 'yyyy-MM-dd'));
      await pressButton(page, /^Start maceration$/);
    },
  },
  {
    name: 'evaluations-full-note',
    url: getSampleUrl('fig-3', 'evaluations'),
    async prepare(page) {
      await page.getByLabel('Blotter at 4 h').fill('Dry cedar over warm musk. '.repeat(20));
      await scrollToText(page, 'Blotter');
    },
  },

  {
    name: 'maceration-start',
    url: getSampleUrl('fig-1', 'evaluations'),
    prepare: (page) => pressButton(page, /^Start maceration/),
  },
  {
    name: 'maceration-edit',
    url: getSampleUrl('fig-3', 'evaluations'),
    prepare: (page) => pressButton(page, /^Edit maceration/),
  },
  {
    name: 'maceration-invalid',
    url: getSampleUrl('fig-3', 'evaluations'),
    async prepare(page) {
      await pressButton(page, /^Edit maceration/);
      await page.getByLabel('Length').fill('120');
    },
  },
];
