import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { getMoonAppearance } from '../../../core/astronomy/moonAppearance';
import { getMoonPosition } from '../../../core/astronomy/skyPosition';
import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import { FeatureCard } from '../../components/Card';
import { Column } from '../../components/Flex';
import { Stat, StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatSkyPosition } from '../astronomyTexts';
import { CardSummary } from '../CardSummary';
import { DayChart } from '../chart/DayChart';
import { StarField } from '../StarField';
import { MOON_CHART } from './moonChart';
import { MoonImage } from './MoonImage';
import { MoonPositionStats } from './MoonPositionStats';
import { formatDistanceKm, formatIllumination } from './moonTexts';
import { useMoonTime } from './useMoonTime';

const MAX_MOON_SIZE = 184;

/** Keeps the moon and its chart in view together on a short phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.24;

export function MoonDetailCard({ day }: { day: AstroDay }): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const { timeMs } = useMoonTime(day);
  const appearance = getMoonAppearance(day, timeMs);
  const position = getMoonPosition(day, timeMs);
  const illuminationText = formatIllumination(appearance.illumination);
  const positionText = position.isAboveHorizon ? formatSkyPosition(position) : 'Below the horizon';
  const moonSize = Math.min(MAX_MOON_SIZE, Math.round(windowHeight * MAX_WINDOW_HEIGHT_FRACTION));
  return (
    <FeatureCard>
      <Column $align="center" $padding="xl">
        <StarField />
        <MoonImage appearance={appearance} size={moonSize} />
      </Column>
      <CardSummary headline={day.moonPhaseName} detail={illuminationText} align="center" />
      <Text variant="caption" align="center" isTabular>
        {position.isAboveHorizon ? 'As seen from Singapore' : positionText} at {formatTimeOfDay(timeMs)}
      </Text>
      <DayChart
        definition={MOON_CHART}
        day={day}
        summary={{ headline: positionText, detail: illuminationText }}
      />
      <MoonPositionStats day={day} />
      <StatRow>
        <Stat label="Age" value={appearance.ageDays.toFixed(1)} unit="days" />
        <Stat label="Distance" value={formatDistanceKm(appearance.distanceKm)} unit="km" />
      </StatRow>
    </FeatureCard>
  );
}
