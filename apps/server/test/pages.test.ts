import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PAGE_LANGUAGES, pagePath, PUBLIC_PAGES } from '@breakfast/contract';
import { expect, test } from 'vitest';
import { renderPage } from '../src/pages/render';
import { readPage } from '../src/pages/texts';
import { startService } from './support/service';

const service = await startService({
  OPERATOR_NAME: 'Rossi & <b>Figli</b> *$&*',
  OPERATOR_ADDRESS: 'Via Roma 1, Bolzano',
  OPERATOR_EMAIL: 'help@example.com',
});

async function read(path: string, headers = {}) {
  const answer = await service.client().get(path, undefined, headers);
  expect([answer.status, answer.headers['content-type']]).toEqual([
    200,
    'text/html; charset=utf-8',
  ]);
  return answer.bytes.toString();
}

test.each(PAGE_LANGUAGES)(
  'every page reads in %s with no account, and its links stay in it',
  async (language) => {
    for (const page of PUBLIC_PAGES) {
      const html = await read(pagePath(page, language));
      expect(html).toContain(`<main lang="${language}">\n<h1>`);
      expect(html).not.toContain('{{');
      const links = [...html.split('<main')[1]!.matchAll(/href="(.*?)"/g)].map(([, href]) => href);
      const known = [
        '/app/',
        'mailto:help@example.com',
        ...PUBLIC_PAGES.map((to) => pagePath(to, language)),
      ];
      expect(known).toEqual(expect.arrayContaining(links));
    }
  },
);

test("the operator's details stay text, and one that is not set is said to be missing", async () => {
  for (const path of ['/privacy', '/terms', '/contact'])
    expect(await read(path)).toMatch(
      /Rossi &amp; &lt;b&gt;Figli&lt;\/b&gt; \*\$&amp;\*.*Via Roma 1/s,
    );
  const text = await readPage(service.settings.pagesDir, 'contact', 'it');
  expect(renderPage('contact', 'it', text, {})).toContain('(non indicato dal gestore)');
});

test.each([
  ['', 'de-DE,de;q=0.9,it-IT;q=0.8,en;q=0.7', 'it'],
  ['', 'de', 'en'],
  ['?lang=en', 'it', 'en'],
  ['?lang=../x&lang=it', 'it', 'en'],
])('the language for %j and %j is %s', async (query, accepted, language) => {
  expect(await read(`/terms${query}`, { 'accept-language': accepted })).toContain(
    `<html lang="${language}">`,
  );
});

test('the privacy page tells of every table that holds something about a person', async () => {
  const TOLD_AS: Record<string, string> = {
    balances: 'balances',
    blocks: 'blocked',
    first_visits: 'every award',
    follows: 'follow',
    idempotency_keys: 'keys',
    notice_recipients: 'Inbox',
    point_history: 'every award',
    point_links: 'links',
    redemptions: 'redemption',
    reports: 'reports',
    reviews: 'Reviews',
    saved_places: 'saved',
    seen_marks: 'how far you have read',
    sessions: 'sign-in',
    suggestions: 'suggested corrections',
    unfinished_deletions: 'delete your account',
    venues: 'If you run a venue',
  };
  const tables = await service.database.read.introspection.getTables();
  const personal = tables.filter(
    ({ isView, columns }) =>
      !isView && columns.some(({ name }) => /^(user|owner|maker)_id$/.test(name)),
  );
  expect(personal.map(({ name }) => name).sort()).toEqual(Object.keys(TOLD_AS));
  const html = await read('/privacy');
  for (const words of [...Object.values(TOLD_AS), 'gluten-free']) expect(html).toContain(words);
  expect(await read('/privacy?lang=it')).toContain('senza glutine');
});

test("the operator's own text replaces ours at once, in both languages until there are two", async () => {
  const { pagesDir } = service.settings;
  mkdirSync(pagesDir);
  writeFileSync(
    join(pagesDir, 'terms.it.md'),
    '\ufeff# Le nostre\n\n<script>x</script> {{address}}',
  );
  for (const language of PAGE_LANGUAGES) {
    expect(await read(pagePath('terms', language))).toContain(
      '<main lang="it">\n<h1>Le nostre</h1>\n<p>&lt;script&gt;x&lt;/script&gt; Via Roma 1, Bolzano</p>\n</main>',
    );
  }
  writeFileSync(join(pagesDir, 'terms.en.md'), '# Ours');
  expect(await read('/terms')).toContain('<h1>Ours</h1>');
});
