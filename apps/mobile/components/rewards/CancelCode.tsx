import type { Redemption, RedemptionWithHolder } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { request } from '@/lib/api/client';
import { cancelRedemption, redemptionRead } from '@/lib/api/rewards';
import { putAnswer } from '@/lib/read';
import { useWrite } from '@/lib/write';
import { walletPaths } from '@/stores/point-writes';

export function CancelCode({ redemption }: { redemption: Redemption }): ReactNode {
  const { t } = useTranslation();
  const { code, cost, venueId } = redemption;
  const [isAsking, setAsking] = useState(false);
  const cancel = useWrite<string, { redemption: Redemption }>({
    send: cancelRedemption,
    afterLostAnswer: {
      code_expired: () => request<RedemptionWithHolder>('GET', redemptionRead(code).path),
    },
    refreshes: walletPaths(venueId),
    onSuccess: (answer) => putAnswer(redemptionRead(code), { ...answer, customerName: null }),
  });
  return (
    <>
      <Button
        variant="plain"
        label={t('points.redemption.cancel')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('points.redemption.cancelQuestion')}
        message={t('points.redemption.cancelHint', { count: cost })}
        confirmLabel={t('points.redemption.cancelConfirm')}
        cancelLabel={t('points.redemption.keep')}
        write={cancel}
        onConfirm={() => cancel.run(code)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
