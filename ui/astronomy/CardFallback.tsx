import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { RADII } from '../../theme/metrics';
import { ActionNotice } from '../components/Notice';
import { Skeleton } from '../components/Skeleton';
import { useRefresh } from '../weather/useRefresh';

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
    return <Skeleton height={skeletonHeight} radius={RADII.card} />;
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
