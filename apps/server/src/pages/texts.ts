import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PAGE_LANGUAGES, type PageLanguage, type PublicPage } from '@breakfast/contract';
import { ENGLISH } from './english';
import { ITALIAN } from './italian';
import type { PageTexts } from './page-texts';

export const TEXTS: Record<PageLanguage, PageTexts> = { en: ENGLISH, it: ITALIAN };

export interface PageText {
  markdown: string;
  language: PageLanguage;
}

function ifMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** The operator's own text wins, also in the other language: ours is not what they promise. */
export async function readPage(
  pagesDir: string,
  page: PublicPage,
  wanted: PageLanguage,
): Promise<PageText> {
  for (const language of new Set([wanted, ...PAGE_LANGUAGES])) {
    const file = join(pagesDir, `${page}.${language}.md`);
    const markdown = (await readFile(file, 'utf8').catch(ifMissing))?.trim();
    if (markdown) return { markdown, language };
  }
  return { markdown: TEXTS[wanted].pages[page].trim(), language: wanted };
}
