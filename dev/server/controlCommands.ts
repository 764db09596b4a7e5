import { z } from 'zod';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../core/time/durations';
import { RADAR_SLOT_COUNT } from '../../core/weather/radarScale';
import {
  hotspotCountSchema,
  regionIndexSchema,
  regionKeySchema,
  stationLayerKeySchema,
  stationReadingSchema,
  uvReadingSchema,
} from '../../core/weather/schemas';
import { FEED_SOURCE_KEYS } from '../feed/feedSources';
import { RAIN_MODES } from '../feed/simulation/rainModel';
import type { BackendControls } from './backendControls';

const MAX_MINUTES = (366 * DAY_MS) / MINUTE_MS;
const MAX_DELAY_SECONDS = 600;

const minutesSchema = z.number().min(0).max(MAX_MINUTES);
const stationSchema = z.object({ layer: stationLayerKeySchema, stationId: z.string() });
const sourceSchema = z.enum(FEED_SOURCE_KEYS);

/** One submitted form of the control page, which omits its blank fields. */
export const controlCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['runAlertCycle', 'reset']) }),
  z.object({ type: z.enum(['advanceClock', 'setRadarDelay']), minutes: minutesSchema }),
  z.object({ type: z.literal('setRainMode'), rainMode: z.enum(RAIN_MODES) }),
  z.object({ type: z.literal('setRadarFrameCount'), frameCount: z.int().min(0).max(RADAR_SLOT_COUNT) }),
  stationSchema.extend({ type: z.literal('setNullReading') }),
  stationReadingSchema
    .pick({ value: true, windDirectionDegrees: true })
    .partial()
    .extend({ type: z.literal('setReading'), ...stationSchema.shape }),
  regionIndexSchema
    .pick({ psi24h: true, psi1h: true, pm25_1h: true })
    .partial()
    .extend({ type: z.literal('setRegion'), region: regionKeySchema.optional() }),
  hotspotCountSchema.pick({ count: true }).extend({ type: z.literal('setHotspotCount') }),
  uvReadingSchema.pick({ value: true }).extend({ type: z.literal('setUvIndex') }),
  z.object({
    type: z.literal('setNowcast'),
    area: z.string().optional(),
    forecast: z.string().trim().min(1),
  }),
  z.object({ type: z.enum(['failSource', 'restoreSource']), source: sourceSchema }),
  z.object({
    type: z.literal('delaySource'),
    source: sourceSchema,
    seconds: z.number().min(0).max(MAX_DELAY_SECONDS),
  }),
]);
type ControlCommand = z.infer<typeof controlCommandSchema>;

export async function executeControlCommand(
  command: ControlCommand,
  controls: BackendControls,
): Promise<void> {
  const { feed } = controls;
  switch (command.type) {
    case 'runAlertCycle':
      return controls.runAlertCycle();
    case 'reset':
      return feed.reset();
    case 'advanceClock':
      return controls.advanceClock(Math.round(command.minutes * MINUTE_MS));
    case 'setRadarDelay':
      return feed.setRadarDelay(command.minutes * MINUTE_MS);
    case 'setRainMode':
      return feed.setRainMode(command.rainMode);
    case 'setRadarFrameCount':
      return feed.setRadarFrameCount(command.frameCount);
    case 'setNullReading':
      return feed.setReading(command.layer, command.stationId, { value: null });
    case 'setReading': {
      const { type, layer, stationId, ...override } = command;
      return feed.setReading(layer, stationId, override);
    }
    case 'setRegion': {
      const { type, region, ...override } = command;
      return region === undefined ? feed.setAllRegions(override) : feed.setRegion(region, override);
    }
    case 'setHotspotCount':
      return feed.setHotspotCount(command.count);
    case 'setUvIndex':
      return feed.setUvIndex(command.value);
    case 'setNowcast': {
      const { area, forecast } = command;
      return area === undefined ? feed.setAllNowcasts(forecast) : feed.setNowcast(area, forecast);
    }
    case 'failSource':
      return feed.failSource(command.source);
    case 'restoreSource':
      return feed.restoreSource(command.source);
    case 'delaySource':
      return feed.delaySource(command.source, command.seconds * SECOND_MS);
  }
}
