import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { formatTimeOfDay } from '../../core/time/singaporeTime';
import { SPACING } from '../../theme/metrics';
import { Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { RefreshableScrollView } from '../weather/RefreshableScrollView';
import { SourceNotices } from '../weather/SourceNotices';
import { StaleScope } from '../weather/StaleScope';
import { NoForecastPage } from './NoForecastPage';
import type { ForecastSource } from './useForecastSource';

interface IslandForecastPageProps {
  source: ForecastSource;
  hasData: boolean;
  /** Completes "load …" in the message for a missing forecast. */
  subject: string;
  skeleton: ReactNode;
  /** Rendered only when `hasData`. */
  children: ReactNode;
}

const Header = styled(Row)`
  padding: 0px ${SPACING.sm}px;
`;

/** A tab that shows one source for all of Singapore, with its loading, failed, stale and expired states. */
export function IslandForecastPage({
  source,
  hasData,
  subject,
  skeleton,
  children,
}: IslandForecastPageProps): ReactElement {
  const { entry, status, isStale } = source;

  if (!hasData && !status.isLoading) {
    return <NoForecastPage status={status} subject={subject} />;
  }

  // The offline bar states the same time.
  const updatedAtMs = hasData && status.offlineUpdatedAtMs === undefined ? entry?.fetchedAtMs : undefined;
  return (
    <RefreshableScrollView>
      <SourceNotices status={status} />
      <Header $gap="sm">
        <Row $gap="xs" $grow>
          <Icon glyph={MapPinIcon} size="sm" color="textSecondary" />
          <Text variant="caption" weight="semibold">
            All Singapore
          </Text>
        </Row>
        {updatedAtMs !== undefined && <Text variant="caption">Updated {formatTimeOfDay(updatedAtMs)}</Text>}
      </Header>
      {hasData ? <StaleScope isStale={isStale}>{children}</StaleScope> : skeleton}
    </RefreshableScrollView>
  );
}
