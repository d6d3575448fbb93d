import type { Page } from '@playwright/test';
import type { Scene } from '../support/scene';

const WORKSPACE = '?workspace=sample&history';

const selectRestorePoint = (page: Page) => page.getByRole('button', { name: /Yesterday/ }).click();

export const scenes: Scene[] = [
  { name: 'recovery-points', url: `/restore-points${WORKSPACE}` },
  { name: 'recovery-points-empty', url: '/restore-points' },
  {
    name: 'recovery-points-confirm',
    url: `/restore-points${WORKSPACE}`,
    prepare: selectRestorePoint,
  },
  { name: 'recovery-damaged', url: `/${WORKSPACE}&fault=damaged` },
  {
    name: 'recovery-damaged-confirm',
    url: `/${WORKSPACE}&fault=damaged`,
    prepare: selectRestorePoint,
  },
  {
    name: 'recovery-start-empty',
    url: '/?fault=damaged',
    prepare: (page) => page.getByRole('button', { name: /Start empty/ }).click(),
  },
  { name: 'recovery-cannot-open', url: '/?fault=cannot-open' },
  { name: 'recovery-disk-full', url: '/?fault=disk-full-at-launch' },
  { name: 'recovery-newer-version', url: '/?fault=newer-version' },
  { name: 'recovery-migration', url: '/?fault=migration' },
  {
    name: 'recovery-crash',
    url: `/${WORKSPACE}&fault=crash`,
    expectedErrorPattern: /fault=crash/,
    prepare: (page) => page.getByText('Something went wrong').waitFor(),
  },
];
