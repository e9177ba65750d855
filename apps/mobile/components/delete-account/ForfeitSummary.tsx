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
  if (!venue.wasApproved) {
    const title = t('account.deletion.venueErased', { venue: venue.name });
    return <Notice kind="warning" title={title} message={t('account.deletion.venueErasedHint')} />;
  }
  const points = t('common.points', { count: venue.points });
  const customers = t('account.deletion.customers', { count: venue.customers, points });
  return (
    <Notice
      kind="warning"
      title={t('account.deletion.venue', { venue: venue.name })}
      message={t('account.deletion.venueHint') + (venue.customers > 0 ? ` ${customers}` : '')}
    />
  );
}

/** What deleting the account would cost. */
export function ForfeitSummary({ forfeit }: { forfeit: Forfeit }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText tone="soft">{t('account.deletion.intro')}</AppText>
      <SuspensionNotice venue={forfeit.ownVenue} />
      {forfeit.balances.length === 0 ? (
        <Notice message={t('account.deletion.noPoints')} />
      ) : (
        <>
          <SectionHeading icon="credit-card" title={t('account.deletion.points')} />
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
            message={t('account.deletion.pointsHint')}
            action={{
              label: t('account.deletion.openWallet'),
              onPress: () => returnTo('/wallet'),
            }}
          />
        </>
      )}
    </>
  );
}
