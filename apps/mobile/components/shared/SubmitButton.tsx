import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WriteStatus } from '@/lib/write';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends ButtonProps {
  /** From useWrite or useForm. */
  write: WriteStatus;
}

/** The button of a write: busy while it runs, disabled offline, and under the reason it failed. */
export function SubmitButton({
  write,
  disabled,
  className = '',
  ...button
}: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`gap-2 ${className}`}>
      {write.isOffline && <Notice icon="wifi-off" message={t('common.offline')} />}
      {!write.isOffline && write.failure && <Notice kind="error" message={write.failure} />}
      <Button {...button} loading={write.isPending} disabled={disabled || write.isOffline} />
    </View>
  );
}
