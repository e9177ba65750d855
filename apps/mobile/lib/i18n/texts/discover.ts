import { defineTexts } from '@/lib/i18n/define-texts';

export const discover = defineTexts({
  en: {},
  it: {},
});
