import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { BlankState } from '@/components/shared/BlankState';
import { Button } from '@/components/shared/Button';
import { useIsOnline } from '@/lib/connectivity';

/** Shown when a screen throws, or in a browser when its script could not be fetched. */
export function CrashPage({ retry }: { retry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View role="main" className="flex-1 bg-page">
      <BlankState
        icon="alert-circle"
        title={t('common.loadFailed')}
        message={t(isOnline ? 'common.unexpected' : 'common.offline')}
      >
        <Button
          label={t('common.retry')}
          // After a new release the old scripts are gone, and only a reload gets the new ones.
          onPress={Platform.OS === 'web' && isOnline ? () => window.location.reload() : retry}
        />
      </BlankState>
    </View>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPage retry={() => this.setState({ hasCrashed: false })} />;
  }
}
