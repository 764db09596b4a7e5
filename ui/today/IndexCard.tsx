import type { ReactElement, ReactNode } from 'react';
import { type BandScale, findBand } from '../../core/weather/bands';
import type { Measurement } from '../../core/weather/currentConditions';
import { formatInteger } from '../../core/weather/formatValues';
import type { WeatherSourceKey } from '../../core/weather/weatherCache';
import { SPACING } from '../../theme/metrics';
import { CardSkeleton } from '../astronomy/CardSkeleton';
import { Card } from '../components/Card';
import { CardBody } from '../components/CardBody';
import { CardHeader } from '../components/CardHeader';
import { Column, Row } from '../components/Flex';
import type { IconGlyph } from '../components/Icon';
import { Text } from '../components/Text';
import { DATA_UNAVAILABLE_MESSAGE } from '../weather/SourceNotices';
import { StaleScope } from '../weather/StaleScope';
import { useSourceStatus } from '../weather/useSourceStatus';
import { BandBar } from './BandBar';
import { CardWarning } from './CardWarning';

interface IndexCardProps {
  title: string;
  icon: IconGlyph;
  sourceKey: WeatherSourceKey;
  measurement: Measurement | undefined;
  scale: BandScale;
  bandColors: readonly string[];
  /** A related figure, under the bar. */
  children: ReactNode;
}

/** Half a row: an index with its band, on a bar of all the bands. */
export function IndexCard({
  title,
  icon,
  sourceKey,
  measurement,
  scale,
  bandColors,
  children,
}: IndexCardProps): ReactElement {
  const { isLoading, isUnavailable } = useSourceStatus(sourceKey);
  if (isLoading && measurement === undefined) {
    return (
      <Column $grow>
        <CardSkeleton height={131} />
      </Column>
    );
  }
  return (
    <Card accessible style={{ flex: 1 }}>
      <CardHeader title={title} icon={icon} />
      <StaleScope isStale={measurement?.isStale}>
        <CardBody $gap="xs" style={{ marginTop: -SPACING.xs }}>
          <Row $align="baseline" style={{ flexWrap: 'wrap', columnGap: SPACING.sm }}>
            <Text variant="headline" weight="extrabold">
              {formatInteger(measurement?.value)}
            </Text>
            {measurement && <Text variant="label">{findBand(scale, measurement.value).label}</Text>}
          </Row>
          <BandBar scale={scale} bandColors={bandColors} value={measurement?.value} />
          {children}
          {isUnavailable && <CardWarning>{DATA_UNAVAILABLE_MESSAGE}</CardWarning>}
        </CardBody>
      </StaleScope>
    </Card>
  );
}
