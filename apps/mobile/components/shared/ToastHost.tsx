import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTab } from '@/lib/screens';
import { SHADOWS } from '@/lib/theme';
import { currentScreen, navigator } from '@/stores/navigation';
import { hideToast, useToast } from '@/stores/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { useAnnouncement } from './use-announcement';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

const onNavigation = (notify: () => void): (() => void) => navigator.addListener('state', notify);

/** Shows the toast over the page's title, and leaves Back free beside it. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  const hasBack = !isTab(useSyncExternalStore(onNavigation, currentScreen) ?? '');
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className={`absolute right-2 ${hasBack ? 'left-16' : 'left-2'}`}
      style={{ top: top + 6, pointerEvents: toast?.action ? 'auto' : 'none' }}
    >
      {toast && (
        <View
          className="min-h-14 flex-row items-center gap-2.5 rounded-lg bg-inverse px-4"
          style={SHADOWS.float}
        >
          <Icon name={toast.icon ?? 'check-circle'} size={18} tone="glow" />
          <AppText variant="label" tone="inverse" className="flex-1 py-2">
            {toast.message}
          </AppText>
          {toast.action && (
            <Tap
              className="justify-center"
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            >
              <AppText variant="label" tone="glow">
                {toast.action.label}
              </AppText>
            </Tap>
          )}
        </View>
      )}
    </View>
  );
}
