export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
} as const;
export type SpacingName = keyof typeof spacing;

export const SCREEN_PADDING = spacing.xl;

export const radius = { tag: 10, field: 14, photo: 16, card: 18, sheet: 24, pill: 999 } as const;

export const size = {
  button: 52,
  field: 50,
  touchTarget: 44,
  chip: 36,
  icon: 24,
  iconMedium: 20,
  iconSmall: 16,
  iconTiny: 14,
} as const;

export const duration = { short: 120, medium: 200, long: 320 } as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
