import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { TabBarHeight } from '@/components/shared/clearance';
import { resumeWelcome, setMode } from '@/stores/session';
import { TAB_BAR_HEIGHT } from './FloatingTabBar';
import { modeOfTab } from './tabs';

/** Wraps each tab, and lets a link to a tab switch the mode. */
export function TabScene({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const mode = modeOfTab(name);

  useEffect(() => {
    if (isFocused && mode) setMode(mode);
  }, [isFocused, mode]);

  // Discover starts from the preferences, so whoever put them off is asked now.
  useEffect(() => {
    if (isFocused && name === 'discover') resumeWelcome();
  }, [isFocused, name]);

  return (
    // In a browser the other tabs stay in the page, where the keyboard must not reach them.
    <View className={`flex-1 ${isFocused ? '' : 'web:invisible'}`}>
      <TabBarHeight value={TAB_BAR_HEIGHT}>{children}</TabBarHeight>
    </View>
  );
}
