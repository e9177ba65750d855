import type { Claim } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';

/** Tells a second claimant that the bar is registered, and lets them object. */
export function TakenNotice({ bar }: { bar: Pick<Claim, 'name' | 'osmId'> }): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setReporting] = useState(false);
  return (
    <View className="gap-2">
      <Notice
        kind="warning"
        title={t('registration.claim.taken.title', { name: bar.name })}
        message={t('registration.claim.taken.message')}
      />
      <Button
        compact
        variant="tonal"
        icon="flag"
        label={t('registration.claim.taken.report')}
        onPress={() => setReporting(true)}
      />
      {isReporting && (
        <ReportSheet kind="venue" id={bar.osmId} onClose={() => setReporting(false)} />
      )}
    </View>
  );
}
