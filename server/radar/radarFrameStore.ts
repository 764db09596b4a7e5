import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { RadarGrid } from '../../core/alerts/radarGrid';
import { RADAR_FRAME_INTERVAL_MS, RADAR_SLOT_COUNT } from '../../core/weather/radarScale';
import type { FeedClient } from '../feed/feedClient';
import { type FeedRadarFrame, getRadarSlotMs, RADAR_FORMAT } from '../feed/feedFormats';
import { calculateContentHash } from '../http/preparedResponse';
import { decodeRadarImage } from './decodeRadarImage';
import { type RadarImage, renderRadarImage } from './renderRadarImage';

// An image outlives its listing, because a phone may have fetched the list just before it changed.
const MAX_CACHED_FRAME_COUNT = 3 * RADAR_SLOT_COUNT;

// Rendering the six frames of a first poll in parallel leaves the process with more resident memory.
const enqueueRender = pLimit(1);

export interface DecodedRadarFrame extends RadarImage {
  grid: RadarGrid;
  /** A file name that is unique to the content of `png`. */
  imageName: string;
}

interface RadarFrameStore {
  /** Resolves to the newest frames, oldest first. It skips unreadable images, and rejects if all are. */
  loadFrames(feedFrames: FeedRadarFrame[]): Promise<DecodedRadarFrame[]>;
  findImage(imageName: string): Buffer | undefined;
}

function selectNewestSlots(feedFrames: FeedRadarFrame[]): FeedRadarFrame[] {
  const newestSlotMs = Math.max(...feedFrames.map(getRadarSlotMs));
  return feedFrames
    .filter((frame) => newestSlotMs - getRadarSlotMs(frame) < RADAR_SLOT_COUNT * RADAR_FRAME_INTERVAL_MS)
    .sort((first, second) => getRadarSlotMs(first) - getRadarSlotMs(second));
}

async function downloadFrame(
  client: FeedClient,
  { time, imageUri, bounds }: FeedRadarFrame,
): Promise<DecodedRadarFrame> {
  const feedPng = await client.fetchBody(new URL(imageUri, client.resolvePath(RADAR_FORMAT.path)));
  const levelGrid = await decodeRadarImage(feedPng);
  const image = await enqueueRender(() => renderRadarImage(levelGrid));
  return {
    ...image,
    grid: { ...levelGrid, bounds, timeMs: Date.parse(time) },
    imageName: `${calculateContentHash(image.png)}.png`,
  };
}

export function createRadarFrameStore(client: FeedClient, logger: FastifyBaseLogger): RadarFrameStore {
  const cache = new LRUCache<string, DecodedRadarFrame, FeedRadarFrame>({
    max: MAX_CACHED_FRAME_COUNT,
    fetchMethod: (_key, _staleFrame, { context }) => downloadFrame(client, context),
  });

  function loadFrame(feedFrame: FeedRadarFrame): Promise<DecodedRadarFrame | undefined> {
    return cache.fetch(JSON.stringify(feedFrame), { context: feedFrame }).catch((error: Error) => {
      logger.warn({ frameTime: feedFrame.time, reason: error.message }, 'Dropped a radar frame');
      return undefined;
    });
  }

  return {
    async loadFrames(feedFrames) {
      const results = await Promise.all(selectNewestSlots(feedFrames).map(loadFrame));
      const frames = results.filter((frame) => frame !== undefined);
      if (frames.length === 0) {
        throw new Error(`None of the ${results.length} newest radar images is readable`);
      }
      return frames;
    },
    findImage: (imageName) => cache.find((frame) => frame.imageName === imageName)?.png,
  };
}
