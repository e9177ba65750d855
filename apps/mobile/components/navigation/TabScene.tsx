import { useIsFocused } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { TabBarHeight } from '@/components/shared/clearance';
import { setMode, useUser } from '@/stores/session';
import { TAB_BAR_HEIGHT } from './FloatingTabBar';
import { modeOfTab } from './tabs';

/** Wraps each tab: keeps merchant tabs to owners, and lets a link to a tab switch the mode. */
export function TabScene({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const { venueId } = useUser();
  const mode = modeOfTab(name);
  const isAllowed = mode !== 'merchant' || venueId !== null;

  useEffect(() => {
    if (isFocused && isAllowed && mode) setMode(mode);
  }, [isFocused, isAllowed, mode]);

  if (!isAllowed) return <Redirect href="/discover" />;
  return (
    // In a browser the other tabs stay in the page, where the keyboard must not reach them.
    <View className={`flex-1 ${isFocused ? '' : 'web:invisible'}`}>
      <TabBarHeight value={TAB_BAR_HEIGHT}>{children}</TabBarHeight>
    </View>
  );
}
