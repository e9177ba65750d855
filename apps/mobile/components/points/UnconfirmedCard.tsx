import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Icon } from '@/components/shared/Icon';
import { SubmitButton } from '@/components/shared/SubmitButton';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { isRefusal } from '@/lib/api/api-error';
import { failureText } from '@/lib/i18n/failure-text';
import { useWrite } from '@/lib/write';
import { forgetWrite, type KeptWrite } from '@/stores/kept-writes';
import { retryWrite } from '@/stores/point-writes';
import { showToast } from '@/stores/toast';
import { useUnconfirmed } from '@/stores/unconfirmed';

interface UnconfirmedCardProps<Answer> {
  kept: KeptWrite;
  /** Without these two, a toast tells the outcome. */
  onConfirmed?: (answer: Answer) => void;
  onRefused?: (reason: string) => void;
}

/** A write that got no answer, with the way to send it again under the same key. */
export function UnconfirmedCard<Answer>({
  kept,
  onConfirmed,
  onRefused,
}: UnconfirmedCardProps<Answer>): ReactNode {
  const { t } = useTranslation();
  const { summary } = kept;
  const [isAsking, setAsking] = useState(false);
  useAnnouncement(t('points.unconfirmed.title'));
  const retry = useWrite({
    send: () => retryWrite<Answer>(kept),
    onSuccess: ({ answer, since }) => {
      if (onConfirmed) return onConfirmed(answer);
      const message = t(`points.unconfirmed.${since ?? 'confirmed'}`, { summary });
      showToast({ message, icon: since && 'rotate-ccw' });
    },
    onError: (error) => {
      if (!isRefusal(error)) return;
      const reason = failureText(error);
      if (onRefused) onRefused(reason);
      else showToast({ message: t('points.refused', { summary, reason }), icon: 'alert-circle' });
    },
  });

  return (
    <View className="gap-2 rounded-lg border border-points-bright bg-points-tint p-3">
      <View role="alert" className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Icon name="alert-triangle" size={16} tone="points" />
          <AppText variant="heading" tone="points" className="flex-1">
            {t('points.unconfirmed.title')}
          </AppText>
        </View>
        <AppText variant="label">{summary}</AppText>
        <AppText variant="caption" tone="soft">
          {t('points.unconfirmed.message')}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-end gap-2">
        <SubmitButton
          compact
          className="shrink grow basis-40"
          write={retry}
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={() => retry.run()}
        />
        <Button
          compact
          variant="plain"
          label={t('points.unconfirmed.dismiss')}
          onPress={() => setAsking(true)}
        />
      </View>
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t('points.unconfirmed.dismissTitle')}
        message={t('points.unconfirmed.dismissMessage')}
        confirmLabel={t('points.unconfirmed.dismissConfirm')}
        onConfirm={() => void forgetWrite(kept)}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}

export function UnconfirmedList({ topics }: { topics: string[] }): ReactNode {
  return useUnconfirmed(...topics).map((kept) => <UnconfirmedCard key={kept.key} kept={kept} />);
}
