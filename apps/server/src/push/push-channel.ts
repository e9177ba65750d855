/**
 * How the backend tells phones that there is news. Call it after the write, never inside.
 * It carries no content: a phone reads what it has missed, so a lost signal loses nothing.
 */
export interface PushChannel {
  /** Their wallet or inbox changed, or what they follow did. */
  notifyUsers(...userIds: string[]): void;
  notifyFollowers(venueId: string): void;
}
