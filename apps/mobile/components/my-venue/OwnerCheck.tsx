import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClaimedBar } from '@/components/claims/ClaimedBar';
import { TakenNotice } from '@/components/claims/TakenNotice';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { openScreen } from '@/stores/navigation';

/** What the operator goes by: the code that a call to the bar asks for, and the claimed listing. */
export function OwnerCheck({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const { checkCode, claim = null } = venue;
  return (
    <>
      {checkCode && (
        <Card className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AppText variant="label">{t('registration.check.title')}</AppText>
            <AppText selectable variant="title" tone="action" className="tracking-[2px]">
              {`${checkCode.slice(0, 3)} ${checkCode.slice(3)}`}
            </AppText>
          </View>
          <AppText variant="caption" tone="muted">
            {t('registration.check.message')}
          </AppText>
        </Card>
      )}
      {venue.status === 'pending' && venue.osmId && (
        <Card className="gap-2">
          <ClaimedBar claim={claim} />
          {claim?.taken && <TakenNotice bar={claim} />}
          <Button
            compact
            variant="plain"
            className="-mb-2 ml-4 self-start"
            label={t('registration.check.changeClaim')}
            onPress={() => openScreen('/edit-venue')}
          />
        </Card>
      )}
    </>
  );
}
