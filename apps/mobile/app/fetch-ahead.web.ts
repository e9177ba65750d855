import { CUSTOMER_AREAS, type Area } from '@/lib/screens';
import { preload } from '@/lib/use-loaded';
import { useSession } from '@/stores/session';
import { AREAS } from './areas';

const AFTER_FIRST_SCREEN_MS = 500;

/** Has the browser keep the app, and look for a new release. It allows that only over HTTPS or on localhost. */
async function keepApp(): Promise<void> {
  const worker = await navigator.serviceWorker.register('/app/service-worker.js');
  await worker.update();
}

/** Fetches the other screens while there is a network. */
export function fetchAhead(): void {
  setTimeout(() => {
    performance.mark('fetching-ahead');
    // With no network it fails, and the next start tries again.
    keepApp().catch(() => undefined);
    const isOwner = Boolean(useSession.getState().user?.venueId);
    const areas = isOwner ? (Object.keys(AREAS) as Area[]) : CUSTOMER_AREAS;
    areas.forEach((area) => void preload(area, AREAS[area]));
  }, AFTER_FIRST_SCREEN_MS);
}
