/** The server's pages that need no account, each at `/NAME`. */
export const PUBLIC_PAGES = ['privacy', 'terms', 'contact', 'delete-account'] as const;
export type PublicPage = (typeof PUBLIC_PAGES)[number];

export const PAGE_LANGUAGES = ['en', 'it'] as const;
export type PageLanguage = (typeof PAGE_LANGUAGES)[number];

export function pagePath(page: PublicPage, language: PageLanguage): string {
  return `/${page}?lang=${language}`;
}
