/** The ports of `npm run dev`. The dev app entries find the API on the host that served them. */
export const DEV_API_PORT = 4000;
export const DEV_FEED_PORT = 4001;
export const PHONE_METRO_PORT = 8081;
export const PREVIEW_METRO_PORT = 8082;

export const LOOPBACK_HOST = '127.0.0.1';
