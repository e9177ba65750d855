import escapeHtml from 'escape-html';
import type { Handle } from '../db/handle';
import { photoUrl } from '../photos/urls';
import { findLinkedVenue } from './detail';

/**
 * The app's page with the tags that a chat shows for a link to this venue.
 * Null for a venue that a guest may not see, so that its link gives nothing away.
 */
export async function withVenuePreview(
  db: Handle,
  page: string,
  venueId: string,
  origin: string,
): Promise<string | null> {
  const venue = await findLinkedVenue(db, venueId, null);
  if (!venue) return null;
  const properties = {
    type: 'website',
    title: venue.name,
    description: venue.address,
    ...(venue.cover_photo_id && { image: origin + photoUrl(venue.cover_photo_id) }),
  };
  const tags = Object.entries(properties).map(
    ([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}">`,
  );
  // Functions, since "$&" in a name would mean something in a replacement text.
  return page
    .replace(/<title>[^<]*<\/title>/, () => `<title>${escapeHtml(venue.name)}</title>`)
    .replace('</head>', (end) => tags.join('') + end);
}
