import type { Scene } from '../support/scene';

const SHEET_URL = '/sheets/export?workspace=sample&formulaId=';

export const scenes: Scene[] = [
  { name: 'export-choices', url: `${SHEET_URL}iris` },
  { name: 'export-over-limit', url: `${SHEET_URL}ambre&safety=1` },
  { name: 'export-long-name', url: '/sheets/export?workspace=stress&formulaId=long-30' },
  { name: 'export-blocked', url: `${SHEET_URL}blank` },
  { name: 'export-not-found', url: `${SHEET_URL}unknown` },
];
