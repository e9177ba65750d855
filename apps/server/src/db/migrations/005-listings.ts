import type { Migration } from './spellings';

export const listings: Migration = () => `
  create table listing_origins (
    osm_id text primary key,
    region text not null
  );
`;
