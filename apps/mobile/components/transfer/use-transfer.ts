import { spaceCode, type Balance, type Movement } from '@breakfast/contract';
import { transferInputSchema } from '@breakfast/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, type Form } from '@/lib/form';
import { typedNumber } from '@/lib/numbers';
import { codeIn } from '@/lib/treat-link';
import { transferPoints } from '@/stores/point-writes';
import { useFriend, type Friend } from './use-friend';

export interface TransferStart {
  /** From a friend's link. */
  to?: string;
  venueId?: string;
}

/** What the person is asked to confirm. A wallet that changes meanwhile does not alter it. */
interface Review {
  balance: Balance;
  name: string;
  amount: number;
}

export interface Transfer {
  form: Form<{ toCode: string; amount: string; note: string }>;
  balance: Balance | undefined;
  chooseVenue: (venueId: string) => void;
  friend: Friend;
  setCode: (text: string) => void;
  amount: number | null;
  codeError: string | undefined;
  amountError: string | undefined;
  review: Review | null;
  /** Opens the confirmation, or shows what stands in its way. */
  startReview: () => void;
  closeReview: () => void;
}

export function useTransfer(
  balances: Balance[],
  start: TransferStart,
  onSent: (sent: Movement) => void,
): Transfer {
  const { t } = useTranslation();
  const [venueId, chooseVenue] = useState(start.venueId);
  const [review, setReview] = useState<Review | null>(null);
  const [hasTried, setTried] = useState(false);
  const balance =
    review?.balance ?? balances.find((each) => each.venueId === venueId) ?? balances[0];

  const form = useForm({
    schema: transferInputSchema,
    initial: { toCode: spaceCode(codeIn(start.to ?? '')), amount: '', note: '' },
    toInput: (values) => ({
      ...values,
      venueId: balance?.venueId,
      amount: typedNumber(values.amount),
    }),
    send: (input) => transferPoints(input, review?.name ?? input.toCode),
    refusalFields: { unknown_code: 'toCode', self_transfer: 'toCode', not_enough_points: 'amount' },
    onSuccess: onSent,
    onError: () => setReview(null),
  });

  const friend = useFriend(form.values.toCode);
  const amount = transferInputSchema.shape.amount.safeParse(typedNumber(form.values.amount)).data;
  const isTooMuch = amount !== undefined && amount > (balance?.points ?? 0);
  const shownProblem = hasTried || !friend.isIncomplete ? friend.problem : null;

  function startReview(): void {
    setTried(true);
    friend.retry();
    if (!form.validate() || !balance || !amount) return;
    if (!friend.name) form.focus('toCode');
    else if (isTooMuch) form.focus('amount');
    else setReview({ balance, name: friend.name, amount });
  }

  return {
    form,
    balance,
    chooseVenue: (id) => {
      chooseVenue(id);
      // A refusal of the amount concerned the other balance.
      form.change({ amount: form.values.amount });
    },
    friend,
    setCode: (toCode) => {
      setTried(false);
      form.change({ toCode });
    },
    amount: amount ?? null,
    codeError: form.errors.toCode ?? shownProblem ?? undefined,
    amountError: form.errors.amount ?? (isTooMuch ? t('refusals.not_enough_points') : undefined),
    review,
    startReview,
    closeReview: () => {
      if (!form.isPending) setReview(null);
    },
  };
}
