import { LIMITS, type Product, type Venue } from '@breakfast/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { useStableCallback } from '@/lib/use-stable-callback';
import { takeProductDraft, type ResumedProduct } from '@/stores/product-draft';
import { ProductSheet } from './ProductSheet';

const limit = LIMITS.productsPerVenue;

interface Editing {
  product: Product | null;
  resumed?: ResumedProduct;
}

export function ProductManager({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<Editing | null>(null);
  const resume = useStableCallback((resumed: ResumedProduct | null) => {
    if (!resumed) return;
    const product = venue.products.find(({ id }) => id === resumed.progress.id) ?? null;
    setEditing({ product, resumed });
  });
  useEffect(() => void takeProductDraft().then(resume), [resume]);
  const isFull = venue.products.length >= limit;
  // A slow save can end when another product's sheet is already open.
  const close = (): void => setEditing((open) => (open === editing ? null : open));
  return (
    <Page
      title={t('registration.products.title')}
      backTo="/my-venue"
      footer={
        <>
          {isFull && <Notice message={t('registration.products.full', { limit })} />}
          <Button
            icon="plus"
            label={t('registration.products.add')}
            disabled={isFull}
            onPress={() => setEditing({ product: null })}
          />
        </>
      }
    >
      {venue.products.map((product) => (
        <Card
          key={product.id}
          padding="tight"
          className="flex-row items-center gap-3"
          onPress={() => setEditing({ product })}
        >
          <PhotoTile name={product.name} photoUrl={product.thumbUrl} size={64} />
          <View className="flex-1">
            <AppText variant="strong">{product.name}</AppText>
            {product.description !== '' && (
              <AppText variant="caption" tone="muted" numberOfLines={2}>
                {product.description}
              </AppText>
            )}
          </View>
          <Icon name="edit-2" size={18} tone="muted" />
        </Card>
      ))}
      {venue.products.length === 0 && (
        <BlankState
          icon="coffee"
          title={t('registration.products.none')}
          message={t('registration.products.noneHint')}
        />
      )}
      {editing && <ProductSheet venueId={venue.id} {...editing} onClose={close} />}
    </Page>
  );
}
