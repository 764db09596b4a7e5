import { z } from 'zod';

const positionSchema = z.tuple([z.number(), z.number()]);
/** [longitude, latitude] in degrees. This close to the equator, both axes have the same scale. */
export type Position = z.infer<typeof positionSchema>;

const lineSchema = z.array(positionSchema);
const ringsSchema = z.array(lineSchema);

export const pointSchema = z.object({ type: z.literal('Point'), coordinates: positionSchema });

export const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(ringsSchema),
});

export const geometrySchema = z.discriminatedUnion('type', [
  pointSchema,
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  multiPolygonSchema,
]);
