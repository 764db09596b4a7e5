import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useServices } from '../../../platform/ServicesContext';
import { useAppSelector } from '../../../state/hooks';
import { selectRadarFrames } from '../../../state/radar/radarSlots';
import { createCoverageOverlayProps } from './radarCoverage';

export function RadarCoverageOverlay(): ReactElement | undefined {
  const { FeatureOverlay } = useServices().map;
  const theme = useTheme();
  const bounds = useAppSelector((state) => selectRadarFrames(state).at(-1)?.bounds);
  return bounds && <FeatureOverlay {...createCoverageOverlayProps(bounds, theme)} />;
}
