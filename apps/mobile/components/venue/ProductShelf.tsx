import type { Product } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { SectionHeading } from '@/components/shared/SectionHeading';

/** A venue may have a hundred, and the hours come after them. */
const SHOWN_AT_FIRST = 5;

export function ProductShelf({ products }: { products: Product[] }): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (products.length === 0) return null;
  const shown = showsAll ? products : products.slice(0, SHOWN_AT_FIRST);
  return (
    <Card className="gap-1">
      <SectionHeading icon="shopping-bag" title={t('venue.products')} />
      {shown.map(({ id, name, description, photoUrl }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={description}
          leading={<PhotoTile name={name} photoUrl={photoUrl} size={72} />}
        />
      ))}
      {shown.length < products.length && (
        <Button
          compact
          variant="tonal"
          label={t('venue.allProducts', { count: products.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
