import * as z from 'zod';
import { findDateOverlap, type SpecialDay } from '../finding/special-days';
import { findOverlap, type Interval } from '../hours';
import { LENGTHS, LIMITS } from '../limits';
import { isDate } from '../local-time';
import { failsWith } from '../problems';
import { optionalText } from './fields';

const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;
const notATime = { ...failsWith('time'), abort: true };

export const intervalSchema = z.object({
  day: z.int().min(0).max(6),
  open: z.string().refine((time) => TIME_OF_DAY.test(time), notATime),
  close: z.string().refine((time) => TIME_OF_DAY.test(time) || time === '24:00', notATime),
});

function fitsEachDay(hours: Interval[]): boolean {
  return [0, 1, 2, 3, 4, 5, 6].every(
    (day) => hours.filter((interval) => interval.day === day).length <= LIMITS.intervalsPerDay,
  );
}

export const hoursSchema = z
  .array(intervalSchema)
  .refine(fitsEachDay, {
    ...failsWith('hours_too_many', { limit: LIMITS.intervalsPerDay }),
    abort: true,
  })
  .refine((hours) => !findOverlap(hours), failsWith('hours_overlap'));

export const dateSchema = z
  .string()
  .refine(isDate, { ...failsWith('date'), abort: true })
  .meta({ description: 'YYYY-MM-DD' });

const dayIntervalSchema = intervalSchema.omit({ day: true });

export const storedSpecialDaySchema = z.object({
  from: z.string(),
  to: z.string(),
  intervals: z.array(dayIntervalSchema),
  note: z.string().optional(),
});

export const specialDaySchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    intervals: z
      .array(dayIntervalSchema)
      .refine((intervals) => intervals.length <= LIMITS.intervalsPerDay, {
        ...failsWith('hours_too_many', { limit: LIMITS.intervalsPerDay }),
        abort: true,
      })
      .refine(
        (intervals) => !findOverlap(intervals.map((interval) => ({ ...interval, day: 0 }))),
        failsWith('hours_overlap'),
      ),
    note: optionalText(LENGTHS.note),
  })
  .refine(({ from, to }) => from <= to, { ...failsWith('date_order'), path: ['to'] })
  .transform(({ note, ...dates }): SpecialDay => (note === null ? dates : { ...dates, note }));

/** Their limit is checked where the venue's calendar is known, since past ones do not count. */
export const specialDaysSchema = z
  .array(specialDaySchema)
  .refine((days) => !findDateOverlap(days), failsWith('special_days_overlap'));
