export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { tag: 8, field: 10, control: 14, card: 18, sheet: 26, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;
