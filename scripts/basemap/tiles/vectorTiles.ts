import type { FeatureCollection } from 'geojson';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import vtPbf from 'vt-pbf';
import { listTileAddresses } from './tileAddresses';
import type { Coverage, Tile, TileAddress } from './tileset';

/** Twice the usual extent, so that the highest zoom stays smooth when it is scaled up. */
const TILE_EXTENT = 8192;
const SLICING_OPTIONS = { extent: TILE_EXTENT, buffer: 256, tolerance: 2 };

/** A renderer replaces a tile that has no layer with its coarser parent. */
const OPEN_SEA_LAYERS = { 'neighbour-land': { features: [] } };

function encodeTile(tileIndexes: Map<string, GeoJSONVT>, { zoom, column, row }: TileAddress): Uint8Array {
  const layers: Record<string, LegacyTile> = {};
  for (const [layerName, tileIndex] of tileIndexes) {
    const layer = tileIndex.getTile(zoom, column, row);
    if (layer !== null && layer.features.length > 0) {
      layers[layerName] = layer;
    }
  }
  const isOpenSea = Object.keys(layers).length === 0;
  return vtPbf.fromGeojsonVt(isOpenSea ? OPEN_SEA_LAYERS : layers, { version: 2, extent: TILE_EXTENT });
}

export function createVectorTiles(
  sourceLayers: Record<string, FeatureCollection>,
  coverage: Coverage,
): Tile[] {
  const tileIndexes = new Map<string, GeoJSONVT>();
  for (const [layerName, features] of Object.entries(sourceLayers)) {
    tileIndexes.set(layerName, new GeoJSONVT(features, { ...SLICING_OPTIONS, maxZoom: coverage.maxZoom }));
  }
  return listTileAddresses(coverage).map((address) => ({
    ...address,
    data: encodeTile(tileIndexes, address),
  }));
}
