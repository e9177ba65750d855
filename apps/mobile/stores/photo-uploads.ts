import { ApiError, isRefusal } from '@/lib/api/api-error';
import { addVenuePhoto } from '@/lib/api/registration';
import { venueRead } from '@/lib/api/venues';
import { randomKey } from '@/lib/random-key';
import { changeAnswer, refreshReads } from '@/lib/read';
import { sendPhoto } from '@/lib/registration/send-photo';
import { createAccountStore } from './saved-store';

export interface PhotoUpload {
  key: string;
  venueId: string;
  uri: string;
  /** How much has been sent, from 0 to 1. */
  share: number;
  error: unknown;
}

/** Photos on their way, and those that failed. They carry on when the screen is left. */
export const usePhotoUploads = createAccountStore<{ uploads: PhotoUpload[] }>({ uploads: [] });

// One at a time keeps the chosen order, and one decoded photo in memory.
let lastInLine = Promise.resolve();

function changeUpload(key: string, changes: Partial<PhotoUpload>): void {
  usePhotoUploads.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)),
  }));
}

export function dropUpload(key: string): void {
  usePhotoUploads.setState(({ uploads }) => ({
    uploads: uploads.filter((upload) => upload.key !== key),
  }));
}

async function upload(key: string): Promise<void> {
  const photo = usePhotoUploads.getState().uploads.find((each) => each.key === key);
  if (!photo) return;
  try {
    const added = await sendPhoto(photo.uri, (body) =>
      addVenuePhoto(photo.venueId, {
        body,
        idempotencyKey: key,
        onProgress: (share) => changeUpload(key, { share }),
      }),
    );
    const read = venueRead(photo.venueId);
    changeAnswer(read, (venue) => ({
      ...venue,
      // A retry can answer with a photo that the venue shows already.
      photos: venue.photos.some(({ id }) => id === added.id)
        ? venue.photos
        : [...venue.photos, added],
    }));
    dropUpload(key);
    void refreshReads(read.path);
  } catch (error) {
    changeUpload(key, { error });
  }
}

export function sendUpload(key: string): void {
  changeUpload(key, { share: 0, error: null });
  lastInLine = lastInLine.then(() => upload(key));
}

export function startUploads(venueId: string, uris: string[]): void {
  const added = uris.map((uri) => ({ key: randomKey(), venueId, uri, share: 0, error: null }));
  usePhotoUploads.setState(({ uploads }) => ({ uploads: [...uploads, ...added] }));
  added.forEach(({ key }) => sendUpload(key));
}

/** A file that is itself at fault would only fail again. */
export function canRetry({ error }: PhotoUpload): boolean {
  return (
    error instanceof ApiError &&
    !isRefusal(error, 'unsupported_type') &&
    !isRefusal(error, 'too_large')
  );
}
