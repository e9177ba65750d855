import { LIMITS, type Redemption } from '@breakfast/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodePicture } from '@/components/points/CodePicture';
import { Outcome } from '@/components/points/Outcome';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { countdownText, momentText } from '@/lib/dates';
import { feelSuccess } from '@/lib/haptics';
import { useServerNow } from '@/stores/server-clock';
import { closedStatusOf } from './closed-status';
import { useTimeLeft } from './use-time-left';

function LiveCode({ redemption }: { redemption: Redemption }): ReactNode {
  const { t } = useTranslation();
  const left = useTimeLeft(redemption);
  if (left === 0) {
    return (
      <Outcome
        icon="clock"
        title={t('points.redemption.timeUp')}
        message={t('points.redemption.timeUpHint')}
      />
    );
  }
  if (redemption.paused) {
    return (
      <Outcome
        icon="pause"
        title={t('points.wallet.paused')}
        message={t('points.redemption.pausedHint')}
      />
    );
  }
  return (
    <View className="gap-3">
      <CodePicture code={redemption.code} />
      <ProgressBar share={left / LIMITS.redemptionMs} label={t('points.redemption.timeLeft')} />
      <View>
        <AppText
          role="timer"
          variant="strong"
          tone="points"
          className="text-center"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {t('points.redemption.left', { time: countdownText(left) })}
        </AppText>
        <AppText variant="caption" tone="muted" className="text-center">
          {t('points.redemption.hint')}
        </AppText>
      </View>
    </View>
  );
}

function ClosedCode({ redemption }: { redemption: Redemption }): ReactNode {
  const { t } = useTranslation();
  const { status, at } = closedStatusOf(redemption);
  const when = momentText(at, useServerNow());
  return (
    <Outcome
      icon={status === 'used' ? undefined : 'rotate-ccw'}
      title={t(`points.redemption.${status}`)}
      message={
        status === 'used'
          ? t('points.redemption.enjoy', { when })
          : t('points.redemption.refunded', { count: redemption.cost })
      }
    />
  );
}

/** A reward's code with its countdown, and then how it ended. */
export function RewardTicket({ redemption }: { redemption: Redemption }): ReactNode {
  const { status } = redemption;
  const [wasOpen] = useState(status === 'open');
  useEffect(() => {
    if (wasOpen && status === 'used') feelSuccess();
  }, [wasOpen, status]);

  return (
    <Card>
      <View className="border-b border-dashed border-outline-soft pb-3">
        <AppText variant="title" level={2} className="text-center">
          {redemption.title}
        </AppText>
        <AppText tone="muted" className="text-center">
          {redemption.venueName}
        </AppText>
      </View>
      {status === 'open' ? (
        <LiveCode redemption={redemption} />
      ) : (
        <ClosedCode redemption={redemption} />
      )}
    </Card>
  );
}
