import { z } from 'zod';
import { dateSchema, timestampSchema } from '../time/schemas';
import { SAMPLE_COUNT } from './interpolation';
import { moonPhaseNameSchema } from './moonPhase';
import { planetSchema } from './planet';
import { tideCycleSchema, tideSchema } from './tide';

export const periodSchema = z.object({ start: timestampSchema, end: timestampSchema });
export type Period = z.infer<typeof periodSchema>;

const lightPeriodsSchema = z.object({ morning: periodSchema, evening: periodSchema });

const samplesSchema = z.array(z.number()).length(SAMPLE_COUNT);

// Altitude and azimuth change abruptly near the zenith, so positions are sampled in equatorial coordinates.
const trackSchema = z.object({ hourAngleDegrees: samplesSchema, declinationDegrees: samplesSchema });
export type Track = z.infer<typeof trackSchema>;

/** The fields that a calendar cell or a row of the tide table needs. */
export const astroDaySummarySchema = z.object({
  date: dateSchema,
  sunrise: timestampSchema,
  sunset: timestampSchema,
  /** The fraction of the lunar cycle at 12:00: 0 is new and 0.5 is full. */
  moonPhase: z.number().min(0).max(1),
  /** The illuminated fraction of the disc at 12:00. */
  moonIllumination: z.number().min(0).max(1),
  /** A principal phase is named only on the date that contains it. */
  moonPhaseName: moonPhaseNameSchema,
  /** Empty outside TIDE_DATE_RANGE. */
  tides: z.array(tideSchema),
  /** Null outside TIDE_DATE_RANGE. */
  tideCycle: tideCycleSchema.nullable(),
});
export type AstroDaySummary = z.infer<typeof astroDaySummarySchema>;

const sunDetailsSchema = z.object({
  solarNoon: timestampSchema,
  civilDawn: timestampSchema,
  civilDusk: timestampSchema,
  nauticalDawn: timestampSchema,
  nauticalDusk: timestampSchema,
  astronomicalDawn: timestampSchema,
  astronomicalDusk: timestampSchema,
  goldenHour: lightPeriodsSchema,
  blueHour: lightPeriodsSchema,
  sunriseAzimuthDegrees: z.number(),
  sunsetAzimuthDegrees: z.number(),
  dayLengthSeconds: z.number(),
  /** Positive when the day is longer than the day before. */
  dayLengthChangeSeconds: z.number(),
  nextSunrise: timestampSchema,
  sunTrack: trackSchema,
});
export type SunDetails = z.infer<typeof sunDetailsSchema>;

const moonDetailsSchema = z.object({
  /** Null on about one date a month, as is `moonset`. Either can come first. */
  moonrise: timestampSchema.nullable(),
  moonset: timestampSchema.nullable(),
  /** The last new moon before 00:00. */
  previousNewMoon: timestampSchema,
  /** The first new moon after 00:00, so it can fall on this date. The same holds for `nextFullMoon`. */
  nextNewMoon: timestampSchema,
  nextFullMoon: timestampSchema,
  moonTrack: trackSchema.extend({
    phaseDegrees: samplesSchema,
    illumination: samplesSchema,
    /** Between the centres of the earth and the moon. */
    distanceKm: samplesSchema,
    /** The direction of the moon's north pole, eastward from celestial north. */
    axisPositionAngleDegrees: samplesSchema,
  }),
});
export type MoonDetails = z.infer<typeof moonDetailsSchema>;

export const astroDaySchema = z.object({
  ...astroDaySummarySchema.shape,
  ...sunDetailsSchema.shape,
  ...moonDetailsSchema.shape,
  /** `tides` with the extreme before them and the five after them. Empty outside TIDE_DATE_RANGE. */
  extendedTides: z.array(tideSchema),
  /** All five planets for the night that starts on `date`, in order of appearance, the invisible ones last. */
  planets: z.array(planetSchema),
});
export type AstroDay = z.infer<typeof astroDaySchema>;
