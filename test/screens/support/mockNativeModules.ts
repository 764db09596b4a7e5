// Only the native side is mocked: screen tests run the app's real adapters from platform/adapters.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../nativeModules/asyncStorage'),
);
jest.mock('expo-location', () => jest.requireActual('../nativeModules/expoLocation'));
jest.mock('expo-network', () => jest.requireActual('../nativeModules/expoNetwork'));
jest.mock('expo-notifications', () => jest.requireActual('../nativeModules/expoNotifications'));
jest.mock('expo-secure-store', () => jest.requireActual('../nativeModules/expoSecureStore'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const { findTurboModule } = jest.requireActual('../nativeModules/turboModules');
  return { ...registry, getEnforcing: (name) => findTurboModule(name) ?? registry.getEnforcing(name) };
});
