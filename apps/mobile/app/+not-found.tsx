import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { forgetLink } from '@/lib/wanted-link';

export default function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  useEffect(forgetLink, []);
  return (
    <Page title={t('common.notFound.title')}>
      <BlankState
        icon="coffee"
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.home')} onPress={() => router.replace('/')} />
      </BlankState>
    </Page>
  );
}
