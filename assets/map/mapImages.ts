import type { IconName } from '../conditions/conditionDrawings';
import bookmarkPinDark from './dark/bookmark-pin.png';
import cloudyDark from './dark/cloudy.png';
import fairNightDark from './dark/fair-night.png';
import fairDark from './dark/fair.png';
import fogDark from './dark/fog.png';
import hazeNightDark from './dark/haze-night.png';
import hazeDark from './dark/haze.png';
import heavyRainDark from './dark/heavy-rain.png';
import lightRainDark from './dark/light-rain.png';
import partlyCloudyNightDark from './dark/partly-cloudy-night.png';
import partlyCloudyDark from './dark/partly-cloudy.png';
import rainDark from './dark/rain.png';
import regionCardDangerDark from './dark/region-card-danger.png';
import regionCardNormalDark from './dark/region-card-normal.png';
import regionCardWarningDark from './dark/region-card-warning.png';
import showersNightDark from './dark/showers-night.png';
import showersDark from './dark/showers.png';
import stationBubbleDark from './dark/station-bubble.png';
import thunderstormDark from './dark/thunderstorm.png';
import unknownDark from './dark/unknown.png';
import windArrowDark from './dark/wind-arrow.png';
import windyDark from './dark/windy.png';
import bookmarkPinLight from './light/bookmark-pin.png';
import cloudyLight from './light/cloudy.png';
import fairNightLight from './light/fair-night.png';
import fairLight from './light/fair.png';
import fogLight from './light/fog.png';
import hazeNightLight from './light/haze-night.png';
import hazeLight from './light/haze.png';
import heavyRainLight from './light/heavy-rain.png';
import lightRainLight from './light/light-rain.png';
import partlyCloudyNightLight from './light/partly-cloudy-night.png';
import partlyCloudyLight from './light/partly-cloudy.png';
import rainLight from './light/rain.png';
import regionCardDangerLight from './light/region-card-danger.png';
import regionCardNormalLight from './light/region-card-normal.png';
import regionCardWarningLight from './light/region-card-warning.png';
import showersNightLight from './light/showers-night.png';
import showersLight from './light/showers.png';
import stationBubbleLight from './light/station-bubble.png';
import thunderstormLight from './light/thunderstorm.png';
import unknownLight from './light/unknown.png';
import windArrowLight from './light/wind-arrow.png';
import windyLight from './light/windy.png';

export type MapImageName =
  | IconName
  | 'stationBubble'
  | 'windArrow'
  | 'bookmarkPin'
  | 'regionCardNormal'
  | 'regionCardWarning'
  | 'regionCardDanger';

/** `npm run generate:icons` writes the image files. */
export const MAP_IMAGES: Record<'light' | 'dark', Record<MapImageName, number>> = {
  light: {
    unknown: unknownLight,
    fair: fairLight,
    fairNight: fairNightLight,
    partlyCloudy: partlyCloudyLight,
    partlyCloudyNight: partlyCloudyNightLight,
    cloudy: cloudyLight,
    windy: windyLight,
    haze: hazeLight,
    hazeNight: hazeNightLight,
    fog: fogLight,
    lightRain: lightRainLight,
    showers: showersLight,
    showersNight: showersNightLight,
    rain: rainLight,
    heavyRain: heavyRainLight,
    thunderstorm: thunderstormLight,
    stationBubble: stationBubbleLight,
    windArrow: windArrowLight,
    bookmarkPin: bookmarkPinLight,
    regionCardNormal: regionCardNormalLight,
    regionCardWarning: regionCardWarningLight,
    regionCardDanger: regionCardDangerLight,
  },
  dark: {
    unknown: unknownDark,
    fair: fairDark,
    fairNight: fairNightDark,
    partlyCloudy: partlyCloudyDark,
    partlyCloudyNight: partlyCloudyNightDark,
    cloudy: cloudyDark,
    windy: windyDark,
    haze: hazeDark,
    hazeNight: hazeNightDark,
    fog: fogDark,
    lightRain: lightRainDark,
    showers: showersDark,
    showersNight: showersNightDark,
    rain: rainDark,
    heavyRain: heavyRainDark,
    thunderstorm: thunderstormDark,
    stationBubble: stationBubbleDark,
    windArrow: windArrowDark,
    bookmarkPin: bookmarkPinDark,
    regionCardNormal: regionCardNormalDark,
    regionCardWarning: regionCardWarningDark,
    regionCardDanger: regionCardDangerDark,
  },
};
