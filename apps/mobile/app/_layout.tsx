import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { STACK_OPTIONS } from '@/components/navigation/stack-options';
import { useIsReady } from '@/components/navigation/use-is-ready';
import { ToastHost } from '@/components/shared/ToastHost';
import { watchConnectivity } from '@/lib/connectivity';
import { readCache, savedReads } from '@/lib/read-cache';
import { watchLinks } from '@/lib/wanted-link';
import { useStage } from '@/stores/session';
import './global.css';

export { CrashPage as ErrorBoundary } from '@/components/navigation/CrashPage';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const isReady = useIsReady();
  const stage = useStage();

  useEffect(() => watchConnectivity(), []);
  useEffect(() => (stage === 'ready' ? undefined : watchLinks()), [stage]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PersistQueryClientProvider client={readCache} persistOptions={savedReads}>
      <StatusBar style="dark" />
      <View className="flex-1 items-center bg-oat-90">
        <View className="w-full max-w-column flex-1 overflow-hidden bg-oat-98">
          <Stack screenOptions={STACK_OPTIONS}>
            {/* Whoever loses access to a screen lands on the first one, which sends them on. */}
            <Stack.Screen name="index" />
            <Stack.Protected guard={stage === 'signed-out'}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
            <Stack.Protected guard={stage !== 'signed-out' && stage !== 'ready'}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'ready'}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
          </Stack>
          <ToastHost />
        </View>
      </View>
    </PersistQueryClientProvider>
  );
}
