/** The rating shown, to one decimal. Rounds half up in integers, since 4.35 is not exact as a float. */
export function shownRating(ratingSum: number, ratingCount: number): number | null {
  if (ratingCount === 0) return null;
  return Math.floor((20 * ratingSum + ratingCount) / (2 * ratingCount)) / 10;
}
