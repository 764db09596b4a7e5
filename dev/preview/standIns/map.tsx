import { Layer, Source } from '@vis.gl/react-maplibre';
import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import type { ReactElement } from 'react';
import { BASEMAP_GLYPHS, BASEMAP_TILES } from '../../../assets/basemap/basemapAssets';
import type { BasemapUrls, MapService, FeatureOverlayProps, RasterOverlayProps } from '../../../platform/map';
import { PreviewMapView } from './PreviewMapView';

const ARCHIVE_NAME = 'singapore';

async function readAsset(assetModule: number): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return response.arrayBuffer();
}

async function loadBasemap(): Promise<BasemapUrls> {
  // Metro does not answer range requests, so the archive is read whole.
  const protocol = new Protocol();
  protocol.add(new PMTiles(new FileSource(new File([await readAsset(BASEMAP_TILES)], ARCHIVE_NAME))));
  addProtocol('pmtiles', protocol.tile);

  addProtocol('glyphs', async ({ url }) => {
    const assetModule = Object.entries(BASEMAP_GLYPHS).find(([fontName]) =>
      url.startsWith(`glyphs://${fontName}/`),
    )?.[1];
    if (assetModule === undefined) {
      throw new Error(`No bundled font matches ${url}`);
    }
    return { data: await readAsset(assetModule) };
  });
  return { tilesUrl: `pmtiles://${ARCHIVE_NAME}`, glyphsUrl: 'glyphs://{fontstack}/{range}' };
}

function RasterOverlay({ id, imageUri, corners, paint, beforeId }: RasterOverlayProps): ReactElement {
  return (
    <Source id={id} type="image" url={imageUri} coordinates={corners}>
      <Layer id={id} type="raster" paint={paint} beforeId={beforeId} />
    </Source>
  );
}

function FeatureOverlay({ id, features, layers }: FeatureOverlayProps): ReactElement {
  return (
    <Source id={id} type="geojson" data={features}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </Source>
  );
}

export const map: MapService = { loadBasemap, MapView: PreviewMapView, RasterOverlay, FeatureOverlay };
