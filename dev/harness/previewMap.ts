import type { JSHandle, Locator, Page } from '@playwright/test';
import type { Map as MapLibreMap } from 'maplibre-gl';
import type { Coordinate } from '../../core/geography/coordinate';

/** Reads and operates the topmost map in the preview. */
export class PreviewMap {
  constructor(private readonly page: Page) {}

  /** Resolves once the map has drawn everything and its camera is at rest. */
  async waitUntilIdle(): Promise<JSHandle<MapLibreMap>> {
    const container = this.page.locator('.maplibregl-map:visible').last();
    return container.evaluateHandle(async (element: HTMLElement & { map?: MapLibreMap }) => {
      while (element.map === undefined) {
        await new Promise(requestAnimationFrame);
      }
      element.map.triggerRepaint();
      await element.map.once('idle');
      return element.map;
    });
  }

  async projectCoordinate({ lat, lon }: Coordinate): Promise<{ x: number; y: number }> {
    const handle = await this.waitUntilIdle();
    return handle.evaluate((map, lngLat) => map.project(lngLat), { lat, lon });
  }

  async tapCoordinate(coordinate: Coordinate): Promise<void> {
    const { x, y } = await this.projectCoordinate(coordinate);
    await this.page.mouse.click(x, y);
  }

  /** Holds a press on `coordinate` until `response` is on screen. */
  async longPressCoordinate(coordinate: Coordinate, response: Locator): Promise<void> {
    const { x, y } = await this.projectCoordinate(coordinate);
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await response.waitFor();
    await this.page.mouse.up();
  }

  async dragCoordinate(coordinate: Coordinate, offset: { x: number; y: number }): Promise<void> {
    const { x, y } = await this.projectCoordinate(coordinate);
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + offset.x, y + offset.y, { steps: 4 });
    await this.page.mouse.up();
  }

  /** Returns the properties of the features that `layerId` draws. */
  async listFeatures(layerId: string): Promise<Record<string, unknown>[]> {
    const handle = await this.waitUntilIdle();
    return handle.evaluate(
      (map, layers) => map.queryRenderedFeatures({ layers }).map(({ properties }) => properties),
      [layerId],
    );
  }

  /** Returns the ID and paint of each raster layer that is not transparent. */
  async listVisibleRasters(): Promise<Record<string, unknown>[]> {
    const handle = await this.waitUntilIdle();
    return handle.evaluate((map) =>
      map
        .getStyle()
        .layers.flatMap((layer) =>
          layer.type === 'raster' && layer.paint?.['raster-opacity'] !== 0
            ? { id: layer.id, ...layer.paint }
            : [],
        ),
    );
  }

  async isShowingAll(coordinates: Coordinate[]): Promise<boolean> {
    const handle = await this.waitUntilIdle();
    return handle.evaluate(
      (map, points) => points.every((point) => map.getBounds().contains(point)),
      coordinates,
    );
  }
}
