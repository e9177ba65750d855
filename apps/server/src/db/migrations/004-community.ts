import type { Migration } from './spellings';

export const community: Migration = ({ serialKey, keyOrdered }) => `
  create table reviews (
    position ${serialKey},
    id text not null unique,
    venue_id text not null references venues,
    user_id text not null references users,
    stars integer not null check (stars between 1 and 5),
    text text not null,
    reply text,
    replied_by text references users,
    created_at bigint not null,
    updated_at bigint not null,
    unique (user_id, venue_id)
  );
  create index reviews_by_venue on reviews (venue_id, position);
  create index reviews_by_user on reviews (user_id, position);
  create index replies_by_user on reviews (replied_by) where replied_by is not null;

  create table broadcasts (
    id ${serialKey},
    venue_id text not null references venues,
    kind text not null,
    title text not null,
    body text not null,
    sent_at bigint not null,
    recipients integer not null,
    notice text
  );
  create index broadcasts_by_venue on broadcasts (venue_id, id) where notice is null;

  create table notice_recipients (
    user_id text not null references users on delete cascade,
    broadcast_id bigint not null references broadcasts,
    primary key (user_id, broadcast_id)
  ) ${keyOrdered};

  create table follows (
    user_id text not null references users on delete cascade,
    venue_id text not null references venues,
    after_broadcast bigint not null,
    until_broadcast bigint,
    primary key (user_id, venue_id, after_broadcast)
  );
  create index followers on follows (venue_id) where until_broadcast is null;

  create table partner_offers (
    id text primary key not null,
    supplier_name text not null,
    title text not null,
    code text not null,
    expires_at bigint not null check (expires_at between 0 and 8640000000000000)
  );
`;
