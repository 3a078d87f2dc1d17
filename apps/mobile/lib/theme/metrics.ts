export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, page: 16 } as const;

export const radii = { highlight: 5, input: 14, card: 20, sheet: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: { small: 36, medium: 44, large: 52 },
  icon: { tiny: 14, small: 16, medium: 20, large: 24, hero: 32 },
  avatar: { small: 28, medium: 40, large: 56, hero: 76 },
  border: { thin: 1, thick: 2 },
  row: 54,
  /** Without the bottom safe-area inset. */
  tabBar: 52,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

/** In milliseconds. */
export const durations = { fast: 150, normal: 200, slow: 250 } as const;
