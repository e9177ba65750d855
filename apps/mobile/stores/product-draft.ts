import type { ProductInput } from '@breakfast/contract';
import { takePendingPhotos } from '@/lib/photos/pending-photos';
import type { SaveProgress } from '@/lib/use-save-once';
import { createSavedStore } from './saved-store';

interface ProductDraft {
  name: string;
  description: string;
  progress: SaveProgress<ProductInput>;
}

export interface ResumedProduct extends ProductDraft {
  /** The one that was being taken. */
  photo: string | undefined;
}

/** A product's form while the camera or the gallery is in front, since the system may end the app then. */
const store = createSavedStore({
  name: 'product-draft',
  version: 1,
  initial: { draft: null as ProductDraft | null },
});

export function keepProductDraft(draft: ProductDraft | null): void {
  store.setState({ draft });
}

export function useHasProductDraft(): boolean {
  return store(({ draft }) => draft !== null);
}

export async function readProductDraft(): Promise<ProductDraft | null> {
  await store.restored;
  return store.getState().draft;
}

export async function takeProductDraft(): Promise<ResumedProduct | null> {
  const draft = await readProductDraft();
  if (!draft) return null;
  const [photo] = await takePendingPhotos().catch(() => []);
  keepProductDraft(null);
  return { ...draft, photo };
}
