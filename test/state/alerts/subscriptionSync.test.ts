import type { UnknownAction } from '@reduxjs/toolkit';
import { expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../../core/time/durations';
import { createBookmark } from '../../../dev/harness/userDataSeed';
import { selectSyncStatus, syncRetried } from '../../../state/alerts/alertsSlice';
import { bookmarkRenamed, rainAlertChanged, selectBookmarks } from '../../../state/bookmarks/bookmarksSlice';
import type { AppStore } from '../../../state/createAppStore';
import { settingsChanged } from '../../../state/settings/settingsSlice';
import type { FakePhone } from '../../fakes/fakePhone';
import { advanceTime, createPhone, launchStore } from '../launchStore';

const OFFICE = createBookmark({ name: 'Office', lat: 1.284, lon: 103.851 });

function listSubscribedNames(phone: FakePhone) {
  return phone.api.subscription?.bookmarks.map(({ name }) => name);
}

async function launchSubscribedStore() {
  const phone = createPhone({ bookmarks: [{ ...OFFICE, rainAlert: true }, { name: 'Home' }] });
  phone.notificationPermission.status = 'granted';
  return { phone, store: await launchStore(phone) };
}

async function dispatchAction(store: AppStore, action: UnknownAction) {
  store.dispatch(action);
  await advanceTime();
}

test('sends nothing while every alert is off', async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });

  await launchStore(phone);

  expect(phone.api.requests.join()).not.toContain('subscription');
});

test('does not ask for notification permission at launch', async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });

  await launchStore(phone);

  expect(phone.notificationPermission.promptCount).toBe(0);
});

test('subscribes once the first switch has obtained permission', async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });
  const store = await launchStore(phone);

  await dispatchAction(store, rainAlertChanged({ id: OFFICE.id, rainAlert: true }));

  expect(listSubscribedNames(phone)).toEqual(['Office']);
});

test('sends only the bookmarks whose rain alert is on', async () => {
  const { phone } = await launchSubscribedStore();

  expect(phone.api.subscription.bookmarks).toEqual([
    { id: OFFICE.id, name: 'Office', lat: 1.284, lon: 103.851 },
  ]);
});

test('sends the quiet hours', async () => {
  const { phone, store } = await launchSubscribedStore();

  await dispatchAction(store, settingsChanged({ quietStart: '22:00', quietEnd: '07:00' }));

  expect(phone.api.subscription.quiet).toEqual({ start: '22:00', end: '07:00' });
});

test('keeps its install ID across launches', async () => {
  const { phone } = await launchSubscribedStore();
  const { installId } = phone.api.subscription;
  phone.api.subscription = undefined;

  await launchStore(phone);

  expect(phone.api.subscription.installId).toBe(installId);
});

test('deletes the subscription when the last alert is turned off', async () => {
  const { phone, store } = await launchSubscribedStore();

  await dispatchAction(store, rainAlertChanged({ id: OFFICE.id, rainAlert: false }));

  expect(phone.api.subscription).toBeUndefined();
});

test('deletes the subscription at the next launch when the last alert was turned off offline', async () => {
  const { phone, store } = await launchSubscribedStore();
  phone.api.isReachable = false;
  await dispatchAction(store, rainAlertChanged({ id: OFFICE.id, rainAlert: false }));

  phone.api.isReachable = true;
  await launchStore(phone);

  expect(phone.api.subscription).toBeUndefined();
});

test('sends a changed push token', async () => {
  const { phone } = await launchSubscribedStore();

  phone.setPushToken('token-2');
  await advanceTime();

  expect(phone.api.subscription.pushToken).toBe('token-2');
});

test('does not repeat an unchanged PUT', async () => {
  const { phone } = await launchSubscribedStore();

  await advanceTime(15 * MINUTE_MS);

  expect(phone.api.countRequests('PUT')).toBe(1);
});

test('reads the rain states at each refresh', async () => {
  const { phone, store } = await launchSubscribedStore();

  phone.api.rainState = 'raining';
  await advanceTime(5 * MINUTE_MS);

  expect(selectBookmarks(store.getState())[0].lastRainState).toBe('raining');
});

test('subscribes again when the server has dropped the subscription', async () => {
  const { phone } = await launchSubscribedStore();

  phone.api.subscription = undefined;
  await advanceTime(5 * MINUTE_MS);

  expect(listSubscribedNames(phone)).toEqual(['Office']);
});

test('sends only the latest of several edits made while a request is in flight', async () => {
  const { phone, store } = await launchSubscribedStore();
  const releaseResponse = phone.api.holdRoute('/v1/subscription');
  phone.api.requests = [];

  for (const name of ['A', 'B', 'C']) {
    await dispatchAction(store, bookmarkRenamed({ id: OFFICE.id, name }));
  }
  releaseResponse();
  await advanceTime();

  expect({ names: listSubscribedNames(phone), putCount: phone.api.countRequests('PUT') }).toEqual({
    names: ['C'],
    putCount: 2,
  });
});

test('sends an edit made offline on reconnection', async () => {
  const { phone, store } = await launchSubscribedStore();
  phone.setConnected(false);
  await dispatchAction(store, bookmarkRenamed({ id: OFFICE.id, name: 'Work' }));

  phone.setConnected(true);
  await advanceTime();

  expect(listSubscribedNames(phone)).toEqual(['Work']);
});

test('sends a refused edit again on Retry', async () => {
  const { phone, store } = await launchSubscribedStore();
  const restoreRoute = phone.api.failRoute('/v1/subscription', 429);
  await dispatchAction(store, bookmarkRenamed({ id: OFFICE.id, name: 'Work' }));

  restoreRoute();
  await dispatchAction(store, syncRetried());

  expect(listSubscribedNames(phone)).toEqual(['Work']);
});

test.each([
  ['fails', () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE'))],
  ['never settles', () => new Promise(() => undefined)],
])('is blocked when the token request %s', async (_description, getPushToken) => {
  const phone = createPhone();
  phone.services.notifications.getPushToken = getPushToken;
  const store = await launchStore(phone);

  store.dispatch(settingsChanged({ psiAlert: true }));
  await advanceTime(9 * SECOND_MS);

  expect(selectSyncStatus(store.getState())).toBe('blocked');
});

test('notices on foreground that permission was revoked', async () => {
  const { phone, store } = await launchSubscribedStore();

  phone.setInForeground(false);
  phone.notificationPermission.status = 'denied';
  phone.setInForeground(true);
  await advanceTime();

  expect(selectSyncStatus(store.getState())).toBe('blocked');
});

test('keeps an existing subscription up to date while notifications are blocked', async () => {
  const { phone, store } = await launchSubscribedStore();
  phone.notificationPermission.status = 'denied';

  await dispatchAction(store, bookmarkRenamed({ id: OFFICE.id, name: 'Work' }));

  expect(listSubscribedNames(phone)).toEqual(['Work']);
});

test('creates no subscription when permission is denied', async () => {
  const phone = createPhone({ bookmarks: [OFFICE] });
  phone.notificationPermission.answer = 'denied';
  const store = await launchStore(phone);

  await dispatchAction(store, rainAlertChanged({ id: OFFICE.id, rainAlert: true }));

  expect(phone.api.subscription).toBeUndefined();
});
