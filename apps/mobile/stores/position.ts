import { distanceKm, type LatLon } from '@breakfast/contract';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { createAccountStore } from './saved-store';

/** `blocked` is denied for good: only the settings of the phone or the browser can undo it. */
export type PositionStatus = 'locating' | 'found' | 'denied' | 'blocked' | 'silent';

export interface Whereabouts {
  status: PositionStatus;
  /** Where the person is. */
  position: LatLon | null;
  /** Where Discover is looking, when that is not around the person. */
  lookedAt: LatLon | null;
}

// The city search must be on screen within ten seconds.
const PATIENCE_MS = 9000;

// A fix wanders by this much on a table, which is no reason to search again.
const WANDER_KM = 0.03;

// Browsers read `maximumAge`. Without it, expo-location lets them answer with a fix of any age.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: 30_000 };

const useWhereabouts = createAccountStore<Whereabouts & { hasAsked: boolean }>({
  status: 'locating',
  position: null,
  lookedAt: null,
  hasAsked: false,
});

function found({ coords }: Location.LocationObject): void {
  const fix = { lat: coords.latitude, lon: coords.longitude };
  useWhereabouts.setState(({ position }) => ({
    status: 'found',
    position: position && distanceKm(position, fix) < WANDER_KM ? position : fix,
  }));
}

function stayedSilent(): void {
  if (useWhereabouts.getState().status === 'locating')
    useWhereabouts.setState({ status: 'silent' });
}

async function takeFix(mayAsk: boolean): Promise<void> {
  const { status, canAskAgain } = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status === Location.PermissionStatus.UNDETERMINED) return;
  if (status === Location.PermissionStatus.DENIED) {
    // A browser never asks twice, whatever expo-location reports for it.
    const isForGood = !canAskAgain || Platform.OS === 'web';
    useWhereabouts.setState({ status: isForGood ? 'blocked' : 'denied', position: null });
    return;
  }
  if (!useWhereabouts.getState().position) useWhereabouts.setState({ status: 'locating' });
  // Closing Android's "turn on location" dialog is a return to the app, which must not open it again.
  found(
    await Location.getCurrentPositionAsync({ ...FIX_OPTIONS, mayShowUserSettingsDialog: mayAsk }),
  );
}

function follow({ mayAsk }: { mayAsk: boolean }): void {
  const patience = setTimeout(stayedSilent, PATIENCE_MS);
  void takeFix(mayAsk)
    .catch(() => undefined)
    .finally(() => {
      clearTimeout(patience);
      stayedSilent();
    });
}

/** Asks for the permission where that is still possible, and takes a new fix. */
export function locate(): void {
  useWhereabouts.setState(({ status }) => ({
    hasAsked: true,
    status: status === 'silent' ? 'locating' : status,
  }));
  follow({ mayAsk: true });
}

export function setLookedAt(lookedAt: LatLon | null): void {
  useWhereabouts.setState({ lookedAt });
}

/** The first screen to use it asks for the permission. A return to the app takes a new fix. */
export function usePosition(): Whereabouts {
  useEffect(() => {
    if (!useWhereabouts.getState().hasAsked) locate();
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') follow({ mayAsk: false });
    });
    return () => returns.remove();
  }, []);
  return useWhereabouts();
}
