import type { DialectName } from '../handle';
import type { Migration } from './spellings';
import { TRIGGERS } from './triggers';

function noteInSqlite(row: 'old' | 'new'): string {
  return `insert into venue_changes (version, venue_id)
    values ((select coalesce(max(version), 0) + 1 from venue_changes), ${row}.venue_id)
    on conflict (venue_id) do update set version = excluded.version;`;
}

const SEARCHED = 'venue_id, position, name, categories';

// Dishes are searched, so a change to a product is a change to its venue.
const NOTE_PRODUCT_CHANGES = {
  sqlite: `
    create trigger product_added after insert on products begin ${noteInSqlite('new')} end;
    create trigger product_removed after delete on products begin ${noteInSqlite('old')} end;
    create trigger product_changed after update of ${SEARCHED} on products
    begin ${noteInSqlite('old')} ${noteInSqlite('new')} end;
  `,
  postgres: `
    create function note_product_change() returns trigger language plpgsql set search_path from current as $$
    begin
      perform pg_advisory_xact_lock(hashtextextended('venue_changes', 0));
      insert into venue_changes (venue_id)
        select id from (select old.venue_id as id union select new.venue_id) as changed where id is not null
        on conflict (venue_id) do update set version = excluded.version;
      return null;
    end $$;
    create constraint trigger product_changed after insert or delete or update of ${SEARCHED} on products
    deferrable initially deferred for each row execute function note_product_change();
  `,
};

function savedPlaces(dialect: DialectName): string {
  const listing = '(select id from venues where registered = 0 and osm_id = new.held_osm_id)';
  return TRIGGERS[dialect].after(
    {
      name: 'saves_follow_claim',
      on: 'update of held_osm_id on venues',
      when: 'new.held_osm_id is not null',
    },
    `insert into saved_places (user_id, venue_id, created_at)
      select user_id, new.id, created_at from saved_places where venue_id = ${listing}
      on conflict do nothing;
    delete from saved_places where venue_id = ${listing};`,
  );
}

const AS_JSON = `'{"categories":' || categories || ',"features":' || features
  || ',"without":' || "without" || ',"hours":' || hours || '}'`;

export function acceptedAt(dialect: DialectName, venueId: string): string {
  const accepted = `from suggestions where venue_id = ${venueId} and status = 'accepted'`;
  return dialect === 'sqlite'
    ? `select '[' || group_concat(json) || ']' from (select ${AS_JSON} as json ${accepted} order by created_at, id)`
    : `select '[' || string_agg(${AS_JSON}, ',' order by created_at, id) || ']' ${accepted}`;
}

function suggestions(dialect: DialectName): string {
  const { after } = TRIGGERS[dialect];
  // The first statement waits for a decision made at the same time, so that the second sees it.
  const gather = (venueId: string): string => `
    update venues set accepted_suggestions = null where id = ${venueId};
    update venues set accepted_suggestions = (${acceptedAt(dialect, venueId)}) where id = ${venueId};`;
  return [
    after(
      {
        name: 'suggestion_decided',
        on: 'update of status, categories, features, "without", hours, closed_down on suggestions',
        when: "'accepted' in (old.status, new.status)",
      },
      `${gather('new.venue_id')}
      update venues set status = 'suspended'
        where id = new.venue_id and new.status = 'accepted' and new.closed_down = 1;`,
    ),
    after(
      { name: 'suggestion_removed', on: 'delete on suggestions', when: "old.status = 'accepted'" },
      gather('old.venue_id'),
    ),
    after(
      {
        name: 'suggestion_orphaned',
        on: 'update of user_id on suggestions',
        when: "new.user_id is null and new.status <> 'accepted'",
      },
      'delete from suggestions where id = new.id;',
    ),
  ].join('');
}

export const finding: Migration = ({ dialect, keyOrdered }) => `
  alter table venues add column listing_details text;
  alter table venues add column accepted_suggestions text;
  ${NOTE_PRODUCT_CHANGES[dialect]}

  create table saved_places (
    user_id text not null references users on delete cascade,
    venue_id text not null references venues on delete cascade,
    created_at bigint not null,
    primary key (user_id, venue_id)
  ) ${keyOrdered};
  create index saved_places_by_venue on saved_places (venue_id);
  ${savedPlaces(dialect)}

  create table suggestions (
    id text primary key,
    venue_id text not null references venues on delete cascade,
    user_id text references users on delete set null,
    status text not null default 'pending' check (status in ('pending', 'accepted', 'rejected')),
    categories text not null,
    features text not null,
    "without" text not null,
    hours text not null,
    closed_down integer not null check (closed_down in (0, 1)),
    note text,
    created_at bigint not null
  );
  create index suggestions_by_venue on suggestions (venue_id);
  create index suggestions_by_user on suggestions (user_id, created_at);
  ${suggestions(dialect)}

  create view suggestions_to_review as
    select suggestions.id, venue_id, venues.name as venue_name, venues.address, venues.osm_id,
      suggestions.categories, suggestions.features, "without", suggestions.hours, closed_down, note,
      users.email as author_email, suggestions.created_at
    from suggestions join venues on venues.id = venue_id left join users on users.id = user_id
    where suggestions.status = 'pending';
`;
