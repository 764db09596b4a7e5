import { getMoonPosition } from '../../../core/astronomy/skyPosition';
import { SKY_COLORS } from '../../../theme/astronomyColors';
import { AltitudePlot } from '../chart/AltitudePlot';
import { ALTITUDE_VALUE_RANGE, projectAltitude } from '../chart/altitudeScale';
import type { ChartDefinition } from '../chart/chartDefinition';
import { DiscMarker } from '../chart/DiscMarker';

export const MOON_CHART: ChartDefinition = {
  label: 'Moon chart',
  height: 92,
  valueRange: ALTITUDE_VALUE_RANGE,
  getValue: (day, timeMs) => projectAltitude(getMoonPosition(day, timeMs).altitudeDegrees),
  listEvents: (day) => [day.moonrise, day.moonset].filter((timestamp) => timestamp !== null),
  Plot: (plotProps) => <AltitudePlot {...plotProps} color={SKY_COLORS.moonlight} />,
  Marker: ({ day, timeMs }) => (
    <DiscMarker color={SKY_COLORS.moonlight} isAboveHorizon={getMoonPosition(day, timeMs).isAboveHorizon} />
  ),
};
