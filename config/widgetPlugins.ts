import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { MINUTE_MS } from '../core/time/durations';
import {
  ANDROID_WIDGET_NAMES,
  IOS_WIDGET_NAME,
  WIDGET_REFRESH_INTERVAL_MINUTES,
} from '../core/widget/widgetRegistration';
import { FONT_FAMILIES } from '../theme/typography';

const DESCRIPTION = 'Temperature, 2-hour forecast and PSI where you are, or at your first saved place.';

const ANDROID_WIDGET_DEFAULTS = {
  description: DESCRIPTION,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  updatePeriodMillis: WIDGET_REFRESH_INTERVAL_MINUTES * MINUTE_MS,
} as const;

/** The path is relative to the repository root. */
export function getFontPath(fontFamily: string): `./${string}` {
  return `./node_modules/@expo-google-fonts/figtree/${fontFamily.replace('Figtree_', '')}/${fontFamily}.ttf`;
}

export const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: Object.values(FONT_FAMILIES).map(getFontPath),
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: ANDROID_WIDGET_NAMES.small,
      label: 'Weather',
      minWidth: '110dp',
      targetCellWidth: 2,
      previewImage: './assets/widget/picker-small.png',
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: ANDROID_WIDGET_NAMES.medium,
      label: 'Weather (wide)',
      minWidth: '250dp',
      targetCellWidth: 4,
      previewImage: './assets/widget/picker-medium.png',
    },
  ],
};

export function createIosWidgetOptions(appIdentifier: string): object {
  return {
    bundleIdentifier: `${appIdentifier}.widget`,
    groupIdentifier: `group.${appIdentifier}`,
    widgets: [
      {
        name: IOS_WIDGET_NAME,
        displayName: 'Weather',
        description: DESCRIPTION,
        ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
      },
    ],
  };
}
