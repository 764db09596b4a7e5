import type { ReactElement } from 'react';

/** Horizontally swiped pages that fill the parent. */
export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

/** The system's time picker. It is open for as long as it is mounted. */
export interface TimePickerProps {
  title: string;
  /** The initial wall-clock time, as HH:mm. */
  timeOfDay: string;
  onConfirm: (timeOfDay: string) => void;
  onCancel: () => void;
}
