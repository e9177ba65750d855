import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScanCounter } from '@/components/scan/ScanCounter';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import { ownTillRead } from '@/lib/api/tills';
import { useRead } from '@/lib/read';
import { presetAmounts } from '@/stores/last-award';
import { openScreen } from '@/stores/navigation';
import { useSession } from '@/stores/session';

/** The start of a paired device, which has Scan and its own awards, and nothing else of the owner's. */
export function TillPage(): ReactNode {
  const { t } = useTranslation();
  const venueId = useSession(({ till }) => till?.venueId) ?? '';
  const till = useRead(ownTillRead).data;
  return (
    <Page
      title={till?.venueName ?? t('points.scan.title')}
      titleLines={1}
      leading="none"
      scroll={false}
      underTitle={
        <AppText variant="caption" tone="muted" numberOfLines={1} className="-mt-5 pb-3 pl-4 pr-16">
          {till ? t('points.till.named', { name: till.name }) : ' '}
        </AppText>
      }
      actions={
        <IconButton
          icon="list"
          label={t('points.till.awards')}
          onPress={() => openScreen('/till-awards')}
        />
      }
    >
      <ScanCounter
        counter={{
          venueId,
          venueName: till?.venueName ?? t('common.appName'),
          amounts: presetAmounts(till?.awardPresets),
          closedReason: till?.paused ? t('points.till.paused') : null,
        }}
      />
    </Page>
  );
}
