import { isCategory, LIMITS, type Loosening } from '@breakfast/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import {
  gentlestFirst,
  isNarrowed,
  loosened,
  NO_FILTERS,
  tagsOf,
  type Filters,
} from '@/lib/discover/filters';
import { numberText } from '@/lib/numbers';
import { tagText } from '@/lib/tag-text';
import { RegionOffer } from './Banners';
import type { Discovery } from './use-discovery';
import type { Results } from './use-results';

function wayText(way: Loosening): string {
  const places = t('discover.empty.places', { count: way.total, number: numberText(way.total) });
  if ('radius' in way) return t('discover.empty.radius', { places, radius: way.radius });
  const { drop } = way;
  if (drop === 'dedicated' || drop === 'openNow' || drop === 'q') {
    return t(`discover.empty.${drop}`, { places });
  }
  return t(`discover.empty.${isCategory(drop) ? 'category' : 'feature'}`, {
    places,
    tag: t(`tags.${drop}`),
  });
}

/** Blames the filters only when there are some. */
export function emptyTitle({ filters }: Results): string {
  return t(isNarrowed(filters) ? 'discover.empty.title' : 'discover.empty.unfiltered');
}

/** Names what is on, since most of the chips are scrolled out of sight. */
function filtersText(wishes: Filters): string {
  return [
    wishes.q && `“${wishes.q}”`,
    ...tagsOf(wishes).map((tag) => tagText(tag, wishes.dedicated)),
    wishes.openNow && t('discover.filters.openNow'),
  ]
    .filter(Boolean)
    .join(' + ');
}

/** What an empty result offers: each single change that finds something, and clearing the filters. */
export function LoosenFilters(discovery: Discovery & { results: Results }): ReactNode {
  useTranslation();
  const { results, wishes, saved, change } = discovery;
  const ways = gentlestFirst(results.loosen ?? []);
  const isFiltered = isNarrowed(results.filters);
  const isDeserted = !saved && ways.length === 0;
  return (
    <>
      {(isFiltered || isDeserted) && (
        <AppText tone="muted" className="-mt-2 mb-2 text-center">
          {isFiltered
            ? filtersText(results.filters)
            : t('discover.empty.nothingNear', { radius: LIMITS.radiusKm.max })}
        </AppText>
      )}
      {ways.map((way) => (
        <Button
          key={wayText(way)}
          variant="tonal"
          label={wayText(way)}
          onPress={() => change(loosened(wishes, way))}
        />
      ))}
      <RegionOffer {...discovery} />
      {isFiltered && (
        <Button
          variant={ways.length > 0 ? 'plain' : 'tonal'}
          label={t('discover.filters.clear')}
          onPress={() => change(NO_FILTERS)}
        />
      )}
    </>
  );
}
