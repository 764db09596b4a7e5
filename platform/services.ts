import type { ComponentType } from 'react';
import type { EntitlementGateway } from '../core/ads/entitlementGateway';
import type { Clock } from '../core/time/clock';
import type { AdService } from './ads';
import type { AppLifecycle, HapticsService, NetworkMonitor, RandomGenerator, SpeechService } from './device';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { FileCache, KeyValueStorage } from './storage';
import type { PagerProps, TimePickerProps } from './views';
import type { WidgetService } from './widget';

/** What the store needs. None of it depends on React. */
export interface StoreServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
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
  /** Without it the app shows no ads. */
  ads?: AdService;
  /** Without it Settings has no purchase section. */
  entitlements?: EntitlementGateway;
}

/** Everything that the app takes from the phone. An entry point builds it and passes it to `AppRoot`. */
export interface PlatformServices extends StoreServices {
  appVersion: string;
  haptics: HapticsService;
  speech: SpeechService;
  map: MapService;
  openSystemSettings: () => void;
  Pager: ComponentType<PagerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
