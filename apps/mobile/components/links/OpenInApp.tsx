import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { openInApp, phoneBrowser } from '@/lib/phone-browser';
import type { Href } from '@/lib/screens';

/** A phone's camera opens links in its browser, where the installed app's sign-in is unknown. */
export function OpenInApp({ href }: { href: Href }): ReactNode {
  const { t } = useTranslation();
  if (!phoneBrowser()) return null;
  return (
    <Button
      compact
      variant="plain"
      icon="smartphone"
      label={t('points.links.openInApp')}
      onPress={() => openInApp(href)}
    />
  );
}
