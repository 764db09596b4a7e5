import { DAY_MS, floorToInterval, HOUR_MS } from '../../../core/time/durations';
import {
  addDays,
  formatTimestamp,
  getSingaporeDate,
  getStartOfDayMs,
} from '../../../core/time/singaporeTime';
import { RADAR_FRAME_INTERVAL_MS } from '../../../core/weather/radarScale';
import { HOTSPOT_PUBLICATION_DELAY_MS } from '../feedSources';
import type { Recording } from './loadRecording';

function shiftTimestamp(timestamp: string, offsetMs: number): string {
  return formatTimestamp(Date.parse(timestamp) + offsetMs);
}

function getLatestHotspotDayMs(timeMs: number): number {
  return getStartOfDayMs(getSingaporeDate(timeMs - HOTSPOT_PUBLICATION_DELAY_MS));
}

/** Re-dates `recording`, so that the records that were current at `fromMs` are current at `toMs`. */
export function shiftRecording(recording: Recording, fromMs: number, toMs: number): Recording {
  // Each offset is a multiple of its records' interval, so frames stay on their slots and forecasts on the hour.
  const offsetMs = floorToInterval(toMs - fromMs, RADAR_FRAME_INTERVAL_MS);
  const hourlyOffsetMs = floorToInterval(toMs, HOUR_MS) - floorToInterval(fromMs, HOUR_MS);
  const hotspotOffsetDays = (getLatestHotspotDayMs(toMs) - getLatestHotspotDayMs(fromMs)) / DAY_MS;

  return {
    directory: recording.directory,
    radar: recording.radar.map((frame) => ({ ...frame, time: shiftTimestamp(frame.time, offsetMs) })),
    readings: recording.readings.map((reading) => ({
      ...reading,
      timestamp: shiftTimestamp(reading.timestamp, offsetMs),
    })),
    regions: recording.regions.map((index) => ({
      ...index,
      timestamp: shiftTimestamp(index.timestamp, offsetMs),
    })),
    nowcast: recording.nowcast.map((area) => ({
      ...area,
      validFrom: shiftTimestamp(area.validFrom, offsetMs),
      validTo: shiftTimestamp(area.validTo, offsetMs),
    })),
    hourly: recording.hourly.map((hour) => ({ ...hour, time: shiftTimestamp(hour.time, hourlyOffsetMs) })),
    hotspots: recording.hotspots.map((count) => ({ ...count, date: addDays(count.date, hotspotOffsetDays) })),
  };
}
