import { PAGE_LANGUAGES, PUBLIC_PAGES, type PageLanguage } from '@breakfast/contract';
import { negotiate } from '@fastify/accept-negotiator';
import type { Routes } from '../http/api';
import { PUBLIC } from '../http/sign-in-check';
import { renderPage } from './render';
import { readPage } from './texts';

function chooseLanguage(asked: unknown, accepted = ''): PageLanguage {
  // `it-CH` is Italian too.
  const wanted = asked ?? negotiate(accepted.replace(/-[\w-]+/g, ''), [...PAGE_LANGUAGES]);
  return PAGE_LANGUAGES.find((language) => language === wanted) ?? 'en';
}

export const pageRoutes: Routes = (api, { settings }) => {
  for (const page of PUBLIC_PAGES) {
    api.get<{ Querystring: { lang?: unknown } }>(
      `/${page}`,
      { config: PUBLIC, schema: { hide: true } },
      async ({ query, headers }, reply) => {
        const language = chooseLanguage(query.lang, headers['accept-language']);
        const text = await readPage(settings.pagesDir, page, language);
        return reply
          .type('text/html; charset=utf-8')
          .header('vary', 'accept-language')
          .send(renderPage(page, language, text, settings.operator));
      },
    );
  }
};
