import { isKnownTimeZone } from '@breakfast/contract';
import { categoriesSchema, featuresSchema, intervalSchema } from '@breakfast/contract/schemas';
import timeZoneAt from '@photostructure/tz-lookup';
import type { DialectName, Handle } from '../handle';
import type { Spelling } from './spellings';
import { settleDeferred, TRIGGERS } from './triggers';

const ofVenue = (table: string): string => `from ${table} where venue_id = venues.id`;
const STARS = `(select coalesce(sum(stars), 0) ${ofVenue('reviews')})`;
const REVIEWS = `(select count(*) ${ofVenue('reviews')})`;
const COVER = `(select id ${ofVenue('photos')} and position is not null order by position limit 1)`;
const isGone = (userId: string): string =>
  `not exists (select 1 from users where users.id = ${userId})`;

/** Finishes what a DELETE in the console of format 8 left half done. */
function repairs(dialect: DialectName): string {
  const { differs } = TRIGGERS[dialect];
  return `
    ${['sessions', 'follows', 'notice_recipients', 'reviews']
      .map((table) => `delete from ${table} where ${isGone(`${table}.user_id`)};`)
      .join('\n')}
    update reviews set reply = null, replied_by = null where replied_by is not null and ${isGone('replied_by')};
    update venues set owner_id = null where owner_id is not null and ${isGone('owner_id')};
    update venues set status = 'suspended' where registered = 1 and owner_id is null and status = 'approved';
    update venues set rating_sum = ${STARS}, rating_count = ${REVIEWS}
      where rating_sum <> ${STARS} or rating_count <> ${REVIEWS};
    update venues set cover_photo_id = ${COVER} where ${differs('cover_photo_id', COVER)};
    update products set photo_id = null
      where photo_id is not null and not exists (select 1 from photos where photos.id = photo_id);
  `;
}

// The foreign keys of format 8 that only refused a deletion, by the table that they point to.
const DEPENDANTS = {
  venues: ['products', 'photos', 'rewards', 'reviews', 'follows', 'broadcasts', 'venue_totals'].map(
    (table) => [table, 'venue_id', 'cascade'],
  ),
  users: [
    ['reviews', 'user_id', 'cascade'],
    ['reviews', 'replied_by', 'set null'],
  ],
  broadcasts: [['notice_recipients', 'broadcast_id', 'cascade']],
};

/** SQLite cannot change a foreign key, so a trigger does its work. */
function cascades(dialect: DialectName): string {
  return Object.entries(DEPENDANTS)
    .map(([parent, dependants]) => {
      const statements = dependants.map(([table, column, action]) => {
        if (dialect === 'postgres') {
          const key = `${table}_${column}_fkey`;
          return `alter table ${table} drop constraint ${key},
            add constraint ${key} foreign key (${column}) references ${parent} on delete ${action};`;
        }
        const change =
          action === 'cascade' ? `delete from ${table}` : `update ${table} set ${column} = null`;
        return `${change} where ${column} = old.id;`;
      });
      if (dialect === 'postgres') return statements.join('\n');
      // A listing has none of these, and an import removes thousands.
      const when = parent === 'venues' ? 'old.registered = 1' : undefined;
      const event = { name: `${parent}_take_dependants`, on: `delete on ${parent}`, when };
      return TRIGGERS.sqlite.after(event, statements.join('\n'));
    })
    .join('\n');
}

const shiftRating = (venueId: string, stars: string, reviews: number): string =>
  `update venues set rating_sum = rating_sum + (${stars}), rating_count = rating_count + (${reviews})
    where id = ${venueId};`;

const PROFILE = `name address lat lon phone description categories dedicated features hours osm_id
  special_days earning award_presets contact_name business_number`.split(/\s+/);

