import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import type { IconName } from '@/lib/icon-name';

interface CameraMessageProps {
  icon?: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands where the camera's picture would be. */
export function CameraMessage({
  icon = 'camera-off',
  title,
  message,
  children,
}: CameraMessageProps): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <View className="grow items-center justify-center gap-2 p-5">
        <Icon name={icon} size={32} tone="glow" />
        <AppText variant="heading" tone="inverse" className="text-center">
          {title}
        </AppText>
        <AppText variant="caption" tone="inverse" className="mb-1 text-center">
          {message}
        </AppText>
        {children}
      </View>
    </ScrollView>
  );
}

export function CameraFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraMessage title={t('points.camera.failed')} message={t('points.camera.typeIt')}>
      <Button compact variant="tonal" label={t('common.retry')} onPress={onRetry} />
    </CameraMessage>
  );
}
