import type { Reward } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnconfirmedCard } from '@/components/points/UnconfirmedCard';
import { OpenCodes } from '@/components/rewards/OpenCodes';
import { RedeemSheet, showNewCode } from '@/components/rewards/RedeemSheet';
import { RewardOffer } from '@/components/rewards/RewardOffer';
import { BlankState } from '@/components/shared/BlankState';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { BalanceCard } from '@/components/wallet/BalanceCard';
import { offeredRewards, rewardsRead } from '@/lib/api/rewards';
import { venueRead } from '@/lib/api/venues';
import { balancesRead } from '@/lib/api/wallet';
import { useRead } from '@/lib/read';
import { useParams } from '@/lib/use-params';
import { askToSignUp, returnTo } from '@/stores/navigation';
import { TOPICS } from '@/stores/point-writes';
import { useOptionalUser } from '@/stores/session';
import { useUnconfirmed } from '@/stores/unconfirmed';

export function VenueRewardsPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<'id'>();
  const list = useRead(rewardsRead(id));
  const user = useOptionalUser();
  const wallet = useRead(balancesRead, { enabled: user !== null }).data;
  const earning = useRead(venueRead(id)).data?.earning;
  const [tapped, setTapped] = useState<Reward | null>(null);
  const [unconfirmed] = useUnconfirmed(TOPICS.redeem(id));
  const balance = wallet?.balances.find(({ venueId }) => venueId === id);
  const rewards = offeredRewards(list.data);

  return (
    <Page
      title={t('points.rewards.title')}
      backTo={`/venue/${id}`}
      actions={
        !balance?.paused && (
          <IconButton
            icon="map-pin"
            label={t('points.rewards.openVenue')}
            onPress={() => returnTo(`/venue/${id}`)}
          />
        )
      }
    >
      {unconfirmed && !tapped && <UnconfirmedCard kept={unconfirmed} onConfirmed={showNewCode} />}
      <OpenCodes
        redemptions={wallet?.openRedemptions.filter((open) => open.venueId === id) ?? []}
      />
      {balance && <BalanceCard balance={balance} />}
      {earning && !balance?.paused && (
        <Card padding="rows">
          <ListRow icon="coffee" title={t('points.rewards.earning')} subtitle={earning} />
        </Card>
      )}
      {!user && rewards.length > 0 && (
        <Notice
          icon="user-plus"
          message={t('points.rewards.guest')}
          action={{ label: t('points.rewards.join'), onPress: () => askToSignUp() }}
        />
      )}
      {wallet && !balance && user?.venueId !== id && rewards.length > 0 && (
        <Notice
          icon="grid"
          message={t('points.rewards.noPoints')}
          action={{ label: t('points.code.show'), onPress: () => returnTo('/my-code') }}
        />
      )}
      {!balance?.paused && (
        <ReadBoundary
          read={list}
          isEmpty={() => rewards.length === 0}
          empty={
            <BlankState
              icon="gift"
              title={t('points.rewards.none')}
              message={t('points.rewards.noneHint')}
            />
          }
        >
          {() =>
            rewards.map((reward) => (
              <RewardOffer
                key={reward.id}
                reward={reward}
                points={balance?.points ?? 0}
                onRedeem={() => setTapped(reward)}
              />
            ))
          }
        </ReadBoundary>
      )}
      {tapped && (
        <RedeemSheet
          venueId={id}
          points={balance?.points ?? 0}
          tapped={tapped}
          current={rewards.find((reward) => reward.id === tapped.id)}
          onClose={() => setTapped(null)}
        />
      )}
    </Page>
  );
}
