import type { Venue } from '@breakfast/contract';
import type { ReactNode } from 'react';
import { Redirect } from '@/components/navigation/Redirect';
import { Page } from '@/components/shared/Page';
import { ReadFallback, usableData } from '@/components/shared/ReadBoundary';
import { venueRead } from '@/lib/api/venues';
import { useRead } from '@/lib/read';
import { useUser } from '@/stores/session';

interface OwnVenueProps {
  /** The page's title while the venue loads. */
  title: string;
  children: (venue: Venue) => ReactNode;
}

/** Gives a merchant's screen its venue, and sends anyone without one to the registration. */
export function OwnVenue({ title, children }: OwnVenueProps): ReactNode {
  const { venueId } = useUser();
  const read = useRead(venueRead(venueId ?? ''), { enabled: venueId !== null });
  const venue = usableData(read);
  if (venueId === null) return <Redirect href="/register-venue" />;
  if (venue) return children(venue);
  return (
    <Page title={title} backTo="/my-venue">
      <ReadFallback read={read} />
    </Page>
  );
}
