import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadList } from '@/components/photos/UploadList';
import { Notice } from '@/components/shared/Notice';
import { openScreen } from '@/stores/navigation';
import { usePhotoUploads } from '@/stores/photo-uploads';
import { useProductDrafts } from '@/stores/product-draft';
import { useUnsavedEdit } from '@/stores/venue-draft';

/** What the owner began and the server does not have yet, as after a restart. */
export function UnsavedWork({ venue }: { venue: Venue }): ReactNode {
  const { t } = useTranslation();
  const edit = useUnsavedEdit(venue);
  const hasProduct = useProductDrafts(({ draft, menu }) => draft !== null || menu.trim() !== '');
  const uploads = usePhotoUploads(venue.id);
  return (
    <>
      {edit && (
        <Notice
          kind="warning"
          message={t('registration.edit.unsaved')}
          action={{
            label: t('registration.edit.finish'),
            onPress: () => openScreen('/edit-venue'),
          }}
        />
      )}
      {hasProduct && (
        <Notice
          kind="warning"
          message={t('registration.products.unsaved')}
          action={{
            label: t('registration.products.finish'),
            onPress: () => openScreen('/products'),
          }}
        />
      )}
      <UploadList uploads={uploads} />
    </>
  );
}
