import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';
import { isTab, SCREEN_NAMES, type Href, type ScreenName } from './screens';

/** The stack's screen that holds the tabs. */
export const TABS = 'tabs';

export type Params = Partial<Record<string, string>>;
export type RootState = PartialState<NavigationState>;

export interface Target {
  name: ScreenName;
  params?: Params;
}

const APP_PREFIX = /^((https?:\/\/[^/]+)?\/app(\/+|$|(?=[?#]))|breakfast:\/*)/i;

function linksOf(names: ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, name]));
}

const CONFIG: LinkingOptions<Record<string, NavigatorScreenParams<ParamListBase>>>['config'] = {
  screens: {
    [TABS]: { screens: linksOf(SCREEN_NAMES.filter(isTab)) },
    ...linksOf(SCREEN_NAMES.filter((name) => !isTab(name))),
  },
};

/** A link with a broken escape, such as a lone `%`, would throw when it is decoded. */
function withoutBrokenEscapes(url: string): string {
  try {
    decodeURIComponent(url);
    return url;
  } catch {
    return url.replaceAll('%', '');
  }
}

// The code of a point link or a pairing travels in the fragment, which a browser sends to no server.
const CODE_IN_FRAGMENT = /^\/(link|pair)\/?(?:\?[^#]*)?#(\w+)/;
const CODE_IN_QUERY = /^\/(link|pair)\?code=(\w*).*/s;

/** The browser's address for a link within the app. */
export function browserPathOf(href: Href): string {
  return `/app${href.replace(CODE_IN_QUERY, '/$1#$2')}`;
}

/** Where in the app an address leads, on any server, or null when it is not the app's. */
export function hrefOfUrl(url: string): Href | null {
  if (!APP_PREFIX.test(url)) return null;
  const path = `/${withoutBrokenEscapes(url).replace(APP_PREFIX, '')}`;
  return path.replace(CODE_IN_FRAGMENT, '/$1?code=$2#').replace(/#.*/s, '') as Href;
}

export function targetOf(href: Href): Target {
  const state = getStateFromPath(href, CONFIG);
  const route = state && findFocusedRoute(state);
  if (!route) return { name: 'not-found' };
  // A name that is given twice comes as a list.
  const params = Object.entries(route.params ?? {}).map(([name, value]) => [
    name,
    String(value ?? ''),
  ]);
  return { name: route.name as ScreenName, params: Object.fromEntries(params) };
}

/** The stack that holds these screens, the last in front. */
export function stackOf(targets: Target[]): RootState {
  const routes = targets.map((target) =>
    isTab(target.name) ? { name: TABS, state: { routes: [target] } } : target,
  );
  return { index: routes.length - 1, routes };
}

/** The link of the screen that is in front. */
export function hrefOfState(state: NavigationState | RootState): Href {
  return getPathFromState(state, CONFIG) as Href;
}
