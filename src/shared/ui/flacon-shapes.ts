import type { ColorName } from '../theme/colors';

export const FLACON_SIZE = { width: 124, height: 182 };

/** The app's mark as SVG paths, in painting order. The icon and the splash are drawn from them too. */
export const FLACON_SHAPES: { path: string; color: ColorName; isOutline?: boolean }[] = [
  {
    path: 'M47 1H77A9 9 0 0 1 86 10V30A9 9 0 0 1 77 39H47A9 9 0 0 1 38 30V10A9 9 0 0 1 47 1Z',
    color: 'text',
  },
  { path: 'M47 38V52M77 38V52', color: 'text', isOutline: true },
  {
    path: 'M30 52H94A28 28 0 0 1 122 80V152A28 28 0 0 1 94 180H30A28 28 0 0 1 2 152V80A28 28 0 0 1 30 52Z',
    color: 'text',
    isOutline: true,
  },
  { path: 'M10 85Q32 78 60 85T114 85V120H10Z', color: 'tierTop' },
  { path: 'M10 112Q34 118 60 111T114 111V150H10Z', color: 'tierHeart' },
  {
    path: 'M10 143Q34 136 62 143T114 143V152A20 20 0 0 1 94 172H30A20 20 0 0 1 10 152Z',
    color: 'tierBase',
  },
];
