import type { Migration } from './spellings';

// A registered venue hides the listing with its osm_id, so a change to it is a change to that listing.
function noteInSqlite(row: 'old' | 'new'): string {
  const nextVersion = '(select coalesce(max(version), 0) + 1 from venue_changes)';
  const replace = 'on conflict (venue_id) do update set version = excluded.version';
  return `
    insert into venue_changes (version, venue_id) values (${nextVersion}, ${row}.id) ${replace};
    insert into venue_changes (version, venue_id) select ${nextVersion}, id from venues
      where ${row}.registered = 1 and registered = 0 and osm_id = ${row}.osm_id ${replace};
  `;
}

const NOTE_CHANGES = {
  sqlite: `
    create trigger venue_added after insert on venues begin ${noteInSqlite('new')} end;
    create trigger venue_removed after delete on venues begin ${noteInSqlite('old')} end;
    create trigger venue_changed after update on venues begin ${noteInSqlite('new')} end;
    create trigger venue_renumbered after update of id, osm_id, registered on venues
    begin ${noteInSqlite('old')} end;
  `,
  // Versions are drawn at commit, under a lock that lasts until the commit is visible. So they
  // appear in order, and a transaction left open in the console holds up nobody else.
  postgres: `
    create function note_venue_change() returns trigger language plpgsql as $$
    begin
      perform pg_advisory_xact_lock(hashtextextended('venue_changes', 0));
      insert into venue_changes (venue_id)
        select id from (
          select old.id union select new.id
          union select id from venues where registered = 0 and osm_id in (old.osm_id, new.osm_id)
        ) as changed where id is not null
        on conflict (venue_id) do update set version = excluded.version;
      return null;
    end $$;
    create constraint trigger venue_changed after insert or update or delete on venues
    deferrable initially deferred for each row execute function note_venue_change();
  `,
};

// One row per venue, with the version of its latest change: reading from version 0 loads them all.
export const venueChanges: Migration = ({ dialect, serialKey }) => `
  create table venue_changes (version ${serialKey}, venue_id text not null unique);
  insert into venue_changes (venue_id) select id from venues;
  ${NOTE_CHANGES[dialect]}
`;
