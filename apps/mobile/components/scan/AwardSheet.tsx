import { LIMITS, spaceCode, type AwardResult } from '@breakfast/contract';
import { awardInputSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnceButton } from '@/components/points/OnceButton';
import { UnconfirmedCard } from '@/components/points/UnconfirmedCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { customerRead } from '@/lib/api/points';
import { useForm } from '@/lib/form';
import { typedNumber } from '@/lib/numbers';
import { useFreshRead } from '@/lib/read';
import { rememberAward, useNextAward } from '@/stores/last-award';
import { givePoints, TOPICS } from '@/stores/point-writes';
import { useOptionalUser } from '@/stores/session';
import { useUnconfirmed } from '@/stores/unconfirmed';
import { useUndoneAwards } from '@/stores/undone-awards';
import { AmountChoices, ReasonChoices } from './AwardChoices';
import type { CodeSheetProps } from './counter';
import { LookupSheet } from './LookupSheet';
import { useLateRefusal } from './use-late-refusal';

export function AwardSheet({ code, counter, onDone, onClose }: CodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const read = useFreshRead(customerRead(code));
  const customer = read.data;
  const name = customer?.displayName ?? spaceCode(code);
  const isOwnCode = useOptionalUser()?.publicCode === code;
  const [kept] = useUnconfirmed(TOPICS.award(code));
  const isInDoubt = kept !== undefined;
  const next = useNextAward(counter.amounts);

  function finish(award: AwardResult): void {
    const { transaction } = award;
    if (!useUndoneAwards.getState()[transaction.id]) rememberAward(transaction, counter.amounts);
    onDone({ kind: 'award', name, award });
  }

  const form = useForm({
    schema: awardInputSchema,
    initial: { points: String(next.points), reason: next.reason },
    toInput: (values) => ({ ...values, customerCode: code, points: typedNumber(values.points) }),
    send: (input) => givePoints(counter.venueId, input, name),
    onSuccess: finish,
    onError: useLateRefusal(name),
  });

  const frame = { code, read, onClose };
  if (!customer) {
    const card = kept && <UnconfirmedCard kept={kept} onConfirmed={finish} />;
    return <LookupSheet {...frame} unconfirmed={card} />;
  }

  const { points = 0, awardsLeftToday = LIMITS.awardsPerDay } = customer;
  const isBarred = !isInDoubt && !form.isPending && (isOwnCode || awardsLeftToday === 0);
  const amount = awardInputSchema.shape.points.safeParse(typedNumber(form.values.points)).data;
  const body = (
    <>
      <ListRow
        leading={<PhotoTile name={name} size={44} />}
        title={t('points.scan.pointsHere', { count: points })}
        subtitle={`${spaceCode(code)} · ${t('points.scan.awardsLeft', { count: awardsLeftToday })}`}
      />
      {isBarred && (
        <Notice
          kind="error"
          message={t(isOwnCode ? 'points.scan.ownCode' : 'refusals.daily_award_limit')}
        />
      )}
      {!isBarred && !isInDoubt && (
        <>
          <AmountChoices
            amounts={counter.amounts}
            label={t('points.amount')}
            field={form.field('points')}
            isLocked={form.isPending}
            onSubmit={form.submit}
          />
          <ReasonChoices form={form} />
        </>
      )}
    </>
  );
  const footer = isBarred ? undefined : (
    <OnceButton
      topic={TOPICS.award(code)}
      write={form}
      label={amount ? t('points.scan.give', { count: amount }) : t('points.scan.giveSome')}
      onPress={form.submit}
      onConfirmed={finish}
    />
  );
  return <LookupSheet {...frame} found={{ title: name, body, footer }} />;
}
