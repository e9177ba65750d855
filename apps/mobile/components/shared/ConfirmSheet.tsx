import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WriteStatus } from '@/lib/write';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

interface ConfirmSheetProps {
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The write that confirming starts. Close the sheet when it succeeds. */
  write?: WriteStatus;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger = false,
  write,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = {
    label: confirmLabel,
    variant: danger ? 'danger' : 'primary',
    onPress: onConfirm,
  } as const;
  return (
    <Sheet
      {...sheet}
      isBusy={write?.isPending}
      footer={
        <>
          {write ? <SubmitButton write={write} {...confirm} /> : <Button {...confirm} />}
          <Button
            variant="tonal"
            label={cancelLabel ?? t('common.cancel')}
            disabled={write?.isPending}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {message && <AppText tone="soft">{message}</AppText>}
      {children}
    </Sheet>
  );
}
