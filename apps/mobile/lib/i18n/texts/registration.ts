import { defineTexts } from '@/lib/i18n/define-texts';
import { ownVenue } from './own-venue';
import { ownVenueContent } from './own-venue-content';
import { venueForm } from './venue-form';
import { venueFormClaims } from './venue-form-claims';
import { venueFormEdits } from './venue-form-edits';

export const registration = defineTexts({
  en: {
    ...venueForm.en,
    ...venueFormClaims.en,
    ...venueFormEdits.en,
    ...ownVenue.en,
    ...ownVenueContent.en,
  },
  it: {
    ...venueForm.it,
    ...venueFormClaims.it,
    ...venueFormEdits.it,
    ...ownVenue.it,
    ...ownVenueContent.it,
  },
});