/** What follows from a change, whoever makes it. */
function consequences(dialect: DialectName): string {
  const { after, differs } = TRIGGERS[dialect];
  const changed = (columns: string[]): string =>
    `(${columns.map((column) => differs(`new.${column}`, `old.${column}`)).join(' or ')})`;
  return [
    after(
      { name: 'review_counted', on: 'insert on reviews' },
      shiftRating('new.venue_id', 'new.stars', 1),
    ),
    after(
      {
        name: 'review_recounted',
        on: 'update of stars on reviews',
        when: 'new.stars <> old.stars',
      },
      shiftRating('new.venue_id', 'new.stars - old.stars', 0),
    ),
    after(
      { name: 'review_uncounted', on: 'delete on reviews' },
      shiftRating('old.venue_id', '-old.stars', -1),
    ),
    after(
      {
        name: 'reply_removed',
        on: 'update of reply, replied_by on reviews',
        when: '(new.reply is null) <> (new.replied_by is null)',
      },
      'update reviews set reply = null, replied_by = null where id = new.id;',
    ),
    after(
      { name: 'photo_removed', on: 'delete on photos' },
      `update venues set cover_photo_id = ${COVER} where id = old.venue_id and cover_photo_id = old.id;
      update products set photo_id = null where venue_id = old.venue_id and photo_id = old.id;`,
    ),
    after(
      { name: 'product_takes_photo', on: 'delete on products', when: 'old.photo_id is not null' },
      'delete from photos where id = old.photo_id;',
    ),
    after(
      {
        name: 'profile_version_raised',
        on: `update of ${PROFILE.join(', ')} on venues`,
        when: `new.registered = 1 and new.profile_version = old.profile_version and ${changed(PROFILE)}`,
      },
      'update venues set profile_version = profile_version + 1 where id = new.id;',
    ),
    after(
      {
        name: 'reward_version_raised',
        on: 'update of title, cost, active on rewards',
        when: `new.version = old.version and ${changed(['title', 'cost', 'active'])}`,
      },
      'update rewards set version = version + 1 where id = new.id;',
    ),
    after(
      { name: 'barring_suspends_venue', on: 'update of barred on users', when: 'new.barred = 1' },
      "update venues set status = 'suspended' where owner_id = new.id and status <> 'suspended';",
    ),
  ].join('');
}

// A console with a search path of its own could not run these.
const FIX_SEARCH_PATHS = ['note_venue_change', 'count_follows', 'sign_out_barred']
  .map((name) => `alter function ${name}() set search_path from current;`)
  .concat('alter function next_serial(regclass) set search_path from current;')
  .join('\n');

const OFFER_COLUMNS = 'id, supplier_name, title, code, expires_at';

export function consoleConsequences({ dialect }: Spelling): string {
  return `
    ${cascades(dialect)}
    ${dialect === 'postgres' ? FIX_SEARCH_PATHS : ''}
    create index notices_by_broadcast on notice_recipients (broadcast_id);

    alter table partner_offers rename to earlier_offers;
    create table partner_offers (
      id text not null constraint offer_ids primary key,
      supplier_name text not null,
      title text not null,
      code text not null,
      expires_at bigint check (expires_at between 0 and 8640000000000000),
      last_day text
    );
    insert into partner_offers (${OFFER_COLUMNS}) select ${OFFER_COLUMNS} from earlier_offers;
    drop table earlier_offers;

    ${repairs(dialect)}
    ${settleDeferred(dialect)}
    ${consequences(dialect)}
  `;
}

const LISTS = {
  categories: categoriesSchema,
  dedicated: categoriesSchema,
  features: featuresSchema,
  hours: intervalSchema.array(),
};

function isReadable(column: keyof typeof LISTS, stored: string): boolean {
  try {
    return LISTS[column].safeParse(JSON.parse(stored)).success;
  } catch {
    return false;
  }
}

/** Format 8 took any text for a list or a time zone. A list that cannot be read moves into the note. */
consoleConsequences.afterwards = async (tx: Handle): Promise<void> => {
  const columns = Object.keys(LISTS) as (keyof typeof LISTS)[];
  const venues = await tx
    .selectFrom('venues')
    .select(['id', 'lat', 'lon', 'time_zone', 'operator_note', ...columns])
    .execute();
  for (const venue of venues) {
    const unreadable = columns.filter((column) => !isReadable(column, venue[column]));
    const hasZone = isKnownTimeZone(venue.time_zone);
    if (hasZone && unreadable.length === 0) continue;
    const notes = unreadable.map(
      (column) => `Please enter "${column}" again. We could not read: ${venue[column]}`,
    );
    await tx
      .updateTable('venues')
      .set({
        ...Object.fromEntries(unreadable.map((column) => [column, '[]'])),
        time_zone: hasZone ? venue.time_zone : timeZoneAt(venue.lat, venue.lon),
        operator_note: [venue.operator_note, ...notes].filter(Boolean).join('\n') || null,
      })
      .where('id', '=', venue.id)
      .execute();
  }
  await tx.raw.script(settleDeferred(tx.dialect));
};
