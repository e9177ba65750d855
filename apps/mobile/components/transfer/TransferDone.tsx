import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkActions } from '@/components/links/LinkActions';
import { LinkPicture } from '@/components/points/CodePicture';
import { Outcome } from '@/components/points/Outcome';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { secretUrl } from '@/lib/code-links';
import { dateText } from '@/lib/dates';
import { usePushEvents } from '@/lib/push-channel';
import { returnTo } from '@/stores/navigation';
import type { TransferResult } from './use-transfer';

interface TransferDoneProps {
  result: TransferResult;
  /** A gift becomes an ordinary transfer when the friend takes it. */
  onChange: (result: TransferResult) => void;
}

export function TransferDone({ result, onChange }: TransferDoneProps): ReactNode {
  const { t } = useTranslation();
  const frame = { title: t('points.transfer.title'), leading: 'close', backTo: '/wallet' } as const;
  const done = { label: t('common.done'), onPress: () => returnTo('/wallet') };

  usePushEvents((event) => {
    if (event.type !== 'transaction' || !('gift' in result)) return;
    const { transaction } = event;
    if (transaction.linkId !== result.gift.id) return;
    onChange({ sent: { transaction, balance: transaction.balanceAfter } });
  });

  if ('sent' in result) {
    const { amount, counterpartName, venueName } = result.sent.transaction;
    return (
      <Page {...frame} footer={<Button {...done} />}>
        <Card>
          <Outcome
            title={t('points.transfer.sent', {
              count: -amount,
              name: counterpartName ?? t('points.aFriend'),
            })}
            message={t('points.transfer.left', { count: result.sent.balance, venue: venueName })}
          />
        </Card>
      </Page>
    );
  }
  const { gift } = result;
  const words = { count: result.amount, venue: result.venueName };
  return (
    <Page
      {...frame}
      footer={
        <>
          <LinkActions isMain link={gift} message={t('points.gift.invitation', words)} />
          <Button compact variant="plain" {...done} />
        </>
      }
    >
      <Card>
        <AppText variant="title" level={2} className="text-center">
          {t('points.gift.ready')}
        </AppText>
        <AppText tone="muted" className="text-center">
          {t('points.pointsAt', words)}
        </AppText>
        <LinkPicture url={secretUrl('link', gift.code)} />
        <AppText variant="caption" tone="muted" className="text-center">
          {t('points.links.terms', { date: dateText(gift.expiresAt) })}
        </AppText>
      </Card>
      <Notice message={t('points.gift.readyHint')} />
    </Page>
  );
}
