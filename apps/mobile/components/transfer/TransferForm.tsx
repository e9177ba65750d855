import type { Movement } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnconfirmedCard } from '@/components/points/UnconfirmedCard';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { balancesRead } from '@/lib/api/wallet';
import { useRead } from '@/lib/read';
import { returnTo } from '@/stores/navigation';
import { TOPICS } from '@/stores/point-writes';
import { useUnconfirmed } from '@/stores/unconfirmed';
import { TransferFields } from './TransferFields';
import { useTransfer, type TransferStart } from './use-transfer';

interface TransferFormProps {
  start: TransferStart;
  onSent: (sent: Movement) => void;
}

export function TransferForm({ start, onSent }: TransferFormProps): ReactNode {
  const { t } = useTranslation();
  const wallet = useRead(balancesRead);
  const balances =
    wallet.data?.balances.filter(({ paused, points }) => !paused && points > 0) ?? [];
  const transfer = useTransfer(balances, start, onSent);
  const { balance, amount, form } = transfer;
  const [unconfirmed] = useUnconfirmed(TOPICS.transfer);
  const frame = { title: t('points.transfer.title'), backTo: '/wallet' } as const;

  // The form waits until the last transfer is settled, so that it is not entered a second time.
  if (unconfirmed) {
    return (
      <Page {...frame}>
        <UnconfirmedCard kept={unconfirmed} onConfirmed={onSent} />
      </Page>
    );
  }
  const label = amount ? t('points.transfer.action', { count: amount }) : frame.title;
  return (
    <Page
      {...frame}
      footer={
        balance && (
          <SubmitButton write={form} icon="send" label={label} onPress={transfer.startReview} />
        )
      }
    >
      <ReadBoundary read={wallet}>
        {() =>
          balance ? (
            <TransferFields transfer={transfer} balances={balances} balance={balance} />
          ) : (
            <BlankState
              icon="send"
              title={t('points.transfer.empty')}
              message={t('points.wallet.emptyHint')}
            >
              <Button label={t('points.code.show')} onPress={() => returnTo('/my-code')} />
            </BlankState>
          )
        }
      </ReadBoundary>
    </Page>
  );
}
