import { defineTexts } from '@/lib/i18n/define-texts';

export const registration = defineTexts({
  en: {},
  it: {},
});
