import { isCategory, LIMITS, type Loosening } from '@breakfast/contract';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { countFilters, gentlestFirst, loosened, NO_FILTERS } from '@/lib/discover/wishes';
import { numberText } from '@/lib/numbers';
import { RegionOffer } from './Banners';
import type { Discovery } from './use-discovery';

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

/** What an empty result offers: each single change that finds something, and clearing the filters. */
export function WaysOut(discovery: Discovery): ReactNode {
  useTranslation();
  const { results, wishes, saved, change } = discovery;
  const ways = gentlestFirst(results?.loosen ?? []);
  const isFiltered = countFilters(wishes) > 0 || wishes.q !== null;
  return (
    <>
      {!isFiltered && !saved && ways.length === 0 && (
        <AppText tone="muted" className="-mt-2 mb-2 text-center">
          {t('discover.empty.nothingNear', { radius: LIMITS.radiusKm.max })}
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
          variant="plain"
          label={t('discover.filters.clear')}
          onPress={() => change(NO_FILTERS)}
        />
      )}
    </>
  );
}
