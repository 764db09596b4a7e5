// The generated native projects and the JavaScript must agree on these values.

export const IOS_WIDGET_NAME = 'WeatherWidget';
export const ANDROID_WIDGET_NAMES = { small: 'SmallWeatherWidget', medium: 'MediumWeatherWidget' };

/** The shortest period that Android allows. iOS treats it as a minimum. */
export const WIDGET_REFRESH_INTERVAL_MINUTES = 30;
