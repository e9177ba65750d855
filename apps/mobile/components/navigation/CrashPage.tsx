import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { useIsOnline } from '@/lib/connectivity';

/** Shown when a screen throws, or in a browser when its script could not be fetched. */
export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View role="main" className="flex-1 bg-oat-98">
      <BlankState
        icon="alert-circle"
        title={t('common.loadFailed')}
        message={t(isOnline ? 'common.unexpected' : 'common.offline')}
      >
        <Button
          label={t('common.retry')}
          // React remembers a script that failed, so only a reload fetches it again.
          onPress={Platform.OS === 'web' && isOnline ? () => window.location.reload() : retry}
        />
      </BlankState>
    </View>
  );
}
