import { spaceCode, type Transaction } from '@breakfast/contract';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { arrivalText } from '@/components/points/arrival';
import { ArrivalBanner } from '@/components/points/ArrivalBanner';
import { CodePicture } from '@/components/points/CodePicture';
import { useMarkSeen, useUnseen } from '@/components/points/use-unseen';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { BalanceRow } from '@/components/wallet/BalanceRow';
import { FollowOffer } from '@/components/wallet/FollowOffer';
import { balancesRead } from '@/lib/api/wallet';
import { treatLinks } from '@/lib/code-links';
import { feelSuccess } from '@/lib/haptics';
import { usePushEvents } from '@/lib/push-channel';
import { useRead } from '@/lib/read';
import { shareText } from '@/components/sharing/share-text';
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
  // The banner shows one arrival, so it clears the badge only when nothing else waits.
  const isOnlyNews = useUnseen('transactions').length === 1;
  useMarkSeen('transactions', arrival && isOnlyNews ? [arrival] : []);

  function share(): void {
    const words = { code: spaceCode(publicCode), ...treatLinks(publicCode) };
    void shareText(t('points.code.invitation', words), t('points.code.copied'));
  }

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
      {arrival?.type === 'award' && <FollowOffer venueId={arrival.venueId} />}
      <Button variant="tonal" icon="share-2" label={t('points.code.share')} onPress={share} />
    </Page>
  );
}
