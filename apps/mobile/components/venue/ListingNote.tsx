import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { openScreen } from '@/stores/navigation';
import { useUser } from '@/stores/session';

export function ListingNote({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const { venueId } = useUser();
  return (
    <Card className="gap-2">
      <SectionHeading icon="flag" title={t('venue.claim.title')} />
      <AppText tone="muted">{t('venue.claim.message')}</AppText>
      {venueId === null && (
        <Button
          compact
          variant="tonal"
          label={t('venue.claim.action')}
          onPress={() => openScreen(`/register-venue?listing=${listingId}`)}
        />
      )}
    </Card>
  );
}
