import type { PublicPage } from '@breakfast/contract';

export interface PageTexts {
  languageName: string;
  titles: Record<PublicPage, string>;
  /** In place of a setting that is not set. */
  notGiven: string;
  /** Markdown, in which `{{name}}`, `{{address}}` and `{{email}}` are the operator's. */
  pages: Record<PublicPage, string>;
}
