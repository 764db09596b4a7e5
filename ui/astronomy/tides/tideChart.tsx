import { styled } from 'styled-components/native';
import { getTideLevel } from '../../../core/astronomy/tideLevel';
import { RADII } from '../../../theme/metrics';
import type { ChartDefinition } from '../chart/chartDefinition';
import { TidePlot } from './TidePlot';

const LevelMarker = styled.View`
  width: 17px;
  height: 17px;
  border-width: 3px;
  border-color: ${({ theme }) => theme.colors.surface};
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.textHeading};
`;

export const TIDE_CHART: ChartDefinition = {
  label: 'Tide chart',
  height: 176,
  // Metres, with room for the labels. One range for all dates makes spring and neap tides comparable.
  valueRange: { min: -1.7, max: 5 },
  getValue: (day, timeMs) => getTideLevel(day, timeMs)?.heightMeters ?? 0,
  listEvents: (day) => day.tides.map(({ time }) => time),
  Plot: TidePlot,
  Marker: () => <LevelMarker />,
};
