import { expect, test } from 'vitest';
import { findBand, PM25_BANDS, PSI_BANDS, UV_BANDS } from '../../../core/weather/bands';

test.each([
  [50, 'Good'],
  [51, 'Moderate'],
  [100, 'Moderate'],
  [101, 'Unhealthy'],
  [201, 'Very Unhealthy'],
  [300, 'Very Unhealthy'],
  [301, 'Hazardous'],
])('calls PSI %d %s', (psi, expectedLabel) => {
  expect(findBand(PSI_BANDS, psi).label).toBe(expectedLabel);
});

test.each([
  [55, 'Normal'],
  [56, 'Elevated'],
  [151, 'High'],
  [251, 'Very High'],
])('calls PM2.5 %d %s', (pm25, expectedLabel) => {
  expect(findBand(PM25_BANDS, pm25).label).toBe(expectedLabel);
});

test.each([
  [2.4, 'Low'],
  [2.5, 'Moderate'],
  [6, 'High'],
  [8, 'Very High'],
  [11, 'Extreme'],
])('calls UV %d %s', (uvIndex, expectedLabel) => {
  expect(findBand(UV_BANDS, uvIndex).label).toBe(expectedLabel);
});
