import type { Venue } from '@breakfast/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { ReadFallback } from '@/components/shared/ReadBoundary';
import { isRefusal } from '@/lib/api/api-error';
import { returnTo } from '@/stores/navigation';

/** Stands in for a venue that is loading, out of reach or not there. */
export function VenueFallback({ read }: { read: UseQueryResult<Venue> }): ReactNode {
  const { t } = useTranslation();
  const isGone = isRefusal(read.error, 'not_found') || isRefusal(read.error, 'invalid');
  if (!isGone) return <ReadFallback read={read} />;
  return (
    <BlankState icon="coffee" title={t('venue.gone.title')} message={t('venue.gone.message')}>
      <Button label={t('venue.gone.discover')} onPress={() => returnTo('/discover')} />
    </BlankState>
  );
}
