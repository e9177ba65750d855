import type { Migration } from './spellings';

const FIXED_COLUMNS =
  'id, user_id, venue_id, type, amount, balance_after, counterpart_id, source_id, local_day, created_at';

// The one change that history allows is blanking a note, when its author leaves.
const APPEND_ONLY = {
  sqlite: `
    create trigger history_keeps_rows before delete on point_history
    begin select raise(abort, 'point_history is append-only'); end;
    create trigger history_keeps_values before update of ${FIXED_COLUMNS} on point_history
    begin select raise(abort, 'point_history is append-only'); end;
    create trigger history_keeps_notes before update of note on point_history when new.note is not null
    begin select raise(abort, 'point_history is append-only'); end;
  `,
  postgres: `
    create function refuse_history_change() returns trigger language plpgsql
    as $$ begin raise exception 'point_history is append-only'; end $$;
    create trigger history_keeps_rows before delete or truncate or update of ${FIXED_COLUMNS}
    on point_history execute function refuse_history_change();
    create trigger history_keeps_notes before update of note on point_history
    for each row when (new.note is not null) execute function refuse_history_change();
  `,
};

// History, balances and redemptions outlive their account, so their user ids are no foreign keys.
export const points: Migration = ({ dialect, serialKey, keyOrdered }) => `
  create table balances (
    user_id text not null,
    venue_id text not null,
    points bigint not null check (points >= 0),
    primary key (user_id, venue_id)
  ) ${keyOrdered};

  create table point_history (
    id ${serialKey},
    user_id text not null,
    venue_id text not null,
    type text not null,
    amount bigint not null,
    balance_after bigint not null check (balance_after >= 0),
    counterpart_id text,
    source_id text,
    local_day integer,
    note text,
    created_at bigint not null
  );
  create index history_by_user on point_history (user_id, id, venue_id);
  create index history_by_venue on point_history (venue_id, id)
    where type <> 'transfer_out' and type <> 'transfer_in';
  create index awards_by_day on point_history (user_id, venue_id, local_day) where local_day is not null;
  create unique index history_by_source on point_history (source_id, type) where source_id is not null;
  ${APPEND_ONLY[dialect]}

  create table venue_totals (
    venue_id text primary key references venues,
    awarded bigint not null,
    redeemed bigint not null,
    forfeited bigint not null,
    customers bigint not null
  );

  create table rewards (
    id text primary key,
    venue_id text not null references venues,
    title text not null,
    cost integer not null check (cost > 0),
    active integer not null check (active in (0, 1))
  );
  create index rewards_by_venue on rewards (venue_id, cost);

  create table redemptions (
    id text primary key,
    code text not null unique,
    user_id text not null,
    venue_id text not null references venues,
    reward_id text not null references rewards,
    title text not null,
    cost integer not null,
    status text not null check (status in ('open', 'used', 'expired')),
    created_at bigint not null,
    expires_at bigint not null,
    ended_at bigint,
    use_number bigint
  );
  create index open_redemptions_by_expiry on redemptions (expires_at) where status = 'open';
  create index open_redemptions_by_user on redemptions (user_id, expires_at) where status = 'open';
  create unique index used_redemptions on redemptions (user_id, use_number) where use_number is not null;
`;
