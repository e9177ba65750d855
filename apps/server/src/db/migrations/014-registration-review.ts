import type { DialectName } from '../handle';
import type { Migration } from './spellings';
import { TRIGGERS } from './triggers';

const EARTH_DIAMETER_METERS = 2 * 6_371_008.8;

function metersBetween(a: string, b: string): string {
  const halfSine = (axis: string): string =>
    `power(sin(radians(${a}.${axis} - ${b}.${axis}) / 2), 2)`;
  const haversine = `${halfSine('lat')} + cos(radians(${a}.lat)) * cos(radians(${b}.lat)) * ${halfSine('lon')}`;
  return `cast(round(${EARTH_DIAMETER_METERS} * atan2(sqrt(${haversine}), sqrt(abs(1 - (${haversine}))))) as integer)`;
}

// Backspace, line feed, return, escape and the one-byte escape.
const MOVES_THE_CURSOR = [8, 10, 13, 27, 155];

/** A stranger's text on one line, so that it cannot pose as another column or steer the terminal. */
function oneLine(dialect: DialectName, text: string): string {
  const character = dialect === 'sqlite' ? 'char' : 'chr';
  // psql escapes the last one itself, and a database in SQL_ASCII has no such character.
  const codes = dialect === 'sqlite' ? MOVES_THE_CURSOR : MOVES_THE_CURSOR.slice(0, -1);
  return codes.reduce((inner, code) => `replace(${inner}, ${character}(${code}), ' ')`, text);
}

function changes(dialect: DialectName): string {
  const { differs } = TRIGGERS[dialect];
  const was = (name: string, now: string, then: string): string =>
    `case when ${differs(now, then)} then '; ${name} was ' || coalesce(nullif(${then}, ''), 'empty') else '' end`;
  const parts = [
    was('name', 'venue.name', 'venue.approved_name'),
    was('osm_id', 'venue.osm_id', 'venue.held_osm_id'),
    `case when venue.lat <> approved.lat or venue.lon <> approved.lon
      then '; pin moved ' || ${metersBetween('venue', 'approved')} || ' m' else '' end`,
    ...['address', 'phone', 'categories', 'dedicated', 'features', 'description'].map((column) =>
      was(column, `venue.${column}`, `approved.${column}`),
    ),
  ];
  return `case when approved.venue_id is not null then nullif(substr(${parts.join(' || ')}, 3), '') end`;
}

function views(dialect: DialectName): string {
  const text = (column: string): string => oneLine(dialect, column);
  return `
    drop view venues_to_review;
    create view registered_venues as
      select venue.id, venue.status, venue.review_version as version, venue.approved_version,
        venue.needs_review as edited, venue.operator_note, ${text(changes(dialect))} as changes,
        ${text('venue.name')} as name, ${text('venue.address')} as address, venue.lat, venue.lon, venue.phone,
        venue.osm_id, ${text('listing.name')} as listing_name, ${text('listing.address')} as listing_address,
        listing.phone as listing_phone, ${metersBetween('venue', 'listing')} as listing_meters,
        (select count(*) from venues as rival
          where rival.registered = 1 and rival.osm_id = venue.osm_id and rival.id <> venue.id) as rival_claims,
        (select min(holder.id) from venues as holder
          where holder.held_osm_id = venue.osm_id and holder.id <> venue.id) as listing_held_by,
        venue.check_code, ${text('venue.contact_name')} as contact_name,
        ${text('venue.business_number')} as business_number, ${text('users.email')} as owner_email,
        venue.categories, venue.dedicated, venue.features, ${text('venue.description')} as description,
        (select count(*) from photos where venue_id = venue.id) as photo_count,
        (select count(*) from products where venue_id = venue.id) as product_count,
        '/photos/' || venue.cover_photo_id as cover_photo, venue.created_at
      from venues as venue
      left join users on users.id = venue.owner_id
      left join venue_approvals as approved on approved.venue_id = venue.id
      left join venues as listing on listing.registered = 0 and listing.osm_id = venue.osm_id
      where venue.registered = 1;

    create view venues_to_review as
      select * from registered_venues
      where status = 'pending' or (owner_email is not null and (edited = 1 or version <> approved_version));

    create view reports_to_review as
      select reports.id, kind, target_id, ${text('reason')} as reason, reports.venue_id,
        ${text('venues.name')} as venue_name, reviews.stars, ${text('reviews.text')} as review,
        ${text('reviews.reply')} as reply, ${text('author.email')} as author_email,
        case when kind = 'photo' then '/photos/' || target_id end as photo,
        ${text('reporter.email')} as reporter_email, reports.created_at
      from reports join venues on venues.id = reports.venue_id
      left join reviews on kind = 'review' and reviews.id = target_id
      left join users as author on author.id = reviews.user_id
      left join users as reporter on reporter.id = reports.user_id
      where reports.status = 'open';
  `;
}

