import { defineTexts } from '@/lib/i18n/define-texts';

export const map = defineTexts({
  en: {},
  it: {},
});
