import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Removes the Info.plist entries that expo-widgets and expo-task-manager add unconditionally. */
export const withoutUnusedIosCapabilities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    delete infoPlist.NSSupportsLiveActivities;
    delete infoPlist.NSSupportsLiveActivitiesFrequentUpdates;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
