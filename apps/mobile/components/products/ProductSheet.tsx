import { LENGTHS } from '@breakfast/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoSources } from '@/components/photos/PhotoSources';
import { Picture } from '@/components/photos/Picture';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { FormSheet } from '@/components/shared/FormSheet';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { TextField } from '@/components/shared/TextField';
import { absoluteUrl } from '@/lib/api/client';
import { deleteProduct } from '@/lib/api/registration';
import { useWrite } from '@/lib/write';
import { forgetProductPhoto, keepProductPhoto, type ProductValues } from '@/stores/product-draft';
import { DietChips, withDiet } from './DietChips';
import { useProductForm, type ProductFormOptions } from './use-product-form';

export function ProductSheet(options: ProductFormOptions): ReactNode {
  const { t } = useTranslation();
  const { venueId, product } = options;
  const { form, share, discardMessage, setPicking, close } = useProductForm(options);
  const [isDeleting, setDeleting] = useState(false);
  const remove = useWrite({
    send: (id: string) => deleteProduct(venueId, id),
    refreshes: [`/venues/${venueId}`],
    onSuccess: close,
  });

  const chosen = form.values.photo;
  const storedPhoto = chosen === 'stored' && product?.thumbUrl && absoluteUrl(product.thumbUrl);
  const photo = typeof chosen === 'object' ? chosen.uri : storedPhoto;
  const diets = form.values.categories ?? product?.categories ?? [];

  function setPhoto(next: ProductValues['photo']): void {
    forgetProductPhoto(chosen);
    form.change({ photo: next });
  }

  return (
    <FormSheet
      title={t(product ? 'registration.products.edit' : 'registration.products.add')}
      form={form}
      discardMessage={discardMessage}
      submitLabel={t('common.save')}
      onClose={close}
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
      <View>
        <AppText variant="captionStrong" tone="soft" aria-hidden>
          {t('registration.products.diets')}
        </AppText>
        <DietChips
          label={t('registration.products.diets')}
          chosen={diets}
          onChange={(...tap) => form.change({ categories: withDiet(diets, ...tap) })}
        />
      </View>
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
            disabled={form.isPending}
            onPress={() => setPhoto('removed')}
          />
        </View>
      )}
      {share !== null && (
        <ProgressBar share={share} label={t('registration.photos.sending', { count: 1 })} />
      )}
      <PhotoSources
        quiet
        room={1}
        disabled={form.isPending}
        onPicking={setPicking}
        onChosen={([uri]) => uri && setPhoto(keepProductPhoto(uri))}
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
