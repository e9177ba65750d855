import { fittingDishes, selectedDiets, type Product } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { SectionHeading } from '@/components/shared/SectionHeading';
import type { Filters } from '@/lib/discover/filters';
import { tagsText } from '@/lib/discover/wording';
import type { IconName } from '@/lib/icon-name';
import { isTextLarge } from '@/lib/text-scale';

/** A venue may have a hundred, and the hours come after them. */
const SHOWN_AT_FIRST = 5;

function ProductRow({
  name,
  description,
  photoUrl,
  thumbUrl,
  categories = [],
}: Product): ReactNode {
  return (
    <View role="listitem" className="flex-row items-center gap-3 py-1.5">
      {photoUrl && !isTextLarge() && (
        <PhotoTile name={name} photoUrl={thumbUrl ?? photoUrl} size={64} />
      )}
      <View className="flex-1">
        <AppText variant="label">{name}</AppText>
        {categories.length > 0 && (
          <AppText variant="captionStrong" tone="good">
            {tagsText(categories)}
          </AppText>
        )}
        {description !== '' && (
          <AppText variant="caption" tone="muted">
            {description.replace(/\s+/g, ' ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface ShelfProps {
  icon: IconName;
  title: string;
  products: Product[];
  note?: string | false;
}

function Shelf({ icon, title, products, note }: ShelfProps): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (products.length === 0) return null;
  const shown = showsAll ? products : products.slice(0, SHOWN_AT_FIRST);
  return (
    <Card role="group" aria-label={title} className="gap-1.5">
      <SectionHeading icon={icon} title={title} />
      <View role="list">
        {shown.map((product) => (
          <ProductRow key={product.id} {...product} />
        ))}
      </View>
      {shown.length < products.length && (
        <Button
          compact
          variant="tonal"
          label={t('venue.allProducts', { count: products.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {note && (
        <AppText variant="caption" tone="muted">
          {note}
        </AppText>
      )}
    </Card>
  );
}

interface ProductsProps {
  products: Product[];
  filters: Filters;
}

/** The dishes that fit the search, or the person's diets. */
export function FittingProducts({ products, filters }: ProductsProps): ReactNode {
  const { t } = useTranslation();
  const diets = selectedDiets(filters);
  const title =
    diets.length > 0 ? t('venue.dishesFor', { diets: tagsText(diets) }) : t('venue.dishesFound');
  return (
    <Shelf
      icon="check-circle"
      title={title}
      products={fittingDishes(products, filters)}
      note={t('venue.dishesDeclared')}
    />
  );
}

export function OtherProducts({ products, filters }: ProductsProps): ReactNode {
  const { t } = useTranslation();
  const fitting = fittingDishes(products, filters);
  const diets = selectedDiets(filters);
  return (
    <Shelf
      icon="shopping-bag"
      title={t(fitting.length > 0 ? 'venue.otherProducts' : 'venue.products')}
      products={products.filter((product) => !fitting.includes(product))}
      note={
        diets.length > 0 && fitting.length === 0 && t('venue.noDishFor', { diets: tagsText(diets) })
      }
    />
  );
}
