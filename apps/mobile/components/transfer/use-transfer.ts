import { spaceCode, type Balance, type Movement, type NewPointLink } from '@breakfast/contract';
import { giftLinkInputSchema, transferInputSchema } from '@breakfast/contract/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePromisedPoints } from '@/components/links/GiftWarning';
import { createLink, openLinksRead } from '@/lib/api/point-links';
import { codeIn } from '@/lib/code-links';
import { useForm, type Form } from '@/lib/form';
import { typedNumber } from '@/lib/numbers';
import { useKeyedSend } from '@/lib/use-keyed-send';
import { keepGiftCode } from '@/stores/gift-codes';
import { transferPoints } from '@/stores/point-writes';
import { useFriend, type Friend } from './use-friend';

export type Delivery = 'code' | 'link';

/** From a friend's link, the Wallet, or a transfer that was refused on a later try. */
export interface TransferStart {
  toCode?: string;
  venueId?: string;
  amount?: number;
  note?: string | null;
}

export type TransferResult =
  { sent: Movement } | { gift: NewPointLink; amount: number; venueName: string };

/** What the person is asked to confirm. A wallet that changes meanwhile does not alter it. */
interface Review {
  balance: Balance;
  name: string;
  amount: number;
}

export interface Transfer {
  form: Form<{ toCode: string; amount: string; note: string }>;
  delivery: Delivery;
  setDelivery: (delivery: Delivery) => void;
  /** None once the chosen venue's points are spent or paused: another is never put in its place. */
  balance: Balance | undefined;
  /** The most that can be sent this way. */
  available: number;
  chooseVenue: (venueId: string) => void;
  friend: Friend;
  setCode: (text: string) => void;
  amount: number | null;
  codeError: string | undefined;
  amountError: string | undefined;
  review: Review | null;
  /** Opens the confirmation or makes the link, or shows what stands in the way. */
  proceed: () => void;
  closeReview: () => void;
}

export function useTransfer(
  { balances, isLoading }: { balances: Balance[]; isLoading: boolean },
  start: TransferStart,
  onDone: (result: TransferResult) => void,
): Transfer {
  const { t } = useTranslation();
  const [chosenId, chooseVenue] = useState(start.venueId);
  const venueId = chosenId ?? balances[0]?.venueId;
  const [delivery, setDelivery] = useState<Delivery>('code');
  const [review, setReview] = useState<Review | null>(null);
  const [hasTried, setTried] = useState(false);
  const balance = review?.balance ?? balances.find((each) => each.venueId === venueId);
  const isLink = delivery === 'link';
  const createGift = useKeyedSend(createLink);

  const form = useForm({
    schema: isLink ? giftLinkInputSchema : transferInputSchema,
    initial: {
      toCode: spaceCode(codeIn(start.toCode ?? '')),
      amount: String(start.amount ?? ''),
      note: start.note ?? '',
    },
    toInput: (values) => ({ ...values, kind: 'gift', venueId, amount: typedNumber(values.amount) }),
    send: async (input): Promise<TransferResult> => {
      if ('toCode' in input) {
        return { sent: await transferPoints(input, review?.name ?? input.toCode) };
      }
      const gift = await createGift(input);
      keepGiftCode(gift);
      return { gift, amount: input.amount, venueName: balance?.venueName ?? '' };
    },
    refreshes: [openLinksRead.path],
    refusalFields: { unknown_code: 'toCode', self_transfer: 'toCode', not_enough_points: 'amount' },
    refusalTexts: { limit_reached: t('points.gift.full') },
    onSuccess: onDone,
    onError: () => setReview(null),
  });

  // Only a saved wallet, with nothing typed yet, may still give way to the server's.
  if (!chosenId && venueId && (!isLoading || form.isDirty)) chooseVenue(venueId);

  const friend = useFriend(form.values.toCode);
  const promised = usePromisedPoints(venueId);
  const points = balance?.points ?? 0;
  const available = Math.max(0, points - (isLink ? promised : 0));
  const amount = transferInputSchema.shape.amount.safeParse(typedNumber(form.values.amount)).data;
  const shownProblem = hasTried || !friend.isIncomplete ? friend.problem : null;

  function shortfall(): string | undefined {
    if (!balance || !amount || amount <= available || form.isPending || form.failure)
      return undefined;
    return amount > points
      ? t('refusals.not_enough_points')
      : t('points.gift.promised', { count: promised });
  }

  function proceed(): void {
    setTried(true);
    if (!isLink) friend.retry();
    if (!form.validate() || !balance || !amount) return;
    if (!isLink && !friend.name) form.focus('toCode');
    else if (amount > points) form.focus('amount');
    // The server judges a link against the open gifts, of which its own lost first try may be one.
    else if (isLink) form.submit();
    else setReview({ balance, name: friend.name ?? '', amount });
  }

  // A refusal of the amount concerned the other balance, or the other way to send it.
  const clearRefusal = (): void => form.change({ amount: form.values.amount });
  return {
    form,
    delivery,
    setDelivery: (next) => {
      setDelivery(next);
      setTried(false);
      form.change({ toCode: form.values.toCode });
      clearRefusal();
    },
    balance,
    available,
    chooseVenue: (id) => {
      chooseVenue(id);
      clearRefusal();
    },
    friend,
    setCode: (toCode) => {
      setTried(false);
      form.change({ toCode });
    },
    amount: amount ?? null,
    codeError: form.errors.toCode ?? shownProblem ?? undefined,
    amountError: shortfall() ?? form.errors.amount,
    review,
    proceed,
    closeReview: () => setReview(null),
  };
}
