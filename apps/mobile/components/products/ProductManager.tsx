import { LIMITS, type Product, type Venue } from '@breakfast/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Page } from '@/components/shared/Page';
import { useHasRoom } from '@/lib/use-has-room';
import { useStableCallback } from '@/lib/use-stable-callback';
import { resumeProductDraft, useProductDrafts, type ProductDraft } from '@/stores/product-draft';
import { DietOffer, useOfferedDiet } from './DietOffer';
import { MenuSheet } from './MenuSheet';
import { ProductRow } from './ProductRow';
import { ProductSheet } from './ProductSheet';

const limit = LIMITS.productsPerVenue;

type Editing = { product: Product | null; resumed?: ProductDraft } | 'menu';

export function ProductManager({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<Editing | null>(null);
  const resume = useStableCallback((resumed: ProductDraft | null) => {
    const product = venue.products.find(({ id }) => id === resumed?.progress.id) ?? null;
    if (resumed) setEditing({ product, resumed });
    else if (useProductDrafts.getState().menu.trim() !== '') setEditing('menu');
  });
  useEffect(() => void resumeProductDraft().then(resume), [resume]);
  const isFull = venue.products.length >= limit;
  const close = (): void => setEditing(null);

  // In the footer it is seen from anywhere in a long list, and moves no row under the thumb.
  const isOfferPinned = useHasRoom();
  const diet = useOfferedDiet(venue);
  const offer = diet && <DietOffer key={diet} venue={venue} diet={diet} />;

  return (
    <Page
      title={t('registration.products.title')}
      backTo="/my-venue"
      footer={
        <>
          {isOfferPinned && offer}
          {isFull ? (
            <Notice message={t('registration.products.full', { limit })} />
          ) : (
            <View className="flex-row flex-wrap gap-2">
              <Button
                variant="tonal"
                className="grow"
                label={t('registration.menu.title')}
                onPress={() => setEditing('menu')}
              />
              <Button
                className="grow"
                label={t('registration.products.add')}
                onPress={() => setEditing({ product: null })}
              />
            </View>
          )}
        </>
      }
    >
      {venue.products.length === 0 ? (
        <BlankState
          icon="coffee"
          title={t('registration.products.none')}
          message={t('registration.products.noneHint')}
        />
      ) : (
        <AppText variant="caption" tone="muted">
          {t('registration.products.dietsHint')}
        </AppText>
      )}
      {venue.products.map((product) => (
        <ProductRow
          key={product.id}
          venueId={venue.id}
          product={product}
          onEdit={() => setEditing({ product })}
        />
      ))}
      {!isOfferPinned && offer}
      {editing === 'menu' ? (
        <MenuSheet venue={venue} onClose={close} />
      ) : (
        editing && <ProductSheet venueId={venue.id} {...editing} onClose={close} />
      )}
    </Page>
  );
}
