import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { selectIsConnected } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { ActionNotice } from '../components/Notice';
import { OFFLINE_MESSAGE, OfflineBar } from '../weather/SourceNotices';
import { useRefresh } from '../weather/useRefresh';
import { useSourceStatus } from '../weather/useSourceStatus';
import { CONDITIONS_SOURCE_KEYS } from './ConditionsCard';

/** One bar for all the weather cards: the age of their cached data, or that there is none to show. */
export function ConnectionNotice(): ReactElement | null {
  const isConnected = useAppSelector(selectIsConnected);
  const { offlineUpdatedAtMs } = useSourceStatus(...CONDITIONS_SOURCE_KEYS, 'uv', 'regions');
  const { requestRefresh } = useRefresh();
  if (offlineUpdatedAtMs !== undefined) {
    return <OfflineBar updatedAtMs={offlineUpdatedAtMs} />;
  }
  if (isConnected) {
    return null;
  }
  return (
    <ActionNotice
      icon={CloudSlashIcon}
      message={`${OFFLINE_MESSAGE}. Connect to load the weather.`}
      actionLabel="Retry"
      onPress={requestRefresh}
    />
  );
}
