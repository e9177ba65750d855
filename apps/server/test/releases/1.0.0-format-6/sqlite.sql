PRAGMA foreign_keys = off;
BEGIN;
CREATE TABLE schema_version (version integer not null);
CREATE TABLE users (
    id text primary key,
    email text not null unique,
    password_hash text not null,
    recovery_hash text not null,
    display_name text,
    public_code text not null unique,
    preferred_categories text not null default '[]',
    preferred_features text not null default '[]',
    push_token text,
    created_at bigint not null
  );
CREATE TABLE sessions (
    token_hash text primary key,
    user_id text not null references users on delete cascade,
    last_used_at bigint not null
  ) without rowid;
CREATE TABLE failed_guesses (
    guesser text not null,
    counts_until bigint not null
  );
CREATE TABLE idempotency_keys (
    user_id text not null references users on delete cascade,
    key text not null,
    request_hash text not null,
    answer text not null,
    other_user_id text,
    primary key (user_id, key)
  );
CREATE TABLE venues (
    id text primary key,
    owner_id text unique references users on delete set null,
    registered integer not null check (registered in (0, 1)),
    status text not null check (status in ('pending', 'approved', 'suspended')),
    needs_review integer not null default 0,
    operator_note text,
    name text not null,
    address text not null,
    lat double precision not null check (lat between -90 and 90),
    lon double precision not null check (lon between -180 and 180),
    time_zone text not null,
    phone text,
    description text not null,
    categories text not null,
    dedicated text not null,
    features text not null,
    hours text not null,
    osm_id text,
    cover_photo_id text,
    rating_sum integer not null default 0 check (rating_sum >= 0),
    rating_count integer not null default 0 check (rating_count >= 0),
    created_at bigint not null
  );
CREATE TABLE photos (
    id text primary key,
    venue_id text not null references venues,
    position integer,
    thumbnail blob not null,
    image blob not null
  );
CREATE TABLE products (
    id text primary key,
    venue_id text not null references venues,
    position integer not null,
    name text not null,
    description text not null,
    photo_id text
  );
CREATE TABLE balances (
    user_id text not null,
    venue_id text not null,
    points bigint not null check (points >= 0),
    primary key (user_id, venue_id)
  ) without rowid;
CREATE TABLE point_history (
    id integer primary key,
    user_id text not null,
    venue_id text not null,
    type text not null,
    amount bigint not null,
    balance_after bigint not null check (balance_after >= 0),
    counterpart_id text,
    source_id text,
    local_day integer,
    note text,
    created_at bigint not null
  );
CREATE TABLE venue_totals (
    venue_id text primary key references venues,
    awarded bigint not null,
    redeemed bigint not null,
    forfeited bigint not null,
    customers bigint not null
  );
CREATE TABLE rewards (
    id text primary key,
    venue_id text not null references venues,
    title text not null,
    cost integer not null check (cost > 0),
    active integer not null check (active in (0, 1))
  );
CREATE TABLE redemptions (
    id text primary key,
    code text not null unique,
    user_id text not null,
    venue_id text not null references venues,
    reward_id text not null references rewards,
    title text not null,
    cost integer not null,
    status text not null check (status in ('open', 'used', 'expired')),
    created_at bigint not null,
    expires_at bigint not null,
    ended_at bigint,
    use_number bigint
  );
CREATE TABLE reviews (
    position integer primary key,
    id text not null unique,
    venue_id text not null references venues,
    user_id text not null references users,
    stars integer not null check (stars between 1 and 5),
    text text not null,
    reply text,
    replied_by text references users,
    created_at bigint not null,
    updated_at bigint not null,
    unique (user_id, venue_id)
  );
CREATE TABLE broadcasts (
    id integer primary key,
    venue_id text not null references venues,
    kind text not null,
    title text not null,
    body text not null,
    sent_at bigint not null,
    recipients integer not null,
    notice text
  );
CREATE TABLE notice_recipients (
    user_id text not null references users on delete cascade,
    broadcast_id bigint not null references broadcasts,
    primary key (user_id, broadcast_id)
  ) without rowid;
