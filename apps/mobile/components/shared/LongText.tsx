import type { ReactNode } from 'react';
import { AppText } from './AppText';

const MOST_LINE_BREAKS = 12;

/** Keeps the first paragraphs apart and runs the rest together, so that no text fills screens with air. */
function compact(text: string): string {
  const lines = text
    .replace(/(\s*[\n\r\u2028\u2029]){2,}/g, '\n\n')
    .split(/\r\n|[\n\r\u2028\u2029]/);
  const rest = lines.slice(MOST_LINE_BREAKS).filter(Boolean).join(' ');
  return [...lines.slice(0, MOST_LINE_BREAKS), rest].join('\n').trim();
}

/** Someone's text of several lines: a review, a reply, a message or a description. */
export function LongText({ children }: { children: string }): ReactNode {
  return <AppText tone="soft">{compact(children)}</AppText>;
}
