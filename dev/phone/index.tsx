import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { scheduleNotificationAsync } from 'expo-notifications';
import { AppRoot } from '../../bootstrap/AppRoot';
import { createPhoneServices } from '../../platform/adapters/createPhoneServices';
import type { PlatformServices } from '../../platform/services';
import { registerWidgetRefresh, widget } from '../../widget/phoneWidget';
import { createDevServerClock } from '../fakes/devServerClock';
import { subscribeToDevPushes } from '../fakes/devServerPushes';
import { createDevServerTestStore } from '../fakes/devServerTestStore';
import { createTestAds } from '../fakes/testAds';
import { createTestStoreGateway } from '../fakes/testStoreGateway';
import { DEV_API_PORT } from '../ports';
import { registerTestStoreMenu } from './registerTestStoreMenu';

const apiUrl = `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${DEV_API_PORT}`;
const phoneServices = createPhoneServices(apiUrl);
const pushToken = `dev-${phoneServices.notifications.devicePlatform}`;
const clock = createDevServerClock(apiUrl);
const testStore = createDevServerTestStore(apiUrl);
const { ads, InterstitialHost } = createTestAds(phoneServices.network);

// A dev push becomes a local notification, so its display and its tap take the production path.
subscribeToDevPushes(apiUrl, pushToken, ({ title, body, deepLink, channelId }) => {
  void scheduleNotificationAsync({ content: { title, body, data: { deepLink } }, trigger: { channelId } });
});

const services: PlatformServices = {
  ...phoneServices,
  widget,
  clock,
  ads,
  entitlements: createTestStoreGateway(testStore, { clock, network: phoneServices.network }),
  notifications: { ...phoneServices.notifications, getPushToken: async () => pushToken },
};

void registerTestStoreMenu(testStore, clock);
registerWidgetRefresh(services);
registerRootComponent(() => (
  <>
    <AppRoot services={services} />
    <InterstitialHost />
  </>
));
