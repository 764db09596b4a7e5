import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { selectIsConnected } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { DATA_UNAVAILABLE_MESSAGE, OFFLINE_MESSAGE } from './SourceNotices';
import { useRefresh } from './useRefresh';

/** Replaces content that has no usable cache. `subject` completes "load …", such as "the forecast". */
export function NoDataState({ subject }: { subject: string }): ReactElement {
  const isConnected = useAppSelector(selectIsConnected);
  const { isRefreshing, requestRefresh } = useRefresh();
  return (
    <EmptyState
      icon={isConnected ? WarningCircleIcon : CloudSlashIcon}
      title={isConnected ? DATA_UNAVAILABLE_MESSAGE : OFFLINE_MESSAGE}
      message={
        isConnected ? `We couldn't load ${subject}. Try again in a moment.` : `Connect to load ${subject}.`
      }
    >
      <Button label="Retry" isBusy={isRefreshing} onPress={requestRefresh} />
    </EmptyState>
  );
}
