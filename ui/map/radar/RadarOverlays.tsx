import type { ReactElement } from 'react';
import { useServices } from '../../../platform/ServicesContext';
import { useAppSelector } from '../../../state/hooks';
import { selectIsShadowVisible } from '../../../state/map/mapSlice';
import { selectDisplayedFrame } from '../../../state/radar/radarPlaybackSlice';
import { selectRadarFrames } from '../../../state/radar/radarSlots';
import { useNowMs } from '../../hooks/useNowMs';
import { createRadarOverlayProps } from './radarOverlayProps';

export function RadarOverlays(): ReactElement[] {
  const { map, radarFiles } = useServices();
  const overlays = createRadarOverlayProps({
    frames: useAppSelector(selectRadarFrames),
    displayedFrame: useAppSelector(selectDisplayedFrame),
    isShadowVisible: useAppSelector(selectIsShadowVisible),
    nowMs: useNowMs(),
    getFileUri: radarFiles.getFileUri,
  });
  return overlays.map((overlayProps) => <map.RasterOverlay key={overlayProps.id} {...overlayProps} />);
}
