import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { listVisiblePlanets, type VisiblePlanet } from '../../../core/astronomy/planet';
import { HOUR_MS } from '../../../core/time/durations';
import { formatTimeOfDay, getStartOfDayMs } from '../../../core/time/singaporeTime';
import { NIGHT_GRADIENT, PLANET_COLORS, SKY_COLORS } from '../../../theme/astronomyColors';
import { RADII, SPACING } from '../../../theme/metrics';
import { Column } from '../../components/Flex';
import { Text } from '../../components/Text';
import { StarField } from '../StarField';
import { describeVisibleTime } from './planetTexts';

/** Hours after the start of the date on which the night begins. */
const TICK_HOURS = [21, 24, 27, 30];
const TICK_LABEL_WIDTH = 48;
const PLANET_LABEL_WIDTH_PERCENT = 60;

const Sky = styled.View`
  justify-content: center;
  gap: ${SPACING.md}px;
  min-height: 132px;
  padding: ${SPACING.md}px 0px ${SPACING.lg}px;
  overflow: hidden;
  border-radius: ${RADII.field}px;
  background-color: ${SKY_COLORS.tile};
`;

const GridLine = styled.View`
  position: absolute;
  top: 0px;
  bottom: 0px;
  width: 1px;
  opacity: 0.6;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Bar = styled.View`
  height: 8px;
  min-width: 8px;
  border-radius: ${RADII.pill}px;
`;

const TickLabel = styled.View`
  position: absolute;
  top: ${SPACING.xs}px;
  width: ${TICK_LABEL_WIDTH}px;
  margin-left: ${-TICK_LABEL_WIDTH / 2}px;
`;

/** Returns 0 at sunset and 100 at the next sunrise. */
function getNightPercent(day: AstroDay, timeMs: number): number {
  const sunsetMs = Date.parse(day.sunset);
  return (100 * (timeMs - sunsetMs)) / (Date.parse(day.nextSunrise) - sunsetMs);
}

function PlanetBar({
  day,
  planet: { name, visibility },
}: {
  day: AstroDay;
  planet: VisiblePlanet;
}): ReactElement {
  const startPercent = getNightPercent(day, Date.parse(visibility.start.time));
  const endPercent = getNightPercent(day, Date.parse(visibility.end.time));
  // The label starts where the bar starts, or ends where it ends if that leaves it more room.
  const isLabelAtStart = 100 - startPercent >= Math.min(endPercent, PLANET_LABEL_WIDTH_PERCENT);
  return (
    <Column accessible $gap="xs">
      <View
        style={isLabelAtStart ? { marginLeft: `${startPercent}%` } : { marginRight: `${100 - endPercent}%` }}
      >
        <Text variant="caption" color="textBody" align={isLabelAtStart ? 'left' : 'right'}>
          <Text variant="caption" weight="bold" color="textHeading">
            {name}
          </Text>{' '}
          {describeVisibleTime(visibility)}
        </Text>
      </View>
      <Bar
        style={{
          left: `${startPercent}%`,
          width: `${endPercent - startPercent}%`,
          backgroundColor: PLANET_COLORS[name].light,
        }}
      />
    </Column>
  );
}

/** The night from sunset to sunrise, with a bar for the time in which each planet can be seen. */
export function NightTimeline({ day }: { day: AstroDay }): ReactElement {
  const ticks = TICK_HOURS.map((hour) => getStartOfDayMs(day.date) + hour * HOUR_MS).map((timeMs) => ({
    label: formatTimeOfDay(timeMs),
    percent: getNightPercent(day, timeMs),
  }));
  return (
    <Column $padding="lg" style={{ paddingBottom: SPACING.sm }}>
      <Sky>
        <LinearGradient
          {...NIGHT_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
        <StarField />
        {ticks.map(({ label, percent }) => (
          <GridLine key={label} style={{ left: `${percent}%` }} />
        ))}
        {listVisiblePlanets(day.planets).map((planet) => (
          <PlanetBar key={planet.name} day={day} planet={planet} />
        ))}
      </Sky>
      <View aria-hidden style={{ height: SPACING.xl + SPACING.xxs }}>
        {ticks.map(({ label, percent }) => (
          <TickLabel key={label} style={{ left: `${percent}%` }}>
            <Text variant="micro" weight="regular" color="textSecondary" align="center">
              {label}
            </Text>
          </TickLabel>
        ))}
      </View>
    </Column>
  );
}
