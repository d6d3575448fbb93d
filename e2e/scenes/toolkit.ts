import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'toolkit-dilution', url: '/toolkit' },
  {
    name: 'toolkit-invalid',
    url: '/toolkit',
    prepare: (page) => page.getByLabel('Stock strength').fill('120'),
  },
  {
    name: 'toolkit-drops',
    url: '/toolkit',
    prepare: (page) => page.getByText('Mass to drops').click(),
  },
  {
    name: 'toolkit-yield',
    url: '/toolkit',
    prepare: (page) => page.getByText('Flacon yield').click(),
  },
];
