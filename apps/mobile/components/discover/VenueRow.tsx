import { isCategory, type CloseVenue, type Tag, type VenueSummary } from '@breakfast/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { PointsPill } from '@/components/shared/PointsPill';
import { asksTime, DEFAULT_FILTERS, tagsOf, type Filters } from '@/lib/discover/filters';
import { tagsText } from '@/lib/discover/wording';
import { isTextLarge } from '@/lib/text-scale';
import { IconLine } from './IconLine';
import { OpeningLine } from './OpeningLine';
import { RatingLine } from './RatingLine';
import { VenueTile } from './VenueTile';

interface VenueRowProps {
  /** One that only comes close to the search is drawn apart from the matches, and says why. */
  venue: VenueSummary | CloseVenue;
  /** How far it is, in words: "240 m" or "3 min walk". */
  howFar?: string;
  /** What was searched for, which the row answers first. */
  filters?: Filters;
  /** The person's balance there. */
  points?: number;
  onPress?: () => void;
}

function TagLine({ venue, wanted }: { venue: VenueSummary; wanted: readonly Tag[] }): ReactNode {
  const tags = tagsOf(venue);
  if (tags.length === 0) return null;
  const [found, others] = [true, false].map((isWanted) =>
    tagsText(
      tags.filter((tag) => wanted.includes(tag) === isWanted),
      venue.dedicated,
    ),
  );
  return (
    <AppText
      variant="caption"
      tone="muted"
      numberOfLines={wanted.length > 1 || isTextLarge() ? 2 : 1}
    >
      {found !== '' && (
        <AppText variant="captionStrong" tone="action">
          {found}
        </AppText>
      )}
      {found !== '' && others !== '' && ' · '}
      {others}
    </AppText>
  );
}

/** A listing's diets say where they come from. */
function sourceText({ categories, listing }: VenueSummary): string | null {
  const reported = listing?.reported.filter(isCategory).length ?? 0;
  const sources = [
    reported < categories.length && t('discover.fromOsm'),
    reported > 0 && t('discover.fromVisitor'),
  ];
  return sources.filter(Boolean).join(' · ') || null;
}

/** A missing tag is never a "no": a venue has not declared it, and the map does not know. */
function shortfalls({ lacks, misses, registered }: CloseVenue, { q }: Filters): string[] {
  const tags = lacks.map((tag) => t(`tags.${tag}`)).join(', ');
  return [
    ...(tags ? [t(`discover.closest.${registered ? 'undeclared' : 'unknown'}`, { tags })] : []),
    ...misses.map((miss) => t(`discover.closest.${miss}`, { text: q })),
  ];
}

function GivesPoints(): ReactNode {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-points-tint px-2 py-0.5">
      <Icon name="gift" size={11} tone="points" />
      <AppText variant="tinyStrong" tone="points">
        {t('discover.givesPoints')}
      </AppText>
    </View>
  );
}

export function VenueRow({
  venue,
  howFar,
  filters = DEFAULT_FILTERS,
  points,
  onPress,
}: VenueRowProps): ReactNode {
  useTranslation();
  const isLarge = isTextLarge();
  const { registered, listing, dishes, dishCount } = venue;
  const isClose = 'lacks' in venue;
  const source = !registered && sourceText(venue);
  const kind = listing && t(`discover.kinds.${listing.kind}`);
  return (
    <Card
      testID={isClose ? 'close-venue' : 'venue-row'}
      padding="tight"
      className={`flex-row items-center gap-3 ${isClose ? 'border border-dashed border-outline' : ''}`}
      style={isClose && { boxShadow: 'none', backgroundColor: 'transparent' }}
      onPress={onPress}
    >
      {!isLarge && <VenueTile venue={venue} size={registered && !isClose ? 76 : 44} />}
      <View className="flex-1 gap-px">
        <View className={isLarge ? 'items-start' : 'flex-row items-start gap-2'}>
          <AppText variant="heading" numberOfLines={2} className="min-w-0 max-w-full shrink grow">
            {venue.name}
          </AppText>
          {points ? <PointsPill points={points} /> : null}
          {!registered && (
            <AppText variant="tiny" tone="muted" className="pt-0.5">
              {t('discover.new')}
            </AppText>
          )}
        </View>
        {registered ? (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <RatingLine rating={venue.rating} ratingCount={venue.ratingCount} detail={howFar} />
            {!points && <GivesPoints />}
          </View>
        ) : (
          <AppText variant="caption" tone="muted" numberOfLines={isLarge ? 2 : 1}>
            {[howFar, kind, venue.address.split(/,| - /)[0]].filter(Boolean).join(' · ')}
          </AppText>
        )}
        <OpeningLine
          venue={venue}
          openAt={filters.openAt}
          hidesUnknown={asksTime(filters) ? isClose : !registered}
        />
        <TagLine venue={venue} wanted={tagsOf(filters)} />
        {dishes[0] !== undefined && (
          <IconLine icon="check-circle" variant="captionStrong" tone="soft" numberOfLines={2}>
            {dishCount > 1
              ? t('discover.dishAndMore', { dish: dishes[0], count: dishCount - 1 })
              : dishes[0]}
          </IconLine>
        )}
        {source && (
          <AppText variant="tiny" tone="muted">
            {source}
          </AppText>
        )}
        {isClose &&
          shortfalls(venue, filters).map((text) => (
            <IconLine key={text} icon="alert-circle" variant="captionStrong" tone="points">
              {text}
            </IconLine>
          ))}
      </View>
    </Card>
  );
}
