import { spaceCode, type NewTill } from '@breakfast/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkPicture } from '@/components/points/CodePicture';
import { Outcome } from '@/components/points/Outcome';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { tillsRead } from '@/lib/api/tills';
import { secretUrl } from '@/lib/code-links';
import { countdownText } from '@/lib/dates';
import { useRead } from '@/lib/read';
import { useServerNow } from '@/stores/server-clock';

const ASK_AGAIN_MS = 2000;

interface PairingCodeProps {
  venueId: string;
  till: NewTill;
  onClose: () => void;
}

/** A new till's code, until the other device has used it or its time is up. */
export function PairingCode({ venueId, till, onClose }: PairingCodeProps): ReactNode {
  const { t } = useTranslation();
  const left = till.expiresAt - useServerNow(1000);
  const { data, refetch } = useRead(tillsRead(venueId));
  const isPaired = Boolean(data?.tills.find(({ id }) => id === till.id)?.lastUsedAt);
  const isWaiting = !isPaired && left > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isWaiting, refetch]);

  return (
    <Page
      title={till.name}
      onBack={onClose}
      footer={!isWaiting && <Button label={t('common.done')} onPress={onClose} />}
    >
      <Card className="gap-1">
        {isWaiting && (
          <>
            <LinkPicture url={secretUrl('pair', till.pairingCode)} />
            <AppText selectable variant="heading" className="text-center tracking-[1px]">
              {spaceCode(till.pairingCode)}
            </AppText>
            <AppText role="timer" variant="captionStrong" tone="points" className="text-center">
              {t('points.redemption.left', { time: countdownText(left) })}
            </AppText>
          </>
        )}
        {isPaired && (
          <Outcome title={t('points.tills.paired')} message={t('points.tills.pairedHint')} />
        )}
        {!isPaired && !isWaiting && (
          <Outcome
            icon="clock"
            title={t('points.redemption.timeUp')}
            message={t('points.tills.expiredHint')}
          />
        )}
      </Card>
      {isWaiting && <Notice icon="camera" message={t('points.tills.pairHint')} />}
    </Page>
  );
}
