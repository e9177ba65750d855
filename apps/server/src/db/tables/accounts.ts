import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    password_hash: string;
    recovery_hash: string;
    recovery_code_seen: Generated<0 | 1>;
    /** Set by the operator. A trigger then ends the account's sign-ins. */
    barred: Generated<0 | 1>;
    display_name: string | null;
    public_code: string;
    preferred_categories: Generated<string>;
    preferred_features: Generated<string>;
    push_token: string | null;
    created_at: number;
  };
  sessions: { token_hash: string; user_id: string; till_id: string | null; last_used_at: number };
  failed_guesses: { guesser: string; counts_until: number };
  idempotency_keys: {
    user_id: string;
    key: string;
    request_hash: string;
    /** The id of what the write made, from which its answer is rebuilt. */
    result_id: string;
  };
}
