import { sql } from 'kysely';

/**
 * A venue's name as people other than its owner may see it, for a query on `venues`.
 * An owner who is suspended or sent back can still rename it, and nobody has read that name.
 */
export const publicName = sql<string>`case when venues.status = 'approved' then venues.name
  else coalesce(venues.approved_name, venues.name) end`;
