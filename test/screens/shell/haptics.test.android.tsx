import { performAndroidHapticsAsync } from 'expo-haptics';
import { launchApp, pressControl } from '../support/launchApp';

test("gives a press the system's touch feedback", async () => {
  await launchApp();

  await pressControl('Fit to Singapore');

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
});
