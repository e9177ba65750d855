import type { BroadcastKind } from '@breakfast/contract';
import type { Generated } from 'kysely';

export interface CommunityTables {
  reviews: {
    id: string;
    venue_id: string;
    user_id: string;
    stars: number;
    text: string;
    reply: string | null;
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
    local_day: number;
    recipients: number;
  };
  /** A stretch of following. An inbox is the broadcasts inside its stretches, so sending copies nothing. */
  follows: {
    user_id: string;
    venue_id: string;
    after_broadcast: number;
    /** Null while the person still follows. */
    until_broadcast: number | null;
  };
  partner_offers: {
    id: string;
    supplier_name: string;
    title: string;
    code: string;
    expires_at: number;
  };
}
