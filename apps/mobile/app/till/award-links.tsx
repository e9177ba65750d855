import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenLinks } from '@/components/links/OpenLinks';
import { AppText } from '@/components/shared/AppText';
import { BlankState } from '@/components/shared/BlankState';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { linksOfKind, openLinksRead } from '@/lib/api/point-links';
import { useRead } from '@/lib/read';

export function AwardLinksPage(): ReactNode {
  const { t } = useTranslation();
  const hint = t('points.newcomer.listHint');
  return (
    <Page title={t('points.newcomer.listTitle')} backTo="/activity">
      <ReadBoundary
        read={useRead(openLinksRead)}
        isEmpty={(list) => linksOfKind(list, 'award').length === 0}
        empty={<BlankState icon="link" title={t('points.newcomer.none')} message={hint} />}
      >
        {(list) => (
          <>
            <AppText tone="soft">{hint}</AppText>
            <OpenLinks links={linksOfKind(list, 'award')} />
          </>
        )}
      </ReadBoundary>
    </Page>
  );
}
