import { expect, test } from 'vitest';
import { DAY_MS, floorToInterval, MINUTE_MS } from '../../../core/time/durations';
import { selectRadarFrames } from '../../../state/radar/radarSlots';
import { createRadarFrames, NOON_MS } from '../../factories/weather';
import type { FakePhone } from '../../fakes/fakePhone';
import { advanceTime, createPhone, launchStore } from '../launchStore';

function createPhoneWithLiveRadar() {
  const phone = createPhone();
  phone.api.routes['/v1/radar'] = () => createRadarFrames(6, floorToInterval(Date.now(), 5 * MINUTE_MS));
  return phone;
}

function countDownloads(phone: FakePhone) {
  return phone.api.countRequests('GET /v1/radar/images');
}

/** Omits the astronomy cache, which gains a date each day until it reaches its own limit. */
function measureStorage(phone: FakePhone) {
  const { astronomy } = JSON.parse(phone.storageItems.get('persist:cache'));
  return {
    fileCount: phone.radarFiles.size,
    characterCount: [...phone.storageItems.values()].join('').length - JSON.stringify(astronomy).length,
  };
}

test('downloads only the new frame at a refresh', async () => {
  const phone = createPhoneWithLiveRadar();
  await launchStore(phone);

  await advanceTime(5 * MINUTE_MS);

  expect(countDownloads(phone)).toBe(7);
});

test('downloads an image that several frames share once', async () => {
  const phone = createPhone();
  phone.api.routes['/v1/radar'] = createRadarFrames(6).map((frame) => ({
    ...frame,
    imageUri: '/v1/radar/images/dry.png',
  }));

  await launchStore(phone);

  expect(countDownloads(phone)).toBe(1);
});

test('downloads a purged file again', async () => {
  const phone = createPhone();
  await launchStore(phone);

  phone.radarFiles.clear();
  await advanceTime(5 * MINUTE_MS);

  expect(phone.radarFiles.size).toBe(6);
});

test('skips a purged frame while offline', async () => {
  const phone = createPhone();
  await launchStore(phone);
  phone.radarFiles.delete(`${NOON_MS}.png`);
  phone.setConnected(false);

  const store = await launchStore(phone);

  expect(selectRadarFrames(store.getState()).at(-1).time).toBe('2027-01-18T11:55:00+08:00');
});

test('keeps showing the stored frames on a full disk', async () => {
  const phone = createPhoneWithLiveRadar();
  const store = await launchStore(phone);

  phone.isDiskFull = true;
  await advanceTime(5 * MINUTE_MS);

  expect(selectRadarFrames(store.getState())).toHaveLength(5);
});

test('stores no more weather after a week than after one refresh', { timeout: 300_000 }, async () => {
  const phone = createPhoneWithLiveRadar();

  await launchStore(phone);
  const initialSize = measureStorage(phone);

  await advanceTime(7 * DAY_MS);

  expect({ ...measureStorage(phone), downloadCount: countDownloads(phone) }).toEqual({
    ...initialSize,
    downloadCount: 2022,
  });
});

test('keeps the last frames when no image of a newer list can be downloaded', async () => {
  const phone = createPhone();
  const store = await launchStore(phone);

  phone.api.routes['/v1/radar'] = createRadarFrames(6, NOON_MS + 40 * MINUTE_MS);
  phone.api.failRoute('/v1/radar/images');
  await advanceTime(5 * MINUTE_MS);

  expect(selectRadarFrames(store.getState())).toHaveLength(6);
});