/** A report is settled once what it is about has gone. */
function closeReports(dialect: DialectName): string {
  return ['review', 'photo']
    .map((kind) =>
      TRIGGERS[dialect].after(
        { name: `${kind}_reports_closed`, on: `delete on ${kind}s` },
        `update reports set status = 'closed' where kind = '${kind}' and target_id = old.id;`,
      ),
    )
    .join('');
}

// As `nextSerial` in db/serials.ts, in words that an older sqlite3 knows.
const NEXT_MESSAGE = {
  sqlite: `max(cast((julianday('now') - 2440587.5) * 86400000 as integer) * 1000,
    (select coalesce(max(id), 0) + 1 from broadcasts))`,
  postgres: "next_serial('broadcasts_id_seq')",
};

const NOW_MS = {
  sqlite: "cast((julianday('now') - 2440587.5) * 86400000 as integer)",
  postgres: '(extract(epoch from clock_timestamp()) * 1000)::bigint',
};

/** The server fills in a notice's title and body when it is read. */
function tellOwner(dialect: DialectName): string {
  const { after, differs } = TRIGGERS[dialect];
  const hasNewNote = `(new.operator_note is not null and ${differs('new.operator_note', 'old.operator_note')})`;
  const acceptsEdit = 'old.approved_version <> new.approved_version';
  const event = {
    name: 'owner_told',
    on: 'update of status, approved_version, operator_note on venues',
    when: `new.owner_id is not null and (new.status <> old.status or ${acceptsEdit} or ${hasNewNote}
      or (new.status = 'pending' and old.needs_review = 1 and new.operator_note is not null))`,
  };
  const statements = `
    insert into broadcasts (id, venue_id, kind, title, body, sent_at, recipients, notice, note)
      values (${NEXT_MESSAGE[dialect]}, new.id, 'news', '', '', ${NOW_MS[dialect]}, 1,
        case when new.status = 'pending' then 'venue_sent_back'
          when new.status = 'suspended' then 'venue_suspended'
          when old.status <> 'approved' then 'venue_approved'
          when ${acceptsEdit} then 'changes_approved' else 'operator_note' end,
        case when new.status <> 'approved' or ${hasNewNote} then nullif(new.operator_note, '') end);
    insert into notice_recipients (user_id, broadcast_id) select new.owner_id, max(id) from broadcasts;
  `;
  if (dialect === 'sqlite') return after(event, statements);
  // At commit, under the lock that keeps messages in order, so an open console holds up no broadcast.
  return `
    create function owner_told() returns trigger language plpgsql set search_path from current as $$
    begin
      if exists (select 1 from venues where id = new.id and owner_id = new.owner_id) then
        perform pg_advisory_xact_lock(hashtextextended('broadcasts', 0));
        ${statements}
      end if;
      return null;
    end $$;
    create constraint trigger owner_told after ${event.on} deferrable initially deferred
    for each row when (${event.when}) execute function owner_told();
  `;
}

export const registrationReview: Migration = ({ dialect, keyOrdered }) => `
  create index listings_by_latitude on venues (lat) where registered = 0;
  alter table broadcasts add column note text;
  ${tellOwner(dialect)}

  create table reports (
    id text primary key,
    kind text not null check (kind in ('review', 'photo', 'venue')),
    target_id text not null,
    venue_id text not null references venues on delete cascade,
    user_id text references users on delete set null,
    reason text not null,
    status text not null default 'open' check (status in ('open', 'closed')),
    created_at bigint not null,
    unique (user_id, kind, target_id)
  );
  create index reports_by_target on reports (target_id);
  create index reports_by_venue on reports (venue_id);
  ${closeReports(dialect)}

  create table blocks (
    user_id text not null references users on delete cascade,
    author_id text not null references users on delete cascade,
    review_id text not null,
    created_at bigint not null,
    primary key (user_id, author_id)
  ) ${keyOrdered};
  create index blocks_by_author on blocks (author_id);
  ${views(dialect)}
`;
