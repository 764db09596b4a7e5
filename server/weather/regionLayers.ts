import { getLayerPsi, REGIONS } from '../../core/weather/regions';
import type { RegionIndex, StationReading } from '../../core/weather/schemas';

type Measurement = Pick<StationReading, 'layer' | 'value' | 'unit'>;

function createRegionReading({ region, timestamp }: RegionIndex, measurement: Measurement): StationReading {
  return { stationId: region, ...REGIONS[region], ...measurement, timestamp };
}

export function createPsiReading(index: RegionIndex): StationReading {
  const { value, periodLabel } = getLayerPsi(index);
  return createRegionReading(index, { layer: 'psi', value, unit: `${periodLabel} PSI` });
}

export function createPm25Reading(index: RegionIndex): StationReading {
  return createRegionReading(index, { layer: 'pm25', value: index.pm25_1h, unit: 'µg/m³' });
}
