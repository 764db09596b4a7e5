/** `md` separates cards. `lg` is the screen margin and the card padding. */
export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export type SpacingToken = keyof typeof SPACING;

export const RADII = { field: 12, callout: 16, card: 24, sheet: 28, pill: 999 };

export const ICON_SIZES = { sm: 16, md: 20, lg: 24 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;

/** Opacity of the icons and markers of data that is over an hour old. */
export const STALE_OPACITY = 0.5;
