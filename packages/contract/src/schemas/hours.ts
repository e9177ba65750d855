import { z } from 'zod';
import { findOverlap, type Interval } from '../hours';
import { LIMITS } from '../limits';
import { failsWith } from '../problems';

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
