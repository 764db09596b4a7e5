import type { Label } from './label';

/** Labels that no source provides. Their positions are chosen for legibility. */
export const FIXED_LABELS: Label[] = [
  { name: 'Singapore', kind: 'capital', rank: 1, position: [103.82, 1.355] },
  { name: 'Malaysia', kind: 'country', rank: 1, position: [103.8, 1.675] },
  { name: 'Indonesia', kind: 'country', rank: 1, position: [104.02, 1.075] },
  { name: 'Pulau Tekong', kind: 'island', rank: 1, position: [104.05, 1.408] },
  { name: 'Sentosa', kind: 'island', rank: 1, position: [103.826, 1.2495] },
  { name: 'Jurong Island', kind: 'island', rank: 2, position: [103.672, 1.258] },
  { name: 'Pulau Semakau', kind: 'island', rank: 2, position: [103.77, 1.201] },
  { name: 'Pulau Ubin', kind: 'island', rank: 2, position: [103.963, 1.4125] },
  { name: 'Singapore Strait', kind: 'sea', rank: 1, position: [103.965, 1.222], rotationDegrees: -17 },
  { name: 'Johor Strait', kind: 'water', rank: 2, position: [103.905, 1.4285], rotationDegrees: 12 },
  { name: 'Lower Seletar Reservoir', kind: 'water', rank: 3, position: [103.838, 1.4045] },
  { name: 'Marina Bay', kind: 'water', rank: 3, position: [103.857, 1.2866] },
  { name: 'Kallang Basin', kind: 'water', rank: 4, position: [103.8695, 1.3025] },
];
