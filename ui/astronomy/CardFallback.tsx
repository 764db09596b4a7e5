import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { ActionNotice } from '../components/Notice';
import { useRefresh } from '../weather/useRefresh';
import { CardSkeleton } from './CardSkeleton';

interface CardFallbackProps {
  /** Completes "load …", such as "the tide table". */
  subject: string;
  hasFailed: boolean;
  skeletonHeight: number;
}

/** Replaces a card whose data is loading or failed to load. */
export function CardFallback({ subject, hasFailed, skeletonHeight }: CardFallbackProps): ReactElement {
  const { isRefreshing, requestRefresh } = useRefresh();
  if (!hasFailed || isRefreshing) {
    return <CardSkeleton height={skeletonHeight} />;
  }
  return (
    <ActionNotice
      icon={WarningCircleIcon}
      message={`We couldn't load ${subject}.`}
      actionLabel="Retry"
      onPress={requestRefresh}
    />
  );
}
