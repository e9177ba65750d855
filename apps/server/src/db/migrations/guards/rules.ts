// What the console may do to each table. On SQLite, whatever a trigger does for it must pass as well.
import {
  CATEGORIES,
  DIETS,
  FEATURES,
  LENGTHS,
  LIMITS,
  SERVICE_NOTICES,
  TAGS,
} from '@breakfast/contract';
import type { DialectName } from '../../handle';
import type { Tables } from '../../tables';
import type { Rules } from '../triggers';
import { FLAG, listOf, oneOf, orNull, Values, type Check } from './values';
import { ANYTHING, approvalRules, nextVersion, venueRules } from './venue-rules';

/** Whatever is not given here is refused. An empty list allows it outright. */
export interface TableRules {
  /** The second sentence of such a refusal. */
  why: string;
  /** The columns that may change. A new row must meet their checks too. */
  columns?: Record<string, Check>;
  insert?: Rules;
  update?: Rules;
  /** For a new row and a changed one alike. */
  row?: Rules;
  delete?: Rules;
}

type RulesByTable = Partial<Record<keyof Tables, TableRules>>;

const ALLOWED: Rules = [];
const IN_THE_APP = 'That is done in the app.';
const KEPT_BY_SERVICE = 'The service keeps them.';
const POINTS = { why: 'Points move only in the app, and their history is append-only.' };
const REMOVABLE = { why: IN_THE_APP, delete: ALLOWED };

const lacks = (table: string, id: string): string =>
  `not exists (select 1 from ${table} where id = ${id})`;

function cleared(condition: string, must: string): Check {
  return { holds: (value) => `${value} is null and (${condition})`, must };
}

function needsParents(parents: Record<string, string>): Rules {
  return Object.entries(parents).map(([column, table]) => [
    lacks(table, `new.${column}`),
    `No row of ${table} has this ${column}.`,
  ]);
}

function accountRules(values: Values): RulesByTable {
  const email = values.text({ min: 3, max: 254 });
  return {
    users: {
      why: 'People manage their accounts in the app, and "recovery-code" lets one back in.',
      columns: {
        barred: FLAG,
        display_name: values.text(LENGTHS.displayName),
        push_token: cleared('true', 'be set by the phone'),
        email: {
          holds: (
            value,
          ) => `${email.holds(value)} and ${value} = lower(${value}) and ${value} like '_%@_%'
            and ${value} not like '% %' and not exists (select 1 from users where email = ${value})`,
          must: 'be an address in lower case that no other account has',
        },
      },
      delete: [
        [
          'exists (select 1 from venues where owner_id = old.id)',
          'This account owns a venue. Hand the venue on first, or bar the account.',
        ],
        [
          'exists (select 1 from point_history where user_id = old.id)',
          'This account has had points, which only deleting it in the app can settle. Bar it instead.',
        ],
      ],
    },
    sessions: { ...REMOVABLE, columns: { last_used_at: values.time() } },
    failed_guesses: { why: KEPT_BY_SERVICE, delete: ALLOWED },
    idempotency_keys: {
      why: KEPT_BY_SERVICE,
      delete: [
        [
          `not ${lacks('users', 'old.user_id')}`,
          'Without its idempotency key, a repeated request would be carried out twice.',
        ],
      ],
    },
    unfinished_deletions: { why: KEPT_BY_SERVICE },
    seen_marks: { why: KEPT_BY_SERVICE },
    blocks: REMOVABLE,
  };
}

function pointRules(values: Values): RulesByTable {
  return {
    balances: POINTS,
    point_history: POINTS,
    venue_totals: POINTS,
    first_visits: POINTS,
    redemptions: { ...POINTS, columns: { created_at: values.time(), expires_at: values.time() } },
    rewards: {
      why: IN_THE_APP,
      columns: {
        title: values.text(LENGTHS.name),
        cost: values.whole(LIMITS.rewardCost),
        active: FLAG,
        version: nextVersion('version'),
      },
      delete: [
        [
          'exists (select 1 from redemptions where reward_id = old.id)',
          'This reward has been redeemed, so it must stay. Set active = 0 instead.',
        ],
      ],
    },
    tills: {
      why: "To unpair a till, set its status to 'removed'.",
      columns: { status: oneOf(['removed']), pairing_ends_at: values.time() },
    },
    point_links: {
      why: "To end a link, set its status to 'cancelled'.",
      columns: {
        status: {
          holds: (value) => `${value} = 'cancelled' and old.status = 'open'`,
          must: 'go from open to cancelled',
        },
        note: cleared('true', 'be written by its maker'),
        expires_at: values.time(),
      },
    },
  };
}

