import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { turboModules } from '../nativeModules/turboModules';
import { pressControl } from '../support/launchApp';

const openAndroidDialog = turboModules.RNCTimePicker.open;

/** Opens the picker of the field named `fieldName`, turns it to `timestamp`, then confirms or cancels. */
export async function pickTime(fieldName: RegExp, timestamp: string, { isCancelled = false } = {}) {
  const nativeEvent = { timestamp: Date.parse(timestamp), utcOffset: 480 };
  if (Platform.OS === 'android') {
    openAndroidDialog.mockResolvedValueOnce(
      isCancelled ? { action: 'dismissedAction' } : { action: 'timeSetAction', ...nativeEvent },
    );
    await pressControl(fieldName);
  } else {
    await pressControl(fieldName);
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
    await pressControl(isCancelled ? 'Close' : 'Save');
  }
}

/** Opens the picker of the field named `fieldName`, and returns the time that an American phone would display. */
export async function readDisplayedTime(fieldName: RegExp) {
  await pressControl(fieldName);
  const {
    value,
    date,
    timeZoneName = 'America/Los_Angeles',
    locale = 'en_US',
    is24Hour,
  } = Platform.OS === 'android'
    ? openAndroidDialog.mock.lastCall[0]
    : screen.UNSAFE_getByType('RNDateTimePicker').props;
  return new Date(value ?? date).toLocaleTimeString(locale.replace('_', '-'), {
    timeStyle: 'short',
    timeZone: timeZoneName,
    hourCycle: is24Hour ? 'h23' : undefined,
  });
}
