import type { Diet, Product } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { FieldError } from '@/components/shared/FieldError';
import { Icon } from '@/components/shared/Icon';
import { PhotoTile } from '@/components/shared/PhotoTile';
import { Tap } from '@/components/shared/Tap';
import { changeProductDiets } from '@/lib/api/registration';
import { useWriteQueue } from '@/lib/use-write-queue';
import { DietChips, withDiet } from './DietChips';

interface ProductRowProps {
  venueId: string;
  product: Product;
  onEdit: () => void;
}

export function ProductRow({ venueId, product, onEdit }: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const tagging = useWriteQueue({
    send: (tap: [Diet, boolean]) =>
      changeProductDiets(venueId, product.id, (diets) => withDiet(diets, ...tap)),
    refreshes: ['/venues'],
  });
  const diets = tagging.waiting.reduce((shown, tap) => withDiet(shown, ...tap), product.categories);
  return (
    <Card padding="none" className="px-3 pb-1.5 pt-3">
      <Tap className="flex-row items-center gap-3 pb-1" onPress={onEdit}>
        {product.thumbUrl && (
          <PhotoTile name={product.name} photoUrl={product.thumbUrl} size={48} />
        )}
        <View className="flex-1 pl-1">
          <AppText variant="strong">{product.name}</AppText>
          {product.description !== '' && (
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {product.description}
            </AppText>
          )}
        </View>
        <View className="pr-1">
          <Icon name="edit-2" size={18} tone="muted" />
        </View>
      </Tap>
      <DietChips
        label={t('registration.products.dietsOf', { name: product.name })}
        chosen={diets}
        disabled={tagging.isOffline}
        onChange={(...tap) => tagging.add(tap)}
      />
      <FieldError message={tagging.failure} />
    </Card>
  );
}
