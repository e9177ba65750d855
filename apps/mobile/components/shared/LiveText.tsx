import { useState, type ComponentProps, type ReactNode } from 'react';
import { AppText } from './AppText';
import { useAnnouncement } from './use-announcement';

/** A value that a screen reader says whenever it changes. On a phone, Text ignores `aria-live`. */
export function LiveText({
  text,
  ...props
}: ComponentProps<typeof AppText> & { text: string }): ReactNode {
  const [first, setFirst] = useState<string | null>(text);
  if (first !== null && text !== first) setFirst(null);
  useAnnouncement(first === null ? text : null);
  return (
    <AppText aria-live="polite" {...props}>
      {text}
    </AppText>
  );
}
