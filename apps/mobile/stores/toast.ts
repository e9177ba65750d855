import type { IconName } from '@/lib/icon-name';
import { createAccountStore } from './saved-store';

interface Toast {
  message: string;
  /** A tick by default. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export const useToast = createAccountStore<{ toast: Toast | null }>({ toast: null });

/** Shows a short message in place of the last one, and reads it out. */
export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
