import type { LatLon } from '@breakfast/contract';
import * as Location from 'expo-location';

const PATIENCE_MS = 15_000;
const DOOR_METERS = 30;

// Discover makes do with a coarse, recent fix. A door needs a fresh one, as exact as it comes.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export interface DoorFix {
  point: LatLon;
  isExact: boolean;
}

async function takeFix(): Promise<DoorFix | null> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const silence = new Promise<null>((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, null)));
  const fix = await Promise.race([Location.getCurrentPositionAsync(FIX_OPTIONS), silence]).finally(
    () => clearTimeout(timer),
  );
  if (!fix) return null;
  const { latitude: lat, longitude: lon, accuracy } = fix.coords;
  return { point: { lat, lon }, isExact: (accuracy ?? 0) <= DOOR_METERS };
}

/** Null when the permission is denied, or no position comes. */
export function doorPosition(): Promise<DoorFix | null> {
  return takeFix().catch(() => null);
}
