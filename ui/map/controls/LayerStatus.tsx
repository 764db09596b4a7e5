import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import { selectIsConnected } from '../../../state/device/deviceSlice';
import { useAppSelector } from '../../../state/hooks';
import { RADII, SPACING } from '../../../theme/metrics';
import { Button } from '../../components/Button';
import { Column } from '../../components/Flex';
import { FloatingSurface } from '../../components/FloatingSurface';
import { Text } from '../../components/Text';
import { DATA_UNAVAILABLE_MESSAGE, OFFLINE_MESSAGE, OfflineBar } from '../../weather/SourceNotices';
import { useRefresh } from '../../weather/useRefresh';
import { useSourceStatus } from '../../weather/useSourceStatus';
import type { Marker } from '../markers/marker';
import { useLayerCaption } from './useLayerCaption';

const Caption = styled(FloatingSurface)`
  flex-direction: row;
  align-items: center;
  max-width: 100%;
  border-radius: ${RADII.callout}px;
`;

const Lines = styled.View`
  flex-shrink: 1;
  padding: 6px ${SPACING.md}px;
`;

/** Names the markers' quantity and time, and says when their source or the radar is failing. */
export function LayerStatus({ markers }: { markers: Marker[] }): ReactElement {
  const { sourceKey, caption, note } = useLayerCaption();
  const { isLoading, isUnavailable } = useSourceStatus(sourceKey);
  const { offlineUpdatedAtMs } = useSourceStatus(sourceKey, 'radar');
  const isConnected = useAppSelector(selectIsConnected);
  const { isRefreshing, requestRefresh } = useRefresh();

  const timesMs = markers.flatMap(({ timeMs }) => timeMs ?? []);
  const isEmpty = markers.length === 0 && !isLoading;

  return (
    <Column pointerEvents="box-none" $gap="sm" $align="center">
      <Caption testID="layer-status">
        <Lines accessible>
          <Text variant="caption" weight="semibold" color="textHeading" align="center">
            {timesMs.length > 0 ? `${caption} · ${formatTimeOfDay(Math.max(...timesMs))}` : caption}
          </Text>
          {(isUnavailable || isEmpty) && (
            <Text variant="caption" weight="bold" color="temperatureText" align="center">
              {isConnected ? DATA_UNAVAILABLE_MESSAGE : OFFLINE_MESSAGE}
            </Text>
          )}
          {note !== undefined && (
            <Text variant="micro" color="textSecondary" align="center">
              {note}
            </Text>
          )}
        </Lines>
        {isEmpty && (
          <Button label="Retry" variant="plain" isCompact isBusy={isRefreshing} onPress={requestRefresh} />
        )}
      </Caption>
      {offlineUpdatedAtMs !== undefined && <OfflineBar updatedAtMs={offlineUpdatedAtMs} />}
    </Column>
  );
}
