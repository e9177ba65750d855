import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityButton } from '@/components/activity/ActivityButton';
import { ScanCounter } from '@/components/scan/ScanCounter';
import { Page } from '@/components/shared/Page';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { presetAmounts } from '@/stores/last-award';
import { useUser } from '@/stores/session';

export function ScanPage(): ReactNode {
  const { t } = useTranslation();
  const venueId = useUser().venueId ?? '';
  const venue = useRead(venueRead(venueId)).data;
  const status = venue?.status ?? 'approved';
  return (
    <Page title={t('points.scan.title')} scroll={false} actions={<ActivityButton />}>
      <ScanCounter
        counter={{
          venueId,
          venueName: venue?.name ?? t('common.appName'),
          amounts: presetAmounts(venue?.awardPresets),
          closedReason: status === 'approved' ? null : t(`points.scan.${status}`),
        }}
      />
    </Page>
  );
}
