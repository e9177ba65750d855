import type { Product, ProductInput } from '@breakfast/contract';
import { productInputSchema } from '@breakfast/contract/schemas';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteProductPhoto, saveProduct, setProductPhoto } from '@/lib/api/registration';
import { useForm, type Form } from '@/lib/form';
import { leavesDoubt } from '@/lib/outcome';
import { photoFailureText } from '@/lib/photos/photo-errors';
import { sendPhoto } from '@/lib/photos/send-photo';
import { useSaveOnce } from '@/lib/use-save-once';
import { useStableCallback } from '@/lib/use-stable-callback';
import {
  forgetProductPhoto,
  useProductDrafts,
  type ProductDraft,
  type ProductValues,
} from '@/stores/product-draft';

export interface ProductFormOptions {
  venueId: string;
  /** Null adds one. */
  product: Product | null;
  resumed?: ProductDraft;
  onClose: () => void;
}

interface ProductForm {
  form: Form<ProductValues>;
  /** How much of the photo has been sent, while it is on its way. */
  share: number | null;
  discardMessage: string | undefined;
  setPicking: (isPicking: boolean) => void;
  /** Forgets the draft. */
  close: () => void;
}

/** A product's form, which is kept on the phone until it is saved or discarded. */
export function useProductForm({
  venueId,
  product,
  resumed,
  onClose,
}: ProductFormOptions): ProductForm {
  const { t } = useTranslation();
  const [share, setShare] = useState<number | null>(null);
  const [photoError, setPhotoError] = useState<unknown>(null);
  const [isPicking, setPicking] = useState(false);
  const [outcome, setOutcome] = useState(resumed?.outcome ?? 'unsaved');

  const texts = useSaveOnce(
    resumed?.progress ?? { id: product?.id ?? null },
    (id, input: ProductInput, key) => saveProduct(venueId, id, input, key),
  );

  const keep = useStableCallback((draft: Omit<ProductDraft, 'progress'> | null) =>
    useProductDrafts.setState({ draft: draft && { ...draft, progress: texts.progress() } }),
  );

  async function savePhoto(id: string, photo: ProductValues['photo']): Promise<void> {
    if (photo === 'stored') return;
    if (photo === 'removed') return deleteProductPhoto(venueId, id);
    setShare(0);
    try {
      await sendPhoto(photo.uri, (body) =>
        setProductPhoto(venueId, id, { body, onProgress: setShare }),
      );
    } catch (error) {
      setPhotoError(error);
      throw error;
    } finally {
      setShare(null);
    }
  }

  const initial: ProductValues = {
    name: product?.name ?? '',
    description: product?.description ?? '',
    categories: null,
    photo: 'stored',
  };
  const form: Form<ProductValues> = useForm({
    schema: productInputSchema,
    initial,
    resumed: resumed && {
      name: resumed.name,
      description: resumed.description,
      categories: resumed.categories,
      photo: resumed.photo,
    },
    send: async (input: ProductInput): Promise<void> => {
      setPhotoError(null);
      const saving = texts.save(input);
      // Its key goes on the phone as the request leaves, in case the app ends meanwhile.
      keep({ ...form.values, isPicking: false, outcome: 'inDoubt' });
      const { id } = await saving.catch((error: unknown) => {
        if (leavesDoubt(error, false)) setOutcome('inDoubt');
        throw error;
      });
      setOutcome('saved');
      await savePhoto(id, form.values.photo);
    },
    refreshes: [`/venues/${venueId}`],
    refusalTexts: { not_found: t('registration.products.gone') },
    onSuccess: close,
  });

  const { values, isPending } = form;
  const isDirty = form.isDirty || outcome === 'inDoubt';
  useEffect(() => {
    if (!isPending) keep(isDirty || isPicking ? { ...values, isPicking, outcome } : null);
  }, [keep, values, isDirty, isPicking, isPending, outcome]);

  function close(): void {
    forgetProductPhoto(form.values.photo);
    keep(null);
    onClose();
  }

  const failure =
    form.failure && photoError
      ? t('registration.products.savedWithoutPhoto', { reason: photoFailureText(photoError) })
      : form.failure;
  return {
    form: { ...form, isDirty, failure },
    share,
    discardMessage:
      outcome === 'unsaved' ? undefined : t(`registration.products.discard.${outcome}`),
    setPicking,
    close,
  };
}
