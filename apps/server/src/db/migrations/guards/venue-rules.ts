import { CATEGORIES, FEATURES, LENGTHS } from '@breakfast/contract';
import { VENUE_STATUSES } from '@breakfast/contract/schemas';
import type { DialectName } from '../../handle';
import { APPROVED_COLUMNS, RECORD_APPROVAL } from '../011-venue-versions';
import { acceptedAt } from '../012-finding';
import { TRIGGERS, type Rules } from '../triggers';
import type { TableRules } from './rules';
import { IS_CONSOLE } from './service-mark';
import { FLAG, listOf, oneOf, orNull, Values, type Check } from './values';

export const ANYTHING: Check = { holds: () => 'true', must: '' };

export function nextVersion(column: string): Check {
  return { holds: (value) => `${value} = old.${column} + 1`, must: 'be left to rise by itself' };
}

const EMPTIED: Check = {
  holds: (value) => `${value} = '[]'`,
  must: "be set by the owner. The console can only clear it, with '[]'",
};

const ofReviews = (total: string): Check => ({
  holds: (value) => `${value} = (select ${total} from reviews where venue_id = new.id)`,
  must: 'follow the reviews. Delete a review, and the rating follows',
});

function columns(dialect: DialectName): Record<string, Check> {
  const values = new Values(dialect);
  const { differs } = TRIGGERS[dialect];
  const equals = (other: string, must: string): Check => ({
    holds: (value) => `not ${differs(value, other)}`,
    must,
  });
  const zones = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];
  const firstPhoto = `(select id from photos
    where venue_id = new.id and position is not null order by position limit 1)`;
  const byApproval = 'be left to follow an approval';
  return {
    status: oneOf(VENUE_STATUSES),
    owner_id: orNull({
      holds: (value) => `new.registered = 1 and exists (select 1 from users where id = ${value})`,
      must: 'be the id of an account, and a listing has none',
    }),
    needs_review: FLAG,
    operator_note: orNull(values.text(LENGTHS.description)),
    name: values.text(LENGTHS.name),
    address: values.text(LENGTHS.address),
    lat: values.degrees(90),
    lon: values.degrees(180),
    time_zone: {
      holds: (value) => `${value} in ${listOf(zones)}`,
      must: 'be a zone like Europe/Rome',
    },
    phone: orNull(values.phone()),
    description: values.text(LENGTHS.description),
    categories: values.tags(CATEGORIES),
    dedicated: values.tags(CATEGORIES),
    features: values.tags(FEATURES),
    hours: values.hours(),
    special_days: EMPTIED,
    award_presets: EMPTIED,
    earning: orNull(values.text(LENGTHS.note)),
    contact_name: orNull(values.text(LENGTHS.name)),
    business_number: orNull(values.text(LENGTHS.businessNumber)),
    check_code: orNull({
      holds: (value) => values.matches(value, '[0-9]'.repeat(6)),
      must: 'be six digits',
    }),
    osm_id: {
      holds: (value) =>
        `new.registered = 1 and (${orNull(values.text({ min: 1, max: 40 })).holds(value)})`,
      must: 'be null or like node/123, and a listing keeps its own',
    },
    // Triggers write the columns below. On SQLite they pass these guards too.
    approved_version: { holds: () => 'new.registered = 1', must: 'stay null for a listing' },
    approved_name: equals('new.name', byApproval),
    held_osm_id: {
      holds: (
        value,
      ) => `not ${differs(value, 'new.osm_id')} and (${value} is null or (new.status <> 'pending'
        and new.approved_version is not null and not exists (select 1 from venues where held_osm_id = ${value})))`,
      must: `${byApproval}. To release a listing, set it to null together with osm_id`,
    },
    profile_version: nextVersion('profile_version'),
    rating_sum: ofReviews('coalesce(sum(stars), 0)'),
    rating_count: ofReviews('count(*)'),
    cover_photo_id: equals(firstPhoto, 'be the first photo. Delete a photo, and the cover follows'),
    accepted_suggestions: orNull(
      equals(`(${acceptedAt(dialect, 'new.id')})`, 'follow the suggestions'),
    ),
  };
}

function owners(dialect: DialectName): Rules {
  const hasNewOwner = TRIGGERS[dialect].differs('new.owner_id', 'old.owner_id');
  const isLive = `new.registered = 1 and new.status = 'approved' and (old.status <> 'approved' or ${hasNewOwner})`;
  return [
    [
      `${isLive} and new.owner_id is null`,
      'A live venue needs an owner. Hand it to the e-mail of an account that exists, or suspend it.',
    ],
    [
      `${isLive} and exists (select 1 from users where id = new.owner_id and barred = 1)`,
      'This owner is barred. Lift that first, or hand the venue to someone else.',
    ],
    [
      `${hasNewOwner} and exists (select 1 from venues where owner_id = new.owner_id)`,
      'This account already has a venue.',
    ],
    [
      `${hasNewOwner} and exists (select 1 from reviews where user_id = new.owner_id and venue_id = new.id)`,
      'This account has reviewed the venue, and an owner may not. Remove that review first.',
    ],
  ];
}

/** The lists are valid by now, so looking for a quoted name is exact. */
function tagsAgree(): Rules {
  const has = (column: string, tag: string): string => `new.${column} like '%"${tag}"%'`;
  const isChanged = ['categories', 'dedicated', 'features']
    .map((column) => `new.${column} <> old.${column}`)
    .join(' or ');
  const outside = CATEGORIES.map(
    (tag) => `(${has('dedicated', tag)} and not ${has('categories', tag)})`,
  );
  return [
    [
      `(${isChanged}) and (${outside.join(' or ')})`,
      'Whatever is in venues.dedicated must be in its categories too.',
    ],
    [
      `(${isChanged}) and ${has('features', 'gluten-kept-apart')} and not ${has('categories', 'gluten-free')}`,
      'The feature gluten-kept-apart needs the category gluten-free.',
    ],
  ];
}

export function venueRules(dialect: DialectName): TableRules {
  return {
    why: 'Owners register venues in the app, and "listings" imports the others.',
    columns: columns(dialect),
    update: [...owners(dialect), ...tagsAgree()],
    delete: [
      [
        `exists (select 1 from balances where venue_id = old.id)
          or exists (select 1 from venue_totals where venue_id = old.id)`,
        'This venue has given points, and their history must stay. Suspend it instead.',
      ],
    ],
  };
}

export function approvalRules(dialect: DialectName): TableRules {
  const names = APPROVED_COLUMNS.split(', ');
  const differences = names.map((name) => TRIGGERS[dialect].differs(name, `new.${name}`));
  const why = 'It follows each approval.';
  return {
    why,
    columns: Object.fromEntries(names.map((name) => [name, ANYTHING])),
    insert: [],
    row: [
      [
        `not exists (select 1 from venues where id = new.venue_id
          and approved_version = review_version and not (${differences.join(' or ')}))`,
        `The console cannot write venue_approvals. ${why}`,
      ],
    ],
  };
}

/** What the operator types into a live venue they have read, unless an owner's edit is waiting too. */
export function consoleEditsAreApproved(dialect: DialectName): string {
  return TRIGGERS[dialect].after(
    {
      name: 'guard_edit_approved',
      on: `update of name, ${APPROVED_COLUMNS} on venues`,
      when: `${IS_CONSOLE[dialect]} and new.status = 'approved' and new.approved_version = new.review_version`,
    },
    RECORD_APPROVAL,
  );
}
