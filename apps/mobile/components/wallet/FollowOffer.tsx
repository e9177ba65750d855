import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { setFollowing } from '@/lib/api/broadcasts';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { useWrite } from '@/lib/write';
import { useIsRestored } from '@/stores/saved-store';
import { showToast } from '@/stores/toast';
import { useFollowOffers } from '@/stores/wallet-tips';
import { Tip } from './Tip';

function answer(venueId: string): void {
  useFollowOffers.setState(({ answered }) => ({ answered: [...answered, venueId] }));
}

function OpenOffer({ venueId }: { venueId: string }): ReactNode {
  const { t } = useTranslation();
  const venue = useRead(venueRead(venueId)).data;
  const follow = useWrite({
    send: () => setFollowing(venueId, true),
    refreshes: [venueRead(venueId).path, '/me/places'],
    onSuccess: () => {
      answer(venueId);
      showToast({ message: t('community.follow.started', { venue: venue?.name }) });
    },
  });
  // Whoever follows already and stops later has given their answer.
  useEffect(() => {
    if (venue?.following) answer(venueId);
  }, [venue?.following, venueId]);

  if (!venue || venue.following || venue.status !== 'approved') return null;
  return (
    <Tip
      icon="bell"
      title={t('points.tips.follow', { venue: venue.name })}
      message={t('points.tips.followHint')}
      onDismiss={() => answer(venueId)}
    >
      <SubmitButton
        compact
        variant="tonal"
        write={follow}
        label={t('community.follow.start')}
        onPress={() => follow.run()}
      />
    </Tip>
  );
}

/** Offers once to follow a venue that has given points. */
export function FollowOffer({ venueId }: { venueId: string }): ReactNode {
  const isAnswered = useFollowOffers(({ answered }) => answered.includes(venueId));
  const isRestored = useIsRestored(useFollowOffers);
  return isRestored && !isAnswered && <OpenOffer key={venueId} venueId={venueId} />;
}
