import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/shared/Notice';
import { openScreen } from '@/stores/navigation';
import { useHasProductDraft } from '@/stores/product-draft';

export function UnsavedProduct(): ReactNode {
  const { t } = useTranslation();
  if (!useHasProductDraft()) return null;
  return (
    <Notice
      kind="warning"
      message={t('registration.products.unsaved')}
      action={{
        label: t('registration.products.finish'),
        onPress: () => openScreen('/products'),
      }}
    />
  );
}
