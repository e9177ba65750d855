import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { STACK_OPTIONS } from '@/components/navigation/stack-options';
import { TabScene } from '@/components/navigation/TabScene';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, sceneStyle: STACK_OPTIONS.contentStyle }}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    />
  );
}
