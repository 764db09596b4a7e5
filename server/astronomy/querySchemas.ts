import { z } from 'zod';
import { monthSchema } from '../../core/astronomy/astroMonth';
import { ASTRONOMY_DATE_RANGE, isDateInRange, isMonthSupported } from '../../core/astronomy/dateRange';
import { getMonth, getYear } from '../../core/time/calendar';
import { dateSchema } from '../../core/time/schemas';

const { firstDate, lastDate } = ASTRONOMY_DATE_RANGE;

/** Trims a query parameter and treats an empty one as absent. */
const parameterSchema = z
  .string()
  .trim()
  .optional()
  .transform((text) => (text === '' ? undefined : text));

const supportedDateSchema = dateSchema.refine(
  (date) => isDateInRange(date, ASTRONOMY_DATE_RANGE),
  `Expected a date from ${firstDate} to ${lastDate}`,
);

const supportedMonthSchema = monthSchema.refine(
  isMonthSupported,
  `Expected a month from ${getMonth(firstDate)} to ${getMonth(lastDate)}`,
);

const supportedYearSchema = z
  .string()
  .regex(/^\d{4}$/, 'Expected a year as YYYY')
  .refine(
    (year) => isDateInRange(`${year}-01-01`, ASTRONOMY_DATE_RANGE),
    `Expected a year from ${getYear(firstDate)} to ${getYear(lastDate)}`,
  )
  .transform(Number);

export const dateQuerySchema = z.object({ date: parameterSchema.pipe(supportedDateSchema.optional()) });
export const monthQuerySchema = z.object({ month: parameterSchema.pipe(supportedMonthSchema.optional()) });
export const yearQuerySchema = z.object({ year: parameterSchema.pipe(supportedYearSchema.optional()) });
