import * as z from 'zod';
import { SUGGESTIBLE_FEATURES } from '../finding/suggestible';
import { LENGTHS } from '../limits';
import { failsWith } from '../problems';
import { CATEGORIES } from '../tags';
import { categoriesSchema, optionalText } from './fields';
import { hoursSchema } from './hours';

function orNone<Item>(items: Item[] | null | undefined): Item[] {
  return [...new Set(items)];
}

/** A visitor's word on a listing. `categories` and `features` are added, and `without` is taken away. */
export const suggestionInputSchema = z
  .object({
    categories: categoriesSchema.nullish().transform(orNone),
    features: z.array(z.enum(SUGGESTIBLE_FEATURES)).nullish().transform(orNone),
    without: z
      .array(z.enum([...CATEGORIES, ...SUGGESTIBLE_FEATURES]))
      .nullish()
      .transform(orNone),
    /** The whole week. None leaves the hours as they are. */
    hours: hoursSchema.nullish().transform(orNone),
    closedDown: z.boolean().nullish().transform(Boolean),
    note: optionalText(LENGTHS.note),
  })
  .refine(
    ({ categories, features, without }) =>
      ![...categories, ...features].some((tag) => without.includes(tag)),
    { ...failsWith('suggestion_contradicts'), path: ['without'] },
  )
  .refine(
    ({ closedDown, note, ...lists }) =>
      closedDown || note !== null || Object.values(lists).some((list) => list.length > 0),
    { ...failsWith('suggestion_empty'), path: ['note'] },
  );
export type SuggestionInput = z.output<typeof suggestionInputSchema>;

export const suggestionSchema = z.object({ id: z.string() });
