import type { Movement } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outcome } from '@/components/points/Outcome';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { TransferForm } from '@/components/transfer/TransferForm';
import { feelSuccess } from '@/lib/haptics';
import { useParams } from '@/lib/use-params';
import { returnTo } from '@/stores/navigation';

function TransferFlow({ to, venueId }: { to?: string; venueId?: string }): ReactNode {
  const { t } = useTranslation();
  const [sent, setSent] = useState<Movement | null>(null);

  function finish(movement: Movement): void {
    feelSuccess();
    setSent(movement);
  }

  if (!sent) return <TransferForm start={{ to, venueId }} onSent={finish} />;
  const { amount, counterpartName, venueName } = sent.transaction;
  return (
    <Page
      title={t('points.transfer.title')}
      leading="close"
      backTo="/wallet"
      footer={<Button label={t('common.done')} onPress={() => returnTo('/wallet')} />}
    >
      <Card>
        <Outcome
          title={t('points.transfer.sent', {
            count: -amount,
            name: counterpartName ?? t('points.aFriend'),
          })}
          message={t('points.transfer.left', { count: sent.balance, venue: venueName })}
        />
      </Card>
    </Page>
  );
}

export function TransferPage(): ReactNode {
  const { to, venueId } = useParams();
  // Another friend's link, opened while this screen is in front, starts afresh.
  return <TransferFlow key={to} to={to} venueId={venueId} />;
}
