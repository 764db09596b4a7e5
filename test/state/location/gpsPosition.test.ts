import { expect, test } from 'vitest';
import { selectGpsPosition } from '../../../state/location/locationSlice';
import { BEDOK_JETTY, JOHOR_BAHRU } from '../../factories/coordinates';
import { createPhone, launchStore } from '../launchStore';

async function launchAtJetty() {
  const phone = createPhone();
  phone.locationPermission.status = 'granted';
  phone.position = BEDOK_JETTY;
  return { phone, store: await launchStore(phone) };
}

test('stores a position in Singapore', async () => {
  const { store } = await launchAtJetty();

  expect(selectGpsPosition(store.getState())).toEqual({ lat: 1.3063, lon: 103.9418 });
});

test('clears the stored position outside Singapore', async () => {
  const { phone } = await launchAtJetty();
  phone.position = JOHOR_BAHRU;

  const store = await launchStore(phone);

  expect(selectGpsPosition(store.getState())).toBeNull();
});

test('clears the stored position once permission is revoked', async () => {
  const { phone } = await launchAtJetty();
  phone.locationPermission.status = 'denied';

  const store = await launchStore(phone);

  expect(selectGpsPosition(store.getState())).toBeNull();
});
