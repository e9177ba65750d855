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
CREATE TABLE follower_counts (venue_id text primary key, followers bigint not null) without rowid;
INSERT INTO schema_version VALUES (8);
INSERT INTO users VALUES ('8xna9x2qgj3ftxg0', 'private-customer@example.com', '$argon2id$v=19$m=19456,t=2,p=1$dNZNo/UI9E1hJZg9rl5jrw$b+QGJC7i+464AE9N8oa2y4zoZrwlukg/ApzefJI63jk', 'LB7QWDnSb5BozSH6CgzKOswc97e3eui6CGpTPGow1Os', 'Sample Customer', 'PRF2W3ET', '["gluten-free"]', '[]', 'private push', 1799239244921);
INSERT INTO users VALUES ('na1qq44qgegmc3n4', 'private-friend@example.com', '$argon2id$v=19$m=19456,t=2,p=1$8vQ5Ficm8JnUWCLZnRoiOg$jQwSkm0OQUaQZYpRVwUd2fJE0X2cX39vwlW/mdDsECQ', '-giQGPdtpgNltnRH-XtttHvP5aAUslYnB5krIuAlYLY', 'Sample Friend 🥐', '74YH444N', '["gluten-free"]', '[]', 'private push', 1799239244991);
INSERT INTO users VALUES ('yj9bb841h2pws8vg', 'private-owner@example.com', '$argon2id$v=19$m=19456,t=2,p=1$pBG/yFpeW1qZzSV7MTTdAA$FTsoVkzjxXY3DwUCjERX+87ARtyNPOFu/m4alhU77YY', 'QlSSj4pRmntOrBhvYIfsmVTmL-efMYmI47o4yac5vr8', 'Sample Owner', '19M744YV', '["gluten-free"]', '[]', 'private push', 1799239245051);
INSERT INTO users VALUES ('pkeekkmr0zd4zpcy', 'private-applicant@example.com', '$argon2id$v=19$m=19456,t=2,p=1$Q3GOjFFqvoA1pwsX0KME4w$Nuk+HeHK9aXIQA76pllhAVMUsMkTtoM6iXZ9VxoRflU', 'a_indrVPI7gsFyw19l2U3VKZDYT7jOiQDgHeiuxiSkQ', 'Sample Applicant', 'CPVXH08Y', '["gluten-free"]', '[]', 'private push', 1799239245094);
INSERT INTO sessions VALUES ('7gZZ0WAnn-kPskgdbpzl4Pb1htEd3FtxTjHPa--cFc4', '8xna9x2qgj3ftxg0', 1799239244923);
INSERT INTO sessions VALUES ('NKlVgCOHbNZX5v0kDklqbGGuaPZ5jX8C3_a3GFnx0lA', 'pkeekkmr0zd4zpcy', 1799239245094);
INSERT INTO sessions VALUES ('arFHfMHdUQ9LEiF99CdbRN4yDG_aE83tGMCmp_oKEJU', 'yj9bb841h2pws8vg', 1799239245052);
INSERT INTO sessions VALUES ('dGY9okS0oFv4j_gNjYcWyqlknREou-qx0JiMAFeEvWE', 'na1qq44qgegmc3n4', 1799239244992);
INSERT INTO failed_guesses VALUES ('K-1LT-HRsnd9JKeoG2R-SuKX1qLuUWTF6guH_pFm7so', 1799240145204);
INSERT INTO idempotency_keys VALUES ('8xna9x2qgj3ftxg0', 'sample', 'K9nIDUZdXheXHO2lkY1LK3dkl4SWmjofSkZ45N3WnpM', '{"transaction":{"id":"4","venueId":"xvy2zsw8fa9v6fm1","venueName":"Caffè dell’Esempio","type":"transfer_out","amount":-15,"balanceAfter":92,"counterpartName":"Sample Friend 🥐","note":"A private note","createdAt":1799239245366},"balance":92}', 'na1qq44qgegmc3n4');
INSERT INTO venues VALUES ('xvy2zsw8fa9v6fm1', 'yj9bb841h2pws8vg', 1, 'approved', 0, 'A private remark', 'Caffè dell’Esempio', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', NULL, '2a1157exfajs3862', 4, 1, 1799239245222);
INSERT INTO venues VALUES ('g7vqzrzar1zsrdp1', NULL, 1, 'suspended', 0, 'A private remark', 'Bar Chiuso', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', NULL, NULL, 0, 0, 1799239245260);
INSERT INTO venues VALUES ('3nwrj2hqpq2gkg9c', 'pkeekkmr0zd4zpcy', 1, 'pending', 0, 'A private remark', 'A private plan', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', NULL, NULL, 0, 0, 1799239245266);
INSERT INTO venues VALUES ('m8kp6j24nc6whxgs', NULL, 0, 'approved', 0, NULL, 'Bar Elencato', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', NULL, '', '["traditional"]', '[]', '[]', '[]', 'node/1', NULL, 0, 0, 1799239245272);
INSERT INTO photos VALUES ('2a1157exfajs3862', 'xvy2zsw8fa9v6fm1', 0, X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9', X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9');
INSERT INTO photos VALUES ('xgk3h3gwteewsmtx', 'xvy2zsw8fa9v6fm1', NULL, X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9', X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9');
INSERT INTO products VALUES ('wyqk1gaqxr65fse9', 'xvy2zsw8fa9v6fm1', 1, 'Cornetto', 'Warm,
flaky', 'xgk3h3gwteewsmtx');
INSERT INTO balances VALUES ('8xna9x2qgj3ftxg0', 'g7vqzrzar1zsrdp1', 100);
INSERT INTO balances VALUES ('8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 72);
INSERT INTO balances VALUES ('na1qq44qgegmc3n4', 'xvy2zsw8fa9v6fm1', 15);
INSERT INTO point_history VALUES (1, '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'award', 100, 100, 'yj9bb841h2pws8vg', NULL, 20824, 'A private reason', 1799239245354);
INSERT INTO point_history VALUES (2, '8xna9x2qgj3ftxg0', 'g7vqzrzar1zsrdp1', 'award', 100, 100, '1vhcmgch6nn8f97k', NULL, 20824, 'A private reason', 1799239245358);
INSERT INTO point_history VALUES (3, '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'award', 7, 107, 'yj9bb841h2pws8vg', NULL, 20824, 'A private reason', 1799239245361);
INSERT INTO point_history VALUES (4, '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'transfer_out', -15, 92, 'na1qq44qgegmc3n4', NULL, NULL, 'A private note', 1799239245366);
INSERT INTO point_history VALUES (5, 'na1qq44qgegmc3n4', 'xvy2zsw8fa9v6fm1', 'transfer_in', 15, 15, '8xna9x2qgj3ftxg0', NULL, NULL, 'A private note', 1799239245366);
INSERT INTO point_history VALUES (6, '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'redeem', -10, 82, NULL, 'p01qbj15va4ayrgn', NULL, 'Espresso', 1799239245371);
INSERT INTO point_history VALUES (7, '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'redeem', -10, 72, NULL, 'fszsz0a02j1m5qyq', NULL, 'Espresso', 1799239245381);
INSERT INTO point_history VALUES (8, '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'refund', 10, 82, NULL, 'fszsz0a02j1m5qyq', NULL, 'Espresso', 1799239245385);
INSERT INTO point_history VALUES (9, '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'redeem', -10, 72, NULL, 'fh4v8xn23mbep9zz', NULL, 'Espresso', 1799239245389);
INSERT INTO venue_totals VALUES ('xvy2zsw8fa9v6fm1', 107, 20, 0, 2);
INSERT INTO venue_totals VALUES ('g7vqzrzar1zsrdp1', 100, 0, 0, 1);
INSERT INTO rewards VALUES ('j0htqck9v7y8q48y', 'xvy2zsw8fa9v6fm1', 'Espresso', 10, 1);
INSERT INTO rewards VALUES ('3xbhg46ypgws01gz', 'xvy2zsw8fa9v6fm1', 'A private draft', 5, 0);
INSERT INTO redemptions VALUES ('p01qbj15va4ayrgn', '886GF7YZCR', '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'j0htqck9v7y8q48y', 'Espresso', 10, 'used', 1799239245371, 1799241045371, 1799239245377, 1);
INSERT INTO redemptions VALUES ('fszsz0a02j1m5qyq', 'X3V3AA27HA', '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'j0htqck9v7y8q48y', 'Espresso', 10, 'expired', 1799239245381, 1799241045381, 1799239245385, NULL);
INSERT INTO redemptions VALUES ('fh4v8xn23mbep9zz', 'E7XT63331Q', '8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 'j0htqck9v7y8q48y', 'Espresso', 10, 'open', 1799239245389, 1799241045389, NULL, NULL);
INSERT INTO reviews VALUES (1, 'gxamentd67ggfnja', 'xvy2zsw8fa9v6fm1', '8xna9x2qgj3ftxg0', 4, 'A fine cornetto.', 'Grazie!', 'yj9bb841h2pws8vg', 1799239245399, 1799239245399);
INSERT INTO broadcasts VALUES (1, 'xvy2zsw8fa9v6fm1', 'offer', 'Two for one', 'A private offer', 1799239245414, 1, NULL);
INSERT INTO broadcasts VALUES (2, 'g7vqzrzar1zsrdp1', 'news', 'Your points here are paused', 'The owner of this venue has left the app. Your points stay in your wallet, and you can use them again if a new owner takes over.', 1799239245462, 1, 'owner_left');
INSERT INTO notice_recipients VALUES ('8xna9x2qgj3ftxg0', 2);
INSERT INTO follows VALUES ('8xna9x2qgj3ftxg0', 'xvy2zsw8fa9v6fm1', 0, NULL);
INSERT INTO partner_offers VALUES ('o1', 'Mill', 'The miller''s 10% off', 'FLOUR10', 8000000000000);
INSERT INTO listing_origins VALUES ('node/1', 'Roma');
INSERT INTO venue_changes VALUES (6, 'm8kp6j24nc6whxgs');
INSERT INTO venue_changes VALUES (9, '3nwrj2hqpq2gkg9c');
INSERT INTO venue_changes VALUES (11, 'xvy2zsw8fa9v6fm1');
INSERT INTO venue_changes VALUES (12, 'g7vqzrzar1zsrdp1');
INSERT INTO follower_counts VALUES ('xvy2zsw8fa9v6fm1', 1);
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
CREATE INDEX balances_by_venue on balances (venue_id);
CREATE TRIGGER count_new_follows_on_insert after insert on follows
      when new.until_broadcast is null
      begin insert into follower_counts values (new.venue_id, 1) on conflict (venue_id) do update set followers = follower_counts.followers + excluded.followers; end;
CREATE TRIGGER count_old_follows_on_update after update on follows
      when old.until_broadcast is null
      begin insert into follower_counts values (old.venue_id, -1) on conflict (venue_id) do update set followers = follower_counts.followers + excluded.followers; end;
CREATE TRIGGER count_new_follows_on_update after update on follows
      when new.until_broadcast is null
      begin insert into follower_counts values (new.venue_id, 1) on conflict (venue_id) do update set followers = follower_counts.followers + excluded.followers; end;
CREATE TRIGGER count_old_follows_on_delete after delete on follows
      when old.until_broadcast is null
      begin insert into follower_counts values (old.venue_id, -1) on conflict (venue_id) do update set followers = follower_counts.followers + excluded.followers; end;
COMMIT;
