import { REGIONS } from '../../core/weather/regions';
import type { RegionIndex, StationReading } from '../../core/weather/schemas';

type Measurement = Pick<StationReading, 'layer' | 'value' | 'unit'>;

function createRegionReading({ region, timestamp }: RegionIndex, measurement: Measurement): StationReading {
  return { stationId: region, ...REGIONS[region], ...measurement, timestamp };
}

/** Uses the 24-hour PSI where no 1-hour PSI is published. `unit` says which one `value` is. */
export function createPsiReading(index: RegionIndex): StationReading {
  const unit = index.psi1h === null ? '24-hr PSI' : '1-hr PSI';
  return createRegionReading(index, { layer: 'psi', value: index.psi1h ?? index.psi24h, unit });
}

export function createPm25Reading(index: RegionIndex): StationReading {
  return createRegionReading(index, { layer: 'pm25', value: index.pm25_1h, unit: 'µg/m³' });
}
