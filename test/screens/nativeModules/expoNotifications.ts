import { Platform } from 'react-native';
import { phone } from '../support/phone';

/** Puts the deep link where each platform delivers the custom keys of a remote push. */
function createResponse(deepLink: string) {
  const request =
    Platform.OS === 'ios'
      ? { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, deepLink } } }
      : { content: { data: { deepLink } }, trigger: { type: 'push' } };
  return { notification: { request } };
}

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = async () => ({
  status: await phone.notificationPermission.getPermission(),
});
export const requestPermissionsAsync = async () => ({
  status: await phone.notificationPermission.requestPermission(),
});
export const getDevicePushTokenAsync = async () => ({
  data: await phone.services.notifications.getPushToken(),
});
export const addPushTokenListener = (listener) => ({
  remove: phone.addListener('pushToken', (data) => listener({ data })),
});
export const getLastNotificationResponse = () => phone.launchDeepLink && createResponse(phone.launchDeepLink);
export const clearLastNotificationResponse = () => (phone.launchDeepLink = null);
export const addNotificationResponseReceivedListener = (listener) => ({
  remove: phone.addListener('notificationTap', (deepLink) => listener(createResponse(deepLink))),
});
export const addNotificationReceivedListener = (listener) => ({
  remove: phone.addListener('notification', listener),
});
