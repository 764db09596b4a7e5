export interface Coverage {
  bounds: [west: number, south: number, east: number, north: number];
  minZoom: number;
  maxZoom: number;
}

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export interface Tile extends TileAddress {
  /** An uncompressed Mapbox Vector Tile. */
  data: Uint8Array;
}

/** The bounds fill a phone's screen at zoom 8. MapLibre scales the tiles of `maxZoom` for higher zooms. */
export const TILESET_COVERAGE: Coverage = { bounds: [102.6, 0.05, 105.1, 2.65], minZoom: 6, maxZoom: 12 };

const CREDIT_URLS = {
  '© OpenStreetMap contributors': 'https://www.openstreetmap.org/copyright',
  'URA, SPF, SLA': 'https://data.gov.sg/open-data-licence',
  GeoNames: 'https://www.geonames.org/',
  OurAirports: 'https://ourairports.com/',
};

export function createTilesetMetadata(sourceLayerNames: string[]): Record<string, unknown> {
  // MapLibre's attribution dialog on Android shows links only.
  const creditLinks = Object.entries(CREDIT_URLS).map(([credit, url]) => `<a href="${url}">${credit}</a>`);
  return {
    name: 'Singapore',
    format: 'pbf',
    attribution: creditLinks.join(' '),
    vector_layers: sourceLayerNames.map((id) => ({ id, fields: {} })),
  };
}
