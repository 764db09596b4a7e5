import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { TIDE_DATE_RANGE } from '../../core/astronomy/dateRange';
import { addDays, getStartOfDayMs } from '../../core/time/singaporeTime';
import { encodeTideTable } from './encodeTideTable';

const OUTPUT_PATH = path.join(__dirname, '../../server/astronomy/tideTable.json');

// Selected by ID because a search by distance returns Victoria Dock, whose tides are 28 minutes early.
const STATION_ID = 'ticon/tanjong_pagar-699-sgp-uhslc_fd';

// The database and the predictor define these constituents differently.
const EXCLUDED_CONSTITUENT_NAMES = ['M1', 'SGM', 'R3', '3L2', '3N2'];

const MEAN_LEVEL_ABOVE_CHART_DATUM_METERS = 1.78;

// The first and last dates need the extremes of the days around them.
const PADDING_DAY_COUNT = 4;

async function generateTideTable(): Promise<void> {
  // Both packages are ES modules, and this script runs as CommonJS.
  const { stationsById } = await import('@neaps/tide-database');
  const { createTidePredictor } = await import('@neaps/tide-predictor');

  const station = stationsById.get(STATION_ID);
  if (station === undefined) {
    throw new Error(`@neaps/tide-database has no station with ID "${STATION_ID}"`);
  }

  const predictor = createTidePredictor(
    station.harmonic_constituents.filter(({ name }) => !EXCLUDED_CONSTITUENT_NAMES.includes(name)),
    // A positive prominenceThreshold can drop the high between two lows.
    { offset: MEAN_LEVEL_ABOVE_CHART_DATUM_METERS, prominenceThreshold: 0 },
  );
  const extremes = predictor.getExtremesPrediction({
    start: new Date(getStartOfDayMs(addDays(TIDE_DATE_RANGE.firstDate, -PADDING_DAY_COUNT))),
    end: new Date(getStartOfDayMs(addDays(TIDE_DATE_RANGE.lastDate, PADDING_DAY_COUNT + 1))),
  });

  const table = { stationId: STATION_ID, attribution: station.attribution, ...encodeTideTable(extremes) };
  await writeFile(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
  console.log(`Wrote ${extremes.length} extremes to ${path.relative(process.cwd(), OUTPUT_PATH)}`);
}

void generateTideTable();
