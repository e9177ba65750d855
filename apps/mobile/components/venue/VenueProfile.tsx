import type { Venue, VenueSummary } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/shared/Card';
import { LongText } from '@/components/shared/LongText';
import { Notice } from '@/components/shared/Notice';
import { SectionHeading } from '@/components/shared/SectionHeading';
import type { Search } from '@/lib/discover/link';
import { useOptionalUser } from '@/stores/session';
import { BalanceHere } from './BalanceHere';
import { ListingNote } from './ListingNote';
import { FittingProducts, OtherProducts } from './ProductShelf';
import { ReportButton } from './ReportButton';
import { DeclaredTags, ListingTags } from './TagSections';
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

interface VenueProfileProps {
  summary: VenueSummary;
  /** Missing while only a list's row is known. */
  venue: Venue | undefined;
  search: Search;
}

export function VenueProfile(props: VenueProfileProps): ReactNode {
  const { t } = useTranslation();
  const { summary, venue, search } = props;
  const isOwn = useOptionalUser()?.venueId === summary.id;
  if (!summary.registered) {
    return (
      <>
        <VenueIntro {...props} isOwn={isOwn}>
          <ListingTags venue={summary} />
        </VenueIntro>
        <WeekHours venue={summary} />
        <ListingNote listing={summary} />
      </>
    );
  }
  // A regular looks for the points first, and a stranger for what to eat.
  const isRegular = Boolean(venue?.myPoints);
  const balance = venue && <BalanceHere venue={venue} />;
  const menu = { products: venue?.products ?? [], filters: search.filters };
  return (
    <>
      {isOwn && venue && <OwnerNotice status={venue.status} />}
      <VenueIntro {...props} isOwn={isOwn} />
      {isRegular && balance}
      <FittingProducts {...menu} />
      <DeclaredTags venue={summary} />
      {!isRegular && balance}
      {venue?.description ? (
        <Card className="gap-2">
          <SectionHeading icon="info" title={t('venue.about')} />
          <LongText>{venue.description}</LongText>
        </Card>
      ) : null}
      <OtherProducts {...menu} />
      <WeekHours venue={summary} />
      {venue && !isOwn && <ReportButton kind="venue" id={venue.id} />}
    </>
  );
}
