import type { Movement, TransferInput } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnconfirmedCard } from '@/components/points/UnconfirmedCard';
import { Page } from '@/components/shared/Page';
import { TransferDone } from '@/components/transfer/TransferDone';
import { TransferForm } from '@/components/transfer/TransferForm';
import type { TransferResult, TransferStart } from '@/components/transfer/use-transfer';
import { feelSuccess } from '@/lib/haptics';
import { useParams } from '@/lib/use-params';
import { TOPICS } from '@/stores/point-writes';
import { showToast } from '@/stores/toast';
import { useUnconfirmed } from '@/stores/unconfirmed';

function TransferFlow(start: TransferStart): ReactNode {
  const { t } = useTranslation();
  const [result, setResult] = useState<TransferResult | null>(null);
  const [refused, setRefused] = useState<TransferInput | null>(null);
  const [kept] = useUnconfirmed(TOPICS.transfer);
  if (kept && refused) setRefused(null);

  function finish(next: TransferResult): void {
    feelSuccess();
    setResult(next);
  }

  if (result) return <TransferDone result={result} onChange={finish} />;
  // The form is gone until the last transfer is settled. Only a refusal brings it back filled in.
  if (!kept)
    return <TransferForm key={String(!refused)} start={refused ?? start} onDone={finish} />;
  return (
    <Page title={t('points.transfer.title')} backTo="/wallet">
      <UnconfirmedCard
        kept={kept}
        onConfirmed={(sent: Movement) => finish({ sent })}
        onRefused={(reason) => {
          setRefused(kept.body as TransferInput);
          const message = t('points.refused', { summary: kept.summary, reason });
          showToast({ message, icon: 'alert-circle' });
        }}
      />
    </Page>
  );
}

export function TransferPage(): ReactNode {
  const { to, venueId } = useParams();
  // Another friend's link, opened while this screen is in front, starts afresh.
  return <TransferFlow key={to} toCode={to} venueId={venueId} />;
}
