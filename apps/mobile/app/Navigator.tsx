import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { addEventListener } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { TabScene } from '@/components/navigation/TabScene';
import { browserPathOf, hrefOfState, hrefOfUrl, TABS, type RootState } from '@/lib/links';
import { isTab, SCREEN_NAMES } from '@/lib/screens';
import { ROLE_COLORS } from '@/lib/theme';
import { followLink, forgetAbandonedWish, navigator, stackForLink } from '@/stores/navigation';
import { ScreenLoader } from './ScreenLoader';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const GROUND = { backgroundColor: ROLE_COLORS.page };

/** Keeps a browser's address and history in step with the screens. */
const BROWSER_HISTORY: LinkingOptions<object> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: (path) => stackForLink(hrefOfUrl(path + window.location.hash) ?? '/'),
  getPathFromState: (state) => browserPathOf(hrefOfState(state)),
};

/** React Navigation takes an address that differs only in its fragment for the same screen. */
function followFragment({ newURL }: HashChangeEvent): void {
  const href = hrefOfUrl(newURL);
  const stack = navigator.getRootState();
  const isElsewhere = href && stack && href !== hrefOfState(stack);
  if (isElsewhere && browserPathOf(href).includes('#')) navigator.resetRoot(stackForLink(href));
}

function watchLinks(): () => void {
  if (Platform.OS === 'web') {
    window.addEventListener('hashchange', followFragment);
    return () => window.removeEventListener('hashchange', followFragment);
  }
  const links = addEventListener('url', ({ url }) => followLink(hrefOfUrl(url) ?? '/'));
  return () => links.remove();
}

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, sceneStyle: GROUND }}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {SCREEN_NAMES.filter(isTab).map((name) => (
        <Tabs.Screen key={name} name={name} component={ScreenLoader} />
      ))}
    </Tabs.Navigator>
  );
}

/** One stack, with the tabs as one of its screens. Each Page draws its own header. */
export function Navigator({ firstStack }: { firstStack: RootState }): ReactNode {
  useEffect(watchLinks, []);
  return (
    <NavigationContainer
      ref={navigator}
      initialState={firstStack}
      onStateChange={(stack) => forgetAbandonedWish(stack?.routes.length ?? 0)}
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: GROUND }}>
        <Stack.Screen name={TABS} component={TabNavigator} />
        {SCREEN_NAMES.filter((name) => !isTab(name)).map((name) => (
          <Stack.Screen key={name} name={name} component={ScreenLoader} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
