export const CATEGORIES = [
  'traditional',
  'vegan',
  'gluten-free',
  'regional',
  'lactose-free',
  'organic',
] as const;

export const FEATURES = [
  'table-service',
  'outdoor-seating',
  'wifi',
  'takeaway',
  'pet-friendly',
  'step-free',
  'gluten-kept-apart',
] as const;

export const TAGS = [...CATEGORIES, ...FEATURES] as const;

/** The categories that a single product can have. */
export const DIETS = ['vegan', 'gluten-free', 'lactose-free'] as const satisfies Category[];

export type Diet = (typeof DIETS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Feature = (typeof FEATURES)[number];
export type Tag = Category | Feature;

export function isCategory(tag: string): tag is Category {
  return (CATEGORIES as readonly string[]).includes(tag);
}

export function dietsAmong(tags: readonly Tag[]): Diet[] {
  return DIETS.filter((diet) => tags.includes(diet));
}

/** Gluten can be kept apart only from something gluten-free. */
export function keepsApartWithDiet(venue: {
  categories: readonly Category[];
  features: readonly Feature[];
}): boolean {
  return !venue.features.includes('gluten-kept-apart') || venue.categories.includes('gluten-free');
}
