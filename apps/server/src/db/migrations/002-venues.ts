import type { Migration } from './spellings';

// Setting the status, even to what it is, is the operator's word that the venue was looked at.
// Going live also retires the note that held it back, unless the same statement writes a new one.
const CLEAR_REVIEW_MARK = {
  sqlite: `
    create trigger venue_reviewed after update of status on venues when new.needs_review = 1
    begin update venues set needs_review = 0 where id = new.id; end;
    create trigger venue_approved after update of status on venues
    when new.status = 'approved' and old.status <> 'approved' and new.operator_note = old.operator_note
    begin update venues set operator_note = null where id = new.id; end;
  `,
  postgres: `
    create function clear_review_mark() returns trigger language plpgsql
    as $$ begin
      new.needs_review := 0;
      if new.status = 'approved' and old.status <> 'approved' and new.operator_note = old.operator_note
      then new.operator_note := null; end if;
      return new;
    end $$;
    create trigger venue_reviewed before update of status on venues
    for each row execute function clear_review_mark();
  `,
};

export const venues: Migration = ({ dialect, bytes }) => `
  create table venues (
    id text primary key,
    owner_id text unique references users on delete set null,
    registered integer not null check (registered in (0, 1)),
    status text not null check (status in ('pending', 'approved', 'suspended')),
    needs_review integer not null default 0,
    operator_note text,
    name text not null,
    address text not null,
    lat double precision not null check (lat between -90 and 90),
    lon double precision not null check (lon between -180 and 180),
    time_zone text not null,
    phone text,
    description text not null,
    categories text not null,
    dedicated text not null,
    features text not null,
    hours text not null,
    osm_id text,
    cover_photo_id text,
    rating_sum integer not null default 0 check (rating_sum >= 0),
    rating_count integer not null default 0 check (rating_count >= 0),
    created_at bigint not null
  );
  create unique index listings_by_osm_id on venues (osm_id) where registered = 0;
  create index claims_by_osm_id on venues (osm_id) where registered = 1;
  ${CLEAR_REVIEW_MARK[dialect]}

  create view venues_to_review as
    select venues.id, status, name, address, lat, lon, phone, osm_id, operator_note,
      needs_review as edited, users.email as owner_email, venues.created_at
    from venues left join users on users.id = venues.owner_id
    where status = 'pending' or (status = 'approved' and needs_review = 1);

  create table photos (
    id text primary key,
    venue_id text not null references venues,
    position integer,
    thumbnail ${bytes} not null,
    image ${bytes} not null
  );
  create index photos_by_venue on photos (venue_id, position);

  create table products (
    id text primary key,
    venue_id text not null references venues,
    position integer not null,
    name text not null,
    description text not null,
    photo_id text
  );
  create index products_by_venue on products (venue_id, position);
`;
