import type { Transaction } from '@breakfast/contract';
import { useIsFocused } from '@react-navigation/native';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { arrivalText } from '@/components/points/arrival';
import { ArrivalBanner } from '@/components/points/ArrivalBanner';
import { CodePicture } from '@/components/points/CodePicture';
import { shareCode } from '@/components/points/share-code';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { BalanceRow } from '@/components/wallet/BalanceRow';
import { balancesRead } from '@/lib/api/wallet';
import { feelSuccess } from '@/lib/haptics';
import { usePushEvents } from '@/lib/push-channel';
import { useRead } from '@/lib/read';
import { openScreen } from '@/stores/navigation';
import { useUser } from '@/stores/session';

export function MyCodePage(): ReactNode {
  const { t } = useTranslation();
  const { publicCode } = useUser();
  const isFocused = useIsFocused();
  const [arrival, setArrival] = useState<Transaction | null>(null);
  const balance = useRead(balancesRead).data?.balances.find(
    ({ venueId }) => venueId === arrival?.venueId,
  );

  usePushEvents((event) => {
    if (!isFocused || event.type !== 'transaction' || !arrivalText(event.transaction)) return;
    setArrival(event.transaction);
    if (event.transaction.amount > 0) feelSuccess();
  });
  useFocusEffect(useCallback(() => () => setArrival(null), []));

  return (
    <Page title={t('points.code.title')}>
      <ArrivalBanner arrival={arrival} />
      <Card className="gap-1 pb-5">
        <CodePicture code={publicCode} />
        <AppText variant="caption" tone="muted" className="text-center">
          {t('points.code.hint')}
        </AppText>
      </Card>
      {balance && (
        <BalanceRow
          balance={balance}
          onPress={() => openScreen(`/venue/${balance.venueId}/rewards`)}
        />
      )}
      <Button
        variant="tonal"
        icon="share-2"
        label={t('points.code.share')}
        onPress={() => void shareCode(publicCode)}
      />
    </Page>
  );
}
