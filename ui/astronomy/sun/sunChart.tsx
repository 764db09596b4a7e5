import { getSunPosition } from '../../../core/astronomy/skyPosition';
import { SKY_COLORS } from '../../../theme/astronomyColors';
import { AltitudePlot } from '../chart/AltitudePlot';
import { ALTITUDE_VALUE_RANGE, projectAltitude } from '../chart/altitudeScale';
import type { ChartDefinition } from '../chart/chartDefinition';
import { DiscMarker } from '../chart/DiscMarker';

export const SUN_CHART: ChartDefinition = {
  label: 'Sun chart',
  height: 116,
  valueRange: ALTITUDE_VALUE_RANGE,
  getValue: (day, timeMs) => projectAltitude(getSunPosition(day, timeMs).altitudeDegrees),
  listEvents: (day) => [day.sunrise, day.solarNoon, day.sunset],
  Plot: (plotProps) => <AltitudePlot {...plotProps} color={SKY_COLORS.sunrise} />,
  Marker: ({ day, timeMs }) => (
    <DiscMarker color={SKY_COLORS.sunDisc} isAboveHorizon={getSunPosition(day, timeMs).isAboveHorizon} />
  ),
};
