import type { Migration } from './spellings';

// Without `points`, so that a change of a balance does not write to it.
export const holders: Migration = () => `
  create index balances_by_venue on balances (venue_id);
`;
