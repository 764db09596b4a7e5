import { isDateInRange, TIDE_DATE_RANGE } from '../../core/astronomy/dateRange';
import type { Tide } from '../../core/astronomy/tide';
import { MINUTE_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import { getDateInterval, intersectIntervals, type Interval } from './interval';
import tideTable from './tideTable.json';

// Leaves two highs and two lows after 24:00, even when an extreme falls exactly on it.
const FOLLOWING_EXTREME_COUNT = 5;

// The table has a few more days at each end, which only listExtendedTides returns.
const SUPPORTED_INTERVAL: Interval = {
  startMs: getDateInterval(TIDE_DATE_RANGE.firstDate).startMs,
  endMs: getDateInterval(TIDE_DATE_RANGE.lastDate).endMs,
};

type Extreme = Omit<Tide, 'time'> & { timeMs: number };

function decodeTideTable({ isFirstExtremeHigh, intervalsMinutes, heightsCm }: typeof tideTable): Extreme[] {
  let timeMs = 0;
  return intervalsMinutes.map((intervalMinutes, index) => {
    const heightCm = heightsCm[index];
    if (heightCm === undefined) {
      throw new Error(`tideTable.json has no heightsCm value at index ${index}`);
    }
    timeMs += intervalMinutes * MINUTE_MS;
    const isHigh = index % 2 === 0 ? isFirstExtremeHigh : !isFirstExtremeHigh;
    return { timeMs, height: heightCm / 100, type: isHigh ? 'high' : 'low' };
  });
}

const EXTREMES = decodeTideTable(tideTable);

function findFirstIndexFrom(startMs: number): number {
  return EXTREMES.findIndex(({ timeMs }) => timeMs >= startMs);
}

function convertToTide({ timeMs, height, type }: Extreme): Tide {
  return { time: formatTimestamp(timeMs), height, type };
}

/** Returns the highs and lows in the part of `interval` that is within TIDE_DATE_RANGE. */
export function listTides(
  interval: Interval,
  matchesHeight: (heightMeters: number) => boolean = () => true,
): Tide[] {
  const overlap = intersectIntervals(interval, SUPPORTED_INTERVAL);
  if (overlap === null) {
    return [];
  }
  return EXTREMES.slice(findFirstIndexFrom(overlap.startMs), findFirstIndexFrom(overlap.endMs))
    .filter(({ height }) => matchesHeight(height))
    .map(convertToTide);
}

/** Returns the tides of `date` with one extreme before them and FOLLOWING_EXTREME_COUNT after them. */
export function listExtendedTides(date: string): Tide[] {
  if (!isDateInRange(date, TIDE_DATE_RANGE)) {
    return [];
  }
  const { startMs, endMs } = getDateInterval(date);
  const startIndex = findFirstIndexFrom(startMs) - 1;
  const endIndex = findFirstIndexFrom(endMs) + FOLLOWING_EXTREME_COUNT;
  return EXTREMES.slice(startIndex, endIndex).map(convertToTide);
}
