/** An official descriptor for a range of values. `severity` is 0 for the lowest band. */
export interface Band {
  label: string;
  severity: number;
  minimumValue: number;
}

/** Bands in ascending order. */
export type BandScale = readonly [Band, ...Band[]];

export const PSI_BANDS: BandScale = [
  { label: 'Good', severity: 0, minimumValue: 0 },
  { label: 'Moderate', severity: 1, minimumValue: 51 },
  { label: 'Unhealthy', severity: 2, minimumValue: 101 },
  { label: 'Very Unhealthy', severity: 3, minimumValue: 201 },
  { label: 'Hazardous', severity: 4, minimumValue: 301 },
];

export const PM25_BANDS: BandScale = [
  { label: 'Normal', severity: 0, minimumValue: 0 },
  { label: 'Elevated', severity: 1, minimumValue: 56 },
  { label: 'High', severity: 2, minimumValue: 151 },
  { label: 'Very High', severity: 3, minimumValue: 251 },
];

export const UV_BANDS: BandScale = [
  { label: 'Low', severity: 0, minimumValue: 0 },
  { label: 'Moderate', severity: 1, minimumValue: 3 },
  { label: 'High', severity: 2, minimumValue: 6 },
  { label: 'Very High', severity: 3, minimumValue: 8 },
  { label: 'Extreme', severity: 4, minimumValue: 11 },
];

/** `value` is rounded first, so that the band agrees with the integer on screen. */
export function findBand(scale: BandScale, value: number): Band {
  return scale.findLast((band) => Math.round(value) >= band.minimumValue) ?? scale[0];
}
