import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/navigation/CrashPage';
import { KeyboardProvider } from '@/components/shared/keyboard';
import { ToastHost } from '@/components/shared/ToastHost';
import { watchConnectivity } from '@/lib/connectivity';
import type { RootState } from '@/lib/links';
import { readCache, savedReads } from '@/lib/read-cache';
import { useStage } from '@/stores/session';
import { AccountUpdates } from './AccountUpdates';
import { fetchAhead } from './fetch-ahead';
import { Navigator } from './Navigator';
import { prepareFirstScreen } from './start';
import './global.css';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactNode {
  const [firstStack, setFirstStack] = useState<RootState>();
  const isSignedIn = useStage() === 'ready';

  useEffect(() => watchConnectivity(), []);
  useEffect(() => void prepareFirstScreen().then(setFirstStack), []);
  useEffect(() => {
    if (!firstStack) return;
    SplashScreen.hide();
    fetchAhead();
  }, [firstStack]);

  return (
    <PersistQueryClientProvider client={readCache} persistOptions={savedReads}>
      <StatusBar style="dark" />
      {firstStack && (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <View className="flex-1 items-center bg-divider">
              <View className="w-full max-w-column flex-1 overflow-hidden bg-page">
                <CrashBoundary>
                  {isSignedIn && <AccountUpdates />}
                  <Navigator firstStack={firstStack} />
                </CrashBoundary>
                <ToastHost />
              </View>
            </View>
          </KeyboardProvider>
        </SafeAreaProvider>
      )}
    </PersistQueryClientProvider>
  );
}
