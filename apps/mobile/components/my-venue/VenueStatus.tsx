import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { sendVenueAgain } from '@/lib/api/registration';
import { venueRead } from '@/lib/api/venues';
import { putAnswer } from '@/lib/read';
import { isTextLarge } from '@/lib/text-scale';
import { useWrite } from '@/lib/write';
import { openScreen } from '@/stores/navigation';

const LOOKS = {
  pending: { kind: 'warning', icon: 'clock' },
  sentBack: { kind: 'warning', icon: 'corner-up-left' },
  resubmitted: { kind: 'warning', icon: 'clock' },
  approved: { kind: 'success', icon: 'check-circle' },
  suspended: { kind: 'error', icon: 'pause-circle' },
  appealed: { kind: 'error', icon: 'pause-circle' },
} as const;

function statusOf({ status, operatorNote, editedSinceReview }: Venue): keyof typeof LOOKS {
  if (status === 'suspended' && editedSinceReview) return 'appealed';
  if (status !== 'pending' || !operatorNote) return status;
  return editedSinceReview ? 'resubmitted' : 'sentBack';
}

/** The two answers to the operator: a change, or the word that there is something to look at. */
function AnswerButtons({ venueId }: { venueId: string }): ReactNode {
  const { t } = useTranslation();
  const sending = useWrite({
    send: () => sendVenueAgain(venueId),
    refreshes: [venueRead(venueId).path],
    onSuccess: (venue) => putAnswer(venueRead(venueId), venue),
  });
  return (
    <>
      <Button
        compact
        icon="edit-2"
        label={t('registration.status.fix')}
        onPress={() => openScreen('/edit-venue')}
      />
      <SubmitButton
        compact
        write={sending}
        variant="tonal"
        icon="send"
        label={t('registration.status.sendAgain')}
        onPress={() => sending.run()}
      />
    </>
  );
}

/** The venue, where its request stands, and the operator's word on it. */
export function VenueStatus({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const status = statusOf(venue);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isTextLarge() && <PhotoTile name={venue.name} photoUrl={venue.photoUrl} size={56} />}
        <View className="flex-1">
          <AppText variant="heading" level={2}>
            {venue.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {venue.address}
          </AppText>
        </View>
        <IconButton
          icon="eye"
          label={t('registration.home.asCustomer')}
          onPress={() => openScreen(`/venue/${venue.id}`)}
        />
      </View>
      <Notice
        {...LOOKS[status]}
        title={t(`registration.status.${status}.title`)}
        message={t(`registration.status.${status}.message`)}
      />
      {venue.operatorNote ? (
        <View className="gap-0.5 border-l-4 border-action-soft pl-3">
          <AppText variant="captionStrong" tone="muted">
            {t('registration.status.note')}
          </AppText>
          <AppText selectable>{venue.operatorNote}</AppText>
        </View>
      ) : null}
      {(status === 'sentBack' || status === 'suspended') && <AnswerButtons venueId={venue.id} />}
    </Card>
  );
}
