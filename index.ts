import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from './bootstrap/AppRoot';
import { parseReleaseApiUrl } from './core/apiUrl';
import { createPhoneServices } from './platform/adapters/createPhoneServices';

const services = createPhoneServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(AppRoot, { services }));
