import { spaceCode } from '@breakfast/contract';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { Share } from 'react-native';
import { treatLinks } from '@/lib/treat-link';
import { showToast } from '@/stores/toast';

export async function shareCode(code: string): Promise<void> {
  const message = t('points.code.invitation', { code: spaceCode(code), ...treatLinks(code) });
  try {
    await Share.share({ message });
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return;
    // Most desktop browsers have no share sheet.
    showToast(
      (await setStringAsync(message))
        ? { message: t('points.code.copied'), icon: 'link' }
        : { message: t('points.code.copyFailed'), icon: 'alert-circle' },
    );
  }
}
