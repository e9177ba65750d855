import { DAY_MS, LIMITS, type NewPointLink } from '@breakfast/contract';
import { awardLinkInputSchema } from '@breakfast/contract/schemas';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkActions } from '@/components/links/LinkActions';
import { LinkPicture } from '@/components/points/CodePicture';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { cancelLink, createLink, openLinksRead } from '@/lib/api/point-links';
import { secretUrl } from '@/lib/code-links';
import { useForm } from '@/lib/form';
import { typedNumber } from '@/lib/numbers';
import { useKeyedSend } from '@/lib/use-keyed-send';
import { useStableCallback } from '@/lib/use-stable-callback';
import { useNextAward } from '@/stores/last-award';
import { AmountChoices } from './AwardChoices';
import type { CodeSheetProps } from './counter';

/** A QR code that holds this visit's points, for someone to take with their phone's own camera. */
export function NewcomerSheet({
  counter,
  onDone,
  onClose,
}: Omit<CodeSheetProps, 'code'>): ReactNode {
  const { t } = useTranslation();
  const [made, setMade] = useState<{ link: NewPointLink; amount: number } | null>(null);
  const [isTyped, setTyped] = useState(false);
  const isClosed = useRef(false);
  const create = useKeyedSend(createLink);
  const form = useForm({
    schema: awardLinkInputSchema,
    initial: { amount: String(useNextAward(counter.amounts).points) },
    toInput: ({ amount }) => ({ kind: 'award', amount: typedNumber(amount) }),
    send: async (input) => {
      // The first code ends before the second exists, so that one visit never has two.
      if (made) await cancelLink(made.link.id);
      setMade(null);
      return create(input);
    },
    refreshes: [openLinksRead.path],
    refusalTexts: {
      code_used: t('points.links.taken'),
      limit_reached: t('points.newcomer.full', { limit: LIMITS.openLinks }),
    },
    onSuccess: (link, { amount }) => {
      // A slow answer holds up no queue: the sheet can be closed, and nobody has seen this code.
      if (isClosed.current) void cancelLink(link.id).catch(() => undefined);
      else setMade({ link, amount });
    },
  });
  const { amount } = form.values;
  const current = made?.amount === typedNumber(amount) ? made : null;
  const url = current && secretUrl('link', current.link.code);

  // A preset needs no second tap, and the first is chosen already.
  const showPreset = useStableCallback((isPreset: boolean) => {
    if (isPreset && !current) form.submit();
  });
  useEffect(() => showPreset(!isTyped), [showPreset, amount, isTyped]);

  function close(): void {
    isClosed.current = true;
    if (made && !form.isPending) onDone({ kind: 'link', ...made });
    else onClose();
  }

  return (
    <Sheet
      title={t('points.newcomer.title')}
      onClose={close}
      footer={
        current ? (
          <Button icon="check" label={t('points.scan.next')} onPress={close} />
        ) : (
          <SubmitButton write={form} label={t('points.newcomer.show')} onPress={form.submit} />
        )
      }
    >
      {(url || (!isTyped && !form.failure)) && <LinkPicture url={url} />}
      {current && (
        <View role="status">
          <AppText variant="heading" className="text-center">
            {t('points.newcomer.scanFor', { count: current.amount })}
          </AppText>
          <AppText variant="caption" tone="muted" className="text-center">
            {t('points.newcomer.hint', { days: LIMITS.linkMs / DAY_MS })}
          </AppText>
        </View>
      )}
      <AmountChoices
        amounts={counter.amounts}
        label={t('points.newcomer.amount')}
        field={form.field('amount')}
        isLocked={form.isPending}
        onTyping={setTyped}
        onSubmit={form.submit}
      />
      {current && (
        <LinkActions
          link={current.link}
          onPaper={{ venueName: counter.venueName, amount: current.amount }}
          message={t('points.newcomer.invitation', {
            count: current.amount,
            venue: counter.venueName,
          })}
        />
      )}
    </Sheet>
  );
}
