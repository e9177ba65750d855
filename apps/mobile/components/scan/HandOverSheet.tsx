import type { Redemption, RedemptionWithHolder } from '@breakfast/contract';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnceButton } from '@/components/points/OnceButton';
import { endingOf } from '@/components/rewards/ending';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Notice } from '@/components/shared/Notice';
import { redemptionRead } from '@/lib/api/rewards';
import { dateText } from '@/lib/dates';
import { useRead } from '@/lib/read';
import { useWrite } from '@/lib/write';
import { confirmRedemption, TOPICS } from '@/stores/point-writes';
import { useUnconfirmed } from '@/stores/unconfirmed';
import { freshData, LookupSheet } from './LookupSheet';
import type { TillSheetProps } from './served';
import { useLateRefusal } from './use-late-refusal';

function Rejection({ redemption }: { redemption: Redemption }): ReactNode {
  const { t } = useTranslation();
  if (redemption.status === 'open') {
    return <Notice kind="error" message={t('points.scan.otherVenue')} />;
  }
  const { ending, at } = endingOf(redemption);
  const when = { date: dateText(at), time: format(at, 'HH:mm') };
  return <Notice kind="error" message={t(`points.scan.ended.${ending}`, when)} />;
}

/** A reward's code: what to hand over and to whom. Only Confirm spends it. */
export function HandOverSheet({ code, venueId, onServed, onClose }: TillSheetProps): ReactNode {
  const { t } = useTranslation();
  const read = useRead(redemptionRead(code));
  const answer = freshData(read);
  const name = answer?.customerName ?? t('points.activity.formerCustomer');
  const isInDoubt = useUnconfirmed(TOPICS.confirm(code)).length > 0;
  const finish = (reward: RedemptionWithHolder): void => onServed({ name, reward });
  const confirm = useWrite({
    send: (redemption: Redemption) => confirmRedemption(redemption, name),
    onSuccess: finish,
    onError: useLateRefusal(name),
  });

  const frame = { code, read, onClose };
  if (!answer) return <LookupSheet {...frame} />;

  const { redemption } = answer;
  // An owner can also read a code that they hold as a customer somewhere else.
  const isDue = redemption.status === 'open' && redemption.venueId === venueId;
  const canConfirm = isDue || isInDoubt || confirm.isPending;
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
      {!canConfirm && <Rejection redemption={redemption} />}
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
