import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { openScreen } from '@/stores/navigation';

const LOOKS = {
  pending: { kind: 'warning', icon: 'clock' },
  sentBack: { kind: 'warning', icon: 'corner-up-left' },
  resubmitted: { kind: 'warning', icon: 'clock' },
  approved: { kind: 'success', icon: 'check-circle' },
  suspended: { kind: 'error', icon: 'pause-circle' },
} as const;

function standingOf({ status, operatorNote, editedSinceReview }: Venue): keyof typeof LOOKS {
  if (status !== 'pending' || !operatorNote) return status;
  return editedSinceReview ? 'resubmitted' : 'sentBack';
}

/** The venue, where its request stands, and the operator's word on it. */
export function VenueStatus({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const standing = standingOf(venue);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <PhotoTile name={venue.name} photoUrl={venue.photoUrl} size={64} />
        <View className="flex-1">
          <AppText variant="heading" level={2}>
            {venue.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {venue.address}
          </AppText>
        </View>
      </View>
      <Notice
        {...LOOKS[standing]}
        title={t(`registration.standing.${standing}.title`)}
        message={t(`registration.standing.${standing}.message`)}
      />
      {venue.operatorNote ? (
        <View className="gap-0.5 border-l-4 border-action-soft pl-3">
          <AppText variant="captionStrong" tone="muted">
            {t('registration.standing.note')}
          </AppText>
          <AppText selectable>{venue.operatorNote}</AppText>
        </View>
      ) : null}
      {standing === 'sentBack' && (
        <Button
          compact
          icon="edit-2"
          label={t('registration.standing.fix')}
          onPress={() => openScreen('/edit-venue')}
        />
      )}
      <Button
        compact
        variant="tonal"
        icon="eye"
        label={t('registration.home.asCustomer')}
        onPress={() => openScreen(`/venue/${venue.id}`)}
      />
    </Card>
  );
}
