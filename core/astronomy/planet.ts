import { z } from 'zod';
import { timestampSchema } from '../time/schemas';

export const planetNameSchema = z.enum(['Mercury', 'Venus', 'Mars', 'Jupiter', 'Saturn']);
export type PlanetName = z.infer<typeof planetNameSchema>;

const planetPositionSchema = z.object({
  time: timestampSchema,
  altitudeDegrees: z.number(),
  azimuthDegrees: z.number(),
});
export type PlanetPosition = z.infer<typeof planetPositionSchema>;

/** The part of a night in which a planet is high enough, and the sky dark enough, to see it. */
const planetVisibilitySchema = z.object({
  start: planetPositionSchema,
  /** The highest position between `start` and `end`. It can equal either. */
  peak: planetPositionSchema,
  end: planetPositionSchema,
  /** False when the planet rises during the night. */
  isVisibleAtDusk: z.boolean(),
  /** False when the planet sets during the night. */
  isVisibleAtDawn: z.boolean(),
});
export type PlanetVisibility = z.infer<typeof planetVisibilitySchema>;

export const planetSchema = z.object({
  name: planetNameSchema,
  /** Apparent visual magnitude. Lower is brighter. */
  magnitude: z.number(),
  constellation: z.string(),
  /** Null when the planet is too close to the sun. */
  visibility: planetVisibilitySchema.nullable(),
});
export type Planet = z.infer<typeof planetSchema>;

export type VisiblePlanet = Planet & { visibility: PlanetVisibility };

export function listVisiblePlanets(planets: readonly Planet[]): VisiblePlanet[] {
  return planets.filter((planet): planet is VisiblePlanet => planet.visibility !== null);
}
