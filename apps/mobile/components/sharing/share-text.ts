import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Share } from 'react-native';
import { showToast } from '@/stores/toast';

/** Opens the share sheet. Where there is none, as in most desktop browsers, it copies the text and says `copied`. */
export async function shareText(message: string, copied: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return;
    showToast(
      (await setStringAsync(message))
        ? { message: copied, icon: 'link' }
        : { message: t('venue.copyFailed'), icon: 'alert-circle' },
    );
  }
}
