import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { createSequence } from '../../../core/arithmetic';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { getSunPosition } from '../../../core/astronomy/skyPosition';
import { formatCompassPoint } from '../../../core/geography/angles';
import { listTimesOfDate } from '../../../core/time/calendar';
import { MINUTE_MS } from '../../../core/time/durations';
import { SKY_COLORS } from '../../../theme/astronomyColors';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../theme/typography';
import { createLinePath } from '../chart/chartPaths';
import { COMPASS_SIZE, getDialPoint, HORIZON_RADIUS, projectOntoDial } from './compassGeometry';

const VIEW_BOX = `${-COMPASS_SIZE / 2} ${-COMPASS_SIZE / 2} ${COMPASS_SIZE} ${COMPASS_SIZE}`;
const LABEL_RADIUS = HORIZON_RADIUS + 16;
const LABEL_FONT_SIZE = TEXT_VARIANTS.caption.fontSize;
const CARDINAL_BEARINGS_DEGREES = [0, 90, 180, 270];
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

/** A tick every 10°, and a longer one every 30°. */
const TICKS_PATH = createSequence(0, 10, 36)
  .map((bearingDegrees) => {
    const length = bearingDegrees % 30 === 0 ? 8 : 4;
    return createLinePath([
      getDialPoint(bearingDegrees, HORIZON_RADIUS),
      getDialPoint(bearingDegrees, HORIZON_RADIUS - length),
    ]);
  })
  .join('');

function BearingLine({ bearingDegrees, color }: { bearingDegrees: number; color: string }): ReactElement {
  const [x, y] = getDialPoint(bearingDegrees, HORIZON_RADIUS);
  return (
    <G>
      <Line x2={x} y2={y} stroke={color} strokeWidth={1.5} strokeDasharray="1 4" strokeLinecap="round" />
      <Circle cx={x} cy={y} r={5.5} fill={color} />
    </G>
  );
}

/** The bearings of sunrise and sunset, and the sun's path between them. */
export function CompassDial({ day }: { day: AstroDay }): ReactElement {
  const { colors } = useTheme();
  const pathPoints = listTimesOfDate(day.date, SAMPLE_INTERVAL_MS)
    .map((timeMs) => getSunPosition(day, timeMs))
    .filter(({ isAboveHorizon }) => isAboveHorizon)
    .map(projectOntoDial);
  return (
    <Svg width={COMPASS_SIZE} height={COMPASS_SIZE} viewBox={VIEW_BOX}>
      {[1, 2 / 3, 1 / 3].map((fraction) => (
        <Circle key={fraction} r={HORIZON_RADIUS * fraction} fill={SKY_COLORS.day} fillOpacity={0.16} />
      ))}
      <Path d={TICKS_PATH} stroke={colors.outline} />
      {CARDINAL_BEARINGS_DEGREES.map((bearingDegrees) => {
        const [x, y] = getDialPoint(bearingDegrees, LABEL_RADIUS);
        return (
          <SvgText
            key={bearingDegrees}
            x={x}
            y={y + LABEL_FONT_SIZE / 3}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.bold}
            fontSize={LABEL_FONT_SIZE}
            fill={bearingDegrees === 0 ? colors.textHeading : colors.textSecondary}
          >
            {formatCompassPoint(bearingDegrees)}
          </SvgText>
        );
      })}
      <Path d={createLinePath(pathPoints)} fill="none" stroke={SKY_COLORS.sunDisc} strokeWidth={2.5} />
      <BearingLine bearingDegrees={day.sunriseAzimuthDegrees} color={SKY_COLORS.sunrise} />
      <BearingLine bearingDegrees={day.sunsetAzimuthDegrees} color={SKY_COLORS.sunset} />
      <Circle r={3} fill={colors.textHeading} />
    </Svg>
  );
}
