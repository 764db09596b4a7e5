import { networkInterfaces } from 'node:os';
import { DEV_API_PORT, DEV_FEED_PORT, LOOPBACK_HOST, PHONE_METRO_PORT, PREVIEW_METRO_PORT } from '../ports';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
}

export function printAddresses(): void {
  console.log(`
Raintree is running. Press Ctrl-C to stop it.

  Browser preview   http://localhost:${PREVIEW_METRO_PORT} (the first load takes about a minute)
  Feed controls     http://${LOOPBACK_HOST}:${DEV_FEED_PORT}
  API               http://localhost:${DEV_API_PORT}/health
  Phone             http://${findLanAddress() ?? 'localhost'}:${PHONE_METRO_PORT} (open it in a development build)
`);
}
