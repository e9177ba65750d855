import {
  PAGE_LANGUAGES,
  pagePath,
  PUBLIC_PAGES,
  type PageLanguage,
  type PublicPage,
} from '@breakfast/contract';
import MarkdownIt from 'markdown-it';
import type { Settings } from '../settings';
import { TEXTS, type PageText } from './texts';

// HTML in a text is shown as text.
const markdown = new MarkdownIt({ html: false });
const { escapeHtml } = markdown.utils;

// The app's colours: oat 98 and 10, and roast 40.
const STYLE = `
  body { margin: 0 auto; max-width: 560px; padding: 8px 16px 32px; background: #fff8f4; color: #201b15;
    font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
  h1 { font-size: 2rem; line-height: 1.2 } h2 { font-size: 1.3rem; margin: 1.6em 0 0.4em }
  a { color: #8c4e30 } li { margin: 0.4em 0 }
  header, nav { display: flex; flex-wrap: wrap; column-gap: 20px }
  header { justify-content: space-between; font-weight: 600 }
  nav { margin-top: 32px; border-top: 1px solid #cfc5bb }
  header a, nav a { padding: 10px 0; min-width: 44px }
`;

function link(href: string, label: string, attributes = ''): string {
  return `<a href="${escapeHtml(href)}"${attributes}>${escapeHtml(label)}</a>`;
}

/** After the Markdown, so that no sign in a setting is read as markup. */
function fillIn(html: string, operator: Settings['operator'], notGiven: string): string {
  return html.replace(/{{(name|address|email)}}/g, (_, field: keyof typeof operator) => {
    const value = operator[field];
    return value && field === 'email'
      ? link(`mailto:${value}`, value)
      : escapeHtml(value ?? notGiven);
  });
}

export function renderPage(
  page: PublicPage,
  language: PageLanguage,
  text: PageText,
  operator: Settings['operator'],
): string {
  const { titles } = TEXTS[language];
  const otherLanguages = PAGE_LANGUAGES.filter((other) => other !== language).map((other) =>
    link(pagePath(page, other), TEXTS[other].languageName, ` lang="${other}"`),
  );
  const pages = PUBLIC_PAGES.map((other) =>
    link(pagePath(other, language), titles[other], other === page ? ' aria-current="page"' : ''),
  );
  const body = fillIn(markdown.render(text.markdown), operator, TEXTS[text.language].notGiven);
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${titles[page]} · Breakfast Bar Finder</title>
<style>${STYLE}</style>
</head>
<body>
<header>${link('/app/', 'Breakfast Bar Finder')} ${otherLanguages.join(' ')}</header>
<main lang="${text.language}">
${body}</main>
<nav>${pages.join(' ')}</nav>
</body>
</html>
`;
}
