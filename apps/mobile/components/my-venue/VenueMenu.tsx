import { LIMITS, type Venue } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { numberText } from '@/lib/numbers';
import { openScreen } from '@/stores/navigation';
import { EarningSheet } from './EarningSheet';

export function VenueMenu({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const isLive = venue.status === 'approved';
  const [isEditingEarning, setEditingEarning] = useState(false);
  return (
    <>
      <SectionHeading icon="home" title={t('registration.home.page')} />
      <Card padding="rows">
        <ListRow
          icon="edit-2"
          title={t('registration.edit.title')}
          subtitle={t('registration.home.editHint')}
          onPress={() => openScreen('/edit-venue')}
        />
        <ListRow
          icon="image"
          title={t('registration.photos.title')}
          subtitle={t('registration.countOf', {
            number: venue.photos.length,
            limit: LIMITS.photosPerVenue,
          })}
          onPress={() => openScreen('/photos')}
        />
        <ListRow
          icon="coffee"
          title={t('registration.products.title')}
          subtitle={t('registration.products.count', { count: venue.products.length })}
          onPress={() => openScreen('/products')}
        />
        <ListRow
          icon="calendar"
          title={t('registration.specialDays.title')}
          subtitle={t('registration.home.specialDaysHint')}
          onPress={() => openScreen('/special-days')}
        />
      </Card>
      <SectionHeading icon="award" title={t('registration.home.counter')} />
      <Card padding="rows">
        <ListRow
          icon="award"
          title={t('registration.earning.title')}
          subtitle={venue.earning || t('registration.home.earningHint')}
          onPress={() => setEditingEarning(true)}
        />
        <ListRow
          icon="printer"
          title={t('registration.poster.title')}
          subtitle={t('registration.home.posterHint')}
          onPress={() => openScreen('/poster')}
        />
        <ListRow
          icon="tablet"
          title={t('points.tills.title')}
          subtitle={t('points.tills.menuHint')}
          onPress={() => openScreen('/tills')}
        />
      </Card>
      {isEditingEarning && <EarningSheet venue={venue} onClose={() => setEditingEarning(false)} />}
      <SectionHeading icon="users" title={t('registration.home.business')} />
      <Card padding="rows">
        <ListRow
          icon="bar-chart-2"
          title={t('points.figures.title')}
          subtitle={t('points.figures.menuHint')}
          onPress={() => openScreen('/figures')}
        />
        <ListRow
          icon="list"
          title={t('registration.home.activity')}
          subtitle={t('registration.home.activityHint')}
          onPress={() => openScreen('/activity')}
        />
        <ListRow
          icon="star"
          title={t('registration.home.reviews')}
          subtitle={
            venue.rating === null
              ? t('registration.home.noReviews')
              : `${numberText(venue.rating, 1)} (${venue.ratingCount})`
          }
          onPress={() => openScreen('/venue-reviews')}
        />
        <ListRow
          icon="tag"
          title={t('registration.home.offers')}
          subtitle={t(isLive ? 'registration.home.offersHint' : 'registration.home.onceLive')}
          onPress={isLive ? () => openScreen('/partner-offers') : undefined}
        />
      </Card>
    </>
  );
}
