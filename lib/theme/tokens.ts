export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, full: 999 } as const;

/** Animation durations in milliseconds. */
export const durations = { short: 120, medium: 220, long: 320 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const ENDED_OPACITY = 0.4;
/** The longest time between the two presses of a double tap, as Android defines it. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
