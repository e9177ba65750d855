import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { useUser } from '@/stores/session';
import { BalanceHere } from './BalanceHere';
import { CallCard } from './CallCard';
import { ListingNote } from './ListingNote';
import { ProductShelf } from './ProductShelf';
import { TagSections } from './TagSections';
import { VenueIntro } from './VenueIntro';
import { WeekHours } from './WeekHours';

function OwnerNotice({ status }: Pick<Venue, 'status'>): ReactNode {
  const { t } = useTranslation();
  if (status === 'approved') return <Notice icon="eye" message={t('venue.yours')} />;
  return (
    <Notice
      kind="warning"
      icon="eye-off"
      title={t(`venue.${status}.title`)}
      message={t(`venue.${status}.message`)}
    />
  );
}

export function VenueProfile({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const isOwn = useUser().venueId === venue.id;
  const { phone } = venue;
  // A regular looks for the points first, and a stranger for the diets.
  const isRegular = venue.myPoints > 0;
  const balance = venue.registered && <BalanceHere venue={venue} />;
  return (
    <>
      {isOwn && <OwnerNotice status={venue.status} />}
      <VenueIntro venue={venue} />
      {isRegular && balance}
      <TagSections venue={venue} />
      {!isRegular && balance}
      {venue.description !== '' && (
        <Card className="gap-2">
          <SectionHeading icon="info" title={t('venue.about')} />
          <AppText tone="soft">{venue.description}</AppText>
        </Card>
      )}
      <ProductShelf products={venue.products} />
      <WeekHours hours={venue.hours} timeZone={venue.timeZone} />
      {phone && <CallCard phone={phone} />}
      {!venue.registered && <ListingNote listingId={venue.id} />}
    </>
  );
}
