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
] as const;

export const TAGS = [...CATEGORIES, ...FEATURES] as const;

export type Category = (typeof CATEGORIES)[number];
export type Feature = (typeof FEATURES)[number];
export type Tag = Category | Feature;

export function isCategory(tag: string): tag is Category {
  return (CATEGORIES as readonly string[]).includes(tag);
}
