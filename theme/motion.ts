/** A critically damped spring: it settles without overshoot. */
export const SPRING_CONFIG = { duration: 260, dampingRatio: 1 };

export const FADE_DURATION_MS = 180;