CREATE TABLE follows (
    user_id text not null references users on delete cascade,
    venue_id text not null references venues,
    after_broadcast bigint not null,
    until_broadcast bigint,
    primary key (user_id, venue_id, after_broadcast)
  );
CREATE TABLE partner_offers (
    id text primary key not null,
    supplier_name text not null,
    title text not null,
    code text not null,
    expires_at bigint not null check (expires_at between 0 and 8640000000000000)
  );
CREATE TABLE listing_origins (
    osm_id text primary key,
    region text not null
  );
CREATE TABLE venue_changes (version integer primary key, venue_id text not null unique);
INSERT INTO schema_version VALUES (6);
INSERT INTO users VALUES ('wc05seg1yh0wzes1', 'private-customer@example.com', '$argon2id$v=19$m=19456,t=2,p=1$W24ldUjhKzawoD8LYlpPRw$Q5pMwF3anwz3GBWoDv+pM/6DblXs1Jr97ggg5DoATlI', 's8FdsSTOZTJJ89KcZhzyLsRlpQTQ-YK-JKsaSHEICCg', 'Sample Customer', 'S1Z49AK3', '["gluten-free"]', '[]', 'private push', 1799217705719);
INSERT INTO users VALUES ('b0qtesgc8sjrdmqq', 'private-friend@example.com', '$argon2id$v=19$m=19456,t=2,p=1$y3I3Kbv4ImI/1ZVXRcmX8w$rf4WFaxllS5ro0zHJtOxNxHiojtonoCa9ITSHe3GMkI', 'nCCVtrOlSdB8rcRfjaFDfIG1voAOjSD615LPUvMIymM', 'Sample Friend 🥐', 'X7P5G61R', '["gluten-free"]', '[]', 'private push', 1799217706274);
INSERT INTO users VALUES ('ccdwt7nh6jffd1hw', 'private-owner@example.com', '$argon2id$v=19$m=19456,t=2,p=1$y08BQLx3ry9KOOm3pd8/bg$3oVa86XBTimiWoiyR4INmW+6uAEgHFrfWJnstgKbxr0', 'SmW2xq6NAuaKmnTnCuuNG2zE_mMLlZQnmcEq5BqAvXU', 'Sample Owner', '40KG93J6', '["gluten-free"]', '[]', 'private push', 1799217706515);
INSERT INTO users VALUES ('nm1s5hb3ydvxjh26', 'private-applicant@example.com', '$argon2id$v=19$m=19456,t=2,p=1$St9YUQx3gmNr/21i8UFQCQ$5xy/xMIqL7YQaofxKEmCZNj8m1vA2BOmqVXThLn3tsk', 'wier_9e5gJLJh-WG50f-azIUnCozTxERcU1Z7IzCls4', 'Sample Applicant', 'F9AAZDRR', '["gluten-free"]', '[]', 'private push', 1799217706710);
INSERT INTO sessions VALUES ('IlAoFecrt0NtBT3GuMA-zP0bIPt2Wazn_yyivirvVYE', 'nm1s5hb3ydvxjh26', 1799217706711);
INSERT INTO sessions VALUES ('UyWjpvoc3lMiubM1h8UZ1yVvbZKLOFFKCfi6oZxXxmk', 'b0qtesgc8sjrdmqq', 1799217706274);
INSERT INTO sessions VALUES ('bJvx2CKagA_hlKnh92NoqD5QSw05qfGaKfvWWbdybQ4', 'ccdwt7nh6jffd1hw', 1799217706516);
INSERT INTO sessions VALUES ('olA68WMyfxcVqYU5dlJP55BhwKSnudk901_fsz5b9As', 'wc05seg1yh0wzes1', 1799217705720);
INSERT INTO failed_guesses VALUES ('K-1LT-HRsnd9JKeoG2R-SuKX1qLuUWTF6guH_pFm7so', 1799218607161);
INSERT INTO idempotency_keys VALUES ('wc05seg1yh0wzes1', 'sample', 'QMD1_ny3K7otz8eEpWyL5cqotkoNH9Nm5UtH9Kjaa1o', '{"transaction":{"id":"4","venueId":"w93mgf61m6rmka34","venueName":"Caffè dell’Esempio","type":"transfer_out","amount":-15,"balanceAfter":92,"counterpartName":"Sample Friend 🥐","note":"A private note","createdAt":1799217707933},"balance":92}', 'b0qtesgc8sjrdmqq');
INSERT INTO venues VALUES ('w93mgf61m6rmka34', 'ccdwt7nh6jffd1hw', 1, 'approved', 0, 'A private remark', 'Caffè dell’Esempio', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', NULL, 'szpvdmc80ejcamk7', 4, 1, 1799217707283);
INSERT INTO venues VALUES ('eqbwgjq6cs8pb69v', NULL, 1, 'suspended', 0, 'A private remark', 'Bar Chiuso', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', NULL, NULL, 0, 0, 1799217707407);
INSERT INTO venues VALUES ('62jzn694v2wb9f1j', 'nm1s5hb3ydvxjh26', 1, 'pending', 0, 'A private remark', 'A private plan', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', NULL, NULL, 0, 0, 1799217707462);
INSERT INTO venues VALUES ('px1cwpwjfxrevh92', NULL, 0, 'approved', 0, NULL, 'Bar Elencato', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', NULL, '', '["traditional"]', '[]', '[]', '[]', 'node/1', NULL, 0, 0, 1799217707470);
INSERT INTO photos VALUES ('szpvdmc80ejcamk7', 'w93mgf61m6rmka34', 0, X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9', X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9');
INSERT INTO photos VALUES ('kpdca53hrcccya4g', 'w93mgf61m6rmka34', NULL, X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9', X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9');
INSERT INTO products VALUES ('7cyx0p49p8x8dx0c', 'w93mgf61m6rmka34', 1, 'Cornetto', 'Warm,
flaky', 'kpdca53hrcccya4g');
INSERT INTO balances VALUES ('b0qtesgc8sjrdmqq', 'w93mgf61m6rmka34', 15);
INSERT INTO balances VALUES ('wc05seg1yh0wzes1', 'eqbwgjq6cs8pb69v', 100);
INSERT INTO balances VALUES ('wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 72);
INSERT INTO point_history VALUES (1, 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 'award', 100, 100, 'ccdwt7nh6jffd1hw', NULL, 20824, 'A private reason', 1799217707853);
INSERT INTO point_history VALUES (2, 'wc05seg1yh0wzes1', 'eqbwgjq6cs8pb69v', 'award', 100, 100, '3xgbkps57v2m085t', NULL, 20824, 'A private reason', 1799217707900);
INSERT INTO point_history VALUES (3, 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 'award', 7, 107, 'ccdwt7nh6jffd1hw', NULL, 20824, 'A private reason', 1799217707912);
INSERT INTO point_history VALUES (4, 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 'transfer_out', -15, 92, 'b0qtesgc8sjrdmqq', NULL, NULL, 'A private note', 1799217707933);
INSERT INTO point_history VALUES (5, 'b0qtesgc8sjrdmqq', 'w93mgf61m6rmka34', 'transfer_in', 15, 15, 'wc05seg1yh0wzes1', NULL, NULL, 'A private note', 1799217707933);
INSERT INTO point_history VALUES (6, 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 'redeem', -10, 82, NULL, 'nge0efg0x9x8d977', NULL, 'Espresso', 1799217707960);
INSERT INTO point_history VALUES (7, 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 'redeem', -10, 72, NULL, 'cy10hcmv7wn5wq5g', NULL, 'Espresso', 1799217708005);
INSERT INTO point_history VALUES (8, 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 'refund', 10, 82, NULL, 'cy10hcmv7wn5wq5g', NULL, 'Espresso', 1799217708046);
INSERT INTO point_history VALUES (9, 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 'redeem', -10, 72, NULL, '19vjbs8fk38029yj', NULL, 'Espresso', 1799217708062);
INSERT INTO venue_totals VALUES ('w93mgf61m6rmka34', 107, 20, 0, 2);
INSERT INTO venue_totals VALUES ('eqbwgjq6cs8pb69v', 100, 0, 0, 1);
INSERT INTO rewards VALUES ('9j8ka0qwfv7z5n9v', 'w93mgf61m6rmka34', 'Espresso', 10, 1);
INSERT INTO rewards VALUES ('424w1qk0xhf2r4gr', 'w93mgf61m6rmka34', 'A private draft', 5, 0);
INSERT INTO redemptions VALUES ('nge0efg0x9x8d977', 'XNTMBQFNYA', 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', '9j8ka0qwfv7z5n9v', 'Espresso', 10, 'used', 1799217707960, 1799219507960, 1799217707980, 1);
INSERT INTO redemptions VALUES ('cy10hcmv7wn5wq5g', '5APC6P43TG', 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', '9j8ka0qwfv7z5n9v', 'Espresso', 10, 'expired', 1799217708005, 1799219508005, 1799217708046, NULL);
INSERT INTO redemptions VALUES ('19vjbs8fk38029yj', 'R3ASAG0BN1', 'wc05seg1yh0wzes1', 'w93mgf61m6rmka34', '9j8ka0qwfv7z5n9v', 'Espresso', 10, 'open', 1799217708062, 1799219508062, NULL, NULL);
INSERT INTO reviews VALUES (1, '7zvf6xw1ecy9bw4k', 'w93mgf61m6rmka34', 'wc05seg1yh0wzes1', 4, 'A fine cornetto.', 'Grazie!', 'ccdwt7nh6jffd1hw', 1799217708088, 1799217708088);
INSERT INTO broadcasts VALUES (1, 'w93mgf61m6rmka34', 'offer', 'Two for one', 'A private offer', 1799217708179, 1, NULL);
INSERT INTO broadcasts VALUES (2, 'eqbwgjq6cs8pb69v', 'news', 'Your points here are paused', 'The owner of this venue has left the app. Your points stay in your wallet, and you can use them again if a new owner takes over.', 1799217708385, 1, 'owner_left');
INSERT INTO notice_recipients VALUES ('wc05seg1yh0wzes1', 2);
INSERT INTO follows VALUES ('wc05seg1yh0wzes1', 'w93mgf61m6rmka34', 0, NULL);
INSERT INTO partner_offers VALUES ('o1', 'Mill', 'The miller''s 10% off', 'FLOUR10', 8000000000000);
INSERT INTO listing_origins VALUES ('node/1', 'Roma');
INSERT INTO venue_changes VALUES (6, 'px1cwpwjfxrevh92');
INSERT INTO venue_changes VALUES (9, '62jzn694v2wb9f1j');
INSERT INTO venue_changes VALUES (11, 'w93mgf61m6rmka34');
INSERT INTO venue_changes VALUES (12, 'eqbwgjq6cs8pb69v');
CREATE INDEX sessions_by_user on sessions (user_id);
CREATE INDEX failed_guesses_by_guesser on failed_guesses (guesser, counts_until);
CREATE INDEX answers_by_other_user on idempotency_keys (other_user_id) where other_user_id is not null;
CREATE UNIQUE INDEX listings_by_osm_id on venues (osm_id) where registered = 0;
CREATE INDEX claims_by_osm_id on venues (osm_id) where registered = 1;
CREATE TRIGGER venue_reviewed after update of status on venues when new.needs_review = 1
    begin update venues set needs_review = 0 where id = new.id; end;
CREATE TRIGGER venue_approved after update of status on venues
    when new.status = 'approved' and old.status <> 'approved' and new.operator_note = old.operator_note
    begin update venues set operator_note = null where id = new.id; end;
CREATE VIEW venues_to_review as
    select venues.id, status, name, address, lat, lon, phone, osm_id, operator_note,
      needs_review as edited, users.email as owner_email, venues.created_at
    from venues left join users on users.id = venues.owner_id
    where status = 'pending' or (status = 'approved' and needs_review = 1);
CREATE INDEX photos_by_venue on photos (venue_id, position);
CREATE INDEX products_by_venue on products (venue_id, position);
CREATE INDEX history_by_user on point_history (user_id, id, venue_id);
CREATE INDEX history_by_venue on point_history (venue_id, id)
    where type <> 'transfer_out' and type <> 'transfer_in';
CREATE INDEX awards_by_day on point_history (user_id, venue_id, local_day) where local_day is not null;
CREATE UNIQUE INDEX history_by_source on point_history (source_id, type) where source_id is not null;
CREATE TRIGGER history_keeps_rows before delete on point_history
    begin select raise(abort, 'point_history is append-only'); end;
CREATE TRIGGER history_keeps_values before update of id, user_id, venue_id, type, amount, balance_after, counterpart_id, source_id, local_day, created_at on point_history
    begin select raise(abort, 'point_history is append-only'); end;
CREATE TRIGGER history_keeps_notes before update of note on point_history when new.note is not null
    begin select raise(abort, 'point_history is append-only'); end;
CREATE INDEX rewards_by_venue on rewards (venue_id, cost);
CREATE INDEX open_redemptions_by_expiry on redemptions (expires_at) where status = 'open';
CREATE INDEX open_redemptions_by_user on redemptions (user_id, expires_at) where status = 'open';
CREATE UNIQUE INDEX used_redemptions on redemptions (user_id, use_number) where use_number is not null;
CREATE INDEX reviews_by_venue on reviews (venue_id, position);
CREATE INDEX reviews_by_user on reviews (user_id, position);
CREATE INDEX replies_by_user on reviews (replied_by) where replied_by is not null;
CREATE INDEX broadcasts_by_venue on broadcasts (venue_id, id) where notice is null;
CREATE INDEX followers on follows (venue_id) where until_broadcast is null;
CREATE TRIGGER venue_added after insert on venues begin 
    insert into venue_changes (version, venue_id) values ((select coalesce(max(version), 0) + 1 from venue_changes), new.id) on conflict (venue_id) do update set version = excluded.version;
    insert into venue_changes (version, venue_id) select (select coalesce(max(version), 0) + 1 from venue_changes), id from venues
      where new.registered = 1 and registered = 0 and osm_id = new.osm_id on conflict (venue_id) do update set version = excluded.version;
   end;
CREATE TRIGGER venue_removed after delete on venues begin 
    insert into venue_changes (version, venue_id) values ((select coalesce(max(version), 0) + 1 from venue_changes), old.id) on conflict (venue_id) do update set version = excluded.version;
    insert into venue_changes (version, venue_id) select (select coalesce(max(version), 0) + 1 from venue_changes), id from venues
      where old.registered = 1 and registered = 0 and osm_id = old.osm_id on conflict (venue_id) do update set version = excluded.version;
   end;
CREATE TRIGGER venue_changed after update on venues begin 
    insert into venue_changes (version, venue_id) values ((select coalesce(max(version), 0) + 1 from venue_changes), new.id) on conflict (venue_id) do update set version = excluded.version;
    insert into venue_changes (version, venue_id) select (select coalesce(max(version), 0) + 1 from venue_changes), id from venues
      where new.registered = 1 and registered = 0 and osm_id = new.osm_id on conflict (venue_id) do update set version = excluded.version;
   end;
CREATE TRIGGER venue_renumbered after update of id, osm_id, registered on venues
    begin 
    insert into venue_changes (version, venue_id) values ((select coalesce(max(version), 0) + 1 from venue_changes), old.id) on conflict (venue_id) do update set version = excluded.version;
    insert into venue_changes (version, venue_id) select (select coalesce(max(version), 0) + 1 from venue_changes), id from venues
      where old.registered = 1 and registered = 0 and osm_id = old.osm_id on conflict (venue_id) do update set version = excluded.version;
   end;
COMMIT;
