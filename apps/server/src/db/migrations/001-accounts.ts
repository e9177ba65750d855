import type { Migration } from './spellings';

export const accounts: Migration = ({ keyOrdered }) => `
  create table users (
    id text primary key,
    email text not null unique,
    password_hash text not null,
    recovery_hash text not null,
    display_name text,
    public_code text not null unique,
    preferred_categories text not null default '[]',
    preferred_features text not null default '[]',
    push_token text,
    created_at bigint not null
  );

  create table sessions (
    token_hash text primary key,
    user_id text not null references users on delete cascade,
    last_used_at bigint not null
  ) ${keyOrdered};
  create index sessions_by_user on sessions (user_id);

  create table failed_guesses (
    guesser text not null,
    counts_until bigint not null
  );
  create index failed_guesses_by_guesser on failed_guesses (guesser, counts_until);

  create table idempotency_keys (
    user_id text not null references users on delete cascade,
    key text not null,
    request_hash text not null,
    answer text not null,
    other_user_id text,
    primary key (user_id, key)
  );
  create index answers_by_other_user on idempotency_keys (other_user_id) where other_user_id is not null;
`;
