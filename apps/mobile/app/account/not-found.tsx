import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { returnTo } from '@/stores/navigation';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('common.notFound.title')}>
      <BlankState
        icon="coffee"
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.home')} onPress={() => returnTo('/')} />
      </BlankState>
    </Page>
  );
}
