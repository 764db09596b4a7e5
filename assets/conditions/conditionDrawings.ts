// react-native-svg, Android's widget renderer and sharp all draw these, so they use no mask, filter or gradient.

export const CONDITION_ICON_NAMES = [
  'unknown',
  'fair',
  'fairNight',
  'partlyCloudy',
  'partlyCloudyNight',
  'cloudy',
  'windy',
  'haze',
  'hazeNight',
  'fog',
  'lightRain',
  'showers',
  'showersNight',
  'rain',
  'heavyRain',
  'thunderstorm',
] as const;
export type IconName = (typeof CONDITION_ICON_NAMES)[number];

interface ShadedColor {
  base: string;
  shade: string;
}

interface Palette {
  cloud: ShadedColor;
  stormCloud: ShadedColor;
  moon: ShadedColor;
  rain: string;
  heavyRain: string;
  haze: string;
  air: string;
}

const SUN_COLOR: ShadedColor = { base: '#F9B921', shade: '#F59F1B' };
const LIGHTNING_COLOR = '#FFC225';

const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    cloud: { base: '#B3C1D2', shade: '#9FB0C6' },
    stormCloud: { base: '#7C8FA8', shade: '#687C98' },
    moon: { base: '#F3BC45', shade: '#E5A22E' },
    rain: '#2BAEE4',
    heavyRain: '#1B84D6',
    haze: '#B8966A',
    air: '#7C8FA8',
  },
  dark: {
    cloud: { base: '#E1E9F3', shade: '#C3D1E3' },
    stormCloud: { base: '#9FB0C8', shade: '#8598B5' },
    moon: { base: '#F9D679', shade: '#EDBB52' },
    rain: '#4FC3F0',
    heavyRain: '#38A9F2',
    haze: '#DCC19A',
    air: '#A9B8CE',
  },
};

