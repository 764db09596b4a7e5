import type { ComponentType } from 'react';

/** Times are wall-clock times in Singapore, such as "07:00", whatever the phone's time zone. */
export interface TimePickerProps {
  timeOfDay: string;
  onChange: (timeOfDay: string) => void;
}

/** The system's 24-hour time picker: a dialog with its own buttons, or a view that the app presents. */
export type TimePickerService =
  | { type: 'dialog'; showDialog: (props: TimePickerProps) => void }
  | { type: 'inline'; InlinePicker: ComponentType<TimePickerProps> };
