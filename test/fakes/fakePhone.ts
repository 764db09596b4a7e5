import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Coordinate } from '../../core/geography/coordinate';
import { systemClock } from '../../core/time/clock';
import type { PermissionStatus } from '../../platform/permission';
import type { StoreServices } from '../../platform/services';
import type { KeyValueStorage } from '../../platform/storage';
import { BEDOK_JETTY } from '../factories/coordinates';
import { FAKE_API_URL, FakeApi } from './fakeApi';
import { FakeWidget } from './fakeWidget';

class FakePermission {
  status: PermissionStatus = 'undetermined';
  /** What the user answers when prompted. */
  answer: PermissionStatus = 'granted';
  promptCount = 0;

  getPermission = async () => this.status;

  requestPermission = async () => {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = this.answer;
    }
    return this.status;
  };
}

/** The state of a phone, which outlasts a launch of the app, and the `StoreServices` that act on it. */
export class FakePhone {
  api = new FakeApi();
  widget = new FakeWidget();
  storageItems = new Map<string, string>();
  secureItems = new Map<string, string>();
  radarFiles = new Map<string, Uint8Array>();
  isDiskFull = false;
  isConnected = true;
  isInForeground = true;
  locationPermission = new FakePermission();
  notificationPermission = new FakePermission();
  position: Coordinate = BEDOK_JETTY;
  pushToken = 'token-1';
  events = new EventEmitter();

  services: StoreServices = {
    apiUrl: FAKE_API_URL,
    fetch: this.api.fetch,
    clock: systemClock,
    widget: this.widget,
    storage: this.createStorage(this.storageItems),
    secureStorage: this.createStorage(this.secureItems),
    radarFiles: {
      listFileNames: async () => [...this.radarFiles.keys()],
      writeFile: async (fileName, bytes) => this.writeItem(this.radarFiles, fileName, bytes),
      deleteFile: async (fileName) => void this.radarFiles.delete(fileName),
      getFileUri: (fileName) => `file:///radar/${fileName}`,
    },
    random: {
      createUuid: randomUUID,
      createHexString: (byteCount) => randomBytes(byteCount).toString('hex'),
    },
    network: {
      isConnected: async () => this.isConnected,
      addListener: (listener) => this.addListener('network', listener),
    },
    lifecycle: {
      isInForeground: () => this.isInForeground,
      addListener: (listener) => this.addListener('lifecycle', listener),
    },
    location: {
      getPermission: this.locationPermission.getPermission,
      requestPermission: this.locationPermission.requestPermission,
      getPosition: async () => this.position,
      watchPosition: (listener) => this.addListener('position', listener),
    },
    notifications: {
      devicePlatform: 'android',
      getPermission: this.notificationPermission.getPermission,
      requestPermission: this.notificationPermission.requestPermission,
      getPushToken: async () => {
        // The native module reports every token request to the token listeners too.
        this.setPushToken(this.pushToken);
        return this.pushToken;
      },
      addPushTokenListener: (listener) => this.addListener('pushToken', listener),
      addReceiveListener: (listener) => this.addListener('notification', listener),
      addTapListener: (listener) => this.addListener('notificationTap', listener),
    },
  };

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.api.isReachable = isConnected;
    this.events.emit('network', isConnected);
  }

  setInForeground(isInForeground: boolean) {
    this.isInForeground = isInForeground;
    this.events.emit('lifecycle', isInForeground);
  }

  setPosition(position: Coordinate) {
    this.position = position;
    this.events.emit('position', position);
  }

  setPushToken(pushToken: string) {
    this.pushToken = pushToken;
    this.events.emit('pushToken', pushToken);
  }

  isGpsRunning() {
    return this.events.listenerCount('position') > 0;
  }

  addListener<Value>(eventName: string, listener: (value: Value) => void) {
    this.events.on(eventName, listener);
    return () => void this.events.off(eventName, listener);
  }

  private writeItem<Value>(items: Map<string, Value>, key: string, value: Value) {
    if (this.isDiskFull) {
      throw new Error('No space left on device');
    }
    items.set(key, value);
  }

  private createStorage(items: Map<string, string>): KeyValueStorage {
    return {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => this.writeItem(items, key, value),
      removeItem: async (key) => void items.delete(key),
    };
  }
}
