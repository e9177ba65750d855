import { LIMITS, spaceCode, type AwardResult } from '@breakfast/contract';
import { awardInputSchema } from '@breakfast/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnceButton } from '@/components/points/OnceButton';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { customerRead } from '@/lib/api/points';
import { useForm } from '@/lib/form';
import { typedNumber } from '@/lib/numbers';
import { useRead } from '@/lib/read';
import { useLastAward } from '@/stores/last-award';
import { givePoints, TOPICS } from '@/stores/point-writes';
import { useUser } from '@/stores/session';
import { useUnconfirmed } from '@/stores/unconfirmed';
import { AmountChoices, ReasonChoices } from './AwardChoices';
import { freshData, LookupSheet } from './LookupSheet';
import type { TillSheetProps } from './served';
import { useLateRefusal } from './use-late-refusal';

export function AwardSheet({ code, venueId, onServed, onClose }: TillSheetProps): ReactNode {
  const { t } = useTranslation();
  const read = useRead(customerRead(code));
  const customer = freshData(read);
  const name = customer?.displayName ?? spaceCode(code);
  const isOwnCode = useUser().publicCode === code;
  const isInDoubt = useUnconfirmed(TOPICS.award(code)).length > 0;
  const last = useLastAward();

  function finish(award: AwardResult): void {
    const { amount, note } = award.transaction;
    useLastAward.setState({ points: amount, reason: note ?? '' });
    onServed({ name, award });
  }

  const form = useForm({
    schema: awardInputSchema,
    initial: { points: String(last.points), reason: last.reason },
    toInput: (values) => ({ ...values, customerCode: code, points: typedNumber(values.points) }),
    send: (input) => givePoints(venueId, input, name),
    onSuccess: finish,
    onError: useLateRefusal(name),
  });

  const frame = { code, read, onClose };
  if (!customer) return <LookupSheet {...frame} />;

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
          <AmountChoices form={form} />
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
