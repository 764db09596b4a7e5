import { EPHEMERIS_ATTRIBUTION, TIDE_ATTRIBUTION } from '../../../core/astronomy/credits';

/** The map's entries follow the table of sources in docs/map.md. */
export const CREDITS = [
  {
    title: 'Map of Singapore',
    text:
      'Contains information from URA Master Plan 2014, Singapore Police Force boundaries and SLA OneMap, ' +
      'under the Singapore Open Data Licence 1.0.',
  },
  {
    title: 'Coasts, towns and runways',
    text:
      '© OpenStreetMap contributors (ODbL 1.0) for Johor, the Riau Islands and territorial waters. ' +
      'Neighbouring towns from GeoNames (CC BY 4.0). Runways from OurAirports (ODbL 1.0).',
  },
  {
    title: 'Map display',
    text: 'MapLibre Native (BSD 2-Clause License) and MapLibre React Native (MIT License).',
  },
  { title: 'Tides', text: TIDE_ATTRIBUTION },
  { title: 'Astronomy', text: EPHEMERIS_ATTRIBUTION },
  {
    title: 'Moon image',
    text: 'Projected from the public-domain USGS and Clementine map, as distributed with Stellarium.',
  },
  { title: 'Typeface', text: 'Figtree © 2022 The Figtree Project Authors (SIL Open Font License 1.1).' },
  { title: 'Icons', text: 'Phosphor Icons (MIT License).' },
];
