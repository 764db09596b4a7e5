import { createSelector } from '@reduxjs/toolkit';
import { RADAR_FRAME_INTERVAL_MS, RADAR_SLOT_COUNT } from '../../core/weather/radarScale';
import type { RadarFrame } from '../../core/weather/schemas';
import type { RootState } from '../rootReducer';
import { getRadarFileName } from './radarFilesSlice';
import { selectAcceptedRadarFrames } from './radarFramesSlice';

export interface StoredRadarFrame extends RadarFrame {
  timeMs: number;
  fileName: string;
}

export interface RadarSlot {
  timeMs: number;
  /** Undefined when the radar skipped this slot or its image is not on disk. */
  frame: StoredRadarFrame | undefined;
}

/** Selects the six 5-minute slots that end at the newest image on disk, oldest first. Empty without images. */
export const selectRadarSlots = createSelector(
  [selectAcceptedRadarFrames, (state: RootState) => state.radarFiles.fileNames],
  (frames, fileNames): RadarSlot[] => {
    const storedFrames = frames
      .map((frame) => ({
        ...frame,
        timeMs: Date.parse(frame.time),
        fileName: getRadarFileName(frame.imageUri),
      }))
      .filter(({ fileName }) => fileNames.includes(fileName));
    if (storedFrames.length === 0) {
      return [];
    }
    const newestTimeMs = Math.max(...storedFrames.map(({ timeMs }) => timeMs));
    return Array.from({ length: RADAR_SLOT_COUNT }, (_value, index) => {
      const timeMs = newestTimeMs - (RADAR_SLOT_COUNT - 1 - index) * RADAR_FRAME_INTERVAL_MS;
      const frame = storedFrames.findLast(
        (candidate) => Math.abs(candidate.timeMs - timeMs) < RADAR_FRAME_INTERVAL_MS / 2,
      );
      return { timeMs, frame };
    });
  },
);

export const selectRadarFrames = createSelector([selectRadarSlots], (slots) =>
  slots.flatMap(({ frame }) => frame ?? []),
);
