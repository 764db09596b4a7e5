import DateTimePicker, {
  type BaseProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatTimeOfDay } from '../../core/time/singaporeTime';
import type { TimePickerProps, TimePickerService } from '../timePicker';

function createNativeProps({ timeOfDay, onChange }: TimePickerProps): BaseProps {
  return {
    // The picker takes an instant. Any date since 1982, when Singapore adopted UTC+8, gives the same time.
    value: new Date(`2025-01-01T${timeOfDay}:00+08:00`),
    timeZoneName: 'Asia/Singapore',
    onValueChange: (_event, date) => onChange(formatTimeOfDay(date.getTime())),
  };
}

function showDialog(props: TimePickerProps): void {
  DateTimePickerAndroid.open({ ...createNativeProps(props), mode: 'time', is24Hour: true });
}

function InlinePicker(props: TimePickerProps): ReactElement {
  // iOS has no `is24Hour`: the locale sets the hour cycle.
  return <DateTimePicker {...createNativeProps(props)} mode="time" display="spinner" locale="en_GB" />;
}

export const timePicker: TimePickerService =
  Platform.OS === 'android' ? { type: 'dialog', showDialog } : { type: 'inline', InlinePicker };
