import { focusManager } from '@tanstack/react-query';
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
// Android does not restart the app when the phone's language changes.
focusManager.subscribe(() => applyLanguage(useSettings.getState().language));
