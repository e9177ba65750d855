import { useEffect } from 'react';
import { ApiError, isRefusal } from '@/lib/api/api-error';
import { addVenuePhoto } from '@/lib/api/registration';
import { venueRead } from '@/lib/api/venues';
import { randomKey } from '@/lib/random-key';
import { changeAnswer, refreshReads } from '@/lib/read';
import { takePendingPhotos } from '@/lib/photos/pending-photos';
import { InterruptedUpload } from '@/lib/photos/photo-errors';
import { unsentPhotos, keepUnsentPhoto, forgetUnsentPhoto } from '@/lib/photos/unsent-photos';
import { sendPhoto } from '@/lib/photos/send-photo';
import { readProductDraft } from './product-draft';
import { createAccountStore } from './saved-store';

export interface PhotoUpload {
  /** Its Idempotency-Key and its name among the unsent photos. It starts with the venue, and sorts as chosen. */
  key: string;
  venueId: string;
  uri: string;
  /** How much has been sent, from 0 to 1. */
  share: number;
  error: unknown;
}

const useUploads = createAccountStore({ uploads: [] as PhotoUpload[], hasReadUnsent: false });

// One at a time keeps the chosen order, and one decoded photo in memory.
let lastInLine = Promise.resolve();

function findUpload(key: string): PhotoUpload | undefined {
  return useUploads.getState().uploads.find((upload) => upload.key === key);
}

function changeUpload(key: string, changes: Partial<PhotoUpload>): void {
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)),
  }));
}

export async function dropUpload(key: string): Promise<void> {
  await forgetUnsentPhoto(key).catch(() => undefined);
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.key !== key),
  }));
}

async function upload(key: string): Promise<void> {
  const photo = findUpload(key);
  if (!photo) return;
  const read = venueRead(photo.venueId);
  try {
    const added = await sendPhoto(photo.uri, (body) =>
      addVenuePhoto(photo.venueId, {
        body,
        idempotencyKey: key,
        onProgress: (share) => changeUpload(key, { share }),
      }),
    );
    changeAnswer(read, (venue) => ({
      ...venue,
      // A retry can answer with a photo that the venue shows already, or that has been deleted.
      photos:
        'url' in added && !venue.photos.some(({ id }) => id === added.id)
          ? [...venue.photos, added]
          : venue.photos,
    }));
  } catch (error) {
    // A used key means that an earlier try arrived, and that this one's JPEG came out differently.
    if (!isRefusal(error, 'key_reused')) return changeUpload(key, { error });
  }
  await dropUpload(key);
  void refreshReads(read.path);
}

export function sendUpload(key: string): void {
  changeUpload(key, { share: 0, error: null });
  lastInLine = lastInLine.then(() => upload(key));
}

type KeptPhoto = Pick<PhotoUpload, 'key' | 'uri'>;

function keep(venueId: string, uris: string[]): KeptPhoto[] {
  const now = Date.now();
  return uris.map((uri, index) => {
    const key = `${venueId}.${now + index}.${randomKey()}`;
    return { key, uri: keepUnsentPhoto(key, uri) };
  });
}

function addToList(venueId: string, photos: KeptPhoto[], error: unknown): void {
  const added = photos
    .filter(({ key }) => !findUpload(key))
    .map((photo) => ({ ...photo, venueId, share: 0, error }));
  if (added.length > 0) useUploads.setState(({ uploads }) => ({ uploads: [...uploads, ...added] }));
}

export function startUploads(venueId: string, uris: string[]): void {
  const photos = keep(venueId, uris);
  addToList(venueId, photos, null);
  photos.forEach(({ key }) => sendUpload(key));
}

async function readUnsent(venueId: string): Promise<void> {
  if (useUploads.getState().hasReadUnsent) return;
  useUploads.setState({ hasReadUnsent: true });
  const photos = (await unsentPhotos())
    .filter(({ name }) => name.startsWith(`${venueId}.`))
    .map(({ name, uri }) => ({ key: name, uri }))
    .sort((one, other) => (one.key < other.key ? -1 : 1));
  addToList(venueId, photos, new InterruptedUpload());
}

async function collectFromPicker(venueId: string): Promise<void> {
  // Then the photo is that product's.
  if ((await readProductDraft())?.isPicking) return;
  addToList(venueId, keep(venueId, await takePendingPhotos()), new InterruptedUpload());
}

/**
 * Photos on their way, and those that failed. They carry on when the screen is left.
 * After a restart they wait for a tap, as every write does.
 */
export function usePhotoUploads(venueId: string | null): PhotoUpload[] {
  useEffect(() => {
    if (venueId) void Promise.allSettled([readUnsent(venueId), collectFromPicker(venueId)]);
  }, [venueId]);
  return useUploads(({ uploads }) => uploads);
}

/** A file that is itself at fault would only fail again. */
export function canRetry({ error }: PhotoUpload): boolean {
  if (isRefusal(error, 'unsupported_type') || isRefusal(error, 'too_large')) return false;
  return error instanceof ApiError || error instanceof InterruptedUpload;
}
