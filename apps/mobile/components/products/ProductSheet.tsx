import { LENGTHS, type Product, type ProductInput } from '@breakfast/contract';
import { productInputSchema } from '@breakfast/contract/schemas';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { FormSheet } from '@/components/shared/FormSheet';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { TextField } from '@/components/shared/TextField';
import { absoluteUrl } from '@/lib/api/client';
import {
  deleteProduct,
  deleteProductPhoto,
  saveProduct,
  setProductPhoto,
} from '@/lib/api/registration';
import { useForm } from '@/lib/form';
import { photoFailureText } from '@/lib/photos/photo-errors';
import { sendPhoto } from '@/lib/photos/send-photo';
import { useSaveOnce } from '@/lib/use-save-once';
import { useWrite } from '@/lib/write';
import { keepProductDraft, type ResumedProduct } from '@/stores/product-draft';
import { PhotoSources } from '@/components/photos/PhotoSources';
import { Picture } from '@/components/photos/Picture';

interface ProductSheetProps {
  venueId: string;
  /** Null adds one. */
  product: Product | null;
  resumed?: ResumedProduct;
  onClose: () => void;
}

export function ProductSheet({ venueId, product, resumed, onClose }: ProductSheetProps): ReactNode {
  const { t } = useTranslation();
  const [share, setShare] = useState<number | null>(null);
  const [photoError, setPhotoError] = useState<unknown>(null);
  const [isDeleting, setDeleting] = useState(false);
  const storedPhoto = product?.thumbUrl ? absoluteUrl(product.thumbUrl) : null;
  const refreshes = [`/venues/${venueId}`];

  const texts = useSaveOnce(
    resumed?.progress ?? { id: product?.id ?? null },
    (id, input: ProductInput, key) => saveProduct(venueId, id, input, key),
  );

  async function savePhoto(id: string, uri: string | null): Promise<void> {
    if (uri === null) return deleteProductPhoto(venueId, id);
    setShare(0);
    try {
      await sendPhoto(uri, (body) => setProductPhoto(venueId, id, { body, onProgress: setShare }));
    } catch (error) {
      setPhotoError(error);
      throw error;
    } finally {
      setShare(null);
    }
  }

  const form = useForm({
    schema: productInputSchema,
    initial: {
      name: product?.name ?? '',
      description: product?.description ?? '',
      photo: storedPhoto,
    },
    resumed: resumed && {
      name: resumed.name,
      description: resumed.description,
      photo: resumed.photo ?? storedPhoto,
    },
    send: async (input: ProductInput): Promise<void> => {
      setPhotoError(null);
      const { id } = await texts.save(input);
      if (form.values.photo !== storedPhoto) await savePhoto(id, form.values.photo);
    },
    refreshes,
    onSuccess: onClose,
  });
  const remove = useWrite({
    send: (id: string) => deleteProduct(venueId, id),
    refreshes,
    onSuccess: onClose,
  });

  // A browser may never say that its picker was cancelled.
  useEffect(() => () => keepProductDraft(null), []);

  const { name, description, photo } = form.values;
  const failure =
    form.failure && photoError
      ? t('registration.products.savedWithoutPhoto', { reason: photoFailureText(photoError) })
      : form.failure;

  return (
    <FormSheet
      title={t(product ? 'registration.products.edit' : 'registration.products.add')}
      form={{ ...form, failure }}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        {...form.field('name')}
        label={t('registration.products.name')}
        enterKeyHint="next"
        onSubmitEditing={() => form.focus('description')}
      />
      <TextField
        {...form.field('description')}
        multiline
        label={t('registration.description')}
        maxCharacters={LENGTHS.description.max}
      />
      <AppText variant="captionStrong" tone="soft">
        {t('registration.products.photo')}
      </AppText>
      {photo && (
        <View className="flex-row items-center gap-2">
          <Picture uri={photo} className="size-24" />
          <Button
            compact
            variant="plain"
            icon="x"
            className="shrink"
            label={t('registration.products.removePhoto')}
            onPress={() => form.change({ photo: null })}
          />
        </View>
      )}
      {share !== null && (
        <ProgressBar share={share} label={t('registration.photos.sending', { count: 1 })} />
      )}
      <PhotoSources
        quiet
        room={1}
        onPicking={(isPicking) =>
          keepProductDraft(isPicking ? { name, description, progress: texts.progress() } : null)
        }
        onChosen={([uri]) => form.change({ photo: uri ?? photo })}
      />
      {product && (
        <>
          <Button
            compact
            variant="plain"
            icon="trash-2"
            label={t('registration.products.delete')}
            onPress={() => setDeleting(true)}
          />
          <ConfirmSheet
            danger
            visible={isDeleting}
            title={t('registration.products.deleteTitle', { name: product.name })}
            confirmLabel={t('common.delete')}
            write={remove}
            onConfirm={() => remove.run(product.id)}
            onClose={() => setDeleting(false)}
          />
        </>
      )}
    </FormSheet>
  );
}
