import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from './bootstrap/AppRoot';
import { parseReleaseApiUrl } from './core/apiUrl';
import { createPhoneServices } from './platform/adapters/createPhoneServices';
import type { PlatformServices } from './platform/services';
import { registerWidgetRefresh, widget } from './widget/phoneWidget';

const apiUrl = parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const services: PlatformServices = { ...createPhoneServices(apiUrl), widget };

registerWidgetRefresh(services);
registerRootComponent(() => createElement(AppRoot, { services }));
