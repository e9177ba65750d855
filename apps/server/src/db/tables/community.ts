import type { BroadcastKind, ReportKind, ServiceNotice } from '@breakfast/contract';
import type { Generated } from 'kysely';

export interface CommunityTables {
  reviews: {
    /** The order of writing, which times cannot give within one millisecond. */
    position: Generated<number>;
    id: string;
    venue_id: string;
    user_id: string;
    stars: number;
    text: string;
    reply: string | null;
    /** A venue can change hands, and a reply leaves with its author. */
    replied_by: string | null;
    created_at: number;
    updated_at: number;
  };
  broadcasts: {
    id: Generated<number>;
    venue_id: string;
    kind: BroadcastKind;
    title: string;
    body: string;
    sent_at: number;
    recipients: number;
    /** Set when the service wrote it. It then goes to `notice_recipients`, and not to followers. */
    notice: ServiceNotice | null;
    /** The operator's own words, in a notice to an owner. */
    note: string | null;
  };
  notice_recipients: { user_id: string; broadcast_id: number };
  /** A stretch of following. An inbox is the broadcasts inside its stretches, so sending copies nothing. */
  follows: {
    user_id: string;
    venue_id: string;
    after_broadcast: number;
    /** Null while the person still follows. */
    until_broadcast: number | null;
  };
  /** Kept by triggers on `follows`. */
  follower_counts: { venue_id: string; followers: number };
  reports: {
    id: string;
    kind: ReportKind;
    target_id: string;
    venue_id: string;
    /** Null once the reporter has left. */
    user_id: string | null;
    reason: string;
    status: 'open' | 'closed';
    created_at: number;
  };
  /** `review_id` names the block to its maker, who must not learn the author's id. */
  blocks: { user_id: string; author_id: string; review_id: string; created_at: number };
  partner_offers: {
    id: string;
    supplier_name: string;
    title: string;
    code: string;
    /** An offer has one of the two. The day, as YYYY-MM-DD, ends at each owner's own midnight. */
    expires_at: number | null;
    last_day: string | null;
  };
}
