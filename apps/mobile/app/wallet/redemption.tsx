import { normalizeCode } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelCode } from '@/components/rewards/CancelCode';
import { RewardTicket } from '@/components/rewards/RewardTicket';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { ReadFallback, StaleNotice, usableData } from '@/components/shared/ReadBoundary';
import { redemptionRead } from '@/lib/api/rewards';
import { balancesRead } from '@/lib/api/wallet';
import { useRead } from '@/lib/read';
import { useParams } from '@/lib/use-params';
import { openScreen, returnTo } from '@/stores/navigation';
import { useUser } from '@/stores/session';

export function RedemptionPage(): ReactNode {
  const { t } = useTranslation();
  const code = normalizeCode(useParams<'code'>().code);
  const read = useRead(redemptionRead(code));
  // The saved wallet has the open codes, so they also show offline.
  const saved = useRead(balancesRead).data?.openRedemptions.find((open) => open.code === code);
  const redemption = usableData(read)?.redemption ?? saved;
  const isOpen = redemption?.status === 'open';
  const isOwnVenue = useUser().venueId === redemption?.venueId;

  return (
    <Page
      title={t('points.redemption.title')}
      backTo="/wallet"
      footer={
        redemption &&
        !isOpen && <Button label={t('common.done')} onPress={() => returnTo('/wallet')} />
      }
    >
      <StaleNotice read={read} />
      {redemption ? <RewardTicket redemption={redemption} /> : <ReadFallback read={read} />}
      {isOpen && <CancelCode redemption={redemption} />}
      {redemption?.status === 'used' && !isOwnVenue && (
        <Button
          variant="tonal"
          icon="star"
          label={t('points.redemption.review')}
          onPress={() => openScreen(`/venue/${redemption.venueId}/reviews`)}
        />
      )}
    </Page>
  );
}
