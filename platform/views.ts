import type { ReactElement } from 'react';

/** Horizontally swiped pages that fill the parent. */
export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

/** The system dialog that asks before an action that loses the user's data. */
export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}
