import { applyLanguage, type Language } from '@/lib/i18n';
import { createSavedStore } from './saved-store';

interface Settings {
  language: Language | 'phone';
  /** Off silences the banners. The inbox still fills. */
  notifications: boolean;
}

export const useSettings = createSavedStore<Settings>({
  name: 'settings',
  version: 1,
  initial: { language: 'phone', notifications: true },
  perDevice: true,
});

useSettings.subscribe(({ language }) => applyLanguage(language));
