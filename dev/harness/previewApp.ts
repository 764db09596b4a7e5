import type { Page } from '@playwright/test';
import { WEATHER_SOURCE_KEYS, type WeatherCache } from '../../core/weather/weatherCache';
import {
  PREVIEW_DEVICE_EVENT,
  PREVIEW_DEVICE_STORAGE_KEY,
  type PreviewDevice,
} from '../preview/previewDevice';
import { serializeUserData, USER_DATA_STORAGE_KEY, type UserDataSeed } from './userDataSeed';

interface LaunchOptions extends UserDataSeed {
  device?: Partial<PreviewDevice>;
  /** Raw storage items, which take precedence over the seed. */
  storageItems?: Record<string, string>;
}

/** Drives the simulated phone that the preview runs on. */
export class PreviewApp {
  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Installs the app with the given stored data, and opens it at `path`. */
  async launch(path = '/', { device, storageItems, ...userDataSeed }: LaunchOptions = {}): Promise<void> {
    const hasUserData = Object.keys(userDataSeed).length > 0;
    const items = {
      [PREVIEW_DEVICE_STORAGE_KEY]: JSON.stringify({ apiUrl: this.apiUrl, ...device }),
      ...(hasUserData && { [USER_DATA_STORAGE_KEY]: serializeUserData(userDataSeed) }),
      ...storageItems,
    };
    await this.page.addInitScript((initialItems) => {
      if (localStorage.length === 0) {
        Object.assign(localStorage, initialItems);
      }
    }, items);
    await this.page.goto(path);
  }

  /** Changes the phone's settings. The app leaves the foreground and returns, so it saves and refreshes. */
  async updateDevice(changes: Partial<PreviewDevice> = {}): Promise<void> {
    await this.page.evaluate(
      ([storageKey, eventName, deviceChanges]) => {
        const device = JSON.parse(localStorage.getItem(storageKey) ?? '{}');
        localStorage.setItem(storageKey, JSON.stringify({ ...device, ...deviceChanges }));
        window.dispatchEvent(new Event(eventName));
      },
      [PREVIEW_DEVICE_STORAGE_KEY, PREVIEW_DEVICE_EVENT, changes] as const,
    );
  }

  /** Closes the app, applies `deviceChanges`, and opens the app again at `path`. */
  async relaunch(path = '/', deviceChanges: Partial<PreviewDevice> = {}): Promise<void> {
    await this.updateDevice(deviceChanges);
    await this.page.goto(path);
  }

  /** Waits until every weather source and radar image is stored, so that the app can go offline. */
  async waitForCache(): Promise<void> {
    await this.page.waitForFunction((sourceCount) => {
      const weather: WeatherCache = JSON.parse(
        JSON.parse(localStorage.getItem('persist:cache') ?? '{}').weather ?? '{}',
      );
      const imageCount = Object.keys(localStorage).filter((key) => key.startsWith('radar:')).length;
      const imageUris = new Set(weather.radar?.data.map(({ imageUri }) => imageUri));
      return Object.keys(weather).length === sourceCount && imageCount === imageUris.size;
    }, WEATHER_SOURCE_KEYS.length);
  }
}
