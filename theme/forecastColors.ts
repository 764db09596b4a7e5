/** From the week's lowest temperature to its highest. */
export const TEMPERATURE_GRADIENT = ['#4FB4E8', '#F7C948', '#F2803A'] as const;

/** The chart's temperature curve, which has a contrast of 3 on the light and dark surfaces. */
export const TEMPERATURE_CURVE_COLOR = '#D6801A';
