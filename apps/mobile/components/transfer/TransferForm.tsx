import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { ReadBoundary } from '@/components/shared/ReadBoundary';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { balancesRead } from '@/lib/api/wallet';
import { useRead } from '@/lib/read';
import { returnTo } from '@/stores/navigation';
import { TransferFields } from './TransferFields';
import { useTransfer, type TransferResult, type TransferStart } from './use-transfer';

interface TransferFormProps {
  start: TransferStart;
  onDone: (result: TransferResult) => void;
}

export function TransferForm({ start, onDone }: TransferFormProps): ReactNode {
  const { t } = useTranslation();
  const wallet = useRead(balancesRead);
  const balances =
    wallet.data?.balances.filter(({ paused, points }) => !paused && points > 0) ?? [];
  const transfer = useTransfer({ balances, isLoading: wallet.isFetching }, start, onDone);
  const { balance, amount, form } = transfer;
  const isLink = transfer.delivery === 'link';
  const hasPoints = balances.length > 0 || balance !== undefined;
  const title = t('points.transfer.title');
  const sendLabel = amount ? t('points.transfer.action', { count: amount }) : title;

  return (
    <Page
      title={title}
      backTo="/wallet"
      footer={
        hasPoints && (
          <SubmitButton
            write={form}
            disabled={!balance}
            icon={isLink ? 'link' : 'send'}
            label={isLink ? t('points.gift.make') : sendLabel}
            onPress={transfer.proceed}
          />
        )
      }
    >
      <ReadBoundary read={wallet}>
        {() =>
          hasPoints ? (
            <TransferFields transfer={transfer} balances={balances} />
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
