import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import type { AstroDay } from '../../../core/astronomy/astroDay';
import { getSunPosition } from '../../../core/astronomy/skyPosition';
import { formatCompassPoint } from '../../../core/geography/angles';
import { formatInteger } from '../../../core/weather/formatValues';
import { SKY_COLORS } from '../../../theme/astronomyColors';
import { SPACING } from '../../../theme/metrics';
import { FeatureCard } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Stat, StatRow } from '../../components/StatRow';
import { formatAltitude } from '../astronomyTexts';
import { DiscMarker } from '../chart/DiscMarker';
import { LegendDot } from '../LegendDot';
import { useTimeCursor } from '../TimeCursor';
import { CompassDial } from './CompassDial';
import { projectOntoDial } from './compassGeometry';

const DialContainer = styled.View`
  align-items: center;
  justify-content: center;
  margin-bottom: ${SPACING.md}px;
`;

function SunOnDial({ day }: { day: AstroDay }): ReactElement | null {
  const { timeMs } = useTimeCursor();
  const position = timeMs === undefined ? undefined : getSunPosition(day, timeMs);
  if (!position?.isAboveHorizon) {
    return null;
  }
  const [translateX, translateY] = projectOntoDial(position);
  return (
    <View style={{ position: 'absolute', transform: [{ translateX }, { translateY }] }}>
      <DiscMarker color={SKY_COLORS.sunDisc} isAboveHorizon />
    </View>
  );
}

function BearingStat({
  label,
  bearingDegrees,
  color,
}: {
  label: string;
  bearingDegrees: number;
  color: string;
}): ReactElement {
  return (
    <Stat
      label={label}
      icon={<LegendDot $color={color} />}
      value={formatInteger(bearingDegrees, '°')}
      detail={formatCompassPoint(bearingDegrees)}
    />
  );
}

/** The figures run from west to east, as the dial above them does. */
export function CompassCard({ day }: { day: AstroDay }): ReactElement {
  const noonPosition = getSunPosition(day, Date.parse(day.solarNoon));
  return (
    <FeatureCard>
      <CardHeader title="Where to look" />
      <DialContainer aria-hidden>
        <CompassDial day={day} />
        <SunOnDial day={day} />
      </DialContainer>
      <StatRow>
        <BearingStat label="Sets" bearingDegrees={day.sunsetAzimuthDegrees} color={SKY_COLORS.sunset} />
        <Stat
          label="Highest"
          value={formatAltitude(noonPosition.altitudeDegrees)}
          detail={formatCompassPoint(noonPosition.azimuthDegrees)}
        />
        <BearingStat label="Rises" bearingDegrees={day.sunriseAzimuthDegrees} color={SKY_COLORS.sunrise} />
      </StatRow>
    </FeatureCard>
  );
}
