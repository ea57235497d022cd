export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { tag: 2, barButton: 4, control: 7, card: 10 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Only floating panels have a shadow. */
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.24)';
