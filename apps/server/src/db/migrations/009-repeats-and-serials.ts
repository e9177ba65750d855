import type { Migration } from './spellings';

const RESULT_ID = {
  sqlite:
    "coalesce(answer ->> '$.transaction.id', answer ->> '$.redemption.id', answer ->> '$.id')",
  postgres: `coalesce(answer::json #>> '{transaction,id}', answer::json #>> '{redemption,id}', answer::json ->> 'id')`,
};

// A sequence that is 10 ms behind the clock jumps to it. Jumps take turns, so that none goes backwards;
// rolling the block back is the way to free its lock before the transaction ends.
const NEXT_SERIAL = `
  create function next_serial(serial regclass) returns bigint language plpgsql as $$
  declare
    clock bigint := extract(epoch from clock_timestamp()) * 1000000;
    value bigint := nextval(serial);
  begin
    if value > clock - 10000 then return value; end if;
    begin
      perform pg_advisory_xact_lock(1, 0);
      if nextval(serial) <= clock - 10000 then perform setval(serial, clock); end if;
      raise exception 'unlock';
    exception when raise_exception then return nextval(serial);
    end;
  end $$;
`;

// An account's keys are removed in pieces after it, so its id is no foreign key.
export const repeatsAndSerials: Migration = ({ dialect, keyOrdered }) => `
  alter table idempotency_keys rename to stored_answers;
  create table idempotency_keys (
    user_id text not null,
    key text not null,
    request_hash text not null,
    result_id text not null,
    constraint keys_of_accounts primary key (user_id, key)
  ) ${keyOrdered};
  insert into idempotency_keys select user_id, key, request_hash, ${RESULT_ID[dialect]} from stored_answers;
  drop table stored_answers;

  create table unfinished_deletions (
    user_id text primary key,
    venue_id text,
    told_up_to text not null default '',
    blanked_up_to bigint not null default 0
  );

  alter table rewards add column version integer not null default 1;
  ${dialect === 'postgres' ? NEXT_SERIAL : ''}
`;
