import type { Scene } from '../support/scene';

export const scenes: Scene[] = [{ name: 'route-not-found', url: '/unknown' }];
