import { advanceTime, changePhone, launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';

export async function openForecastTab(label: string, launchOptions?: Parameters<typeof launchApp>[1]) {
  await launchApp('/forecast', launchOptions);
  await pressControl(label, 'tab');
}

/** Disconnects the phone, and returns to the app `elapsedMs` later. */
export async function resumeOffline(elapsedMs: number) {
  await changePhone(() => phone.setInForeground(false));
  await changePhone(() => phone.setConnected(false));
  await advanceTime(elapsedMs);
  await changePhone(() => phone.setInForeground(true));
}
