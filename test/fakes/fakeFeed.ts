import type { RequestListener } from 'node:http';
import type { Clock } from '../../core/time/clock';
import { formatTimestamp } from '../../core/time/singaporeTime';
import type { RegionKey } from '../../core/weather/schemas';
import { RADAR_BOUNDS } from '../factories/coordinates';
import { createFeedPng } from '../factories/radar';
import { createReading, createRegions } from '../factories/weather';
import { startHttpServer } from './httpServer';

/** A programmable weather feed. A path answers 404 until it is set. */
export async function startFakeFeed(clock: Clock) {
  const handlers = new Map<string | undefined, RequestListener>();
  const requestedPaths: (string | undefined)[] = [];
  let imageCount = 0;

  const url = await startHttpServer((request, response) => {
    requestedPaths.push(request.url);
    const handler = handlers.get(request.url) ?? (() => response.writeHead(404).end());
    handler(request, response);
  });

  function setHandler(path: string, handler: RequestListener): void {
    handlers.set(path, handler);
  }

  function setJsonFactory(path: string, createBody: () => unknown): void {
    setHandler(path, (_request, response) => response.end(JSON.stringify(createBody())));
  }

  /** Serves `png` at a new path, and returns the frame record that refers to it. */
  function addRadarImage(png: Buffer, timeMs = clock.getNowMs()) {
    imageCount += 1;
    const imageUri = `/images/${imageCount}.png`;
    setHandler(imageUri, (_request, response) => response.end(png));
    return { time: formatTimestamp(timeMs), imageUri, bounds: RADAR_BOUNDS };
  }

  return {
    url,
    setHandler,
    addRadarImage,
    setJson: (path: string, body: unknown) => setJsonFactory(path, () => body),
    countRequests: (path: string) => requestedPaths.filter((requestedPath) => requestedPath === path).length,
    /** Serves one gauge whose timestamp follows the clock. */
    setRainfall(rainfallMm: number): void {
      setJsonFactory('/v1/layers/rainfall', () => [
        createReading({ value: rainfallMm, timestamp: formatTimestamp(clock.getNowMs()) }),
      ]);
    },
    /** Serves five regions whose timestamp follows the clock. */
    setPsi(psiByRegion: Partial<Record<RegionKey, number>>): void {
      setJsonFactory('/v1/regions', () => createRegions(psiByRegion, clock.getNowMs()));
    },
    /** Serves one frame of the current time, with `level` everywhere. */
    async setRadarLevel(level: number): Promise<void> {
      const frame = addRadarImage(await createFeedPng(Array(3).fill(Array(30).fill(level))));
      setJsonFactory('/v1/radar', () => [frame]);
    },
  };
}
