import { LIMITS } from '@breakfast/contract';
import { t } from 'i18next';
import { failureText } from '@/lib/i18n/failure-text';

/** The phone or browser cannot decode the chosen file, as with HEIC in most browsers. */
export class UnreadablePhoto extends Error {}

/** The app ended after the photo was chosen, and before the server had confirmed it. */
export class InterruptedUpload extends Error {}

export function photoFailureText(error: unknown): string {
  if (error instanceof UnreadablePhoto) return t('registration.photos.unreadable');
  if (error instanceof InterruptedUpload) return t('registration.photos.interrupted');
  return failureText(error, {
    too_large: t('registration.photos.tooLarge'),
    unsupported_type: t('registration.photos.unreadable'),
    limit_reached: t('registration.photos.full', { limit: LIMITS.photosPerVenue }),
  });
}
