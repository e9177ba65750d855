import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/shared/Button';
import { setFollowing } from '@/lib/api/broadcasts';
import { myPlacesRead } from '@/lib/api/discovery';
import { venueRead } from '@/lib/api/venues';
import { failureText } from '@/lib/i18n/failure-text';
import { changeAnswer } from '@/lib/read';
import { useWrite } from '@/lib/write';
import { showToast } from '@/stores/toast';
import { useWithAccount } from './use-with-account';

interface FollowButtonProps extends Pick<ButtonProps, 'className' | 'compact'> {
  venue: Venue;
}

/** Draws nothing for a venue that cannot have followers. */
export function FollowButton({ venue, ...button }: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const read = venueRead(venue.id);
  const write = useWrite({
    send: (following: boolean) => setFollowing(venue.id, following),
    refreshes: [read.path, myPlacesRead.path],
    onSuccess: (_, following) => {
      changeAnswer(read, (old) => ({ ...old, following }));
      showToast({
        message: t(following ? 'community.follow.started' : 'community.follow.stopped', {
          venue: venue.name,
        }),
      });
    },
    onError: (error) => showToast({ message: failureText(error), icon: 'alert-circle' }),
  });
  const follow = useWithAccount(`follow ${venue.id}`, () => write.run(true));

  if (!venue.registered || venue.status !== 'approved') return null;
  return (
    <Button
      variant="tonal"
      icon={venue.following ? 'bell-off' : 'bell'}
      label={t(venue.following ? 'community.follow.stop' : 'community.follow.start')}
      loading={write.isPending}
      disabled={write.isOffline}
      onPress={venue.following ? () => write.run(false) : follow}
      {...button}
    />
  );
}
