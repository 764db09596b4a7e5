import { z } from 'zod';

/** An ISO 8601 timestamp with a UTC offset: "2027-01-18T16:35:00+08:00". */
export const timestampSchema = z.iso.datetime({ offset: true });

/** A calendar date in Singapore: "2027-01-18". */
export const dateSchema = z.iso.date();

/** A wall-clock time in Singapore: "07:00". */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
