import type { Forfeit } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { PointsPill } from '@/components/shared/PointsPill';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { returnTo } from '@/stores/navigation';

export function SuspensionNotice({ venue }: { venue: Forfeit['ownVenue'] }): ReactNode {
  const { t } = useTranslation();
  if (!venue) return null;
  const points = t('common.points', { count: venue.points });
  const customers = t('community.leaving.customers', { count: venue.customers, points });
  return (
    <Notice
      kind="warning"
      title={t('community.leaving.venue', { venue: venue.name })}
      message={t('community.leaving.venueHint') + (venue.customers > 0 ? ` ${customers}` : '')}
    />
  );
}

/** What deleting the account would cost. */
export function ForfeitSummary({ forfeit }: { forfeit: Forfeit }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText tone="soft">{t('community.leaving.intro')}</AppText>
      <SuspensionNotice venue={forfeit.ownVenue} />
      {forfeit.balances.length === 0 ? (
        <Notice message={t('community.leaving.noPoints')} />
      ) : (
        <>
          <SectionHeading icon="credit-card" title={t('community.leaving.points')} />
          <Card padding="rows">
            {forfeit.balances.map(({ venueId, venueName, points }) => (
              <ListRow
                key={venueId}
                leading={<PhotoTile name={venueName} size={40} />}
                title={venueName}
                trailing={<PointsPill points={points} />}
              />
            ))}
          </Card>
          <Notice
            icon="send"
            message={t('community.leaving.pointsHint')}
            action={{
              label: t('community.leaving.openWallet'),
              onPress: () => returnTo('/wallet'),
            }}
          />
        </>
      )}
    </>
  );
}
