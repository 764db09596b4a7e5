import { MAP_IMAGES } from '../../../assets/map/mapImages';

/** MapLibre keeps the first image that it loaded under an ID, so each scheme has IDs of its own. */
export function getMapImageId(scheme: string, imageName: string): string {
  return `${scheme}-${imageName}`;
}

export const ALL_MAP_IMAGES: Record<string, number> = Object.fromEntries(
  Object.entries(MAP_IMAGES).flatMap(([scheme, images]) =>
    Object.entries(images).map(([imageName, image]) => [getMapImageId(scheme, imageName), image]),
  ),
);
