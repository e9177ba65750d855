import type { Balance } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { useParams } from '@/lib/use-params';
import { openScreen, setParams } from '@/stores/navigation';
import { BalanceCard } from './BalanceCard';
import { BalanceRow } from './BalanceRow';

/** More venues than this would push the history out of reach. */
const SHOWN_AT_FIRST = 4;

function BalanceActions({ balance: { venueId, points } }: { balance: Balance }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      <Button
        compact
        variant="tonal"
        className="max-w-full grow"
        icon="gift"
        label={t('points.rewards.title')}
        onPress={() => openScreen(`/venue/${venueId}/rewards`)}
      />
      {points > 0 && (
        <Button
          compact
          variant="tonal"
          className="max-w-full grow"
          icon="send"
          label={t('points.wallet.treat')}
          onPress={() => openScreen(`/transfer?venueId=${venueId}`)}
        />
      )}
    </View>
  );
}

/** A card for each venue. One is open, and a tap opens another in its place. */
export function BalanceList({ balances }: { balances: Balance[] }): ReactNode {
  const { t } = useTranslation();
  const chosenId = useParams().venueId;
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll
    ? balances
    : balances.filter(({ venueId }, index) => index < SHOWN_AT_FIRST || venueId === chosenId);
  const open =
    shown.find(({ venueId }) => venueId === chosenId) ??
    shown.find(({ paused, points }) => !paused && points > 0) ??
    shown[0];
  return (
    <>
      {shown.map((balance) =>
        balance === open ? (
          <BalanceCard key={balance.venueId} balance={balance}>
            {!balance.paused && <BalanceActions balance={balance} />}
          </BalanceCard>
        ) : (
          <BalanceRow
            key={balance.venueId}
            balance={balance}
            onPress={() => setParams({ venueId: balance.venueId })}
          />
        ),
      )}
      {shown.length < balances.length && (
        <Button
          compact
          variant="plain"
          label={t('points.wallet.showAll', { total: balances.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
