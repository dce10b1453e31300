export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { chip: 6, control: 8, card: 12, sheet: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  row: 56,
  border: 1,
  icon: 24,
  iconSmall: 16,
} as const;

export const opacity = { pressed: 0.72, disabled: 0.45 } as const;

export const ANIMATION_DURATION_MS = 220;
