import { isCategory, TAGS, type Loosening } from '@breakfast/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { CLEARED, countFilters, gentlestFirst, isNarrowed, loosened } from '@/lib/discover/filters';
import type { SearchChange } from '@/lib/discover/link';
import { numberText } from '@/lib/numbers';
import type { Discovery } from './use-discovery';
import type { Results } from './use-results';

function placesText(count: number): string {
  return t('discover.empty.places', { count, number: numberText(count) });
}

function looseningText(loosening: Loosening): string {
  const places = placesText(loosening.total);
  if ('radius' in loosening)
    return t('discover.empty.radius', { places, radius: loosening.radius });
  const { drop } = loosening;
  const tag = TAGS.find((each) => each === drop);
  if (!tag)
    return t(`discover.empty.${drop as Exclude<typeof drop, (typeof TAGS)[number]>}`, { places });
  return t(`discover.empty.${isCategory(tag) ? 'category' : 'feature'}`, {
    places,
    tag: t(`tags.${tag}`),
  });
}

/** Each single change that finds something. Only a longer walk comes before the places whose hours nobody knows. */
function offersOf({ loosen, unknownHoursTotal, query }: Results): [string, SearchChange][] {
  const offers = gentlestFirst(loosen).map((loosening): [string, SearchChange] => [
    looseningText(loosening),
    loosened(query, loosening),
  ]);
  if (unknownHoursTotal > 0 && !query.unknownHours) {
    const text = t('discover.empty.unknownHours', { places: placesText(unknownHoursTotal) });
    offers.splice(Number(loosen.some((each) => 'radius' in each)), 0, [
      text,
      { unknownHours: true },
    ]);
  }
  return offers;
}

/** Blames the filters only when there are some. */
export function emptyTitle({ query }: Results): string {
  return t(isNarrowed(query) ? 'discover.empty.title' : 'discover.empty.unfiltered');
}

interface LoosenFiltersProps extends Pick<Discovery, 'change'> {
  results: Results;
  /** How many of the changes there is room for. */
  most?: number;
}

export function LoosenFilters({ results, change, most }: LoosenFiltersProps): ReactNode {
  useTranslation();
  return offersOf(results)
    .slice(0, most)
    .map(([label, offer]) => (
      <Button key={label} compact variant="tonal" label={label} onPress={() => change(offer)} />
    ));
}

export function ClearFilters({
  filters,
  change,
}: Pick<Discovery, 'filters' | 'change'>): ReactNode {
  useTranslation();
  if (countFilters(filters) === 0 && filters.q === null) return null;
  return (
    <Button
      compact
      variant="plain"
      className="grow"
      label={t('discover.filters.clear')}
      onPress={() => change(CLEARED)}
    />
  );
}
