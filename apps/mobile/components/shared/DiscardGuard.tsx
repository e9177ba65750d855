import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardQuestionProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardQuestion({ onDiscard, onKeep }: DiscardQuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}

/** Asks before the screen is left, or the browser's page reloaded, with changes unsaved. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeldBack(data.action));

  useEffect(() => {
    if (!when || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);

  if (!heldBack) return null;
  return (
    <DiscardQuestion
      onKeep={() => setHeldBack(null)}
      onDiscard={() => {
        setHeldBack(null);
        navigation.dispatch(heldBack);
      }}
    />
  );
}
