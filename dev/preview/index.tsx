import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { AppRoot } from '../../bootstrap/AppRoot';
import { random } from '../../platform/adapters/device';
import type { PlatformServices } from '../../platform/services';
import { createDevServerClock } from '../fakes/devServerClock';
import { createTestAds } from '../fakes/testAds';
import { createTestStoreGateway } from '../fakes/testStoreGateway';
import { DEV_API_PORT } from '../ports';
import { mountDevicePanel } from './DevicePanel';
import { getPreviewDevice } from './previewDevice';
import { cancelPressAfterDrag } from './standIns/cancelPressAfterDrag';
import { fetchUnlessOffline, lifecycle, network } from './standIns/device';
import { location } from './standIns/location';
import { map } from './standIns/map';
import { createNotificationService } from './standIns/notifications';
import { PreviewPager } from './standIns/PreviewPager';
import { PreviewSwitch } from './standIns/PreviewSwitch';
import { PreviewTimePicker } from './standIns/PreviewTimePicker';
import { createSpeechService } from './standIns/speech';
import { createImageCache, createLocalStorage } from './standIns/storage';
import { showSystemBanner } from './standIns/systemBanner';
import { testStore } from './standIns/testStore';

const apiUrl = getPreviewDevice().apiUrl ?? `http://${window.location.hostname}:${DEV_API_PORT}`;
const clock = createDevServerClock(apiUrl);
const { ads, InterstitialHost } = createTestAds(network);

const services: PlatformServices = {
  apiUrl,
  appVersion: Constants.expoConfig?.version ?? '',
  fetch: fetchUnlessOffline,
  clock,
  storage: createLocalStorage(''),
  secureStorage: createLocalStorage('secure:'),
  radarFiles: createImageCache('radar:'),
  random,
  network,
  lifecycle,
  location,
  notifications: createNotificationService(apiUrl),
  widget: { showTimeline: async () => undefined },
  haptics: { playEffect: () => undefined },
  speech: createSpeechService(),
  map,
  timePicker: { type: 'inline', InlinePicker: PreviewTimePicker },
  ...(getPreviewDevice().hasAdGateways && {
    ads,
    entitlements: createTestStoreGateway(testStore, { clock, network }),
  }),
  interceptBackButton: () => () => undefined,
  openSystemSettings: () =>
    showSystemBanner('System settings', 'Use the simulated phone panel beside the app.'),
  showConfirmation: ({ title, message, onConfirm }) => window.confirm(`${title}\n${message}`) && onConfirm(),
  Pager: PreviewPager,
  Switch: PreviewSwitch,
};

cancelPressAfterDrag();
mountDevicePanel(clock);
void clock.firstSync.then(() =>
  registerRootComponent(() => (
    <>
      <AppRoot services={services} />
      <InterstitialHost />
    </>
  )),
);
