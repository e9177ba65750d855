import { defineTexts } from '@/lib/i18n/define-texts';

export const venue = defineTexts({
  en: {},
  it: {},
});
