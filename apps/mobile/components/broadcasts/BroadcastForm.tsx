import { LENGTHS, type Broadcast, type BroadcastInput } from '@breakfast/contract';
import { BROADCAST_KINDS, broadcastInputSchema } from '@breakfast/contract/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnceButton } from '@/components/points/OnceButton';
import { Card } from '@/components/shared/Card';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { TextField } from '@/components/shared/TextField';
import { outboxRead } from '@/lib/api/broadcasts';
import { useForm } from '@/lib/form';
import { useStableCallback } from '@/lib/use-stable-callback';
import { showToast } from '@/stores/toast';
import { sendOnce } from '@/stores/unconfirmed';

const TOPIC = 'broadcast';
const BLANK: BroadcastInput = { kind: 'news', title: '', body: '' };

interface BroadcastFormProps {
  venueId: string;
  /** As far as the screen knows. The server decides. */
  canSend: boolean;
}

export function BroadcastForm({ venueId, canSend }: BroadcastFormProps): ReactNode {
  const { t } = useTranslation();
  const { path } = outboxRead(venueId);
  const form = useForm({
    schema: broadcastInputSchema,
    initial: BLANK,
    send: (body) =>
      sendOnce<Broadcast>({ topic: TOPIC, path, body, summary: body.title, refreshes: [path] }),
    refusalTexts: { venue_not_active: t('community.broadcast.notActive') },
    onSuccess: finish,
  });

  // The tab stays mounted for days. A refusal ends when it is left, or when its reason has gone.
  const isFocused = useIsFocused();
  const clearRefusal = useStableCallback(form.change);
  useEffect(() => {
    if (!isFocused || canSend) clearRefusal({});
  }, [clearRefusal, isFocused, canSend]);

  function finish(sent: Broadcast): void {
    // After a late confirmation, the form may hold the next message already.
    const { title, body } = form.values;
    if (title.trim() === sent.title && body.trim() === sent.body) form.reset();
    showToast({ message: t('community.broadcast.sentTo', { count: sent.recipients }) });
  }

  return (
    <Card className="gap-3">
      <SegmentedControl
        label={t('community.broadcast.kind')}
        options={BROADCAST_KINDS.map((value) => ({ value, label: t(`community.kinds.${value}`) }))}
        value={form.values.kind}
        onChange={(kind) => form.change({ kind })}
      />
      <TextField
        {...form.field('title')}
        label={t('community.broadcast.titleLabel')}
        maxCharacters={LENGTHS.broadcastTitle.max}
        returnKeyType="next"
        onSubmitEditing={() => form.focus('body')}
      />
      <TextField
        {...form.field('body')}
        multiline
        label={t('community.broadcast.bodyLabel')}
        maxCharacters={LENGTHS.broadcastBody.max}
      />
      <OnceButton
        key={String(isFocused)}
        topic={TOPIC}
        write={form}
        icon="send"
        label={t('community.broadcast.send')}
        onPress={form.submit}
        onConfirmed={finish}
      />
    </Card>
  );
}
