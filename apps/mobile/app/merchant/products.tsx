import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnVenue } from '@/components/my-venue/OwnVenue';
import { ProductManager } from '@/components/products/ProductManager';

export function ProductsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnVenue title={t('registration.products.title')}>
      {(venue) => <ProductManager venue={venue} />}
    </OwnVenue>
  );
}
