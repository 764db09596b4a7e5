import type { IconName } from '../conditions/conditionDrawings';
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
import showersNightDark from './dark/showers-night.png';
import showersDark from './dark/showers.png';
import thunderstormDark from './dark/thunderstorm.png';
import unknownDark from './dark/unknown.png';
import windyDark from './dark/windy.png';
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
import showersNightLight from './light/showers-night.png';
import showersLight from './light/showers.png';
import thunderstormLight from './light/thunderstorm.png';
import unknownLight from './light/unknown.png';
import windyLight from './light/windy.png';

/** For the iOS widget, which cannot draw SVG. `npm run generate:icons` writes the image files. */
export const WIDGET_ICONS: Record<IconName, { light: number; dark: number }> = {
  unknown: { light: unknownLight, dark: unknownDark },
  fair: { light: fairLight, dark: fairDark },
  fairNight: { light: fairNightLight, dark: fairNightDark },
  partlyCloudy: { light: partlyCloudyLight, dark: partlyCloudyDark },
  partlyCloudyNight: { light: partlyCloudyNightLight, dark: partlyCloudyNightDark },
  cloudy: { light: cloudyLight, dark: cloudyDark },
  windy: { light: windyLight, dark: windyDark },
  haze: { light: hazeLight, dark: hazeDark },
  hazeNight: { light: hazeNightLight, dark: hazeNightDark },
  fog: { light: fogLight, dark: fogDark },
  lightRain: { light: lightRainLight, dark: lightRainDark },
  showers: { light: showersLight, dark: showersDark },
  showersNight: { light: showersNightLight, dark: showersNightDark },
  rain: { light: rainLight, dark: rainDark },
  heavyRain: { light: heavyRainLight, dark: heavyRainDark },
  thunderstorm: { light: thunderstormLight, dark: thunderstormDark },
};
