import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { isRefusal } from '@/lib/api/api-error';
import { failureText } from '@/lib/i18n/failure-text';
import { showToast } from '@/stores/toast';

/** An `onError` that tells a refusal which comes after the merchant has closed the sheet. */
export function useLateRefusal(name: string): (error: Error) => void {
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);
  return (error) => {
    if (isOpen.current || !isRefusal(error)) return;
    showToast({
      message: t('points.refused', { summary: name, reason: failureText(error) }),
      icon: 'alert-circle',
    });
  };
}
