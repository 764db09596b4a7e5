import { expect, test } from 'vitest';
import { createPhone, launchStore } from '../launchStore';
import userDataVersion1 from './userDataVersion1.json';

// These values are what released builds wrote. They must open in every later release, so they never change.

test('opens version 1 user data whole', async () => {
  const phone = createPhone();
  phone.storageItems.set('persist:userData', JSON.stringify(userDataVersion1));

  const store = await launchStore(phone);

  expect(store.getState().userData).toMatchObject({
    bookmarks: [{ name: '家 Home', lat: 1.405, lon: 103.902, rainAlert: true }],
    settings: { psiAlert: true, quietStart: '22:00', quietEnd: '07:00', tts: false, defaultLayer: 'wind' },
    entitlement: { adFree: true, expiresAt: '2028-01-10T08:00:00+08:00' },
    lastInterstitialAtMs: 1799539200000,
  });
});

test('subscribes with version 1 install credentials', async () => {
  const installId = '9b2e4c70-51af-4d36-8e07-2c6f3a18d945';
  const phone = createPhone({ settings: { psiAlert: true } });
  phone.notificationPermission.status = 'granted';
  phone.secureItems.set('installCredentials', `${installId}:${'ab'.repeat(32)}`);

  await launchStore(phone);

  expect(phone.api.subscription.installId).toBe(installId);
});
