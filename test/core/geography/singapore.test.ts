import { expect, test } from 'vitest';
import { isInSingapore } from '../../../core/geography/singapore';

test.each([
  { name: 'Bedok Jetty', lat: 1.3047, lon: 103.9425 },
  { name: 'Raffles Lighthouse', lat: 1.1601, lon: 103.7408 },
  { name: 'Pulau Tekong', lat: 1.408, lon: 104.055 },
  { name: 'Chek Jawa', lat: 1.4093, lon: 103.9915 },
  { name: 'Woodlands Waterfront', lat: 1.4535, lon: 103.7795 },
  { name: 'Tuas Checkpoint', lat: 1.3478, lon: 103.6363 },
])('the territory includes $name', ({ lat, lon }) => {
  expect(isInSingapore({ lat, lon })).toBe(true);
});

test.each([
  { name: 'Johor Bahru', lat: 1.4617, lon: 103.7637 },
  { name: 'Pasir Gudang', lat: 1.4436, lon: 103.9047 },
  { name: 'Forest City', lat: 1.335, lon: 103.601 },
  { name: 'Nongsa on Batam', lat: 1.19, lon: 104.09 },
])('the territory excludes $name', ({ lat, lon }) => {
  expect(isInSingapore({ lat, lon })).toBe(false);
});

test('territorial waters west of 103.6° E are outside Singapore', () => {
  expect(isInSingapore({ lat: 1.22, lon: 103.59 })).toBe(false);
});
