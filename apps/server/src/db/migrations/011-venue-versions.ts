import type { DialectName } from '../handle';
import type { Migration } from './spellings';
import { settleDeferred, TRIGGERS } from './triggers';

const NEW_CHECK_CODE = {
  sqlite: "printf('%06d', abs(random() % 1000000))",
  postgres:
    "lpad((('x' || left(gen_random_uuid()::text, 8))::bit(32)::bigint % 1000000)::text, 6, '0')",
};

export const APPROVED_COLUMNS =
  'address, lat, lon, phone, description, categories, dedicated, features';

const hasRowsIn = (table: string): string => `id in (select venue_id from ${table})`;

// Format 8 did not record approvals. A pending venue with customers was sent back after one.
const WAS_LIVE = `registered = 1 and (status <> 'pending' or
  ${['balances', 'reviews', 'follows', 'broadcasts'].map(hasRowsIn).join(' or ')})`;

const ADOPT_APPROVALS = `
  update venues set review_version = 2 where registered = 1 and needs_review = 1;
  update venues set approved_version = 1, approved_name = name where ${WAS_LIVE};
  update venues set held_osm_id = osm_id where approved_version = 1 and (status = 'approved' or not exists (
    select 1 from venues as live where live.registered = 1 and live.osm_id = venues.osm_id and live.status = 'approved'
  ));
  insert into venue_approvals select id, ${APPROVED_COLUMNS} from venues where approved_version = 1;
`;

export const RECORD_APPROVAL = `
  update venues set approved_version = review_version, approved_name = name, held_osm_id = osm_id, needs_review = 0
    where id = new.id;
  insert into venue_approvals select id, ${APPROVED_COLUMNS} from venues where id = new.id
    on conflict (venue_id) do update set ${APPROVED_COLUMNS.replace(/\w+/g, '$& = excluded.$&')};
`;

const GOES_LIVE = "new.registered = 1 and new.status = 'approved'";

const HELD_BY_ANOTHER =
  'exists (select 1 from venues where held_osm_id = new.osm_id and id <> new.id)';
const LISTING_HELD =
  'Another venue holds this listing. Release it there, or clear this venue’s osm_id.';

// Two approvals at once take turns, so that the second sees the first. Triggers fire in name order.
const TAKE_TURNS = {
  sqlite: '',
  postgres: `
    create function approval_awaits_turn() returns trigger language plpgsql as $$ begin
      perform pg_advisory_xact_lock(hashtextextended('listing ' || new.osm_id, 0));
      return new;
    end $$;
    create trigger approval_awaits_turn before insert or update of status, approved_version, osm_id on venues
    for each row when (new.registered = 1 and new.status <> 'pending' and new.osm_id is not null)
    execute function approval_awaits_turn();
  `,
};

function approvals(dialect: DialectName): string {
  const { after, refuse, differs } = TRIGGERS[dialect];
  const isSet = 'update of status, approved_version on venues';
  const claimsAnew = differs('new.osm_id', 'old.held_osm_id');
  return [
    TAKE_TURNS[dialect],
    refuse({ name: 'approval_checked', on: isSet, when: 'new.registered = 1' }, [
      [
        `new.status <> 'approved' and ${differs('new.approved_version', 'old.approved_version')}`,
        "Set approved_version together with status = 'approved'.",
      ],
      [
        `new.status = 'approved' and coalesce(new.approved_version, 1) <> new.review_version`,
        'This is not the venue’s current version. Read it again in registered_venues, and approve with approved_version set to its version.',
      ],
      [`new.status = 'approved' and ${claimsAnew} and ${HELD_BY_ANOTHER}`, LISTING_HELD],
    ]),
    // It sets approved_version itself, and its condition ends that round.
    after(
      {
        name: 'approval_recorded',
        on: isSet,
        when: `${GOES_LIVE} and (old.status <> 'approved' or new.approved_version is null
          or old.approved_version <> new.approved_version)`,
      },
      RECORD_APPROVAL,
    ),
    refuse({ name: 'approved_venue_checked', on: 'insert on venues', when: GOES_LIVE }, [
      [HELD_BY_ANOTHER, LISTING_HELD],
    ]),
    after(
      { name: 'approved_venue_recorded', on: 'insert on venues', when: GOES_LIVE },
      RECORD_APPROVAL,
    ),
    ...claimsInConsole(dialect),
  ].join('');
}

/** An owner changes a claim only while pending. At any other time it is the operator, and the hold follows. */
function claimsInConsole(dialect: DialectName): string[] {
  const { after, refuse, differs } = TRIGGERS[dialect];
  const event = {
    on: 'update of osm_id on venues',
    when: `new.status <> 'pending' and new.approved_version is not null and ${differs('new.osm_id', 'old.osm_id')}`,
  };
  return [
    refuse({ ...event, name: 'claim_checked' }, [[HELD_BY_ANOTHER, LISTING_HELD]]),
    after(
      { ...event, name: 'claim_recorded' },
      'update venues set held_osm_id = osm_id where id = new.id;',
    ),
  ];
}

/** The private fields are an owner's own, and go when the owner does. */
function privateFields(dialect: DialectName): string {
  const { after, differs } = TRIGGERS[dialect];
  const checkCode = `check_code = case when owner_id is not null then ${NEW_CHECK_CODE[dialect]} end`;
  return [
    `update venues set ${checkCode} where owner_id is not null;`,
    after(
      {
        name: 'check_code_made',
        on: 'insert on venues',
        when: 'new.owner_id is not null and new.check_code is null',
      },
      `update venues set ${checkCode} where id = new.id;`,
    ),
    after(
      {
        name: 'private_fields_cleared',
        on: 'update of owner_id on venues',
        when: differs('new.owner_id', 'old.owner_id'),
      },
      `update venues set ${checkCode}, contact_name = nullif(contact_name, old.contact_name),
        business_number = nullif(business_number, old.business_number) where id = new.id;`,
    ),
  ].join('');
}

export const venueVersions: Migration = ({ dialect }) => `
  alter table venues add column profile_version integer not null default 1;
  alter table venues add column review_version integer not null default 1;
  alter table venues add column approved_version integer;
  alter table venues add column approved_name text;
  alter table venues add column held_osm_id text;
  alter table venues add column special_days text not null default '[]';
  alter table venues add column earning text;
  alter table venues add column award_presets text not null default '[]';
  alter table venues add column contact_name text;
  alter table venues add column business_number text;
  alter table venues add column check_code text;
  alter table products add column categories text not null default '[]';
  create index holders_by_osm_id on venues (held_osm_id) where held_osm_id is not null;

  create table venue_approvals (
    venue_id text primary key references venues on delete cascade,
    address text not null,
    lat double precision not null,
    lon double precision not null,
    phone text,
    description text not null,
    categories text not null,
    dedicated text not null,
    features text not null
  );
  ${ADOPT_APPROVALS}
  ${approvals(dialect)}
  ${privateFields(dialect)}
  ${settleDeferred(dialect)}
`;
