import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'settings-default', url: '/settings' },
  {
    name: 'settings-invalid-band',
    url: '/settings',
    prepare: (page) => page.getByLabel('Top minimum').fill('45'),
  },
  {
    name: 'settings-currency',
    url: '/settings',
    prepare: (page) => page.getByText('Currency').click(),
  },
  { name: 'settings-about', url: '/about' },
  {
    name: 'settings-font-license',
    url: '/about',
    prepare: (page) => page.getByText('SIL Open Font License 1.1').click(),
  },
];
