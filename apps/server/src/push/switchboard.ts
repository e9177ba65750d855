import type { PushChannel } from './push-channel';

/** Told how many were woken by the same signal, itself included. */
type Listener = (wokenTogether: number) => void;

/** The vendorless `PushChannel`: it wakes the requests that wait on this node, and tells the other nodes. */
export class Switchboard implements PushChannel {
  private readonly listeners = new Map<string, Set<Listener>>();

  /** Set when there may be other nodes. */
  relay: ((topics: string[]) => void) | null = null;

  notifyUsers(...userIds: string[]): void {
    this.wake(userIds);
    this.relay?.(userIds);
  }

  notifyFollowers(venueId: string): void {
    this.notifyUsers(venueId);
  }

  /** A topic is the id of an account or of a venue. Returns the way to stop listening. */
  listen(topics: string[], listener: Listener): () => void {
    for (const topic of topics) {
      this.listeners.set(topic, (this.listeners.get(topic) ?? new Set()).add(listener));
    }
    return () => {
      for (const topic of topics) {
        const listeners = this.listeners.get(topic);
        listeners?.delete(listener);
        if (listeners?.size === 0) this.listeners.delete(topic);
      }
    };
  }

  /** Wakes this node's listeners of the topics, or all of them. */
  wake(topics: Iterable<string> = this.listeners.keys()): void {
    const woken = new Set<Listener>();
    for (const topic of topics)
      this.listeners.get(topic)?.forEach((listener) => woken.add(listener));
    for (const listener of woken) listener(woken.size);
  }
}
