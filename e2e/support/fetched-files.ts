import type { Page } from '@playwright/test';

/** All that the page has fetched, itself included, and its size as sent. */
export async function fetchedFiles(page: Page, when?: 'before the first screen') {
  const fetched = await page.evaluate(async (isBounded) => {
    // The app fetches its other screens a while after the first, which this leaves out.
    const end = isBounded
      ? performance.getEntriesByName('fetching-ahead')[0]?.startTime
      : undefined;
    return [
      ...performance.getEntriesByType('navigation'),
      ...performance.getEntriesByType('resource'),
    ]
      .filter(({ startTime }) => end === undefined || startTime < end)
      .map((entry) => ({
        name: entry.name.replace(/.*\//, ''),
        bytes: (entry as PerformanceResourceTiming).encodedBodySize,
      }));
  }, Boolean(when));
  // A script is read twice, the second time from the cache.
  const sizes = new Map(fetched.map(({ name, bytes }) => [name, bytes]));
  return {
    names: [...sizes.keys()].join(' '),
    kilobytes: [...sizes.values()].reduce((sum, bytes) => sum + bytes, 0) / 1000,
  };
}
