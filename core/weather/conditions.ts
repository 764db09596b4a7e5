import { getMinuteOfDay } from '../time/singaporeTime';

/** Weather conditions, from the least to the most severe. */
export const CONDITIONS = [
  'unknown',
  'fair',
  'partlyCloudy',
  'cloudy',
  'windy',
  'haze',
  'fog',
  'lightRain',
  'showers',
  'rain',
  'heavyRain',
  'thunderstorm',
] as const;
export type Condition = (typeof CONDITIONS)[number];

/** A condition, or the night form of one whose icon shows the sun. */
export type ConditionIconName = Condition | 'fairNight' | 'partlyCloudyNight' | 'hazeNight' | 'showersNight';

interface ConditionDefinition {
  label: string;
  wmoCodes: number[];
  /** In lower case, without a "(Day)" or "(Night)" suffix. */
  nowcastTexts: string[];
  nightIconName?: ConditionIconName;
}

const DEFINITIONS: Record<Condition, ConditionDefinition> = {
  unknown: { label: 'Mixed', wmoCodes: [], nowcastTexts: [] },
  fair: {
    label: 'Fair',
    wmoCodes: [0, 1],
    nowcastTexts: ['fair', 'fair & warm'],
    nightIconName: 'fairNight',
  },
  partlyCloudy: {
    label: 'Partly cloudy',
    wmoCodes: [2],
    nowcastTexts: ['partly cloudy'],
    nightIconName: 'partlyCloudyNight',
  },
  cloudy: { label: 'Cloudy', wmoCodes: [3], nowcastTexts: ['cloudy'] },
  windy: { label: 'Windy', wmoCodes: [18], nowcastTexts: ['windy'] },
  haze: {
    label: 'Hazy',
    wmoCodes: [4, 5],
    nowcastTexts: ['hazy', 'slightly hazy'],
    nightIconName: 'hazeNight',
  },
  fog: { label: 'Mist', wmoCodes: [10, 45, 48], nowcastTexts: ['mist', 'fog'] },
  lightRain: { label: 'Light rain', wmoCodes: [51, 53, 55, 61], nowcastTexts: ['light rain'] },
  showers: {
    label: 'Showers',
    wmoCodes: [80, 81],
    nowcastTexts: ['passing showers', 'light showers', 'showers'],
    nightIconName: 'showersNight',
  },
  rain: { label: 'Rain', wmoCodes: [63], nowcastTexts: ['moderate rain'] },
  heavyRain: { label: 'Heavy rain', wmoCodes: [65, 82], nowcastTexts: ['heavy rain', 'heavy showers'] },
  thunderstorm: {
    label: 'Thundery showers',
    wmoCodes: [95, 96, 99],
    nowcastTexts: ['thundery showers', 'heavy thundery showers', 'heavy thundery showers with gusty winds'],
  },
};

// Singapore's sunrise and sunset stay within about 20 minutes of these times all year.
const DAYLIGHT_START_MINUTE = 7 * 60;
const DAYLIGHT_END_MINUTE = 19 * 60;

export function isNightTime(timeMs: number): boolean {
  const minuteOfDay = getMinuteOfDay(timeMs);
  return minuteOfDay < DAYLIGHT_START_MINUTE || minuteOfDay >= DAYLIGHT_END_MINUTE;
}

/** Removes the "(Day)" or "(Night)" suffix, which is neither displayed nor spoken. */
export function formatNowcastText(forecast: string): string {
  return forecast.replace(/\((day|night)\)/i, '').trim();
}

export function getNowcastCondition(forecast: string): Condition {
  const text = formatNowcastText(forecast).toLowerCase();
  return CONDITIONS.find((condition) => DEFINITIONS[condition].nowcastTexts.includes(text)) ?? 'unknown';
}

export function getWmoCondition(wmoCode: number): Condition {
  return CONDITIONS.find((condition) => DEFINITIONS[condition].wmoCodes.includes(wmoCode)) ?? 'unknown';
}

export function getConditionLabel(condition: Condition): string {
  return DEFINITIONS[condition].label;
}

export function getConditionSeverity(condition: Condition): number {
  return CONDITIONS.indexOf(condition);
}

export function getConditionIconName(condition: Condition, timeMs: number): ConditionIconName {
  return isNightTime(timeMs) ? (DEFINITIONS[condition].nightIconName ?? condition) : condition;
}
