import type { VenueSummary } from '@breakfast/contract';
import { venueHref, type LinkParams } from '@/lib/discover/link';
import { openScreen } from './navigation';
import { createAccountStore } from './saved-store';

/** The row that was tapped last. Its page starts from it, and has it offline. */
export const useOpenedVenue = createAccountStore<{ summary: VenueSummary | null }>({
  summary: null,
});

export function openVenue(summary: VenueSummary, search: LinkParams = {}): void {
  useOpenedVenue.setState({ summary });
  openScreen(venueHref(summary.id, search));
}
