// Expo compiles only this file. tsx compiles the TypeScript that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BLOCKED_ANDROID_PERMISSIONS } from './config/androidPermissions';
import { parseBuildSettings } from './config/buildSettings';
import { ANDROID_WIDGET_OPTIONS, createIosWidgetOptions } from './config/widgetPlugins';
import { withIosSourceMap } from './config/withIosSourceMap';
import { withoutUnusedIosCapabilities } from './config/withoutUnusedIosCapabilities';
import { version } from './package.json';
import { DARK_COLORS, LIGHT_COLORS } from './theme/colors';

const settings = parseBuildSettings(process.env);

const config: ExpoConfig = {
  name: 'Raintree',
  slug: 'raintree',
  scheme: 'raintree',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  primaryColor: LIGHT_COLORS.accent,
  ios: {
    bundleIdentifier: settings.APP_IDENTIFIER,
    buildNumber: String(settings.APP_BUILD_NUMBER),
    appleTeamId: settings.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: settings.APP_IDENTIFIER,
    versionCode: settings.APP_BUILD_NUMBER,
    googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-foreground.png',
      monochromeImage: './assets/app/adaptive-monochrome.png',
      backgroundColor: DARK_COLORS.surface,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    '@maplibre/maplibre-react-native',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/app/splash-icon.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Raintree uses your location to show where you are on the rain map and the weather near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/app/notification-icon.png', color: LIGHT_COLORS.accent, defaultChannel: 'rain' },
    ],
    ['expo-widgets', createIosWidgetOptions(settings.APP_IDENTIFIER)],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
};

// Mods run in reverse order of registration, so these run after those of `plugins`.
export default withoutUnusedIosCapabilities(withIosSourceMap(config));
