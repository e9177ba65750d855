import type { Migration } from './spellings';

// A sequence that is a second behind the clock jumps to it. Jumps take turns, so that none goes backwards;
// rolling the block back is the way to free its lock before the transaction ends.
const NEXT_SERIAL = `
  create function next_serial(serial regclass) returns bigint language plpgsql as $$
  declare
    clock bigint := extract(epoch from clock_timestamp()) * 1000000;
    value bigint := nextval(serial);
  begin
    if value > clock - 1000000 then return value; end if;
    begin
      perform pg_advisory_xact_lock(1, 0);
      if nextval(serial) <= clock - 1000000 then perform setval(serial, clock); end if;
      raise exception 'unlock';
    exception when raise_exception then return nextval(serial);
    end;
  end $$;
`;

// An account's keys are removed in pieces after it, so its id is no foreign key.
export const repeatsAndSerials: Migration = ({ dialect }) => `
  create table unfinished_deletions (
    user_id text primary key,
    venue_id text,
    told_up_to text not null default '',
    blanked_up_to bigint not null default 0
  );

  alter table rewards add column version integer not null default 1;
  ${dialect === 'postgres' ? NEXT_SERIAL : ''}
`;
