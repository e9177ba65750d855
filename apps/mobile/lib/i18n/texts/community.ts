import { defineTexts } from '@/lib/i18n/define-texts';

export const community = defineTexts({
  en: {},
  it: {},
});