/** Moves a drawing that is centred on the origin to (`x`, `y`). */
function positionDrawing(drawing: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${drawing}</g>`;
}

function fillPath(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

function strokePath(pathData: string, color: string, width = 4): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

const CLOUD_PATH = 'M-16 16A10 10 0 0 1 -16.4 -4A14.5 14.5 0 0 1 11.7 -6.65A11.5 11.5 0 1 1 14.5 16Z';
const CLOUD_SHADE_PATH =
  'M-25.5 9.1C-23 10.6 -20 11 -16 11H10C18 11 24.3 6.5 24.3 -1.5A11.5 11.5 0 0 1 14.5 16H-16A10 10 0 0 1 -25.5 9.1Z';
const SUN_SHADE_PATH = 'M9 -10.06A13.5 13.5 0 1 1 -10.06 9A13.9 13.9 0 0 0 9 -10.06Z';
const MOON_PATH = 'M-3 -18.76A19 19 0 1 0 18.76 3A15.6 15.6 0 0 1 -3 -18.76Z';
const MOON_SHADE_PATH = 'M-19.7 3.5A20 20 0 0 0 18.1 8.5A22.4 22.4 0 0 1 -19.7 3.5Z';
const STAR_PATH = 'M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z';
const LIGHTNING_PATH = 'M3.5 -14L-8 2.5H-1L-3.5 14L8 -2.5H1Z';

/** Clockwise from the top. */
const ALL_RAY_ANGLES_DEGREES = [0, 45, 90, 135, 180, 225, 270, 315];
const UPPER_RAY_ANGLES_DEGREES = [270, 315, 0, 45, 90];
const UNCOVERED_RAY_ANGLES_DEGREES = [315, 0, 45, 90];

function drawCloud({ base, shade }: ShadedColor): string {
  return fillPath(CLOUD_PATH, base) + fillPath(CLOUD_SHADE_PATH, shade);
}

function drawSunRays(anglesDegrees: number[]): string {
  const ray = strokePath('M0 -19.5V-24.5', SUN_COLOR.base);
  return anglesDegrees.map((angleDegrees) => `<g transform="rotate(${angleDegrees})">${ray}</g>`).join('');
}

function drawSun(rayAnglesDegrees: number[]): string {
  const disc = `<circle cx="0" cy="0" r="13.5" fill="${SUN_COLOR.base}"/>`;
  return drawSunRays(rayAnglesDegrees) + disc + fillPath(SUN_SHADE_PATH, SUN_COLOR.shade);
}

function drawHalfSun(): string {
  const disc = 'M-12.3 2A12.5 12.5 0 1 1 12.3 2Z';
  return drawSunRays(UPPER_RAY_ANGLES_DEGREES) + drawRoundedShape(disc, SUN_COLOR.shade);
}

function drawRoundedShape(pathData: string, color: string): string {
  return fillPath(pathData, color) + strokePath(pathData, color, 2);
}

function drawMoon({ base, shade }: ShadedColor): string {
  return drawRoundedShape(MOON_PATH, base) + fillPath(MOON_SHADE_PATH, shade);
}

const SHOWER_PATH = 'M20 50.5l-2.3 7M30 50.5l-2.3 7M40 50.5l-2.3 7';
const HAZE_PATH = 'M8 41H40M48 41H56M14 49H20M28 49H50M22 57H42';

/** Each icon's elements, from back to front. */
const DRAWINGS: Record<IconName, (palette: Palette) => string[]> = {
  unknown: ({ air }) => [
    positionDrawing(strokePath(CLOUD_PATH, air, 3.6), 32, 31, 0.94),
    strokePath('M23.5 35h0.1M32 35h0.1M40.5 35h0.1', air, 4.6),
  ],
  fair: () => [positionDrawing(drawSun(ALL_RAY_ANGLES_DEGREES), 32, 32, 1.04)],
  fairNight: ({ moon }) => [
    positionDrawing(drawMoon(moon), 31, 33, 1.1),
    positionDrawing(fillPath(STAR_PATH, moon.base), 41, 23, 1.1),
    positionDrawing(fillPath(STAR_PATH, moon.base), 51.5, 14, 0.7),
  ],
  partlyCloudy: ({ cloud }) => [
    positionDrawing(drawSun(UNCOVERED_RAY_ANGLES_DEGREES), 40.5, 27.5, 0.82),
    positionDrawing(drawCloud(cloud), 28, 38, 0.92),
  ],
  partlyCloudyNight: ({ cloud, moon }) => [
    positionDrawing(drawMoon(moon), 44, 23.5, 0.76),
    positionDrawing(drawCloud(cloud), 28, 38, 0.92),
  ],
  cloudy: ({ cloud, stormCloud }) => [
    positionDrawing(drawCloud(stormCloud), 41.5, 23.5, 0.72),
    positionDrawing(drawCloud(cloud), 28.5, 36.5, 0.94),
  ],
  windy: ({ air, rain }) => [
    strokePath('M12 24H30A6.5 6.5 0 1 0 23.9 15.3', air, 4.4),
    strokePath('M7 33H49.5A7.5 7.5 0 1 0 42.5 23', rain, 4.4),
    strokePath('M15 42H37A6 6 0 1 1 31.4 50', air, 4.4),
  ],
  haze: ({ haze }) => [positionDrawing(drawHalfSun(), 32, 31.5), strokePath(HAZE_PATH, haze)],
  hazeNight: ({ haze, moon }) => [
    positionDrawing(drawMoon(moon), 32, 20, 0.78),
    positionDrawing(fillPath(STAR_PATH, moon.base), 41, 12, 0.8),
    strokePath(HAZE_PATH, haze),
  ],
  fog: ({ cloud, air }) => [
    positionDrawing(drawCloud(cloud), 32, 23),
    strokePath('M11 46.5H45M19 54.5H53', air),
  ],
  lightRain: ({ cloud, rain }) => [
    positionDrawing(drawCloud(cloud), 32, 23),
    strokePath('M21 46l-0.7 2M33 46l-0.7 2M45 46l-0.7 2M25 54.5l-0.7 2M37 54.5l-0.7 2', rain, 3.6),
  ],
  showers: ({ cloud, rain }) => [
    positionDrawing(drawSun(UNCOVERED_RAY_ANGLES_DEGREES), 41, 21, 0.72),
    positionDrawing(drawCloud(cloud), 29, 30, 0.9),
    strokePath(SHOWER_PATH, rain),
  ],
  showersNight: ({ cloud, moon, rain }) => [
    positionDrawing(drawMoon(moon), 45, 17.5, 0.7),
    positionDrawing(drawCloud(cloud), 29, 30, 0.9),
    strokePath(SHOWER_PATH, rain),
  ],
  rain: ({ cloud, rain }) => [
    positionDrawing(drawCloud(cloud), 32, 23),
    strokePath('M22 45.5l-3.6 11M33.5 45.5l-3.6 11M45 45.5l-3.6 11', rain),
  ],
  heavyRain: ({ stormCloud, heavyRain }) => [
    positionDrawing(drawCloud(stormCloud), 32, 21.5),
    strokePath('M15.5 44l-3 9M24.5 44l-4.8 14.5M33.5 44l-3 9M42.5 44l-4.8 14.5M51.5 44l-3 9', heavyRain),
  ],
  thunderstorm: ({ stormCloud, rain }) => [
    positionDrawing(drawCloud(stormCloud), 32, 21.5),
    strokePath('M17 44l-3.3 10M50 44l-3.3 10', rain),
    positionDrawing(drawRoundedShape(LIGHTNING_PATH, LIGHTNING_COLOR), 32, 44, 1.08),
  ],
};

/** `colorScheme` is that of the surface behind the icon. */
export function createConditionSvg(iconName: IconName, colorScheme: 'light' | 'dark', opacity = 1): string {
  const elements = DRAWINGS[iconName](PALETTES[colorScheme]);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64"><g opacity="${opacity}">${elements.join('')}</g></svg>`;
}
