/** What the service itself writes to an inbox about a venue, in English. */
export const SERVICE_NOTICES = {
  owner_left: {
    title: 'Your points here are paused',
    body: 'The owner of this venue has left the app. Your points stay in your wallet, and you can use them again if a new owner takes over.',
  },
} as const;
export type ServiceNotice = keyof typeof SERVICE_NOTICES;
