import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/lib/theme';
import { hideToast, useToast } from '@/stores/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { useAnnouncement } from './use-announcement';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

/** Shows the toast under the header, clear of the keyboard, the footer and the tab bar. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className="absolute inset-x-4"
      style={{ top: top + 72, pointerEvents: toast?.action ? 'auto' : 'none' }}
    >
      {toast && (
        <View
          className="flex-row items-center gap-2.5 rounded-md bg-oat-20 px-4"
          style={SHADOWS.float}
        >
          <Icon name={toast.icon ?? 'check-circle'} size={18} tone="glow" />
          <AppText variant="label" tone="inverse" className="flex-1 py-3.5">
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
