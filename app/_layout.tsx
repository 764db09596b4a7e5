export { CrashScreen as ErrorBoundary } from '../ui/shell/CrashScreen';
export { RootLayout as default } from '../ui/shell/RootLayout';

// The map is always at the bottom of the stack, so Back works after a deep link too.
export const unstable_settings = { anchor: 'index' };
