import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardQuestionProps {
  /** In place of the usual one, when part of the work is or may be saved. */
  message?: string;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardQuestion({ message, onDiscard, onKeep }: DiscardQuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}

interface DiscardGuardProps extends Partial<Omit<DiscardQuestionProps, 'onKeep'>> {
  when: boolean;
}

/** Asks before the screen is left, or the browser's page reloaded, with changes unsaved. */
export function DiscardGuard({ when, message, onDiscard }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeldBack(data.action));

  useEffect(() => {
    if (!when || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);

  // A save leaves the screen in the same moment as it ends the form's changes.
  useEffect(() => {
    if (heldBack && !when) navigation.dispatch(heldBack);
  }, [heldBack, when, navigation]);

  if (!heldBack || !when) return null;
  return (
    <DiscardQuestion
      message={message}
      onKeep={() => setHeldBack(null)}
      onDiscard={() => {
        setHeldBack(null);
        onDiscard?.();
        navigation.dispatch(heldBack);
      }}
    />
  );
}
