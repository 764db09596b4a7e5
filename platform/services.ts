import type { ComponentType } from 'react';
import type { SwitchProps } from 'react-native';
import type { EntitlementGateway } from '../core/ads/entitlementGateway';
import type { Clock } from '../core/time/clock';
import type { AdGateway } from './ads';
import type { AppLifecycle, HapticsService, NetworkMonitor, RandomGenerator, SpeechService } from './device';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { FileCache, KeyValueStorage } from './storage';
import type { TimePickerService } from './timePicker';
import type { Unsubscribe } from './unsubscribe';
import type { Confirmation, PagerProps } from './views';
import type { WidgetService } from './widget';

/** What the store needs. None of it depends on React. */
export interface StoreServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: (input: RequestInfo, init?: RequestInit) => Promise<Response>;
  clock: Clock;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  radarFiles: FileCache;
  random: RandomGenerator;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  location: LocationService;
  notifications: NotificationService;
  widget: WidgetService;
  ads?: Pick<AdGateway, 'showInterstitial'>;
  /** Without it, the app offers no purchase. */
  entitlements?: EntitlementGateway;
}

/** Everything that the app takes from the phone. An entry point builds it and passes it to `AppRoot`. */
export interface PlatformServices extends StoreServices {
  appVersion: string;
  haptics: HapticsService;
  speech: SpeechService;
  map: MapService;
  timePicker: TimePickerService;
  /** Without it, the app shows no ads and no banner slot. */
  ads?: AdGateway;
  /** Gives Android's Back button to `listener` in place of the navigator. */
  interceptBackButton: (listener: () => void) => Unsubscribe;
  openSystemSettings: () => void;
  showConfirmation: (confirmation: Confirmation) => void;
  Pager: ComponentType<PagerProps>;
  Switch: ComponentType<SwitchProps>;
}
