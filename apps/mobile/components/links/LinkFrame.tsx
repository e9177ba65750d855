import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shared/Page';
import { useSession } from '@/stores/session';

/** For many this page is their first sight of the app, so it carries its name. */
export function LinkFrame(body: { children: ReactNode; footer?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isGuest = useSession(({ token }) => token === null);
  return <Page title={t('common.appName')} leading={isGuest ? 'none' : 'close'} {...body} />;
}
