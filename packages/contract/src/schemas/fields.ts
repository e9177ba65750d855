import * as z from 'zod';
import { normalizeCode } from '../codes';
import type { LatLon } from '../distance';
import { LIMITS, type Range } from '../limits';
import { failsWith } from '../problems';
import { CATEGORIES, FEATURES } from '../tags';
import { cleanText, countCharacters } from '../text';

// PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

// The longest emoji takes 15 code units.
const MAX_UNITS_PER_CHARACTER = 16;

/** Size comes first and ends the checks, since normalising a long run of accents takes seconds. */
export function boundedText(characters: number, units = characters): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= units, {
      ...failsWith('too_long', { limit: characters }),
      abort: true,
    })
    .refine((text) => !UNSTORABLE.test(text), { ...failsWith('unreadable'), abort: true });
}

/** For ids, codes and tokens. What people read is `trimmedText`. */
export const storableText = boundedText(1000).refine(
  (text) => !/\p{Cc}/u.test(text),
  failsWith('unreadable'),
);

/** Text of a length that is counted as a person counts it. */
export function countedText({ min, max }: Range, tidy = (text: string) => text): z.ZodString {
  const tooShort = min === 1 ? failsWith('required') : failsWith('too_short', { limit: min });
  return boundedText(max, max * MAX_UNITS_PER_CHARACTER)
    .overwrite(tidy)
    .refine((text) => min === 0 || countCharacters(text) >= min, tooShort)
    .refine((text) => fitsIn(text, max), failsWith('too_long', { limit: max }))
    .meta({ description: `${min} to ${max} characters` });
}

function fitsIn(text: string, characters: number): boolean {
  return text.length <= characters || countCharacters(text) <= characters;
}

// Besides controls and formatting marks: variation selectors, and the Hangul and Braille blanks.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\ufe00-\ufe0f\u115f\u1160\u2800\u3164\uffa0]/u;

// No script stacks this many, and such a stack is drawn over the lines around it.
const STACKED_ACCENTS = /\p{M}(?:\p{Cf}*\p{M}){10}/u;

/** Cleaned and trimmed. Text of which nothing shows, such as zero-width spaces, is blank. */
export function trimmedText(length: Range): z.ZodString {
  const { max, multiline } = length;
  return (
    countedText(length, (text) => (VISIBLE.test(text) ? cleanText(text, multiline).trim() : ''))
      .refine((text) => !STACKED_ACCENTS.test(text), { ...failsWith('unreadable'), abort: true })
      // One character can stand for a whole phrase, as U+FDFA does, and searching unfolds it.
      .refine(
        (text) => fitsIn(text.normalize('NFKC'), 3 * max),
        failsWith('too_long', { limit: max }),
      )
  );
}

/** Absent and null read alike, since many clients send null for what they do not have. */
export function orElse<Schema extends z.ZodType, const Fallback>(
  schema: Schema,
  fallback: Fallback,
): z.ZodType<NonNullable<z.output<Schema>> | Fallback, z.input<Schema> | null | undefined> {
  return schema.nullish().transform((value) => value ?? fallback);
}

/** Absent, null and blank all read as null. */
export function optionalText(length: Range): z.ZodType<string | null, string | null | undefined> {
  return trimmedText({ ...length, min: 0 })
    .nullish()
    .transform((text) => text || null);
}

/** Not `z.int`, which puts a bound of its own, 2^53, ahead of the one that the field has or lacks. */
export function wholeNumber({ min, max }: { min: number; max?: number }): z.ZodNumber {
  const whole = z.number().refine(Number.isInteger, failsWith('not_whole')).min(min);
  return (max === undefined ? whole : whole.max(max)).meta({ type: 'integer' });
}

export const idSchema = storableText.min(1).max(200);
export const timestampSchema = z.int().meta({ description: 'Milliseconds since 1970' });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const typedCodeSchema = boundedText(100)
  .overwrite(normalizeCode)
  .refine((code) => code !== '', failsWith('required'));

function tagList<const Name extends string>(
  names: readonly Name[],
): z.ZodArray<z.ZodEnum<{ [Key in Name]: Key }>> {
  return z.array(z.enum(names)).overwrite((tags) => [...new Set(tags)]);
}

export const categoriesSchema = tagList(CATEGORIES);
export const featuresSchema = tagList(FEATURES);

// Number('') is 0 and Number('0x10') is 16, so only plain decimals are converted.
function readDecimal(value: unknown): unknown {
  const isDecimal =
    typeof value === 'string' && /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i.test(value);
  return isDecimal ? Number(value) : value;
}

function readCommaList(value: unknown): string[] {
  return String(value)
    .split(',')
    .map((item) => item.trim().toLowerCase())
    .filter((item) => item !== '');
}

export function queryNumber<Schema extends z.ZodType<number>>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess(readDecimal, schema);
}

export function queryList<Item>(schema: z.ZodType<Item[]>): z.ZodType<Item[]> {
  return z.preprocess(readCommaList, schema).default([]).meta({ description: 'Comma-separated' });
}

const latLonPair = z.tuple([latitudeSchema, longitudeSchema]);

export const queryPoint: z.ZodType<LatLon, string> = boundedText(100)
  .meta({ description: 'latitude,longitude' })
  .transform((text, context) => {
    const pair = latLonPair.safeParse(text.split(',').map(readDecimal));
    if (pair.success) return { lat: pair.data[0], lon: pair.data[1] };
    context.addIssue({ code: 'custom', ...failsWith('point') });
    return z.NEVER;
  });

export const pageQuerySchema = z.object({
  limit: queryNumber(wholeNumber(LIMITS.pageSize)).default(LIMITS.pageSize.default),
  cursor: idSchema.optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const nextCursorSchema = z.string().nullable();

export const idParamsSchema = z.object({ id: idSchema });

export const noContentSchema = z.undefined();
