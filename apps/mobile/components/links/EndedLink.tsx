import type { LinkStatus } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { followLink, goBack, openScreen } from '@/stores/navigation';
import { useSession } from '@/stores/session';
import { LinkFrame } from './LinkFrame';

const ICONS = {
  used: 'check-circle',
  cancelled: 'x-circle',
  expired: 'clock',
  unknown: 'help-circle',
} as const;

interface EndedLinkProps {
  status: Exclude<LinkStatus, 'open'> | 'unknown';
  venue?: { venueId: string; venueName: string };
}

/** Says why a link gives nothing, and what to do about it. */
export function EndedLink({ status, venue }: EndedLinkProps): ReactNode {
  const { t } = useTranslation();
  const { user, till } = useSession();
  const wallet = t(user ? 'points.link.openWallet' : 'points.link.signIn');
  return (
    <LinkFrame>
      <BlankState
        icon={ICONS[status]}
        title={t(`points.link.ended.${status}`)}
        message={t(`points.link.ended.${status}Hint`, { venue: venue?.venueName })}
      >
        {status === 'used' && !till ? (
          <Button label={wallet} onPress={() => followLink('/wallet')} />
        ) : (
          <Button label={t('common.continue')} onPress={() => goBack()} />
        )}
        {venue && !till && (
          <Button
            variant="tonal"
            label={t('points.rewards.openVenue')}
            onPress={() => openScreen(`/venue/${venue.venueId}`)}
          />
        )}
      </BlankState>
    </LinkFrame>
  );
}
