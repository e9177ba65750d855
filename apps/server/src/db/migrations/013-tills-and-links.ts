import type { Migration } from './spellings';
import { TRIGGERS } from './triggers';

const cancelLinks = (condition: string): string =>
  `update point_links set status = 'cancelled', note = null where status = 'open' and ${condition};`;

const unpairAll = (venueId: string): string => `
  update tills set status = 'removed' where venue_id = ${venueId} and status <> 'removed';
  ${cancelLinks(`kind = 'award' and venue_id = ${venueId}`)}`;

const firstVisits = (condition: string): string => `
  insert into first_visits select venue_id, user_id, min(local_day) from (
    select venue_id, user_id, local_day from point_history where local_day is not null and ${condition}
    group by venue_id, user_id, local_day having sum(amount) > 0
  ) as visits group by venue_id, user_id;`;

const SAME_CUSTOMER = 'venue_id = new.venue_id and user_id = new.user_id';

// In the database, so that they also hold for the console and for `recovery-code`.
const CONSEQUENCES = [
  {
    name: 'till_removed',
    on: 'update of status on tills',
    when: "new.status = 'removed'",
    body: `delete from sessions where till_id = new.id;
      ${cancelLinks('venue_id = new.venue_id and till_id = new.id')}`,
  },
  {
    name: 'till_signed_out',
    on: 'delete on sessions',
    when: 'old.till_id is not null',
    body: "update tills set status = 'removed' where id = old.till_id and status <> 'removed';",
  },
  {
    name: 'password_unpairs_tills',
    on: 'update of password_hash on users',
    when: 'new.password_hash <> old.password_hash',
    body: unpairAll('(select id from venues where owner_id = new.id)'),
  },
  {
    name: 'new_owner_unpairs_tills',
    on: 'update of owner_id on venues',
    when: "coalesce(new.owner_id, '') <> coalesce(old.owner_id, '')",
    body: unpairAll('new.id'),
  },
  {
    name: 'barring_cancels_links',
    on: 'update of barred on users',
    when: 'new.barred = 1',
    body: cancelLinks('maker_id = new.id'),
  },
  {
    name: 'deletion_cancels_links',
    on: 'delete on users',
    body: cancelLinks('maker_id = old.id'),
  },
  {
    name: 'first_visit_made',
    on: 'insert on point_history',
    when: "new.type = 'award' and new.local_day is not null",
    body: `insert into first_visits values (new.venue_id, new.user_id, new.local_day)
      on conflict (venue_id, user_id) do update set local_day = excluded.local_day
      where excluded.local_day < first_visits.local_day;`,
  },
  {
    name: 'first_visit_undone',
    on: 'insert on point_history',
    when: "new.type = 'award_undo'",
    body: `delete from first_visits where ${SAME_CUSTOMER}; ${firstVisits(SAME_CUSTOMER)}`,
  },
];

const KEEP_TILL = {
  sqlite: "begin select raise(abort, 'point_history is append-only'); end",
  postgres: 'execute function refuse_history_change()',
};

export const tillsAndLinks: Migration = ({ dialect, keyOrdered }) => `
  create table tills (
    id text primary key,
    venue_id text not null references venues on delete cascade,
    name text not null,
    status text not null check (status in ('waiting', 'paired', 'removed')),
    pairing_hash text not null unique,
    pairing_ends_at bigint not null
  );
  create index tills_by_venue on tills (venue_id, status);

  alter table sessions add column till_id text references tills on delete cascade;
  create index sessions_by_till on sessions (till_id) where till_id is not null;

  alter table point_history add column till_id text;
  create index history_by_till on point_history (till_id, id) where till_id is not null;
  create trigger history_keeps_tills before update of till_id on point_history ${KEEP_TILL[dialect]};

  create table point_links (
    id text primary key,
    code_hash text not null unique,
    kind text not null check (kind in ('gift', 'award')),
    venue_id text not null references venues on delete cascade,
    maker_id text not null,
    till_id text,
    amount bigint not null check (amount > 0),
    note text,
    status text not null check (status in ('open', 'used', 'cancelled', 'expired')),
    expires_at bigint not null
  );
  create index links_by_venue on point_links (venue_id, status);
  create index open_links_by_maker on point_links (maker_id) where status = 'open';
  create index open_links_by_expiry on point_links (expires_at) where status = 'open';

  create table first_visits (
    venue_id text not null,
    user_id text not null,
    local_day integer not null,
    primary key (venue_id, user_id)
  ) ${keyOrdered};
  ${firstVisits('true')}

  drop index awards_by_day;
  create index awards_by_day on point_history (venue_id, local_day, user_id, amount) where local_day is not null;
  create index handed_over on redemptions (venue_id, ended_at, reward_id) where status = 'used';

  create table seen_marks (
    user_id text primary key references users on delete cascade,
    transaction_id bigint not null,
    message_id bigint not null
  ) ${keyOrdered};
  insert into seen_marks select id,
    (select coalesce(max(id), 0) from point_history), (select coalesce(max(id), 0) from broadcasts)
  from users;

  ${CONSEQUENCES.map((event) => TRIGGERS[dialect].after(event, event.body)).join('\n')}
`;
