import { defineTexts } from '@/lib/i18n/define-texts';

export const points = defineTexts({
  en: {},
  it: {},
});
