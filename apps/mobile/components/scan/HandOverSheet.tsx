import type { Confirmation, Redemption, RedemptionWithHolder } from '@breakfast/contract';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnceButton } from '@/components/points/OnceButton';
import { UnconfirmedCard } from '@/components/points/UnconfirmedCard';
import { closedStatusOf } from '@/components/rewards/closed-status';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Notice } from '@/components/shared/Notice';
import { redemptionRead } from '@/lib/api/rewards';
import { dateText } from '@/lib/dates';
import { useFreshRead } from '@/lib/read';
import { useWrite } from '@/lib/write';
import { confirmRedemption, TOPICS } from '@/stores/point-writes';
import { useUnconfirmed } from '@/stores/unconfirmed';
import type { CodeSheetProps } from './counter';
import { LookupSheet } from './LookupSheet';
import { useLateRefusal } from './use-late-refusal';

function Rejection({
  redemption,
  venueId,
}: {
  redemption: Redemption;
  venueId: string;
}): ReactNode {
  const { t } = useTranslation();
  if (redemption.status === 'open') {
    const isHere = redemption.venueId === venueId;
    return (
      <Notice kind="error" message={t(`points.scan.${isHere ? 'suspended' : 'otherVenue'}`)} />
    );
  }
  const { status, at } = closedStatusOf(redemption);
  const when = { date: dateText(at), time: format(at, 'HH:mm') };
  return <Notice kind="error" message={t(`points.scan.ended.${status}`, when)} />;
}

/** A reward's code: what to hand over and to whom. Only Confirm spends it. */
export function HandOverSheet({ code, counter, onDone, onClose }: CodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const read = useFreshRead(redemptionRead(code));
  const answer = read.data;
  const nameOf = (holder?: RedemptionWithHolder): string =>
    holder?.customerName ?? t('points.activity.formerCustomer');
  const name = nameOf(answer);
  const [kept] = useUnconfirmed(TOPICS.confirm(code));
  const finish = (confirmation: Confirmation): void =>
    onDone({ kind: 'reward', name: nameOf(confirmation), confirmation });
  const confirm = useWrite({
    send: (redemption: Redemption) => confirmRedemption(redemption, name),
    onSuccess: finish,
    onError: useLateRefusal(name),
  });

  const frame = { code, read, onClose };
  if (!answer) {
    const card = kept && <UnconfirmedCard kept={kept} onConfirmed={finish} />;
    return <LookupSheet {...frame} unconfirmed={card} />;
  }

  const { redemption } = answer;
  // An owner can also read a code that they hold as a customer somewhere else.
  const isDue =
    redemption.status === 'open' && redemption.venueId === counter.venueId && !redemption.paused;
  const canConfirm = isDue || kept !== undefined || confirm.isPending;
  const body = (
    <>
      <View
        className={`items-center gap-1 rounded-lg p-5 ${canConfirm ? 'bg-points-tint' : 'bg-surface'}`}
      >
        <Icon
          name={canConfirm ? 'gift' : 'slash'}
          size={32}
          tone={canConfirm ? 'points' : 'muted'}
        />
        <AppText variant="title" className="mt-1 max-w-full text-center">
          {redemption.title}
        </AppText>
        <AppText tone="soft" className="max-w-full text-center">
          {t('points.scan.holder', { name, count: redemption.cost })}
        </AppText>
      </View>
      {!canConfirm && <Rejection redemption={redemption} venueId={counter.venueId} />}
    </>
  );
  const footer = canConfirm ? (
    <OnceButton
      topic={TOPICS.confirm(code)}
      write={confirm}
      icon="check"
      label={t('points.scan.confirm')}
      onPress={() => confirm.run(redemption)}
      onConfirmed={finish}
    />
  ) : undefined;
  const title = t(canConfirm ? 'points.scan.handOver' : 'points.scan.notValid');
  return <LookupSheet {...frame} found={{ title, body, footer }} />;
}
