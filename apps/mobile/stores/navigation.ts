import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import { hrefOfState, stackOf, TABS, targetOf, type RootState, type Target } from '@/lib/links';
import { isTab, SCREENS, type Href, type ScreenName } from '@/lib/screens';
import { createAccountStore } from './saved-store';
import { modeOf, stageOf, useSession, type SessionState } from './session';

export const navigator = createNavigationContainerRef<ParamListBase>();

/** Where someone was going when they had to sign in first, with the screens behind it. */
const useWanted = createAccountStore({
  targets: [] as Target[],
  /** How many screens were open when a guest was asked. Going back to those drops the wish. */
  askedOver: 0,
});

export function mayOpen(name: ScreenName, session = useSession.getState()): boolean {
  const stage = stageOf(session);
  const isNewcomer = stage !== 'ready' && stage !== 'signed-out' && stage !== 'till';
  return {
    anyone: !isNewcomer || session.defersWelcome,
    'signed-out': stage === 'signed-out',
    newcomer: isNewcomer,
    account: stage === 'ready',
    owner: stage === 'ready' && Boolean(session.user?.venueId),
    till: stage === 'till',
  }[SCREENS[name].access];
}

function homeOf(session: SessionState): Target {
  const entrance = (['sign-in', 'welcome', 'till'] as const).find((name) => mayOpen(name, session));
  const customersHome = session.defersWelcome ? 'wallet' : 'discover';
  return { name: entrance ?? (modeOf(session) === 'merchant' ? 'my-venue' : customersHome) };
}

function isWorthReturningTo({ name }: Target): boolean {
  return SCREENS[name].area !== 'auth' && name !== 'not-found';
}

/** Where the person belongs now: at what they wanted if they may open it, or else at their start. */
function entranceStack(): RootState {
  const { targets } = useWanted.getState();
  const allowed = targets.filter(({ name }) => mayOpen(name));
  const stage = stageOf(useSession.getState());
  if (stage !== 'ready' && stage !== 'till') return stackOf([homeOf(useSession.getState())]);
  useWanted.setState(useWanted.getInitialState());
  return stackOf(allowed.length > 0 ? allowed : [homeOf(useSession.getState())]);
}

/** The stack that a link from outside opens. One that needs an account waits for the sign-in. */
export function stackForLink(href: Href): RootState {
  if (/^\/(\?|$)/.test(href)) return entranceStack();
  const target = targetOf(href);
  if (mayOpen(target.name)) return stackOf([target]);
  if (isWorthReturningTo(target)) useWanted.setState({ targets: [target], askedOver: 0 });
  return entranceStack();
}

export function restart(): void {
  // First steps that were put off lead back to the screen that they interrupt.
  if (mayOpen('welcome') && !isGoingElsewhere()) useWanted.setState({ targets: openTargets() });
  navigator.resetRoot(entranceStack());
}

/** Whether signing up leads on to a screen other than the usual start. */
export function isGoingElsewhere(): boolean {
  return useWanted.getState().targets.length > 0;
}

export function forgetAbandonedWish(openScreens: number): void {
  if (mayOpen('sign-in') && openScreens <= useWanted.getState().askedOver) {
    useWanted.setState(useWanted.getInitialState());
  }
}

export function currentScreen(): string | undefined {
  return navigator.isReady() ? navigator.getCurrentRoute()?.name : undefined;
}

function openTargets(): Target[] {
  return (navigator.getRootState()?.routes ?? [])
    .map((route) => targetOf(hrefOfState({ routes: [route] } as RootState)))
    .filter(isWorthReturningTo);
}

/** Has a guest sign up or in, and then brings them back here, or on to `then`. */
export function askToSignUp(then?: Href, at: 'sign-up' | 'sign-in' = 'sign-up'): void {
  const next = then ? [targetOf(then)] : [];
  const behind = next.some(({ name }) => isTab(name)) ? [] : openTargets();
  useWanted.setState({
    targets: [...behind, ...next],
    askedOver: navigator.getRootState()?.routes.length ?? 0,
  });
  navigator.dispatch(StackActions.push(at));
}

function go(href: Href, how: 'push' | 'popTo'): void {
  if (href === '/') return restart();
  const { name, params } = targetOf(href);
  if (!mayOpen(name)) return mayOpen('sign-up') ? askToSignUp(href) : restart();
  navigator.dispatch(
    isTab(name)
      ? StackActions.popTo(TABS, { screen: name, params })
      : StackActions[how](name, params),
  );
}

/** Opens a screen over this one, or a tab. A guest is asked to sign up first where that is needed. */
export function openScreen(href: Href): void {
  const stack = navigator.getRootState();
  // The second tap of a double tap would open it twice.
  if (stack && href !== hrefOfState(stack)) go(href, 'push');
}

/** Goes back to a screen. If it is not behind this one, it takes this one's place. */
export function returnTo(href: Href): void {
  go(href, 'popTo');
}

/** After a link or a reload there is no screen to return to, so `fallback` is opened. */
export function goBack(fallback: Href = '/'): void {
  if (navigator.canGoBack()) navigator.goBack();
  else if (mayOpen(targetOf(fallback).name)) returnTo(fallback);
  else restart();
}

/** Follows a link that reaches a phone while the app is open. */
export function followLink(href: Href): void {
  if (href === '/') return;
  if (mayOpen(targetOf(href).name)) openScreen(href);
  else navigator.resetRoot(stackForLink(href));
}

/** Changes values in the link of the screen in front. */
export function setParams(params: Target['params'] & object): void {
  navigator.dispatch(CommonActions.setParams(params));
}
