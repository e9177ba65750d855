import type { Migration } from './spellings';

// An update takes its old rows off the count and adds its new ones.
const CHANGES = [
  ['insert', 'new', 1],
  ['update', 'old', -1],
  ['update', 'new', 1],
  ['delete', 'old', -1],
] as const;

const ADD =
  'on conflict (venue_id) do update set followers = follower_counts.followers + excluded.followers';

const KEEP_COUNTS = {
  sqlite: CHANGES.map(
    ([event, row, sign]) => `
      create trigger count_${row}_follows_on_${event} after ${event} on follows
      when ${row}.until_broadcast is null
      begin insert into follower_counts values (${row}.venue_id, ${sign}) ${ADD}; end;`,
  ),
  // Once a statement, since PostgreSQL slows with each change to one row within a transaction.
  postgres: [
    `create function count_follows() returns trigger language plpgsql as $$
    begin
      insert into follower_counts
        select venue_id, count(*) * tg_argv[0]::integer from changed
        where until_broadcast is null group by venue_id order by venue_id ${ADD};
      return null;
    end $$;`,
    ...CHANGES.map(
      ([event, row, sign]) => `
        create trigger count_${row}_follows_on_${event} after ${event} on follows
        referencing ${row} table as changed execute function count_follows('${sign}');`,
    ),
  ],
};

export const followerCounts: Migration = ({ dialect, keyOrdered }) => `
  create table follower_counts (venue_id text primary key, followers bigint not null) ${keyOrdered};
  insert into follower_counts
    select venue_id, count(*) from follows where until_broadcast is null group by venue_id;
  drop index followers;
  ${KEEP_COUNTS[dialect].join('')}
`;
