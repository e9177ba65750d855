import type { Transaction, Wallet } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenLinks } from '@/components/links/OpenLinks';
import { UnconfirmedList } from '@/components/points/UnconfirmedCard';
import { useMarkSeen } from '@/components/points/use-unseen';
import { OpenCodes } from '@/components/rewards/OpenCodes';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import { PagedList } from '@/components/shared/PagedList';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { BalanceList } from '@/components/wallet/BalanceList';
import { ScanButton } from '@/components/wallet/ScanButton';
import { TransactionRow } from '@/components/wallet/TransactionRow';
import { WalletTips } from '@/components/wallet/WalletTips';
import { linksOfKind, openLinksRead } from '@/lib/api/point-links';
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
  const latest = history.data?.[0]?.transactions;
  const newIds = useMarkSeen('transactions', latest);
  const gifts = linksOfKind(useRead(openLinksRead).data, 'gift');

  return (
    <Page
      title={t('points.wallet.title')}
      scroll={false}
      actions={
        <>
          <ScanButton />
          <IconButton
            icon="send"
            label={t('points.wallet.sendPoints')}
            onPress={() => openScreen('/transfer')}
          />
        </>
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
            <WalletTips transactions={latest ?? []} />
            {gifts.length > 0 && <SectionHeading icon="heart" title={t('points.gift.open')} />}
            <OpenLinks links={gifts} />
            {Boolean(wallet?.transactions.length) && (
              <SectionHeading icon="clock" title={t('points.history.title')} />
            )}
          </>
        }
        renderItem={(transaction, place) => (
          <TransactionRow
            transaction={transaction}
            now={now}
            isNew={newIds.includes(transaction.id)}
            {...place}
          />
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
