import type { Diet, ProductInput } from '@breakfast/contract';
import { takePendingPhotos } from '@/lib/photos/pending-photos';
import { forgetUnsentPhoto, keepUnsentPhoto, unsentPhotos } from '@/lib/photos/unsent-photos';
import { randomKey } from '@/lib/random-key';
import type { SaveProgress } from '@/lib/use-save-once';
import { createSavedStore } from './saved-store';

/** A chosen photo, by its name among the unsent ones. */
export interface ChosenPhoto {
  name: string;
  uri: string;
}

export interface ProductValues {
  name: string;
  description: string;
  /** Null until one is tapped, which leaves the stored diets alone. */
  categories: Diet[] | null;
  photo: ChosenPhoto | 'stored' | 'removed';
}

export interface ProductDraft extends ProductValues {
  progress: SaveProgress<ProductInput>;
  /** How far a save has got: its texts may be stored while its photo is not. */
  outcome: 'unsaved' | 'inDoubt' | 'saved';
  /** The camera or the gallery is in front, and the system may end the app meanwhile. */
  isPicking: boolean;
}

/** A half-typed product, and a pasted menu that is not added yet. */
export const useProductDrafts = createSavedStore({
  name: 'product-draft',
  version: 2,
  initial: { draft: null as ProductDraft | null, menu: '' },
  // Version 1 kept a draft only behind the picker.
  migrate: (saved) => {
    const { draft } = saved as { draft: ProductDraft | null };
    const outcome = draft?.progress.addition ? 'inDoubt' : 'unsaved';
    const added = { categories: null, photo: 'stored', isPicking: true, outcome } as const;
    return { draft: draft && { ...draft, ...added }, menu: '' };
  },
});

export function keepProductPhoto(uri: string): ChosenPhoto {
  const name = `product.${randomKey()}`;
  return { name, uri: keepUnsentPhoto(name, uri) };
}

export function forgetProductPhoto(photo: ProductValues['photo']): void {
  if (typeof photo === 'object') void forgetUnsentPhoto(photo.name).catch(() => undefined);
}

export async function readProductDraft(): Promise<ProductDraft | null> {
  await useProductDrafts.restored;
  return useProductDrafts.getState().draft;
}

async function photoOf({ photo, isPicking }: ProductDraft): Promise<ProductValues['photo']> {
  const [taken] = isPicking ? await takePendingPhotos() : [];
  if (taken) {
    forgetProductPhoto(photo);
    return keepProductPhoto(taken);
  }
  if (typeof photo !== 'object') return photo;
  // Its address has changed since.
  return (await unsentPhotos()).find(({ name }) => name === photo.name) ?? 'stored';
}

/** The draft with its photo, which may be one that was being taken when the app ended. */
export async function resumeProductDraft(): Promise<ProductDraft | null> {
  const draft = await readProductDraft();
  return (
    draft && {
      ...draft,
      photo: await photoOf(draft).catch(() => 'stored' as const),
      isPicking: false,
    }
  );
}
