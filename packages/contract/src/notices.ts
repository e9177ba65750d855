/** What the service itself writes to an inbox about a venue, in English. */
export const SERVICE_NOTICES = {
  owner_left: {
    title: 'Your points here are paused',
    body: 'The owner of this venue has left the app. Your points stay in your wallet, and you can use them again if a new owner takes over.',
  },
  venue_approved: {
    title: 'Your venue is live',
    body: 'Customers can now find it, and you can award points.',
  },
  changes_approved: {
    title: 'Your changes are approved',
    body: 'We have checked the changes to your venue. There is nothing more to do.',
  },
  venue_sent_back: {
    title: 'Your venue needs a change',
    body: 'Customers cannot see it until it is approved. Check its details and send it again.',
  },
  venue_suspended: {
    title: 'Your venue is suspended',
    body: 'Customers cannot see it for now. Their points are kept.',
  },
  operator_note: {
    title: 'A note about your venue',
    body: 'We have left you a note on the Venue tab.',
  },
} as const;
export type ServiceNotice = keyof typeof SERVICE_NOTICES;
