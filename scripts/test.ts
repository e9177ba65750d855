// Runs every suite that this machine can, and says what it could not.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findChromium } from '../e2e/support/chromium';

interface Counts {
  passed: number;
  failed: number;
  skipped: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numPendingTests: number;
  numTodoTests: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number; skipped: number };
}

const root = fileURLToPath(new URL('..', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'breakfast-test-'));
const reportFile = join(scratch, 'report.json');
const total: Counts = { passed: 0, failed: 0, skipped: 0 };

/** Vitest writes Jest's format. */
function jestCounts(report: JestReport): Counts {
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests + report.numTodoTests,
  };
}

function playwrightCounts({ stats }: PlaywrightReport): Counts {
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped };
}

function runSuite<Report>(
  title: string,
  [program, ...args]: [string, ...string[]],
  countsOf: (report: Report) => Counts,
  folder = '.',
): void {
  console.log(`\n${title}\n`);
  rmSync(reportFile, { force: true });
  const manifest = createRequire(import.meta.url).resolve(`${program}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  const script = join(dirname(manifest), typeof bin === 'string' ? bin : bin[program]);
  const { status } = spawnSync(process.execPath, [script, ...args], {
    cwd: join(root, folder),
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    stdio: 'inherit',
  });
  const counts = existsSync(reportFile)
    ? countsOf(JSON.parse(readFileSync(reportFile, 'utf8')))
    : { passed: 0, failed: 0, skipped: 0 };
  total.passed += counts.passed;
  total.skipped += counts.skipped;
  // A suite can break before any test has run.
  total.failed += Math.max(counts.failed, status === 0 ? 0 : 1);
}

const hasChromium = findChromium() !== undefined;
const toReport = `--outputFile=${reportFile}`;

runSuite(
  'The contract, the region builder and the API',
  ['vitest', 'run', '--reporter=default', '--reporter=json', toReport],
  jestCounts,
);
runSuite(
  'The app on the iOS and Android presets',
  ['jest', '--json', toReport],
  jestCounts,
  'apps/mobile',
);
runSuite(
  hasChromium ? 'The browser flows' : 'The browser flows that need Chromium',
  [
    'playwright',
    'test',
    ...(hasChromium ? ['--reporter=list,json'] : ['--list', '--reporter=json']),
  ],
  playwrightCounts,
);
rmSync(scratch, { recursive: true });

const wants = [
  !hasChromium && 'the browser flows, for want of Chromium. Install it, or set CHROMIUM_PATH.',
  !process.env.TEST_DATABASE_URL &&
    'the second run of the API tests, for want of PostgreSQL. Set TEST_DATABASE_URL.',
  !process.env.OSM_EXTRACTS &&
    'the tests on real cities, for want of the extracts. Set OSM_EXTRACTS to a folder with bolzano.osm.pbf.',
].filter(Boolean);

console.log();
for (const want of wants) console.log(`Skipped ${want}`);

// CI always supplies Chromium and PostgreSQL, so there only missing extracts excuse a skip.
const excuses = process.env.OSM_EXTRACTS ? 0 : 1;
const skippedWrongly = wants.length > excuses || (total.skipped > 0 && excuses === 0);
if (process.env.FAIL_ON_SKIP && skippedWrongly) {
  console.log('FAIL_ON_SKIP is set, and tests were skipped that should have run.');
  total.failed += 1;
}

console.log(`${total.passed} passed, ${total.failed} failed, ${total.skipped} skipped`);
process.exitCode = total.failed > 0 ? 1 : 0;
