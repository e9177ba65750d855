import { defineTexts } from '@/lib/i18n/define-texts';
import { ownVenue } from './own-venue';
import { venueForm } from './venue-form';

export const registration = defineTexts({
  en: { ...venueForm.en, ...ownVenue.en },
  it: { ...venueForm.it, ...ownVenue.it },
});
