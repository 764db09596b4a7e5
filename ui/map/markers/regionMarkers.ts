import { formatTimeOfDay } from '../../../core/time/singaporeTime';
import { type BandScale, findBand, PM25_BANDS, PSI_BANDS } from '../../../core/weather/bands';
import { getFreshness } from '../../../core/weather/dataAge';
import { formatInteger } from '../../../core/weather/formatValues';
import { getLayerPsi, REGIONS } from '../../../core/weather/regions';
import type { RegionIndex } from '../../../core/weather/schemas';
import { isUnexpired } from '../../../core/weather/visibleRecords';
import type { Marker, MarkerAppearance } from './marker';

interface RegionMeasure {
  value: number;
  /** "24-hr PSI 104" */
  valueText: string;
  bands: BandScale;
  /** The band that gets an amber card. Higher bands get a red one. */
  warningSeverity: number;
}

/** Returns the period that all of `regions` share, or undefined when they differ. */
export function findSharedPsiPeriodLabel(regions: RegionIndex[]): string | undefined {
  const labels = [...new Set(regions.map((regionIndex) => getLayerPsi(regionIndex).periodLabel))];
  return labels.length === 1 ? labels[0] : undefined;
}

function getMeasure(layer: 'psi' | 'pm25', regionIndex: RegionIndex): RegionMeasure {
  if (layer === 'pm25') {
    const value = regionIndex.pm25_1h;
    return { value, valueText: formatInteger(value, ' µg/m³'), bands: PM25_BANDS, warningSeverity: 1 };
  }
  const { value, periodLabel } = getLayerPsi(regionIndex);
  return {
    value,
    valueText: `${periodLabel} PSI ${formatInteger(value)}`,
    bands: PSI_BANDS,
    warningSeverity: 2,
  };
}

function getCardStyle(
  severity: number,
  warningSeverity: number,
): Pick<MarkerAppearance, 'imageName' | 'color'> {
  if (severity > warningSeverity) {
    return { imageName: 'regionCardDanger', color: 'onAccent' };
  }
  return severity === warningSeverity
    ? { imageName: 'regionCardWarning', color: 'warningText' }
    : { imageName: 'regionCardNormal' };
}

export function createRegionMarkers(layer: 'psi' | 'pm25', regions: RegionIndex[], nowMs: number): Marker[] {
  const hasMixedPeriods = layer === 'psi' && findSharedPsiPeriodLabel(regions) === undefined;
  return regions
    .filter((regionIndex) => isUnexpired(regionIndex, nowMs))
    .map((regionIndex) => {
      const { name, lat, lon } = REGIONS[regionIndex.region];
      const { value, valueText, bands, warningSeverity } = getMeasure(layer, regionIndex);
      const band = findBand(bands, value);
      const timeMs = Date.parse(regionIndex.timestamp);
      const isStale = getFreshness(timeMs, nowMs) === 'stale';
      return {
        id: regionIndex.region,
        lat,
        lon,
        kind: 'region',
        ...getCardStyle(isStale ? 0 : band.severity, warningSeverity),
        label: `${name} ${formatInteger(value)}`,
        secondaryLabel: hasMixedPeriods ? getLayerPsi(regionIndex).periodLabel : band.label,
        timeMs,
        isStale,
        callout: { title: name, value: valueText, detail: `${band.label} · ${formatTimeOfDay(timeMs)}` },
      };
    });
}
