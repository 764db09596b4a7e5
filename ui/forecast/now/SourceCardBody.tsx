import type { ReactElement, ReactNode } from 'react';
import { selectIsConnected } from '../../../state/device/deviceSlice';
import { useAppSelector } from '../../../state/hooks';
import { Button } from '../../components/Button';
import { CardBody } from '../../components/CardBody';
import { Column, Row } from '../../components/Flex';
import { Text } from '../../components/Text';
import { DATA_UNAVAILABLE_MESSAGE, SourceNotices } from '../../weather/SourceNotices';
import { StaleScope } from '../../weather/StaleScope';
import { useRefresh } from '../../weather/useRefresh';
import type { ForecastSource } from '../useForecastSource';

interface SourceCardBodyProps {
  source: ForecastSource;
  hasData: boolean;
  skeleton: ReactElement;
  /** Rendered only when `hasData`. */
  children: ReactNode;
}

function NoDataRow(): ReactElement {
  const isConnected = useAppSelector(selectIsConnected);
  const { isRefreshing, requestRefresh } = useRefresh();
  return (
    <CardBody>
      <Row $gap="md">
        <Column $gap="xxs" $grow>
          <Text variant="value">{isConnected ? DATA_UNAVAILABLE_MESSAGE : 'No recent forecast'}</Text>
          <Text variant="caption">{isConnected ? 'Try again in a moment.' : 'Connect to update it.'}</Text>
        </Column>
        <Button label="Retry" variant="secondary" isCompact isBusy={isRefreshing} onPress={requestRefresh} />
      </Row>
    </CardBody>
  );
}

/** The part of a card below its header, with the loading, failed and stale states of the card's source. */
export function SourceCardBody({ source, hasData, skeleton, children }: SourceCardBodyProps): ReactElement {
  const { status, isStale } = source;
  if (!hasData) {
    return status.isLoading ? skeleton : <NoDataRow />;
  }
  return (
    <>
      {status.isUnavailable && (
        <CardBody $gap="sm">
          <SourceNotices status={status} />
        </CardBody>
      )}
      <StaleScope isStale={isStale}>{children}</StaleScope>
    </>
  );
}
