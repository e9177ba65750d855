import type { Page } from '@playwright/test';

/** The scripts and WebAssembly that the page has fetched so far, and their size as sent. */
export async function fetchedScripts(page: Page) {
  const fetched = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[]).map((entry) => ({
      name: entry.name.replace(/.*\//, ''),
      bytes: entry.encodedBodySize,
    })),
  );
  const scripts = fetched.filter(({ name }) => /\.(js|wasm)$/.test(name));
  return {
    names: scripts.map(({ name }) => name).join(' '),
    kilobytes: scripts.reduce((sum, { bytes }) => sum + bytes, 0) / 1000,
  };
}
