export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { input: 8, card: 12, dialog: 16, sheet: 24, pill: 999 } as const;

export const PAGE_MARGIN = SPACING.lg;

export const MIN_TOUCH_SIZE = 44;
