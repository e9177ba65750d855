import { distanceKm, type LatLon } from '@breakfast/contract';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { createAccountStore } from './saved-store';

/** `blocked` is denied for good: only the settings of the phone or the browser can undo it. */
export type PositionStatus = 'locating' | 'found' | 'denied' | 'blocked' | 'silent';

export interface PositionState {
  status: PositionStatus;
  /** Where the person is. */
  position: LatLon | null;
}

// The city search must be on screen within ten seconds.
const FIX_TIMEOUT_MS = 9000;

// A fix wanders by this much on a table, which is no reason to search again.
const WANDER_KM = 0.03;

// A phone that shares only an approximate location is off by more than this.
const ROUGH_METERS = 1000;

// How old a fix may be: browsers read `maximumAge` and otherwise take any, Android reads `timeInterval`.
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  maximumAge: 30_000,
  timeInterval: 30_000,
};

// A new fix can take ten seconds indoors, so the list starts from a recent one.
const RECENT_FIX = { maxAge: 300_000, requiredAccuracy: ROUGH_METERS };

const usePositionStore = createAccountStore<PositionState & { isRough: boolean }>({
  status: 'locating',
  position: null,
  isRough: false,
});

const search = createAccountStore({ hasAsked: false, isUnderWay: false });

function found({ coords }: Location.LocationObject): void {
  const fix = { lat: coords.latitude, lon: coords.longitude };
  usePositionStore.setState(({ position }) => ({
    status: 'found',
    isRough: (coords.accuracy ?? 0) > ROUGH_METERS,
    position: position && distanceKm(position, fix) < WANDER_KM ? position : fix,
  }));
}

function stopWaiting(): void {
  search.setState({ isUnderWay: false });
  if (usePositionStore.getState().status === 'locating')
    usePositionStore.setState({ status: 'silent' });
}

/** Neither the question nor the fix has a timeout of its own, and a late answer still counts. */
function withTimeout<Answer>(answer: Promise<Answer>): Promise<Answer> {
  search.setState({ isUnderWay: true });
  const timer = setTimeout(stopWaiting, FIX_TIMEOUT_MS);
  return answer.finally(() => clearTimeout(timer));
}

async function takeFix(mayAsk: boolean): Promise<void> {
  if (!usePositionStore.getState().position) {
    usePositionStore.setState({ status: 'locating' });
    const recent = await Location.getLastKnownPositionAsync(RECENT_FIX);
    if (recent) found(recent);
  }
  // Closing Android's "turn on location" dialog is a return to the app, which must not open it again.
  found(
    await Location.getCurrentPositionAsync({ ...FIX_OPTIONS, mayShowUserSettingsDialog: mayAsk }),
  );
}

async function findPosition(mayAsk: boolean): Promise<void> {
  const { status, canAskAgain } = await withTimeout(
    mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync(),
  );
  if (status === Location.PermissionStatus.GRANTED) return withTimeout(takeFix(mayAsk));
  if (status === Location.PermissionStatus.DENIED) {
    // A browser never asks twice, whatever expo-location reports for it.
    const isForGood = !canAskAgain || Platform.OS === 'web';
    usePositionStore.setState({ status: isForGood ? 'blocked' : 'denied', position: null });
  } else if (usePositionStore.getState().status === 'blocked') {
    // The settings now say "Ask next time".
    usePositionStore.setState({ status: 'denied' });
  }
}

function follow({ mayAsk }: { mayAsk: boolean }): void {
  findPosition(mayAsk).then(stopWaiting, stopWaiting);
}

/** Asks for the permission where that is still possible, and takes a new fix. */
export function locate(): void {
  search.setState({ hasAsked: true });
  usePositionStore.setState(({ status }) => ({
    status: status === 'silent' ? 'locating' : status,
  }));
  follow({ mayAsk: true });
}

/** Whether the position is too vague for the distances shown. */
export function useIsPositionRough(): boolean {
  return usePositionStore(({ status, isRough }) => status === 'found' && isRough);
}

/**
 * The first screen that may do so asks for the permission; the others use one that was given.
 * A return to the app takes a new fix.
 */
export function usePosition({ mayAsk = true } = {}): PositionState {
  useEffect(() => {
    const { hasAsked, isUnderWay } = search.getState();
    if (!hasAsked && mayAsk) locate();
    else if (!hasAsked && !isUnderWay) follow({ mayAsk });
    const returns = AppState.addEventListener('change', (state) => {
      // Every screen with this hook hears the return, and answering the system's question is one too.
      if (state === 'active' && !search.getState().isUnderWay) follow({ mayAsk: false });
    });
    return () => returns.remove();
  }, [mayAsk]);
  return usePositionStore();
}
