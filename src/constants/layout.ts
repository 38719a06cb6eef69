export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 44, input: 50, button: 52 } as const;

export const DURATION_MS = { short: 150, medium: 250, long: 350 } as const;
