import type { Transaction, Wallet } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnconfirmedList } from '@/components/points/UnconfirmedCard';
import { OpenCodes } from '@/components/rewards/OpenCodes';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { BalanceList } from '@/components/wallet/BalanceList';
import { TransactionRow } from '@/components/wallet/TransactionRow';
import { balancesRead, historyRead } from '@/lib/api/wallet';
import { usePagedRead, useRead } from '@/lib/read';
import { openScreen } from '@/stores/navigation';
import { TOPICS } from '@/stores/point-writes';
import { useServerNow } from '@/stores/server-clock';

function transactionsOf(page: Wallet): Transaction[] {
  return page.transactions;
}

export function WalletPage(): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const balances = useRead(balancesRead);
  const history = usePagedRead(historyRead);
  // Each read carries the balances. Pulling the list down renews only the history.
  const wallet = history.dataUpdatedAt > balances.dataUpdatedAt ? history.data?.[0] : balances.data;

  return (
    <Page
      title={t('points.wallet.title')}
      scroll={false}
      actions={
        <IconButton
          icon="send"
          label={t('points.wallet.sendPoints')}
          onPress={() => openScreen('/transfer')}
        />
      }
    >
      <PagedList
        read={history}
        itemsOf={transactionsOf}
        gap={0}
        header={
          <>
            <UnconfirmedList topics={[TOPICS.wallet]} />
            <OpenCodes redemptions={wallet?.openRedemptions ?? []} />
            <BalanceList balances={wallet?.balances ?? []} />
            {Boolean(wallet?.transactions.length) && (
              <SectionHeading icon="clock" title={t('points.history.title')} />
            )}
          </>
        }
        renderItem={(transaction, place) => (
          <TransactionRow transaction={transaction} now={now} {...place} />
        )}
        empty={
          <BlankState
            icon="credit-card"
            title={t('points.wallet.empty')}
            message={t('points.wallet.emptyHint')}
          >
            <Button label={t('points.code.show')} onPress={() => openScreen('/my-code')} />
          </BlankState>
        }
      />
    </Page>
  );
}
