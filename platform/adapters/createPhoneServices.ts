import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Linking, Switch } from 'react-native';
import { systemClock } from '../../core/time/clock';
import type { PlatformServices } from '../services';
import { interceptBackButton, lifecycle, network, random } from './device';
import { showConfirmation } from './dialogs';
import { haptics } from './haptics';
import { location } from './location';
import { loadBasemap } from './map/loadBasemap';
import { NativeMapView } from './map/NativeMapView';
import { NativeFeatureOverlay, NativeRasterOverlay } from './map/NativeOverlays';
import { NativePager } from './NativePager';
import { createNotificationService } from './notifications';
import { speech } from './speech';
import { createFileCache, secureStorage } from './storage';
import { timePicker } from './timePicker';

/** The entry point adds the widget service, which lives beside its views in widget/. */
export function createPhoneServices(apiUrl: string): Omit<PlatformServices, 'widget'> {
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    fetch: (input, init) => fetch(input, init),
    clock: systemClock,
    storage: AsyncStorage,
    secureStorage,
    radarFiles: createFileCache('radar'),
    random,
    network,
    lifecycle,
    location,
    notifications: createNotificationService(),
    haptics,
    speech,
    map: {
      loadBasemap,
      MapView: NativeMapView,
      RasterOverlay: NativeRasterOverlay,
      FeatureOverlay: NativeFeatureOverlay,
    },
    timePicker,
    interceptBackButton,
    openSystemSettings: () => void Linking.openSettings(),
    showConfirmation,
    Pager: NativePager,
    Switch,
  };
}