function messageRules(values: Values): RulesByTable {
  return {
    broadcasts: {
      why: IN_THE_APP,
      columns: { sent_at: values.time() },
      insert: [
        [
          `not coalesce(new.notice in ${listOf(Object.keys(SERVICE_NOTICES))} and new.kind = 'news'
            and ${values.time().holds('new.id')} and new.id > (select coalesce(max(id), 0) from broadcasts), false)`,
          'Owners send messages in the app. To write to an owner, set operator_note on their venue.',
        ],
        ...needsParents({ venue_id: 'venues' }),
      ],
      delete: ALLOWED,
    },
    notice_recipients: {
      ...REMOVABLE,
      insert: needsParents({ user_id: 'users', broadcast_id: 'broadcasts' }),
    },
    follows: { why: IN_THE_APP },
    follower_counts: {
      why: 'They follow the follows.',
      columns: { followers: ANYTHING },
      // An insert is the first half of a trigger's upsert.
      insert: [
        [
          'new.followers <> -1 or not exists (select 1 from follower_counts where venue_id = new.venue_id)',
          'The console cannot insert rows of follower_counts. They follow the follows.',
        ],
      ],
      update: [
        [
          `case when not ${lacks('venues', 'new.venue_id')} then coalesce(new.followers, -1) <>
            (select count(*) from follows where venue_id = new.venue_id and until_broadcast is null) end`,
          'follower_counts.followers must follow the follows.',
        ],
      ],
    },
    partner_offers: {
      why: 'Withdraw the offer, and enter it anew.',
      columns: {
        supplier_name: values.text(LENGTHS.address),
        title: values.text(LENGTHS.address),
        code: values.text(LENGTHS.name),
        last_day: orNull(values.date()),
        expires_at: orNull({
          ...values.time(),
          must: 'be milliseconds since 1970. For a date, use last_day',
        }),
      },
      insert: [
        [
          `not coalesce(${values.text(LENGTHS.name).holds('new.id')}, false)`,
          'Give the offer an id of up to 80 characters.',
        ],
      ],
      row: [
        [
          '(new.last_day is null) = (new.expires_at is null)',
          'An offer needs either last_day or expires_at, and null in the other.',
        ],
      ],
      delete: ALLOWED,
    },
  };
}

function placeRules(values: Values): RulesByTable {
  const reporterLeft = cleared('true', 'stay as it is');
  const isNext = 'new.version = (select coalesce(max(version), 0) + 1 from venue_changes)';
  return {
    photos: REMOVABLE,
    products: {
      ...REMOVABLE,
      columns: {
        name: values.text(LENGTHS.name),
        description: values.text(LENGTHS.description),
        categories: values.tags(DIETS),
        photo_id: cleared(
          lacks('photos', 'old.photo_id'),
          'be left to follow its photo. Delete that from photos',
        ),
      },
    },
    reviews: {
      ...REMOVABLE,
      columns: {
        stars: values.whole(LIMITS.stars),
        text: values.text(LENGTHS.review),
        reply: cleared(
          'true',
          'be written by the owner. The console can only remove it, with null',
        ),
        replied_by: cleared('true', 'stay as it is'),
      },
    },
    reports: {
      ...REMOVABLE,
      columns: { status: oneOf(['open', 'closed']), user_id: reporterLeft },
    },
    saved_places: {
      ...REMOVABLE,
      columns: { created_at: values.time() },
      insert: needsParents({ user_id: 'users', venue_id: 'venues' }),
    },
    suggestions: {
      ...REMOVABLE,
      columns: {
        status: oneOf(['pending', 'accepted', 'rejected']),
        categories: values.tags(CATEGORIES),
        features: values.tags(FEATURES.filter((feature) => feature !== 'gluten-kept-apart')),
        without: values.tags(TAGS),
        hours: values.hours(),
        closed_down: FLAG,
        note: cleared('true', 'be written by its author'),
        user_id: reporterLeft,
      },
    },
    listing_origins: { why: 'The command "listings" keeps them.' },
    venue_changes: {
      why: 'They follow each change to a venue.',
      columns: { version: ANYTHING },
      insert: ALLOWED,
      row: [
        [`not coalesce(${isNext}, false)`, 'venue_changes must follow each change to a venue.'],
      ],
    },
  };
}

export function consoleRules(dialect: DialectName): RulesByTable {
  const values = new Values(dialect);
  return {
    venues: venueRules(dialect),
    venue_approvals: approvalRules(dialect),
    ...accountRules(values),
    ...pointRules(values),
    ...messageRules(values),
    ...placeRules(values),
    // The service refuses a format that it does not know, and the number can be put back.
    schema_version: {
      why: 'Each release sets it when it starts.',
      columns: { version: values.whole({ min: 1, max: 9999 }) },
    },
  };
}
