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
  , recovery_code_seen integer not null default 1, barred integer not null default 0
      constraint "barred is 1 or 0" check (barred in (0, 1)));
CREATE TABLE sessions (
    token_hash text primary key,
    user_id text not null references users on delete cascade,
    last_used_at bigint not null
  , till_id text references tills on delete cascade) without rowid;
CREATE TABLE failed_guesses (
    guesser text not null,
    counts_until bigint not null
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
  , profile_version integer not null default 1, review_version integer not null default 1, approved_version integer, approved_name text, held_osm_id text, special_days text not null default '[]', earning text, award_presets text not null default '[]', contact_name text, business_number text, check_code text, listing_details text, accepted_suggestions text);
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
  , categories text not null default '[]');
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
  , till_id text);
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
  , version integer not null default 1);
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
  , note text);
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
CREATE TABLE listing_origins (
    osm_id text primary key,
    region text not null
  );
CREATE TABLE venue_changes (version integer primary key, venue_id text not null unique);
CREATE TABLE follower_counts (venue_id text primary key, followers bigint not null) without rowid;
CREATE TABLE idempotency_keys (
    user_id text not null,
    key text not null,
    request_hash text not null,
    result_id text not null,
    constraint keys_of_accounts primary key (user_id, key)
  ) without rowid;
CREATE TABLE unfinished_deletions (
    user_id text primary key,
    venue_id text,
    told_up_to text not null default '',
    blanked_up_to bigint not null default 0
  );
CREATE TABLE venue_approvals (
    venue_id text primary key references venues on delete cascade,
    address text not null,
    lat double precision not null,
    lon double precision not null,
    phone text,
    description text not null,
    categories text not null,
    dedicated text not null,
    features text not null
  );
CREATE TABLE saved_places (
    user_id text not null references users on delete cascade,
    venue_id text not null references venues on delete cascade,
    created_at bigint not null,
    primary key (user_id, venue_id)
  ) without rowid;
CREATE TABLE suggestions (
    id text primary key,
    venue_id text not null references venues on delete cascade,
    user_id text references users on delete set null,
    status text not null default 'pending' check (status in ('pending', 'accepted', 'rejected')),
    categories text not null,
    features text not null,
    "without" text not null,
    hours text not null,
    closed_down integer not null check (closed_down in (0, 1)),
    note text,
    created_at bigint not null
  );
CREATE TABLE tills (
    id text primary key,
    venue_id text not null references venues on delete cascade,
    name text not null,
    status text not null check (status in ('waiting', 'paired', 'removed')),
    pairing_hash text not null unique,
    pairing_ends_at bigint not null
  );
CREATE TABLE point_links (
    id text primary key,
    code_hash text not null unique,
    kind text not null check (kind in ('gift', 'award')),
    venue_id text not null references venues on delete cascade,
    maker_id text not null,
    till_id text,
    amount bigint not null check (amount > 0),
    note text,
    status text not null check (status in ('open', 'used', 'cancelled', 'expired')),
    expires_at bigint not null
  );
CREATE TABLE first_visits (
    venue_id text not null,
    user_id text not null,
    local_day integer not null,
    primary key (venue_id, user_id)
  ) without rowid;
CREATE TABLE seen_marks (
    user_id text primary key references users on delete cascade,
    transaction_id bigint not null,
    message_id bigint not null
  ) without rowid;
CREATE TABLE reports (
    id text primary key,
    kind text not null check (kind in ('review', 'photo', 'venue')),
    target_id text not null,
    venue_id text not null references venues on delete cascade,
    user_id text references users on delete set null,
    reason text not null,
    status text not null default 'open' check (status in ('open', 'closed')),
    created_at bigint not null,
    unique (user_id, kind, target_id)
  );
CREATE TABLE blocks (
    user_id text not null references users on delete cascade,
    author_id text not null references users on delete cascade,
    review_id text not null,
    created_at bigint not null,
    primary key (user_id, author_id)
  ) without rowid;
CREATE TABLE partner_offers (
      id text not null constraint offer_ids primary key,
      supplier_name text not null,
      title text not null,
      code text not null,
      expires_at bigint check (expires_at between 0 and 8640000000000000),
      last_day text
    );
INSERT INTO schema_version VALUES (15);
INSERT INTO users VALUES ('dk2g831jy55qc9sn', 'private-customer@example.com', '$argon2id$v=19$m=19456,t=2,p=1$WDPQ2bTvTKrX75auEFM6Qw$twz8gE6CdsNpdGIlyCDWuBDYFwnKcfOVsMafdxXZ3v4', '8JD5KHkS5PTs_rpqw1qOv2l3--gKMoyIQ7UgAxYb1tw', 'Sample Customer', '618FKNMM', '["gluten-free"]', '[]', 'private push', 1799266583435, 0, 0);
INSERT INTO users VALUES ('5xb57y304c2yxr1w', 'private-friend@example.com', '$argon2id$v=19$m=19456,t=2,p=1$SaqfFV9fzFCfafPg51YJFA$U3hM08cAp4YBTNuZq9BBOR6oFCiaSJQip5rqhF7GEg8', 'ZQNhOrG0O2FvxbmdohLRRoiG0fSZU9P-e2HssJTUf4I', 'Sample Friend 🥐', '463EEHWX', '["gluten-free"]', '[]', 'private push', 1799266583789, 0, 0);
INSERT INTO users VALUES ('svft3kp9tk6gm41d', 'private-owner@example.com', '$argon2id$v=19$m=19456,t=2,p=1$jHt7WGA/soh6fiOOOcaTTQ$ZDso2csGnygZzAjLO8tlXs7vrFmigQhzc8/dPlZ1uhM', 'vUtpAc89czxj5rjvzxBYjzIrzSupRGhtcWTiPNAM5aA', 'Sample Owner', 'KHNJ6MAK', '["gluten-free"]', '[]', 'private push', 1799266583932, 0, 0);
INSERT INTO users VALUES ('r8c52p8fwgj8kjmn', 'private-applicant@example.com', '$argon2id$v=19$m=19456,t=2,p=1$LVWymnbEWvVaXCU5V9qW/w$HLgDchNdUYtFvnyTpwv6nROvoFQfNMojFnGbaNJ0qDY', 'DrPE8vwNUuXI6pVmh2Yz4muMhGm-_3SQj29EAOE1oWA', 'Sample Applicant', 'R2WCTZN1', '["gluten-free"]', '[]', 'private push', 1799266583997, 0, 0);
INSERT INTO users VALUES ('zp0se718cyrmhf0v', 'private-visitor@example.com', '$argon2id$v=19$m=19456,t=2,p=1$DcweEEHHjY9e9VoFPUfP1Q$BNrMCkiXHVWKV8npnJO/stgKtg1x0qttn1adPCxaQbI', 'sfFIzw6SzzDjAa7HepxFjG5_tiTf8vfhvcDaL43UPfY', 'Sample Visitor', 'GK6RDHJ9', '["gluten-free"]', '[]', 'private push', 1799266585106, 0, 0);
INSERT INTO sessions VALUES ('5UXA5exGYpJ7Am2vAmtk5jiSWxuzuCLemJxhJBq-L_k', 'zp0se718cyrmhf0v', 1799266585107, NULL);
INSERT INTO sessions VALUES ('GjQyFMbm4OKBr6ORuDI4oazJELybO7kDmynLv2yeHIA', 'r8c52p8fwgj8kjmn', 1799266583998, NULL);
INSERT INTO sessions VALUES ('Gx6EotutxxRewR8-xiWd2pnx-mWHInruKBQcJI2MLos', 'dk2g831jy55qc9sn', 1799266583456, NULL);
INSERT INTO sessions VALUES ('e_ke4z3RCpNsvNyVdlSJPOzKVazL7IWhkslWaEt6-qE', 'svft3kp9tk6gm41d', 1799266584945, '18awdcwhpqkddfb9');
INSERT INTO sessions VALUES ('kbYR_k5IhNQ4bQFMKOMHYrg_gF4dj7QKBgMepD7tquA', '5xb57y304c2yxr1w', 1799266583795, NULL);
INSERT INTO sessions VALUES ('muZOyFhkzjDErYXXAdM9lrHBUZ3wqCuVnHjGs6JMXdo', 'svft3kp9tk6gm41d', 1799266583935, NULL);
INSERT INTO failed_guesses VALUES ('jrG27DfFWq8XwmWM3GWhGy_vmY40CTyD31D7RvXLVgE', 1799267484232);
INSERT INTO venues VALUES ('hz5egjmmjbfbrpcn', 'svft3kp9tk6gm41d', 1, 'approved', 0, 'A private remark', 'Caffè dell’Esempio', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', 'node/100', '59fqx2byd64svjct', 7, 2, 1799266584422, 1, 1, 1, 'Caffè dell’Esempio', 'node/100', '[{"from":"2099-08-01","to":"2099-08-23","intervals":[],"note":"Ferie"}]', 'A point for each euro', '[5,10]', 'A private name', 'A private number', '343250', NULL, NULL);
INSERT INTO venues VALUES ('sds8qcefg09s4kvk', NULL, 1, 'suspended', 0, 'A private remark', 'Bar Chiuso', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', NULL, NULL, 0, 0, 1799266584458, 2, 1, 1, 'Bar Chiuso', NULL, '[{"from":"2099-08-01","to":"2099-08-23","intervals":[],"note":"Ferie"}]', 'A point for each euro', '[5,10]', NULL, NULL, NULL, NULL, NULL);
INSERT INTO venues VALUES ('6pgqc61yyymspge6', 'r8c52p8fwgj8kjmn', 1, 'pending', 0, 'A private remark', 'A private plan', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', '+390669880000', '', '["traditional"]', '[]', '[]', '[{"day":1,"open":"06:30","close":"12:30"}]', 'node/1', NULL, 0, 0, 1799266584479, 1, 1, NULL, NULL, NULL, '[{"from":"2099-08-01","to":"2099-08-23","intervals":[],"note":"Ferie"}]', 'A point for each euro', '[5,10]', 'A private name', 'A private number', '425663', NULL, NULL);
INSERT INTO venues VALUES ('p3ges7sk9yeghv9n', NULL, 0, 'approved', 0, NULL, 'Bar Elencato', 'Via dei Tigli 8', 41.9028, 12.4964, 'Europe/Rome', NULL, '', '["traditional"]', '[]', '[]', '[]', 'node/1', NULL, 0, 0, 1799266584494, 1, 1, NULL, NULL, NULL, '[]', NULL, '[]', NULL, NULL, NULL, NULL, '[{"categories":[],"features":["wifi"],"without":[],"hours":[]}]');
INSERT INTO photos VALUES ('59fqx2byd64svjct', 'hz5egjmmjbfbrpcn', 0, X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9', X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9');
INSERT INTO photos VALUES ('3wvp4rxcbec2mfqx', 'hz5egjmmjbfbrpcn', NULL, X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9', X'FFD8FFDB0043000604040504040605050506060607090E0909080809120D0D0A0E1512161615121414171A211C17181F1914141D271D1F2223252525161C292C28242B21242524FFDB00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424FFC00011080008000803012200021101031101FFC4001500010100000000000000000000000000000007FFC40014100100000000000000000000000000000000FFC4001501010100000000000000000000000000000506FFC40014110100000000000000000000000000000000FFDA000C03010002110311003F00A5809E30FFD9');
INSERT INTO products VALUES ('hv2e29z33sgk72dr', 'hz5egjmmjbfbrpcn', 1, 'Cornetto', 'Warm,
flaky', '3wvp4rxcbec2mfqx', '["vegan"]');
INSERT INTO balances VALUES ('5xb57y304c2yxr1w', 'hz5egjmmjbfbrpcn', 20);
INSERT INTO balances VALUES ('dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 72);
INSERT INTO balances VALUES ('dk2g831jy55qc9sn', 'sds8qcefg09s4kvk', 100);
INSERT INTO point_history VALUES (1799266584735000, 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 'award', 100, 100, 'svft3kp9tk6gm41d', NULL, 20824, 'A private reason', 1799266584731, NULL);
INSERT INTO point_history VALUES (1799266584741000, 'dk2g831jy55qc9sn', 'sds8qcefg09s4kvk', 'award', 100, 100, 'wwmdcb7gs2h8r76r', NULL, 20824, 'A private reason', 1799266584741, NULL);
INSERT INTO point_history VALUES (1799266584746000, 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 'award', 7, 107, 'svft3kp9tk6gm41d', NULL, 20824, 'A private reason', 1799266584746, NULL);
INSERT INTO point_history VALUES (1799266584754000, 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 'transfer_out', -15, 92, '5xb57y304c2yxr1w', NULL, NULL, 'A private note', 1799266584753, NULL);
INSERT INTO point_history VALUES (1799266584754001, '5xb57y304c2yxr1w', 'hz5egjmmjbfbrpcn', 'transfer_in', 15, 15, 'dk2g831jy55qc9sn', NULL, NULL, 'A private note', 1799266584753, NULL);
INSERT INTO point_history VALUES (1799266584763000, 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 'redeem', -10, 82, NULL, 'eaktm64kemvgbgs0', NULL, 'Espresso', 1799266584761, NULL);
INSERT INTO point_history VALUES (1799266584781000, 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 'redeem', -10, 72, NULL, 'zt9rcp81tea3xvn3', NULL, 'Espresso', 1799266584780, NULL);
INSERT INTO point_history VALUES (1799266584800000, 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 'refund', 10, 82, NULL, 'zt9rcp81tea3xvn3', NULL, 'Espresso', 1799266584800, NULL);
INSERT INTO point_history VALUES (1799266584810000, 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 'redeem', -10, 72, NULL, '7pv48ggejz7jrdve', NULL, 'Espresso', 1799266584809, NULL);
INSERT INTO point_history VALUES (1799266584959000, '5xb57y304c2yxr1w', 'hz5egjmmjbfbrpcn', 'award', 5, 20, 'svft3kp9tk6gm41d', NULL, 20824, NULL, 1799266584958, '18awdcwhpqkddfb9');
INSERT INTO venue_totals VALUES ('hz5egjmmjbfbrpcn', 112, 20, 0, 2);
INSERT INTO venue_totals VALUES ('sds8qcefg09s4kvk', 100, 0, 0, 1);
INSERT INTO rewards VALUES ('997wj481y1vb25pg', 'hz5egjmmjbfbrpcn', 'Espresso', 10, 1, 1);
INSERT INTO rewards VALUES ('ykn7p56wbrxp9rxy', 'hz5egjmmjbfbrpcn', 'A private draft', 5, 0, 1);
INSERT INTO redemptions VALUES ('eaktm64kemvgbgs0', '9DJNCF48PW', 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', '997wj481y1vb25pg', 'Espresso', 10, 'used', 1799266584761, 1799268384761, 1799266584773, 1799266584773);
INSERT INTO redemptions VALUES ('zt9rcp81tea3xvn3', '4T88CVFX6Q', 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', '997wj481y1vb25pg', 'Espresso', 10, 'expired', 1799266584780, 1799268384780, 1799266584800, NULL);
INSERT INTO redemptions VALUES ('7pv48ggejz7jrdve', 'YGEM934B33', 'dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', '997wj481y1vb25pg', 'Espresso', 10, 'open', 1799266584809, 1799268384809, NULL, NULL);
INSERT INTO reviews VALUES (1799266584828000, 'a27amq5awdjtsn0d', 'hz5egjmmjbfbrpcn', 'dk2g831jy55qc9sn', 4, 'A fine cornetto.', 'Grazie!', 'svft3kp9tk6gm41d', 1799266584827, 1799266584827);
INSERT INTO reviews VALUES (1799266585142000, '2rt4ncdsav9ws3xv', 'hz5egjmmjbfbrpcn', 'zp0se718cyrmhf0v', 3, 'Crowded at eight.', NULL, NULL, 1799266585141, 1799266585141);
INSERT INTO broadcasts VALUES (1799266584472000, 'hz5egjmmjbfbrpcn', 'news', '', '', 1799266584472, 1, 'venue_approved', NULL);
INSERT INTO broadcasts VALUES (1799266584472001, 'sds8qcefg09s4kvk', 'news', '', '', 1799266584472, 1, 'venue_approved', NULL);
INSERT INTO broadcasts VALUES (1799266584502000, 'hz5egjmmjbfbrpcn', 'news', '', '', 1799266584502, 1, 'operator_note', 'A private remark');
INSERT INTO broadcasts VALUES (1799266584502001, 'sds8qcefg09s4kvk', 'news', '', '', 1799266584502, 1, 'operator_note', 'A private remark');
INSERT INTO broadcasts VALUES (1799266584502002, '6pgqc61yyymspge6', 'news', '', '', 1799266584502, 1, 'venue_sent_back', 'A private remark');
INSERT INTO broadcasts VALUES (1799266584879000, 'hz5egjmmjbfbrpcn', 'offer', 'Two for one', 'A private offer', 1799266584878, 1, NULL, NULL);
INSERT INTO broadcasts VALUES (1799266585471000, 'sds8qcefg09s4kvk', 'news', 'Your points here are paused', 'The owner of this venue has left the app. Your points stay in your wallet, and you can use them again if a new owner takes over.', 1799266585470, 1, 'owner_left', NULL);
INSERT INTO notice_recipients VALUES ('svft3kp9tk6gm41d', 1799266584472000);
INSERT INTO notice_recipients VALUES ('svft3kp9tk6gm41d', 1799266584502000);
INSERT INTO notice_recipients VALUES ('r8c52p8fwgj8kjmn', 1799266584502002);
INSERT INTO notice_recipients VALUES ('dk2g831jy55qc9sn', 1799266585471000);
INSERT INTO follows VALUES ('dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 0, NULL);
INSERT INTO follows VALUES ('zp0se718cyrmhf0v', 'hz5egjmmjbfbrpcn', 1799266584879000, NULL);
INSERT INTO listing_origins VALUES ('node/1', 'Roma');
INSERT INTO venue_changes VALUES (14, '6pgqc61yyymspge6');
INSERT INTO venue_changes VALUES (19, 'hz5egjmmjbfbrpcn');
INSERT INTO venue_changes VALUES (21, 'p3ges7sk9yeghv9n');
INSERT INTO venue_changes VALUES (24, 'sds8qcefg09s4kvk');
INSERT INTO follower_counts VALUES ('hz5egjmmjbfbrpcn', 2);
INSERT INTO idempotency_keys VALUES ('dk2g831jy55qc9sn', 'sample', '8ZmU4r6E5BWsui03uE01CIyGaFjJb9Mso1b13vWQOzA', '1799266584754000');
INSERT INTO unfinished_deletions VALUES ('cut-short', NULL, '', 0);
INSERT INTO venue_approvals VALUES ('hz5egjmmjbfbrpcn', 'Via dei Tigli 8', 41.9028, 12.4964, '+390669880000', '', '["traditional"]', '[]', '[]');
INSERT INTO venue_approvals VALUES ('sds8qcefg09s4kvk', 'Via dei Tigli 8', 41.9028, 12.4964, '+390669880000', '', '["traditional"]', '[]', '[]');
INSERT INTO saved_places VALUES ('dk2g831jy55qc9sn', 'hz5egjmmjbfbrpcn', 1799266585208);
INSERT INTO saved_places VALUES ('zp0se718cyrmhf0v', 'p3ges7sk9yeghv9n', 1799266585195);
INSERT INTO suggestions VALUES ('ye19sfyqxzxzc3v1', 'p3ges7sk9yeghv9n', 'zp0se718cyrmhf0v', 'accepted', '[]', '["wifi"]', '[]', '[]', 0, NULL, 1799266585234);
INSERT INTO suggestions VALUES ('dq5rkdqc9k5h8kra', 'p3ges7sk9yeghv9n', 'zp0se718cyrmhf0v', 'pending', '[]', '[]', '[]', '[]', 0, 'A private hint', 1799266585254);
INSERT INTO tills VALUES ('18awdcwhpqkddfb9', 'hz5egjmmjbfbrpcn', 'A private till', 'paired', '0kdoyLfHTPU3yEdKLGcOVWbENuCqGSek0Wfi6YxrsI0', 1799267184926);
INSERT INTO point_links VALUES ('p2fp0azgn689dqns', 'WvoMEkdqR_koRH-zIoM1RJJpIm-uhDGFGpPajcu0ndk', 'gift', 'hz5egjmmjbfbrpcn', '5xb57y304c2yxr1w', NULL, 3, NULL, 'open', 1799871384983);
INSERT INTO first_visits VALUES ('hz5egjmmjbfbrpcn', '5xb57y304c2yxr1w', 20824);
INSERT INTO first_visits VALUES ('hz5egjmmjbfbrpcn', 'dk2g831jy55qc9sn', 20824);
INSERT INTO first_visits VALUES ('sds8qcefg09s4kvk', 'dk2g831jy55qc9sn', 20824);
INSERT INTO seen_marks VALUES ('dk2g831jy55qc9sn', 1799266584746000, 0);
INSERT INTO reports VALUES ('896p10bv09ayp5pc', 'photo', '59fqx2byd64svjct', 'hz5egjmmjbfbrpcn', 'zp0se718cyrmhf0v', 'A private complaint', 'open', 1799266585186);
INSERT INTO blocks VALUES ('zp0se718cyrmhf0v', 'dk2g831jy55qc9sn', 'a27amq5awdjtsn0d', 1799266585168);
INSERT INTO partner_offers VALUES ('o1', 'Mill', 'The miller''s 10% off', 'FLOUR10', 8000000000000, NULL);
CREATE INDEX sessions_by_user on sessions (user_id);
CREATE INDEX failed_guesses_by_guesser on failed_guesses (guesser, counts_until);
CREATE UNIQUE INDEX listings_by_osm_id on venues (osm_id) where registered = 0;
CREATE INDEX claims_by_osm_id on venues (osm_id) where registered = 1;
CREATE TRIGGER venue_reviewed after update of status on venues when new.needs_review = 1
    begin update venues set needs_review = 0 where id = new.id; end;
CREATE TRIGGER venue_approved after update of status on venues
    when new.status = 'approved' and old.status <> 'approved' and new.operator_note = old.operator_note
    begin update venues set operator_note = null where id = new.id; end;
CREATE INDEX photos_by_venue on photos (venue_id, position);
CREATE INDEX products_by_venue on products (venue_id, position);
CREATE INDEX history_by_user on point_history (user_id, id, venue_id);
CREATE INDEX history_by_venue on point_history (venue_id, id)
    where type <> 'transfer_out' and type <> 'transfer_in';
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
CREATE TRIGGER sign_out_when_barred after update of barred on users when new.barred = 1
    begin delete from sessions where user_id = new.id; end;
CREATE INDEX holders_by_osm_id on venues (held_osm_id) where held_osm_id is not null;
CREATE TRIGGER approval_checked before update of status, approved_version on venues when (new.registered = 1) begin select raise(abort, 'Set approved_version together with status = ''approved''.') where new.status <> 'approved' and (new.approved_version is not old.approved_version);
select raise(abort, 'This is not the venue’s current version. Read it again in registered_venues, and approve with approved_version set to its version.') where new.status = 'approved' and coalesce(new.approved_version, 1) <> new.review_version;
select raise(abort, 'Another venue holds this listing. Release it there, or clear this venue’s osm_id.') where new.status = 'approved' and (new.osm_id is not old.held_osm_id) and exists (select 1 from venues where held_osm_id = new.osm_id and id <> new.id); end;
CREATE TRIGGER approval_recorded after update of status, approved_version on venues when (new.registered = 1 and new.status = 'approved' and (old.status <> 'approved' or new.approved_version is null
          or old.approved_version <> new.approved_version)) begin 
  update venues set approved_version = review_version, approved_name = name, held_osm_id = osm_id, needs_review = 0
    where id = new.id;
  insert into venue_approvals select id, address, lat, lon, phone, description, categories, dedicated, features from venues where id = new.id
    on conflict (venue_id) do update set address = excluded.address, lat = excluded.lat, lon = excluded.lon, phone = excluded.phone, description = excluded.description, categories = excluded.categories, dedicated = excluded.dedicated, features = excluded.features;
 end;
CREATE TRIGGER approved_venue_checked before insert on venues when (new.registered = 1 and new.status = 'approved') begin select raise(abort, 'Another venue holds this listing. Release it there, or clear this venue’s osm_id.') where exists (select 1 from venues where held_osm_id = new.osm_id and id <> new.id); end;
CREATE TRIGGER approved_venue_recorded after insert on venues when (new.registered = 1 and new.status = 'approved') begin 
  update venues set approved_version = review_version, approved_name = name, held_osm_id = osm_id, needs_review = 0
    where id = new.id;
  insert into venue_approvals select id, address, lat, lon, phone, description, categories, dedicated, features from venues where id = new.id
    on conflict (venue_id) do update set address = excluded.address, lat = excluded.lat, lon = excluded.lon, phone = excluded.phone, description = excluded.description, categories = excluded.categories, dedicated = excluded.dedicated, features = excluded.features;
 end;
CREATE TRIGGER claim_checked before update of osm_id on venues when (new.status <> 'pending' and new.approved_version is not null and (new.osm_id is not old.osm_id)) begin select raise(abort, 'Another venue holds this listing. Release it there, or clear this venue’s osm_id.') where exists (select 1 from venues where held_osm_id = new.osm_id and id <> new.id); end;
CREATE TRIGGER claim_recorded after update of osm_id on venues when (new.status <> 'pending' and new.approved_version is not null and (new.osm_id is not old.osm_id)) begin update venues set held_osm_id = osm_id where id = new.id; end;
CREATE TRIGGER check_code_made after insert on venues when (new.owner_id is not null and new.check_code is null) begin update venues set check_code = case when owner_id is not null then printf('%06d', abs(random() % 1000000)) end where id = new.id; end;
CREATE TRIGGER private_fields_cleared after update of owner_id on venues when ((new.owner_id is not old.owner_id)) begin update venues set check_code = case when owner_id is not null then printf('%06d', abs(random() % 1000000)) end, contact_name = nullif(contact_name, old.contact_name),
        business_number = nullif(business_number, old.business_number) where id = new.id; end;
CREATE TRIGGER product_added after insert on products begin insert into venue_changes (version, venue_id)
    values ((select coalesce(max(version), 0) + 1 from venue_changes), new.venue_id)
    on conflict (venue_id) do update set version = excluded.version; end;
CREATE TRIGGER product_removed after delete on products begin insert into venue_changes (version, venue_id)
    values ((select coalesce(max(version), 0) + 1 from venue_changes), old.venue_id)
    on conflict (venue_id) do update set version = excluded.version; end;
CREATE TRIGGER product_changed after update of venue_id, position, name, categories on products
    begin insert into venue_changes (version, venue_id)
    values ((select coalesce(max(version), 0) + 1 from venue_changes), old.venue_id)
    on conflict (venue_id) do update set version = excluded.version; insert into venue_changes (version, venue_id)
    values ((select coalesce(max(version), 0) + 1 from venue_changes), new.venue_id)
    on conflict (venue_id) do update set version = excluded.version; end;
CREATE INDEX saved_places_by_venue on saved_places (venue_id);
CREATE TRIGGER saves_follow_claim after update of held_osm_id on venues when (new.held_osm_id is not null) begin insert into saved_places (user_id, venue_id, created_at)
      select user_id, new.id, created_at from saved_places where venue_id = (select id from venues where registered = 0 and osm_id = new.held_osm_id)
      on conflict do nothing;
    delete from saved_places where venue_id = (select id from venues where registered = 0 and osm_id = new.held_osm_id); end;
CREATE INDEX suggestions_by_venue on suggestions (venue_id);
CREATE INDEX suggestions_by_user on suggestions (user_id, created_at);
CREATE TRIGGER suggestion_decided after update of status, categories, features, "without", hours, closed_down on suggestions when ('accepted' in (old.status, new.status)) begin 
    update venues set accepted_suggestions = null where id = new.venue_id;
    update venues set accepted_suggestions = (select '[' || group_concat(json) || ']' from (select '{"categories":' || categories || ',"features":' || features
  || ',"without":' || "without" || ',"hours":' || hours || '}' as json from suggestions where venue_id = new.venue_id and status = 'accepted' order by created_at, id)) where id = new.venue_id;
      update venues set status = 'suspended'
        where id = new.venue_id and new.status = 'accepted' and new.closed_down = 1; end;
CREATE TRIGGER suggestion_removed after delete on suggestions when (old.status = 'accepted') begin 
    update venues set accepted_suggestions = null where id = old.venue_id;
    update venues set accepted_suggestions = (select '[' || group_concat(json) || ']' from (select '{"categories":' || categories || ',"features":' || features
  || ',"without":' || "without" || ',"hours":' || hours || '}' as json from suggestions where venue_id = old.venue_id and status = 'accepted' order by created_at, id)) where id = old.venue_id; end;
CREATE TRIGGER suggestion_orphaned after update of user_id on suggestions when (new.user_id is null and new.status <> 'accepted') begin delete from suggestions where id = new.id; end;
CREATE VIEW suggestions_to_review as
    select suggestions.id, venue_id, venues.name as venue_name, venues.address, venues.osm_id,
      suggestions.categories, suggestions.features, "without", suggestions.hours, closed_down, note,
      users.email as author_email, suggestions.created_at
    from suggestions join venues on venues.id = venue_id left join users on users.id = user_id
    where suggestions.status = 'pending';
CREATE INDEX tills_by_venue on tills (venue_id, status);
CREATE INDEX sessions_by_till on sessions (till_id) where till_id is not null;
CREATE INDEX history_by_till on point_history (till_id, id) where till_id is not null;
CREATE TRIGGER history_keeps_tills before update of till_id on point_history begin select raise(abort, 'point_history is append-only'); end;
CREATE INDEX links_by_venue on point_links (venue_id, status);
CREATE INDEX open_links_by_maker on point_links (maker_id) where status = 'open';
CREATE INDEX open_links_by_expiry on point_links (expires_at) where status = 'open';
CREATE INDEX awards_by_day on point_history (venue_id, local_day, user_id, amount) where local_day is not null;
CREATE INDEX handed_over on redemptions (venue_id, ended_at, reward_id) where status = 'used';
CREATE TRIGGER till_removed after update of status on tills when (new.status = 'removed') begin delete from sessions where till_id = new.id;
      update point_links set status = 'cancelled', note = null where status = 'open' and venue_id = new.venue_id and till_id = new.id; end;
CREATE TRIGGER till_signed_out after delete on sessions when (old.till_id is not null) begin update tills set status = 'removed' where id = old.till_id and status <> 'removed'; end;
CREATE TRIGGER password_unpairs_tills after update of password_hash on users when (new.password_hash <> old.password_hash) begin 
  update tills set status = 'removed' where venue_id = (select id from venues where owner_id = new.id) and status <> 'removed';
  update point_links set status = 'cancelled', note = null where status = 'open' and kind = 'award' and venue_id = (select id from venues where owner_id = new.id); end;
CREATE TRIGGER new_owner_unpairs_tills after update of owner_id on venues when (coalesce(new.owner_id, '') <> coalesce(old.owner_id, '')) begin 
  update tills set status = 'removed' where venue_id = new.id and status <> 'removed';
  update point_links set status = 'cancelled', note = null where status = 'open' and kind = 'award' and venue_id = new.id; end;
CREATE TRIGGER barring_cancels_links after update of barred on users when (new.barred = 1) begin update point_links set status = 'cancelled', note = null where status = 'open' and maker_id = new.id; end;
CREATE TRIGGER deletion_cancels_links after delete on users  begin update point_links set status = 'cancelled', note = null where status = 'open' and maker_id = old.id; end;
CREATE TRIGGER first_visit_made after insert on point_history when (new.type = 'award' and new.local_day is not null) begin insert into first_visits values (new.venue_id, new.user_id, new.local_day)
      on conflict (venue_id, user_id) do update set local_day = excluded.local_day
      where excluded.local_day < first_visits.local_day; end;
CREATE TRIGGER first_visit_undone after insert on point_history when (new.type = 'award_undo') begin delete from first_visits where venue_id = new.venue_id and user_id = new.user_id; 
  insert into first_visits select venue_id, user_id, min(local_day) from (
    select venue_id, user_id, local_day from point_history where local_day is not null and venue_id = new.venue_id and user_id = new.user_id
    group by venue_id, user_id, local_day having sum(amount) > 0
  ) as visits group by venue_id, user_id; end;
CREATE INDEX listings_by_latitude on venues (lat) where registered = 0;
CREATE TRIGGER owner_told after update of status, approved_version, operator_note on venues when (new.owner_id is not null and (new.status <> old.status or old.approved_version <> new.approved_version or (new.operator_note is not null and (new.operator_note is not old.operator_note))
      or (new.status = 'pending' and old.needs_review = 1 and new.operator_note is not null))) begin 
    insert into broadcasts (id, venue_id, kind, title, body, sent_at, recipients, notice, note)
      values (max(cast((julianday('now') - 2440587.5) * 86400000 as integer) * 1000,
    (select coalesce(max(id), 0) + 1 from broadcasts)), new.id, 'news', '', '', cast((julianday('now') - 2440587.5) * 86400000 as integer), 1,
        case when new.status = 'pending' then 'venue_sent_back'
          when new.status = 'suspended' then 'venue_suspended'
          when old.status <> 'approved' then 'venue_approved'
          when old.approved_version <> new.approved_version then 'changes_approved' else 'operator_note' end,
        case when new.status <> 'approved' or (new.operator_note is not null and (new.operator_note is not old.operator_note)) then nullif(new.operator_note, '') end);
    insert into notice_recipients (user_id, broadcast_id) select new.owner_id, max(id) from broadcasts;
   end;
CREATE INDEX reports_by_target on reports (target_id);
CREATE INDEX reports_by_venue on reports (venue_id);
CREATE TRIGGER review_reports_closed after delete on reviews  begin update reports set status = 'closed' where kind = 'review' and target_id = old.id; end;
CREATE TRIGGER photo_reports_closed after delete on photos  begin update reports set status = 'closed' where kind = 'photo' and target_id = old.id; end;
CREATE INDEX blocks_by_author on blocks (author_id);
CREATE VIEW registered_venues as
      select venue.id, venue.status, venue.review_version as version, venue.approved_version,
        venue.needs_review as edited, venue.operator_note, replace(replace(replace(replace(replace(case when approved.venue_id is not null then nullif(substr(case when (venue.name is not venue.approved_name) then '; name was ' || coalesce(nullif(venue.approved_name, ''), 'empty') else '' end || case when (venue.osm_id is not venue.held_osm_id) then '; osm_id was ' || coalesce(nullif(venue.held_osm_id, ''), 'empty') else '' end || case when venue.lat <> approved.lat or venue.lon <> approved.lon
      then '; pin moved ' || cast(round(12742017.6 * atan2(sqrt(power(sin(radians(venue.lat - approved.lat) / 2), 2) + cos(radians(venue.lat)) * cos(radians(approved.lat)) * power(sin(radians(venue.lon - approved.lon) / 2), 2)), sqrt(abs(1 - (power(sin(radians(venue.lat - approved.lat) / 2), 2) + cos(radians(venue.lat)) * cos(radians(approved.lat)) * power(sin(radians(venue.lon - approved.lon) / 2), 2)))))) as integer) || ' m' else '' end || case when (venue.address is not approved.address) then '; address was ' || coalesce(nullif(approved.address, ''), 'empty') else '' end || case when (venue.phone is not approved.phone) then '; phone was ' || coalesce(nullif(approved.phone, ''), 'empty') else '' end || case when (venue.categories is not approved.categories) then '; categories was ' || coalesce(nullif(approved.categories, ''), 'empty') else '' end || case when (venue.dedicated is not approved.dedicated) then '; dedicated was ' || coalesce(nullif(approved.dedicated, ''), 'empty') else '' end || case when (venue.features is not approved.features) then '; features was ' || coalesce(nullif(approved.features, ''), 'empty') else '' end || case when (venue.description is not approved.description) then '; description was ' || coalesce(nullif(approved.description, ''), 'empty') else '' end, 3), '') end, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as changes,
        replace(replace(replace(replace(replace(venue.name, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as name, replace(replace(replace(replace(replace(venue.address, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as address, venue.lat, venue.lon, venue.phone,
        venue.osm_id, replace(replace(replace(replace(replace(listing.name, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as listing_name, replace(replace(replace(replace(replace(listing.address, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as listing_address,
        listing.phone as listing_phone, cast(round(12742017.6 * atan2(sqrt(power(sin(radians(venue.lat - listing.lat) / 2), 2) + cos(radians(venue.lat)) * cos(radians(listing.lat)) * power(sin(radians(venue.lon - listing.lon) / 2), 2)), sqrt(abs(1 - (power(sin(radians(venue.lat - listing.lat) / 2), 2) + cos(radians(venue.lat)) * cos(radians(listing.lat)) * power(sin(radians(venue.lon - listing.lon) / 2), 2)))))) as integer) as listing_meters,
        (select count(*) from venues as rival
          where rival.registered = 1 and rival.osm_id = venue.osm_id and rival.id <> venue.id) as rival_claims,
        (select min(holder.id) from venues as holder
          where holder.held_osm_id = venue.osm_id and holder.id <> venue.id) as listing_held_by,
        venue.check_code, replace(replace(replace(replace(replace(venue.contact_name, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as contact_name,
        replace(replace(replace(replace(replace(venue.business_number, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as business_number, replace(replace(replace(replace(replace(users.email, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as owner_email,
        venue.categories, venue.dedicated, venue.features, replace(replace(replace(replace(replace(venue.description, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as description,
        (select count(*) from photos where venue_id = venue.id) as photo_count,
        (select count(*) from products where venue_id = venue.id) as product_count,
        '/photos/' || venue.cover_photo_id as cover_photo, venue.created_at
      from venues as venue
      left join users on users.id = venue.owner_id
      left join venue_approvals as approved on approved.venue_id = venue.id
      left join venues as listing on listing.registered = 0 and listing.osm_id = venue.osm_id
      where venue.registered = 1;
CREATE VIEW venues_to_review as
      select * from registered_venues
      where status = 'pending' or (owner_email is not null and (edited = 1 or version <> approved_version));
CREATE VIEW reports_to_review as
      select reports.id, kind, target_id, replace(replace(replace(replace(replace(reason, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as reason, reports.venue_id,
        replace(replace(replace(replace(replace(venues.name, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as venue_name, reviews.stars, replace(replace(replace(replace(replace(reviews.text, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as review,
        replace(replace(replace(replace(replace(reviews.reply, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as reply, replace(replace(replace(replace(replace(author.email, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as author_email,
        case when kind = 'photo' then '/photos/' || target_id end as photo,
        replace(replace(replace(replace(replace(reporter.email, char(8), ' '), char(10), ' '), char(13), ' '), char(27), ' '), char(155), ' ') as reporter_email, reports.created_at
      from reports join venues on venues.id = reports.venue_id
      left join reviews on kind = 'review' and reviews.id = target_id
      left join users as author on author.id = reviews.user_id
      left join users as reporter on reporter.id = reports.user_id
      where reports.status = 'open';
CREATE TRIGGER venues_take_dependants after delete on venues when (old.registered = 1) begin delete from products where venue_id = old.id;
delete from photos where venue_id = old.id;
delete from rewards where venue_id = old.id;
delete from reviews where venue_id = old.id;
delete from follows where venue_id = old.id;
delete from broadcasts where venue_id = old.id;
delete from venue_totals where venue_id = old.id; end;
CREATE TRIGGER users_take_dependants after delete on users  begin delete from reviews where user_id = old.id;
update reviews set replied_by = null where replied_by = old.id; end;
CREATE TRIGGER broadcasts_take_dependants after delete on broadcasts  begin delete from notice_recipients where broadcast_id = old.id; end;
CREATE INDEX notices_by_broadcast on notice_recipients (broadcast_id);
CREATE TRIGGER review_counted after insert on reviews  begin update venues set rating_sum = rating_sum + (new.stars), rating_count = rating_count + (1)
    where id = new.venue_id; end;
CREATE TRIGGER review_recounted after update of stars on reviews when (new.stars <> old.stars) begin update venues set rating_sum = rating_sum + (new.stars - old.stars), rating_count = rating_count + (0)
    where id = new.venue_id; end;
CREATE TRIGGER review_uncounted after delete on reviews  begin update venues set rating_sum = rating_sum + (-old.stars), rating_count = rating_count + (-1)
    where id = old.venue_id; end;
CREATE TRIGGER reply_removed after update of reply, replied_by on reviews when ((new.reply is null) <> (new.replied_by is null)) begin update reviews set reply = null, replied_by = null where id = new.id; end;
CREATE TRIGGER photo_removed after delete on photos  begin update venues set cover_photo_id = (select id from photos where venue_id = venues.id and position is not null order by position limit 1) where id = old.venue_id and cover_photo_id = old.id;
      update products set photo_id = null where venue_id = old.venue_id and photo_id = old.id; end;
CREATE TRIGGER product_takes_photo after delete on products when (old.photo_id is not null) begin delete from photos where id = old.photo_id; end;
CREATE TRIGGER profile_version_raised after update of name, address, lat, lon, phone, description, categories, dedicated, features, hours, osm_id, special_days, earning, award_presets, contact_name, business_number on venues when (new.registered = 1 and new.profile_version = old.profile_version and ((new.name is not old.name) or (new.address is not old.address) or (new.lat is not old.lat) or (new.lon is not old.lon) or (new.phone is not old.phone) or (new.description is not old.description) or (new.categories is not old.categories) or (new.dedicated is not old.dedicated) or (new.features is not old.features) or (new.hours is not old.hours) or (new.osm_id is not old.osm_id) or (new.special_days is not old.special_days) or (new.earning is not old.earning) or (new.award_presets is not old.award_presets) or (new.contact_name is not old.contact_name) or (new.business_number is not old.business_number))) begin update venues set profile_version = profile_version + 1 where id = new.id; end;
CREATE TRIGGER reward_version_raised after update of title, cost, active on rewards when (new.version = old.version and ((new.title is not old.title) or (new.cost is not old.cost) or (new.active is not old.active))) begin update rewards set version = version + 1 where id = new.id; end;
CREATE TRIGGER barring_suspends_venue after update of barred on users when (new.barred = 1) begin update venues set status = 'suspended' where owner_id = new.id and status <> 'suspended'; end;
CREATE TRIGGER guard_insert_venues before insert on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of venues. Owners register venues in the app, and "listings" imports the others.') where not (false); end;
CREATE TRIGGER guard_update_venues before update on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change venues.id. Owners register venues in the app, and "listings" imports the others.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change venues.registered. Owners register venues in the app, and "listings" imports the others.') where (new."registered" is not old."registered") and true;
select raise(abort, 'The console cannot change venues.created_at. Owners register venues in the app, and "listings" imports the others.') where (new."created_at" is not old."created_at") and true;
select raise(abort, 'The console cannot change venues.review_version. Owners register venues in the app, and "listings" imports the others.') where (new."review_version" is not old."review_version") and true;
select raise(abort, 'The console cannot change venues.listing_details. Owners register venues in the app, and "listings" imports the others.') where (new."listing_details" is not old."listing_details") and true;
select raise(abort, 'A live venue needs an owner. Hand it to the e-mail of an account that exists, or suspend it.') where new.registered = 1 and new.status = 'approved' and (old.status <> 'approved' or (new.owner_id is not old.owner_id)) and new.owner_id is null;
select raise(abort, 'This owner is barred. Lift that first, or hand the venue to someone else.') where new.registered = 1 and new.status = 'approved' and (old.status <> 'approved' or (new.owner_id is not old.owner_id)) and exists (select 1 from users where id = new.owner_id and barred = 1);
select raise(abort, 'This account already has a venue.') where (new.owner_id is not old.owner_id) and exists (select 1 from venues where owner_id = new.owner_id);
select raise(abort, 'This account has reviewed the venue, and an owner may not. Remove that review first.') where (new.owner_id is not old.owner_id) and exists (select 1 from reviews where user_id = new.owner_id and venue_id = new.id);
select raise(abort, 'Whatever is in venues.dedicated must be in its categories too.') where (new.categories <> old.categories or new.dedicated <> old.dedicated or new.features <> old.features) and ((new.dedicated like '%"traditional"%' and not new.categories like '%"traditional"%') or (new.dedicated like '%"vegan"%' and not new.categories like '%"vegan"%') or (new.dedicated like '%"gluten-free"%' and not new.categories like '%"gluten-free"%') or (new.dedicated like '%"regional"%' and not new.categories like '%"regional"%') or (new.dedicated like '%"lactose-free"%' and not new.categories like '%"lactose-free"%') or (new.dedicated like '%"organic"%' and not new.categories like '%"organic"%'));
select raise(abort, 'The feature gluten-kept-apart needs the category gluten-free.') where (new.categories <> old.categories or new.dedicated <> old.dedicated or new.features <> old.features) and new.features like '%"gluten-kept-apart"%' and not new.categories like '%"gluten-free"%'; end;
CREATE TRIGGER guard_venues_status before update of "status" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.status must be pending or approved or suspended.') where (new."status" is not old."status") and not coalesce(new."status" in ('pending', 'approved', 'suspended'), false); end;
CREATE TRIGGER guard_venues_owner_id before update of "owner_id" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.owner_id must be the id of an account, and a listing has none.') where (new."owner_id" is not old."owner_id") and not coalesce(new."owner_id" is null or (new.registered = 1 and exists (select 1 from users where id = new."owner_id")), false); end;
CREATE TRIGGER guard_venues_needs_review before update of "needs_review" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.needs_review must be 1 or 0.') where (new."needs_review" is not old."needs_review") and not coalesce(new."needs_review" in (0, 1), false); end;
CREATE TRIGGER guard_venues_operator_note before update of "operator_note" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.operator_note must be text of 0 to 1000 characters, with no control characters.') where (new."operator_note" is not old."operator_note") and not coalesce(new."operator_note" is null or (typeof(new."operator_note") in ('text') and length(trim(new."operator_note")) >= 0 and length(new."operator_note") <= 1000
        and not (replace(new."operator_note", char(10), '') glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*')), false); end;
CREATE TRIGGER guard_venues_name before update of "name" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.name must be text of 1 to 80 characters, on one line.') where (new."name" is not old."name") and not coalesce(typeof(new."name") in ('text') and length(trim(new."name")) >= 1 and length(new."name") <= 80
        and not (new."name" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_venues_address before update of "address" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.address must be text of 1 to 200 characters, on one line.') where (new."address" is not old."address") and not coalesce(typeof(new."address") in ('text') and length(trim(new."address")) >= 1 and length(new."address") <= 200
        and not (new."address" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_venues_lat before update of "lat" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.lat must be a number from -90 to 90.') where (new."lat" is not old."lat") and not coalesce(typeof(new."lat") in ('real', 'integer') and new."lat" between -90 and 90, false); end;
CREATE TRIGGER guard_venues_lon before update of "lon" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.lon must be a number from -180 to 180.') where (new."lon" is not old."lon") and not coalesce(typeof(new."lon") in ('real', 'integer') and new."lon" between -180 and 180, false); end;
CREATE TRIGGER guard_venues_time_zone before update of "time_zone" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.time_zone must be a zone like Europe/Rome.') where (new."time_zone" is not old."time_zone") and not coalesce(new."time_zone" in ('Africa/Abidjan', 'Africa/Accra', 'Africa/Addis_Ababa', 'Africa/Algiers', 'Africa/Asmera', 'Africa/Bamako', 'Africa/Bangui', 'Africa/Banjul', 'Africa/Bissau', 'Africa/Blantyre', 'Africa/Brazzaville', 'Africa/Bujumbura', 'Africa/Cairo', 'Africa/Casablanca', 'Africa/Ceuta', 'Africa/Conakry', 'Africa/Dakar', 'Africa/Dar_es_Salaam', 'Africa/Djibouti', 'Africa/Douala', 'Africa/El_Aaiun', 'Africa/Freetown', 'Africa/Gaborone', 'Africa/Harare', 'Africa/Johannesburg', 'Africa/Juba', 'Africa/Kampala', 'Africa/Khartoum', 'Africa/Kigali', 'Africa/Kinshasa', 'Africa/Lagos', 'Africa/Libreville', 'Africa/Lome', 'Africa/Luanda', 'Africa/Lubumbashi', 'Africa/Lusaka', 'Africa/Malabo', 'Africa/Maputo', 'Africa/Maseru', 'Africa/Mbabane', 'Africa/Mogadishu', 'Africa/Monrovia', 'Africa/Nairobi', 'Africa/Ndjamena', 'Africa/Niamey', 'Africa/Nouakchott', 'Africa/Ouagadougou', 'Africa/Porto-Novo', 'Africa/Sao_Tome', 'Africa/Tripoli', 'Africa/Tunis', 'Africa/Windhoek', 'America/Adak', 'America/Anchorage', 'America/Anguilla', 'America/Antigua', 'America/Araguaina', 'America/Argentina/La_Rioja', 'America/Argentina/Rio_Gallegos', 'America/Argentina/Salta', 'America/Argentina/San_Juan', 'America/Argentina/San_Luis', 'America/Argentina/Tucuman', 'America/Argentina/Ushuaia', 'America/Aruba', 'America/Asuncion', 'America/Bahia', 'America/Bahia_Banderas', 'America/Barbados', 'America/Belem', 'America/Belize', 'America/Blanc-Sablon', 'America/Boa_Vista', 'America/Bogota', 'America/Boise', 'America/Buenos_Aires', 'America/Cambridge_Bay', 'America/Campo_Grande', 'America/Cancun', 'America/Caracas', 'America/Catamarca', 'America/Cayenne', 'America/Cayman', 'America/Chicago', 'America/Chihuahua', 'America/Ciudad_Juarez', 'America/Coral_Harbour', 'America/Cordoba', 'America/Costa_Rica', 'America/Coyhaique', 'America/Creston', 'America/Cuiaba', 'America/Curacao', 'America/Danmarkshavn', 'America/Dawson', 'America/Dawson_Creek', 'America/Denver', 'America/Detroit', 'America/Dominica', 'America/Edmonton', 'America/Eirunepe', 'America/El_Salvador', 'America/Fort_Nelson', 'America/Fortaleza', 'America/Glace_Bay', 'America/Godthab', 'America/Goose_Bay', 'America/Grand_Turk', 'America/Grenada', 'America/Guadeloupe', 'America/Guatemala', 'America/Guayaquil', 'America/Guyana', 'America/Halifax', 'America/Havana', 'America/Hermosillo', 'America/Indiana/Knox', 'America/Indiana/Marengo', 'America/Indiana/Petersburg', 'America/Indiana/Tell_City', 'America/Indiana/Vevay', 'America/Indiana/Vincennes', 'America/Indiana/Winamac', 'America/Indianapolis', 'America/Inuvik', 'America/Iqaluit', 'America/Jamaica', 'America/Jujuy', 'America/Juneau', 'America/Kentucky/Monticello', 'America/Kralendijk', 'America/La_Paz', 'America/Lima', 'America/Los_Angeles', 'America/Louisville', 'America/Lower_Princes', 'America/Maceio', 'America/Managua', 'America/Manaus', 'America/Marigot', 'America/Martinique', 'America/Matamoros', 'America/Mazatlan', 'America/Mendoza', 'America/Menominee', 'America/Merida', 'America/Metlakatla', 'America/Mexico_City', 'America/Miquelon', 'America/Moncton', 'America/Monterrey', 'America/Montevideo', 'America/Montserrat', 'America/Nassau', 'America/New_York', 'America/Nome', 'America/Noronha', 'America/North_Dakota/Beulah', 'America/North_Dakota/Center', 'America/North_Dakota/New_Salem', 'America/Ojinaga', 'America/Panama', 'America/Paramaribo', 'America/Phoenix', 'America/Port-au-Prince', 'America/Port_of_Spain', 'America/Porto_Velho', 'America/Puerto_Rico', 'America/Punta_Arenas', 'America/Rankin_Inlet', 'America/Recife', 'America/Regina', 'America/Resolute', 'America/Rio_Branco', 'America/Santarem', 'America/Santiago', 'America/Santo_Domingo', 'America/Sao_Paulo', 'America/Scoresbysund', 'America/Sitka', 'America/St_Barthelemy', 'America/St_Johns', 'America/St_Kitts', 'America/St_Lucia', 'America/St_Thomas', 'America/St_Vincent', 'America/Swift_Current', 'America/Tegucigalpa', 'America/Thule', 'America/Tijuana', 'America/Toronto', 'America/Tortola', 'America/Vancouver', 'America/Whitehorse', 'America/Winnipeg', 'America/Yakutat', 'Antarctica/Casey', 'Antarctica/Davis', 'Antarctica/DumontDUrville', 'Antarctica/Macquarie', 'Antarctica/Mawson', 'Antarctica/McMurdo', 'Antarctica/Palmer', 'Antarctica/Rothera', 'Antarctica/Syowa', 'Antarctica/Troll', 'Antarctica/Vostok', 'Arctic/Longyearbyen', 'Asia/Aden', 'Asia/Almaty', 'Asia/Amman', 'Asia/Anadyr', 'Asia/Aqtau', 'Asia/Aqtobe', 'Asia/Ashgabat', 'Asia/Atyrau', 'Asia/Baghdad', 'Asia/Bahrain', 'Asia/Baku', 'Asia/Bangkok', 'Asia/Barnaul', 'Asia/Beirut', 'Asia/Bishkek', 'Asia/Brunei', 'Asia/Calcutta', 'Asia/Chita', 'Asia/Colombo', 'Asia/Damascus', 'Asia/Dhaka', 'Asia/Dili', 'Asia/Dubai', 'Asia/Dushanbe', 'Asia/Famagusta', 'Asia/Gaza', 'Asia/Hebron', 'Asia/Hong_Kong', 'Asia/Hovd', 'Asia/Irkutsk', 'Asia/Jakarta', 'Asia/Jayapura', 'Asia/Jerusalem', 'Asia/Kabul', 'Asia/Kamchatka', 'Asia/Karachi', 'Asia/Katmandu', 'Asia/Khandyga', 'Asia/Krasnoyarsk', 'Asia/Kuala_Lumpur', 'Asia/Kuching', 'Asia/Kuwait', 'Asia/Macau', 'Asia/Magadan', 'Asia/Makassar', 'Asia/Manila', 'Asia/Muscat', 'Asia/Nicosia', 'Asia/Novokuznetsk', 'Asia/Novosibirsk', 'Asia/Omsk', 'Asia/Oral', 'Asia/Phnom_Penh', 'Asia/Pontianak', 'Asia/Pyongyang', 'Asia/Qatar', 'Asia/Qostanay', 'Asia/Qyzylorda', 'Asia/Rangoon', 'Asia/Riyadh', 'Asia/Saigon', 'Asia/Sakhalin', 'Asia/Samarkand', 'Asia/Seoul', 'Asia/Shanghai', 'Asia/Singapore', 'Asia/Srednekolymsk', 'Asia/Taipei', 'Asia/Tashkent', 'Asia/Tbilisi', 'Asia/Tehran', 'Asia/Thimphu', 'Asia/Tokyo', 'Asia/Tomsk', 'Asia/Ulaanbaatar', 'Asia/Urumqi', 'Asia/Ust-Nera', 'Asia/Vientiane', 'Asia/Vladivostok', 'Asia/Yakutsk', 'Asia/Yekaterinburg', 'Asia/Yerevan', 'Atlantic/Azores', 'Atlantic/Bermuda', 'Atlantic/Canary', 'Atlantic/Cape_Verde', 'Atlantic/Faeroe', 'Atlantic/Madeira', 'Atlantic/Reykjavik', 'Atlantic/South_Georgia', 'Atlantic/St_Helena', 'Atlantic/Stanley', 'Australia/Adelaide', 'Australia/Brisbane', 'Australia/Broken_Hill', 'Australia/Darwin', 'Australia/Eucla', 'Australia/Hobart', 'Australia/Lindeman', 'Australia/Lord_Howe', 'Australia/Melbourne', 'Australia/Perth', 'Australia/Sydney', 'Europe/Amsterdam', 'Europe/Andorra', 'Europe/Astrakhan', 'Europe/Athens', 'Europe/Belgrade', 'Europe/Berlin', 'Europe/Bratislava', 'Europe/Brussels', 'Europe/Bucharest', 'Europe/Budapest', 'Europe/Busingen', 'Europe/Chisinau', 'Europe/Copenhagen', 'Europe/Dublin', 'Europe/Gibraltar', 'Europe/Guernsey', 'Europe/Helsinki', 'Europe/Isle_of_Man', 'Europe/Istanbul', 'Europe/Jersey', 'Europe/Kaliningrad', 'Europe/Kiev', 'Europe/Kirov', 'Europe/Lisbon', 'Europe/Ljubljana', 'Europe/London', 'Europe/Luxembourg', 'Europe/Madrid', 'Europe/Malta', 'Europe/Mariehamn', 'Europe/Minsk', 'Europe/Monaco', 'Europe/Moscow', 'Europe/Oslo', 'Europe/Paris', 'Europe/Podgorica', 'Europe/Prague', 'Europe/Riga', 'Europe/Rome', 'Europe/Samara', 'Europe/San_Marino', 'Europe/Sarajevo', 'Europe/Saratov', 'Europe/Simferopol', 'Europe/Skopje', 'Europe/Sofia', 'Europe/Stockholm', 'Europe/Tallinn', 'Europe/Tirane', 'Europe/Ulyanovsk', 'Europe/Vaduz', 'Europe/Vatican', 'Europe/Vienna', 'Europe/Vilnius', 'Europe/Volgograd', 'Europe/Warsaw', 'Europe/Zagreb', 'Europe/Zurich', 'Indian/Antananarivo', 'Indian/Chagos', 'Indian/Christmas', 'Indian/Cocos', 'Indian/Comoro', 'Indian/Kerguelen', 'Indian/Mahe', 'Indian/Maldives', 'Indian/Mauritius', 'Indian/Mayotte', 'Indian/Reunion', 'Pacific/Apia', 'Pacific/Auckland', 'Pacific/Bougainville', 'Pacific/Chatham', 'Pacific/Easter', 'Pacific/Efate', 'Pacific/Enderbury', 'Pacific/Fakaofo', 'Pacific/Fiji', 'Pacific/Funafuti', 'Pacific/Galapagos', 'Pacific/Gambier', 'Pacific/Guadalcanal', 'Pacific/Guam', 'Pacific/Honolulu', 'Pacific/Kiritimati', 'Pacific/Kosrae', 'Pacific/Kwajalein', 'Pacific/Majuro', 'Pacific/Marquesas', 'Pacific/Midway', 'Pacific/Nauru', 'Pacific/Niue', 'Pacific/Norfolk', 'Pacific/Noumea', 'Pacific/Pago_Pago', 'Pacific/Palau', 'Pacific/Pitcairn', 'Pacific/Ponape', 'Pacific/Port_Moresby', 'Pacific/Rarotonga', 'Pacific/Saipan', 'Pacific/Tahiti', 'Pacific/Tarawa', 'Pacific/Tongatapu', 'Pacific/Truk', 'Pacific/Wake', 'Pacific/Wallis', 'UTC'), false); end;
CREATE TRIGGER guard_venues_phone before update of "phone" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.phone must be a number like +390471123456.') where (new."phone" is not old."phone") and not coalesce(new."phone" is null or (typeof(new."phone") in ('text') and substr(new."phone", 1, 1) = '+' and length(new."phone") between 5 and 16
        and ltrim(substr(new."phone", 2), '0123456789') = ''), false); end;
CREATE TRIGGER guard_venues_description before update of "description" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.description must be text of 0 to 1000 characters, with no control characters.') where (new."description" is not old."description") and not coalesce(typeof(new."description") in ('text') and length(trim(new."description")) >= 0 and length(new."description") <= 1000
        and not (replace(new."description", char(10), '') glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_venues_categories before update of "categories" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.categories must be a JSON list like ["traditional"], chosen from traditional, vegan, gluten-free, regional, lactose-free, organic.') where (new."categories" is not old."categories") and not coalesce(case when case when typeof(new."categories") = 'text' and json_valid(new."categories") then json_type(new."categories") = 'array' end then not exists (select 1 from json_each(new."categories") as item where not coalesce(item.atom in ('traditional', 'vegan', 'gluten-free', 'regional', 'lactose-free', 'organic'), false)) end, false); end;
CREATE TRIGGER guard_venues_dedicated before update of "dedicated" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.dedicated must be a JSON list like ["traditional"], chosen from traditional, vegan, gluten-free, regional, lactose-free, organic.') where (new."dedicated" is not old."dedicated") and not coalesce(case when case when typeof(new."dedicated") = 'text' and json_valid(new."dedicated") then json_type(new."dedicated") = 'array' end then not exists (select 1 from json_each(new."dedicated") as item where not coalesce(item.atom in ('traditional', 'vegan', 'gluten-free', 'regional', 'lactose-free', 'organic'), false)) end, false); end;
CREATE TRIGGER guard_venues_features before update of "features" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.features must be a JSON list like ["table-service"], chosen from table-service, outdoor-seating, wifi, takeaway, pet-friendly, step-free, gluten-kept-apart.') where (new."features" is not old."features") and not coalesce(case when case when typeof(new."features") = 'text' and json_valid(new."features") then json_type(new."features") = 'array' end then not exists (select 1 from json_each(new."features") as item where not coalesce(item.atom in ('table-service', 'outdoor-seating', 'wifi', 'takeaway', 'pet-friendly', 'step-free', 'gluten-kept-apart'), false)) end, false); end;
CREATE TRIGGER guard_venues_hours before update of "hours" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.hours must be a JSON list like [{"day":1,"open":"07:00","close":"12:30"}], where day 0 is Sunday.') where (new."hours" is not old."hours") and not coalesce(case when case when typeof(new."hours") = 'text' and json_valid(new."hours") then json_type(new."hours") = 'array' end then not exists (select 1 from json_each(new."hours") as item where not coalesce(case when item.type = 'object' then json_type(item.value, '$.day') = 'integer' and json_extract(item.value, '$.day') between 0 and 6 and (json_extract(item.value, '$.open') glob '[01][0-9]:[0-5][0-9]' or json_extract(item.value, '$.open') glob '2[0-3]:[0-5][0-9]') and ((json_extract(item.value, '$.close') glob '[01][0-9]:[0-5][0-9]' or json_extract(item.value, '$.close') glob '2[0-3]:[0-5][0-9]') or json_extract(item.value, '$.close') = '24:00') end, false)) end, false); end;
CREATE TRIGGER guard_venues_special_days before update of "special_days" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.special_days must be set by the owner. The console can only clear it, with ''[]''.') where (new."special_days" is not old."special_days") and not coalesce(new."special_days" = '[]', false); end;
CREATE TRIGGER guard_venues_award_presets before update of "award_presets" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.award_presets must be set by the owner. The console can only clear it, with ''[]''.') where (new."award_presets" is not old."award_presets") and not coalesce(new."award_presets" = '[]', false); end;
CREATE TRIGGER guard_venues_earning before update of "earning" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.earning must be text of 0 to 140 characters, on one line.') where (new."earning" is not old."earning") and not coalesce(new."earning" is null or (typeof(new."earning") in ('text') and length(trim(new."earning")) >= 0 and length(new."earning") <= 140
        and not (new."earning" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*')), false); end;
CREATE TRIGGER guard_venues_contact_name before update of "contact_name" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.contact_name must be text of 1 to 80 characters, on one line.') where (new."contact_name" is not old."contact_name") and not coalesce(new."contact_name" is null or (typeof(new."contact_name") in ('text') and length(trim(new."contact_name")) >= 1 and length(new."contact_name") <= 80
        and not (new."contact_name" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*')), false); end;
CREATE TRIGGER guard_venues_business_number before update of "business_number" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.business_number must be text of 0 to 40 characters, on one line.') where (new."business_number" is not old."business_number") and not coalesce(new."business_number" is null or (typeof(new."business_number") in ('text') and length(trim(new."business_number")) >= 0 and length(new."business_number") <= 40
        and not (new."business_number" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*')), false); end;
CREATE TRIGGER guard_venues_check_code before update of "check_code" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.check_code must be six digits.') where (new."check_code" is not old."check_code") and not coalesce(new."check_code" is null or (new."check_code" glob '[0-9][0-9][0-9][0-9][0-9][0-9]'), false); end;
CREATE TRIGGER guard_venues_osm_id before update of "osm_id" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.osm_id must be null or like node/123, and a listing keeps its own.') where (new."osm_id" is not old."osm_id") and not coalesce(new.registered = 1 and (new."osm_id" is null or (typeof(new."osm_id") in ('text') and length(trim(new."osm_id")) >= 1 and length(new."osm_id") <= 40
        and not (new."osm_id" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'))), false); end;
CREATE TRIGGER guard_venues_approved_version before update of "approved_version" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.approved_version must stay null for a listing.') where (new."approved_version" is not old."approved_version") and not coalesce(new.registered = 1, false); end;
CREATE TRIGGER guard_venues_approved_name before update of "approved_name" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.approved_name must be left to follow an approval.') where (new."approved_name" is not old."approved_name") and not coalesce(not (new."approved_name" is not new.name), false); end;
CREATE TRIGGER guard_venues_held_osm_id before update of "held_osm_id" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.held_osm_id must be left to follow an approval. To release a listing, set it to null together with osm_id.') where (new."held_osm_id" is not old."held_osm_id") and not coalesce(not (new."held_osm_id" is not new.osm_id) and (new."held_osm_id" is null or (new.status <> 'pending'
        and new.approved_version is not null and not exists (select 1 from venues where held_osm_id = new."held_osm_id"))), false); end;
CREATE TRIGGER guard_venues_profile_version before update of "profile_version" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.profile_version must be left to rise by itself.') where (new."profile_version" is not old."profile_version") and not coalesce(new."profile_version" = old.profile_version + 1, false); end;
CREATE TRIGGER guard_venues_rating_sum before update of "rating_sum" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.rating_sum must follow the reviews. Delete a review, and the rating follows.') where (new."rating_sum" is not old."rating_sum") and not coalesce(new."rating_sum" = (select coalesce(sum(stars), 0) from reviews where venue_id = new.id), false); end;
CREATE TRIGGER guard_venues_rating_count before update of "rating_count" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.rating_count must follow the reviews. Delete a review, and the rating follows.') where (new."rating_count" is not old."rating_count") and not coalesce(new."rating_count" = (select count(*) from reviews where venue_id = new.id), false); end;
CREATE TRIGGER guard_venues_cover_photo_id before update of "cover_photo_id" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.cover_photo_id must be the first photo. Delete a photo, and the cover follows.') where (new."cover_photo_id" is not old."cover_photo_id") and not coalesce(not (new."cover_photo_id" is not (select id from photos
    where venue_id = new.id and position is not null order by position limit 1)), false); end;
CREATE TRIGGER guard_venues_accepted_suggestions before update of "accepted_suggestions" on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venues.accepted_suggestions must follow the suggestions.') where (new."accepted_suggestions" is not old."accepted_suggestions") and not coalesce(new."accepted_suggestions" is null or (not (new."accepted_suggestions" is not (select '[' || group_concat(json) || ']' from (select '{"categories":' || categories || ',"features":' || features
  || ',"without":' || "without" || ',"hours":' || hours || '}' as json from suggestions where venue_id = new.id and status = 'accepted' order by created_at, id)))), false); end;
CREATE TRIGGER guard_delete_venues before delete on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'This venue has given points, and their history must stay. Suspend it instead.') where exists (select 1 from balances where venue_id = old.id)
          or exists (select 1 from venue_totals where venue_id = old.id); end;
CREATE TRIGGER guard_insert_venue_approvals before insert on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.address must .') where not coalesce(true, false);
select raise(abort, 'venue_approvals.lat must .') where not coalesce(true, false);
select raise(abort, 'venue_approvals.lon must .') where not coalesce(true, false);
select raise(abort, 'venue_approvals.phone must .') where not coalesce(true, false);
select raise(abort, 'venue_approvals.description must .') where not coalesce(true, false);
select raise(abort, 'venue_approvals.categories must .') where not coalesce(true, false);
select raise(abort, 'venue_approvals.dedicated must .') where not coalesce(true, false);
select raise(abort, 'venue_approvals.features must .') where not coalesce(true, false);
select raise(abort, 'The console cannot write venue_approvals. It follows each approval.') where not exists (select 1 from venues where id = new.venue_id
          and approved_version = review_version and not ((address is not new.address) or (lat is not new.lat) or (lon is not new.lon) or (phone is not new.phone) or (description is not new.description) or (categories is not new.categories) or (dedicated is not new.dedicated) or (features is not new.features))); end;
CREATE TRIGGER guard_update_venue_approvals before update on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change venue_approvals.venue_id. It follows each approval.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot write venue_approvals. It follows each approval.') where not exists (select 1 from venues where id = new.venue_id
          and approved_version = review_version and not ((address is not new.address) or (lat is not new.lat) or (lon is not new.lon) or (phone is not new.phone) or (description is not new.description) or (categories is not new.categories) or (dedicated is not new.dedicated) or (features is not new.features))); end;
CREATE TRIGGER guard_venue_approvals_address before update of "address" on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.address must .') where (new."address" is not old."address") and not coalesce(true, false); end;
CREATE TRIGGER guard_venue_approvals_lat before update of "lat" on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.lat must .') where (new."lat" is not old."lat") and not coalesce(true, false); end;
CREATE TRIGGER guard_venue_approvals_lon before update of "lon" on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.lon must .') where (new."lon" is not old."lon") and not coalesce(true, false); end;
CREATE TRIGGER guard_venue_approvals_phone before update of "phone" on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.phone must .') where (new."phone" is not old."phone") and not coalesce(true, false); end;
CREATE TRIGGER guard_venue_approvals_description before update of "description" on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.description must .') where (new."description" is not old."description") and not coalesce(true, false); end;
CREATE TRIGGER guard_venue_approvals_categories before update of "categories" on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.categories must .') where (new."categories" is not old."categories") and not coalesce(true, false); end;
CREATE TRIGGER guard_venue_approvals_dedicated before update of "dedicated" on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.dedicated must .') where (new."dedicated" is not old."dedicated") and not coalesce(true, false); end;
CREATE TRIGGER guard_venue_approvals_features before update of "features" on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_approvals.features must .') where (new."features" is not old."features") and not coalesce(true, false); end;
CREATE TRIGGER guard_delete_venue_approvals before delete on venue_approvals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of venue_approvals. It follows each approval.') where not (old.venue_id is not null and not exists (select 1 from venues where id = old.venue_id)); end;
CREATE TRIGGER guard_insert_users before insert on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of users. People manage their accounts in the app, and "recovery-code" lets one back in.') where not (false); end;
CREATE TRIGGER guard_update_users before update on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change users.id. People manage their accounts in the app, and "recovery-code" lets one back in.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change users.password_hash. People manage their accounts in the app, and "recovery-code" lets one back in.') where (new."password_hash" is not old."password_hash") and true;
select raise(abort, 'The console cannot change users.recovery_hash. People manage their accounts in the app, and "recovery-code" lets one back in.') where (new."recovery_hash" is not old."recovery_hash") and true;
select raise(abort, 'The console cannot change users.public_code. People manage their accounts in the app, and "recovery-code" lets one back in.') where (new."public_code" is not old."public_code") and true;
select raise(abort, 'The console cannot change users.preferred_categories. People manage their accounts in the app, and "recovery-code" lets one back in.') where (new."preferred_categories" is not old."preferred_categories") and true;
select raise(abort, 'The console cannot change users.preferred_features. People manage their accounts in the app, and "recovery-code" lets one back in.') where (new."preferred_features" is not old."preferred_features") and true;
select raise(abort, 'The console cannot change users.created_at. People manage their accounts in the app, and "recovery-code" lets one back in.') where (new."created_at" is not old."created_at") and true;
select raise(abort, 'The console cannot change users.recovery_code_seen. People manage their accounts in the app, and "recovery-code" lets one back in.') where (new."recovery_code_seen" is not old."recovery_code_seen") and true; end;
CREATE TRIGGER guard_users_barred before update of "barred" on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'users.barred must be 1 or 0.') where (new."barred" is not old."barred") and not coalesce(new."barred" in (0, 1), false); end;
CREATE TRIGGER guard_users_display_name before update of "display_name" on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'users.display_name must be text of 3 to 30 characters, on one line.') where (new."display_name" is not old."display_name") and not coalesce(typeof(new."display_name") in ('text') and length(trim(new."display_name")) >= 3 and length(new."display_name") <= 30
        and not (new."display_name" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_users_push_token before update of "push_token" on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'users.push_token must be set by the phone.') where (new."push_token" is not old."push_token") and not coalesce(new."push_token" is null and (true), false); end;
CREATE TRIGGER guard_users_email before update of "email" on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'users.email must be an address in lower case that no other account has.') where (new."email" is not old."email") and not coalesce(typeof(new."email") in ('text') and length(trim(new."email")) >= 3 and length(new."email") <= 254
        and not (new."email" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*') and new."email" = lower(new."email") and new."email" like '_%@_%'
            and new."email" not like '% %' and not exists (select 1 from users where email = new."email"), false); end;
CREATE TRIGGER guard_delete_users before delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'This account owns a venue. Hand the venue on first, or bar the account.') where exists (select 1 from venues where owner_id = old.id);
select raise(abort, 'This account has had points, which only deleting it in the app can settle. Bar it instead.') where exists (select 1 from point_history where user_id = old.id); end;
CREATE TRIGGER guard_insert_sessions before insert on sessions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of sessions. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_sessions before update on sessions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change sessions.token_hash. That is done in the app.') where (new."token_hash" is not old."token_hash") and true;
select raise(abort, 'The console cannot change sessions.user_id. That is done in the app.') where (new."user_id" is not old."user_id") and true;
select raise(abort, 'The console cannot change sessions.till_id. That is done in the app.') where (new."till_id" is not old."till_id") and true; end;
CREATE TRIGGER guard_sessions_last_used_at before update of "last_used_at" on sessions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'sessions.last_used_at must be milliseconds since 1970.') where (new."last_used_at" is not old."last_used_at") and not coalesce(typeof(new."last_used_at") in ('integer') and new."last_used_at" between 0 and 8640000000000000, false); end;
CREATE TRIGGER guard_insert_failed_guesses before insert on failed_guesses when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of failed_guesses. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_update_failed_guesses before update on failed_guesses when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of failed_guesses. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_insert_idempotency_keys before insert on idempotency_keys when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of idempotency_keys. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_update_idempotency_keys before update on idempotency_keys when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of idempotency_keys. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_delete_idempotency_keys before delete on idempotency_keys when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'Without its idempotency key, a repeated request would be carried out twice.') where not not exists (select 1 from users where id = old.user_id); end;
CREATE TRIGGER guard_insert_unfinished_deletions before insert on unfinished_deletions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of unfinished_deletions. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_update_unfinished_deletions before update on unfinished_deletions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of unfinished_deletions. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_delete_unfinished_deletions before delete on unfinished_deletions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of unfinished_deletions. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_insert_seen_marks before insert on seen_marks when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of seen_marks. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_update_seen_marks before update on seen_marks when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of seen_marks. The service keeps them.') where not (false); end;
CREATE TRIGGER guard_delete_seen_marks before delete on seen_marks when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of seen_marks. The service keeps them.') where not (old.user_id is not null and not exists (select 1 from users where id = old.user_id)); end;
CREATE TRIGGER guard_insert_blocks before insert on blocks when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of blocks. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_blocks before update on blocks when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of blocks. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_insert_balances before insert on balances when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of balances. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_update_balances before update on balances when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of balances. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_delete_balances before delete on balances when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of balances. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_insert_point_history before insert on point_history when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of point_history. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_update_point_history before update on point_history when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of point_history. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_delete_point_history before delete on point_history when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of point_history. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_insert_venue_totals before insert on venue_totals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of venue_totals. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_update_venue_totals before update on venue_totals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of venue_totals. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_delete_venue_totals before delete on venue_totals when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of venue_totals. Points move only in the app, and their history is append-only.') where not (old.venue_id is not null and not exists (select 1 from venues where id = old.venue_id)); end;
CREATE TRIGGER guard_insert_first_visits before insert on first_visits when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of first_visits. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_update_first_visits before update on first_visits when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of first_visits. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_delete_first_visits before delete on first_visits when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of first_visits. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_insert_redemptions before insert on redemptions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of redemptions. Points move only in the app, and their history is append-only.') where not (false); end;
CREATE TRIGGER guard_update_redemptions before update on redemptions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change redemptions.id. Points move only in the app, and their history is append-only.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change redemptions.code. Points move only in the app, and their history is append-only.') where (new."code" is not old."code") and true;
select raise(abort, 'The console cannot change redemptions.user_id. Points move only in the app, and their history is append-only.') where (new."user_id" is not old."user_id") and true;
select raise(abort, 'The console cannot change redemptions.venue_id. Points move only in the app, and their history is append-only.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot change redemptions.reward_id. Points move only in the app, and their history is append-only.') where (new."reward_id" is not old."reward_id") and true;
select raise(abort, 'The console cannot change redemptions.title. Points move only in the app, and their history is append-only.') where (new."title" is not old."title") and true;
select raise(abort, 'The console cannot change redemptions.cost. Points move only in the app, and their history is append-only.') where (new."cost" is not old."cost") and true;
select raise(abort, 'The console cannot change redemptions.status. Points move only in the app, and their history is append-only.') where (new."status" is not old."status") and true;
select raise(abort, 'The console cannot change redemptions.ended_at. Points move only in the app, and their history is append-only.') where (new."ended_at" is not old."ended_at") and true;
select raise(abort, 'The console cannot change redemptions.use_number. Points move only in the app, and their history is append-only.') where (new."use_number" is not old."use_number") and true; end;
CREATE TRIGGER guard_redemptions_created_at before update of "created_at" on redemptions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'redemptions.created_at must be milliseconds since 1970.') where (new."created_at" is not old."created_at") and not coalesce(typeof(new."created_at") in ('integer') and new."created_at" between 0 and 8640000000000000, false); end;
CREATE TRIGGER guard_redemptions_expires_at before update of "expires_at" on redemptions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'redemptions.expires_at must be milliseconds since 1970.') where (new."expires_at" is not old."expires_at") and not coalesce(typeof(new."expires_at") in ('integer') and new."expires_at" between 0 and 8640000000000000, false); end;
CREATE TRIGGER guard_delete_redemptions before delete on redemptions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of redemptions. Points move only in the app, and their history is append-only.') where not (old.reward_id is not null and not exists (select 1 from rewards where id = old.reward_id) or old.venue_id is not null and not exists (select 1 from venues where id = old.venue_id)); end;
CREATE TRIGGER guard_insert_rewards before insert on rewards when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of rewards. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_rewards before update on rewards when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change rewards.id. That is done in the app.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change rewards.venue_id. That is done in the app.') where (new."venue_id" is not old."venue_id") and true; end;
CREATE TRIGGER guard_rewards_title before update of "title" on rewards when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'rewards.title must be text of 1 to 80 characters, on one line.') where (new."title" is not old."title") and not coalesce(typeof(new."title") in ('text') and length(trim(new."title")) >= 1 and length(new."title") <= 80
        and not (new."title" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_rewards_cost before update of "cost" on rewards when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'rewards.cost must be a whole number from 1 to 100000.') where (new."cost" is not old."cost") and not coalesce(typeof(new."cost") in ('integer') and new."cost" between 1 and 100000, false); end;
CREATE TRIGGER guard_rewards_active before update of "active" on rewards when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'rewards.active must be 1 or 0.') where (new."active" is not old."active") and not coalesce(new."active" in (0, 1), false); end;
CREATE TRIGGER guard_rewards_version before update of "version" on rewards when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'rewards.version must be left to rise by itself.') where (new."version" is not old."version") and not coalesce(new."version" = old.version + 1, false); end;
CREATE TRIGGER guard_delete_rewards before delete on rewards when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'This reward has been redeemed, so it must stay. Set active = 0 instead.') where exists (select 1 from redemptions where reward_id = old.id); end;
CREATE TRIGGER guard_insert_tills before insert on tills when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of tills. To unpair a till, set its status to ''removed''.') where not (false); end;
CREATE TRIGGER guard_update_tills before update on tills when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change tills.id. To unpair a till, set its status to ''removed''.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change tills.venue_id. To unpair a till, set its status to ''removed''.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot change tills.name. To unpair a till, set its status to ''removed''.') where (new."name" is not old."name") and true;
select raise(abort, 'The console cannot change tills.pairing_hash. To unpair a till, set its status to ''removed''.') where (new."pairing_hash" is not old."pairing_hash") and true; end;
CREATE TRIGGER guard_tills_status before update of "status" on tills when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'tills.status must be removed.') where (new."status" is not old."status") and not coalesce(new."status" in ('removed'), false); end;
CREATE TRIGGER guard_tills_pairing_ends_at before update of "pairing_ends_at" on tills when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'tills.pairing_ends_at must be milliseconds since 1970.') where (new."pairing_ends_at" is not old."pairing_ends_at") and not coalesce(typeof(new."pairing_ends_at") in ('integer') and new."pairing_ends_at" between 0 and 8640000000000000, false); end;
CREATE TRIGGER guard_delete_tills before delete on tills when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of tills. To unpair a till, set its status to ''removed''.') where not (old.venue_id is not null and not exists (select 1 from venues where id = old.venue_id)); end;
CREATE TRIGGER guard_insert_point_links before insert on point_links when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of point_links. To end a link, set its status to ''cancelled''.') where not (false); end;
CREATE TRIGGER guard_update_point_links before update on point_links when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change point_links.id. To end a link, set its status to ''cancelled''.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change point_links.code_hash. To end a link, set its status to ''cancelled''.') where (new."code_hash" is not old."code_hash") and true;
select raise(abort, 'The console cannot change point_links.kind. To end a link, set its status to ''cancelled''.') where (new."kind" is not old."kind") and true;
select raise(abort, 'The console cannot change point_links.venue_id. To end a link, set its status to ''cancelled''.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot change point_links.maker_id. To end a link, set its status to ''cancelled''.') where (new."maker_id" is not old."maker_id") and true;
select raise(abort, 'The console cannot change point_links.till_id. To end a link, set its status to ''cancelled''.') where (new."till_id" is not old."till_id") and true;
select raise(abort, 'The console cannot change point_links.amount. To end a link, set its status to ''cancelled''.') where (new."amount" is not old."amount") and true; end;
CREATE TRIGGER guard_point_links_status before update of "status" on point_links when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'point_links.status must go from open to cancelled.') where (new."status" is not old."status") and not coalesce(new."status" = 'cancelled' and old.status = 'open', false); end;
CREATE TRIGGER guard_point_links_note before update of "note" on point_links when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'point_links.note must be written by its maker.') where (new."note" is not old."note") and not coalesce(new."note" is null and (true), false); end;
CREATE TRIGGER guard_point_links_expires_at before update of "expires_at" on point_links when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'point_links.expires_at must be milliseconds since 1970.') where (new."expires_at" is not old."expires_at") and not coalesce(typeof(new."expires_at") in ('integer') and new."expires_at" between 0 and 8640000000000000, false); end;
CREATE TRIGGER guard_delete_point_links before delete on point_links when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of point_links. To end a link, set its status to ''cancelled''.') where not (old.venue_id is not null and not exists (select 1 from venues where id = old.venue_id)); end;
CREATE TRIGGER guard_insert_broadcasts before insert on broadcasts when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'broadcasts.sent_at must be milliseconds since 1970.') where not coalesce(typeof(new."sent_at") in ('integer') and new."sent_at" between 0 and 8640000000000000, false);
select raise(abort, 'Owners send messages in the app. To write to an owner, set operator_note on their venue.') where not coalesce(new.notice in ('owner_left', 'venue_approved', 'changes_approved', 'venue_sent_back', 'venue_suspended', 'operator_note') and new.kind = 'news'
            and typeof(new.id) in ('integer') and new.id between 0 and 8640000000000000 and new.id > (select coalesce(max(id), 0) from broadcasts), false);
select raise(abort, 'No row of venues has this venue_id.') where not exists (select 1 from venues where id = new.venue_id); end;
CREATE TRIGGER guard_update_broadcasts before update on broadcasts when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change broadcasts.id. That is done in the app.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change broadcasts.venue_id. That is done in the app.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot change broadcasts.kind. That is done in the app.') where (new."kind" is not old."kind") and true;
select raise(abort, 'The console cannot change broadcasts.title. That is done in the app.') where (new."title" is not old."title") and true;
select raise(abort, 'The console cannot change broadcasts.body. That is done in the app.') where (new."body" is not old."body") and true;
select raise(abort, 'The console cannot change broadcasts.recipients. That is done in the app.') where (new."recipients" is not old."recipients") and true;
select raise(abort, 'The console cannot change broadcasts.notice. That is done in the app.') where (new."notice" is not old."notice") and true;
select raise(abort, 'The console cannot change broadcasts.note. That is done in the app.') where (new."note" is not old."note") and true; end;
CREATE TRIGGER guard_broadcasts_sent_at before update of "sent_at" on broadcasts when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'broadcasts.sent_at must be milliseconds since 1970.') where (new."sent_at" is not old."sent_at") and not coalesce(typeof(new."sent_at") in ('integer') and new."sent_at" between 0 and 8640000000000000, false); end;
CREATE TRIGGER guard_insert_notice_recipients before insert on notice_recipients when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'No row of users has this user_id.') where not exists (select 1 from users where id = new.user_id);
select raise(abort, 'No row of broadcasts has this broadcast_id.') where not exists (select 1 from broadcasts where id = new.broadcast_id); end;
CREATE TRIGGER guard_update_notice_recipients before update on notice_recipients when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of notice_recipients. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_insert_follows before insert on follows when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of follows. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_follows before update on follows when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of follows. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_delete_follows before delete on follows when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of follows. That is done in the app.') where not (old.venue_id is not null and not exists (select 1 from venues where id = old.venue_id) or old.user_id is not null and not exists (select 1 from users where id = old.user_id)); end;
CREATE TRIGGER guard_insert_follower_counts before insert on follower_counts when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'follower_counts.followers must .') where not coalesce(true, false);
select raise(abort, 'The console cannot insert rows of follower_counts. They follow the follows.') where new.followers <> -1 or not exists (select 1 from follower_counts where venue_id = new.venue_id); end;
CREATE TRIGGER guard_update_follower_counts before update on follower_counts when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change follower_counts.venue_id. They follow the follows.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'follower_counts.followers must follow the follows.') where case when not not exists (select 1 from venues where id = new.venue_id) then coalesce(new.followers, -1) <>
            (select count(*) from follows where venue_id = new.venue_id and until_broadcast is null) end; end;
CREATE TRIGGER guard_follower_counts_followers before update of "followers" on follower_counts when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'follower_counts.followers must .') where (new."followers" is not old."followers") and not coalesce(true, false); end;
CREATE TRIGGER guard_delete_follower_counts before delete on follower_counts when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of follower_counts. They follow the follows.') where not (false); end;
CREATE TRIGGER guard_insert_partner_offers before insert on partner_offers when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'partner_offers.supplier_name must be text of 1 to 200 characters, on one line.') where not coalesce(typeof(new."supplier_name") in ('text') and length(trim(new."supplier_name")) >= 1 and length(new."supplier_name") <= 200
        and not (new."supplier_name" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false);
select raise(abort, 'partner_offers.title must be text of 1 to 200 characters, on one line.') where not coalesce(typeof(new."title") in ('text') and length(trim(new."title")) >= 1 and length(new."title") <= 200
        and not (new."title" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false);
select raise(abort, 'partner_offers.code must be text of 1 to 80 characters, on one line.') where not coalesce(typeof(new."code") in ('text') and length(trim(new."code")) >= 1 and length(new."code") <= 80
        and not (new."code" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false);
select raise(abort, 'partner_offers.last_day must be a date like 2030-12-31.') where not coalesce(new."last_day" is null or (date(new."last_day", '+0 days') = new."last_day"), false);
select raise(abort, 'partner_offers.expires_at must be milliseconds since 1970. For a date, use last_day.') where not coalesce(new."expires_at" is null or (typeof(new."expires_at") in ('integer') and new."expires_at" between 0 and 8640000000000000), false);
select raise(abort, 'Give the offer an id of up to 80 characters.') where not coalesce(typeof(new.id) in ('text') and length(trim(new.id)) >= 1 and length(new.id) <= 80
        and not (new.id glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false);
select raise(abort, 'An offer needs either last_day or expires_at, and null in the other.') where (new.last_day is null) = (new.expires_at is null); end;
CREATE TRIGGER guard_update_partner_offers before update on partner_offers when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change partner_offers.id. Withdraw the offer, and enter it anew.') where (new."id" is not old."id") and true;
select raise(abort, 'An offer needs either last_day or expires_at, and null in the other.') where (new.last_day is null) = (new.expires_at is null); end;
CREATE TRIGGER guard_partner_offers_supplier_name before update of "supplier_name" on partner_offers when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'partner_offers.supplier_name must be text of 1 to 200 characters, on one line.') where (new."supplier_name" is not old."supplier_name") and not coalesce(typeof(new."supplier_name") in ('text') and length(trim(new."supplier_name")) >= 1 and length(new."supplier_name") <= 200
        and not (new."supplier_name" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_partner_offers_title before update of "title" on partner_offers when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'partner_offers.title must be text of 1 to 200 characters, on one line.') where (new."title" is not old."title") and not coalesce(typeof(new."title") in ('text') and length(trim(new."title")) >= 1 and length(new."title") <= 200
        and not (new."title" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_partner_offers_code before update of "code" on partner_offers when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'partner_offers.code must be text of 1 to 80 characters, on one line.') where (new."code" is not old."code") and not coalesce(typeof(new."code") in ('text') and length(trim(new."code")) >= 1 and length(new."code") <= 80
        and not (new."code" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_partner_offers_last_day before update of "last_day" on partner_offers when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'partner_offers.last_day must be a date like 2030-12-31.') where (new."last_day" is not old."last_day") and not coalesce(new."last_day" is null or (date(new."last_day", '+0 days') = new."last_day"), false); end;
CREATE TRIGGER guard_partner_offers_expires_at before update of "expires_at" on partner_offers when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'partner_offers.expires_at must be milliseconds since 1970. For a date, use last_day.') where (new."expires_at" is not old."expires_at") and not coalesce(new."expires_at" is null or (typeof(new."expires_at") in ('integer') and new."expires_at" between 0 and 8640000000000000), false); end;
CREATE TRIGGER guard_insert_photos before insert on photos when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of photos. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_photos before update on photos when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of photos. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_insert_products before insert on products when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of products. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_products before update on products when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change products.id. That is done in the app.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change products.venue_id. That is done in the app.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot change products.position. That is done in the app.') where (new."position" is not old."position") and true; end;
CREATE TRIGGER guard_products_name before update of "name" on products when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'products.name must be text of 1 to 80 characters, on one line.') where (new."name" is not old."name") and not coalesce(typeof(new."name") in ('text') and length(trim(new."name")) >= 1 and length(new."name") <= 80
        and not (new."name" glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_products_description before update of "description" on products when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'products.description must be text of 0 to 1000 characters, with no control characters.') where (new."description" is not old."description") and not coalesce(typeof(new."description") in ('text') and length(trim(new."description")) >= 0 and length(new."description") <= 1000
        and not (replace(new."description", char(10), '') glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_products_categories before update of "categories" on products when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'products.categories must be a JSON list like ["vegan"], chosen from vegan, gluten-free, lactose-free.') where (new."categories" is not old."categories") and not coalesce(case when case when typeof(new."categories") = 'text' and json_valid(new."categories") then json_type(new."categories") = 'array' end then not exists (select 1 from json_each(new."categories") as item where not coalesce(item.atom in ('vegan', 'gluten-free', 'lactose-free'), false)) end, false); end;
CREATE TRIGGER guard_products_photo_id before update of "photo_id" on products when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'products.photo_id must be left to follow its photo. Delete that from photos.') where (new."photo_id" is not old."photo_id") and not coalesce(new."photo_id" is null and (not exists (select 1 from photos where id = old.photo_id)), false); end;
CREATE TRIGGER guard_insert_reviews before insert on reviews when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of reviews. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_reviews before update on reviews when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change reviews.position. That is done in the app.') where (new."position" is not old."position") and true;
select raise(abort, 'The console cannot change reviews.id. That is done in the app.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change reviews.venue_id. That is done in the app.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot change reviews.user_id. That is done in the app.') where (new."user_id" is not old."user_id") and true;
select raise(abort, 'The console cannot change reviews.created_at. That is done in the app.') where (new."created_at" is not old."created_at") and true;
select raise(abort, 'The console cannot change reviews.updated_at. That is done in the app.') where (new."updated_at" is not old."updated_at") and true; end;
CREATE TRIGGER guard_reviews_stars before update of "stars" on reviews when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'reviews.stars must be a whole number from 1 to 5.') where (new."stars" is not old."stars") and not coalesce(typeof(new."stars") in ('integer') and new."stars" between 1 and 5, false); end;
CREATE TRIGGER guard_reviews_text before update of "text" on reviews when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'reviews.text must be text of 10 to 1000 characters, with no control characters.') where (new."text" is not old."text") and not coalesce(typeof(new."text") in ('text') and length(trim(new."text")) >= 10 and length(new."text") <= 1000
        and not (replace(new."text", char(10), '') glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'), false); end;
CREATE TRIGGER guard_reviews_reply before update of "reply" on reviews when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'reviews.reply must be written by the owner. The console can only remove it, with null.') where (new."reply" is not old."reply") and not coalesce(new."reply" is null and (true), false); end;
CREATE TRIGGER guard_reviews_replied_by before update of "replied_by" on reviews when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'reviews.replied_by must stay as it is.') where (new."replied_by" is not old."replied_by") and not coalesce(new."replied_by" is null and (true), false); end;
CREATE TRIGGER guard_insert_reports before insert on reports when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of reports. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_reports before update on reports when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change reports.id. That is done in the app.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change reports.kind. That is done in the app.') where (new."kind" is not old."kind") and true;
select raise(abort, 'The console cannot change reports.target_id. That is done in the app.') where (new."target_id" is not old."target_id") and true;
select raise(abort, 'The console cannot change reports.venue_id. That is done in the app.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot change reports.reason. That is done in the app.') where (new."reason" is not old."reason") and true;
select raise(abort, 'The console cannot change reports.created_at. That is done in the app.') where (new."created_at" is not old."created_at") and true; end;
CREATE TRIGGER guard_reports_status before update of "status" on reports when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'reports.status must be open or closed.') where (new."status" is not old."status") and not coalesce(new."status" in ('open', 'closed'), false); end;
CREATE TRIGGER guard_reports_user_id before update of "user_id" on reports when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'reports.user_id must stay as it is.') where (new."user_id" is not old."user_id") and not coalesce(new."user_id" is null and (true), false); end;
CREATE TRIGGER guard_insert_saved_places before insert on saved_places when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'saved_places.created_at must be milliseconds since 1970.') where not coalesce(typeof(new."created_at") in ('integer') and new."created_at" between 0 and 8640000000000000, false);
select raise(abort, 'No row of users has this user_id.') where not exists (select 1 from users where id = new.user_id);
select raise(abort, 'No row of venues has this venue_id.') where not exists (select 1 from venues where id = new.venue_id); end;
CREATE TRIGGER guard_update_saved_places before update on saved_places when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change saved_places.user_id. That is done in the app.') where (new."user_id" is not old."user_id") and true;
select raise(abort, 'The console cannot change saved_places.venue_id. That is done in the app.') where (new."venue_id" is not old."venue_id") and true; end;
CREATE TRIGGER guard_saved_places_created_at before update of "created_at" on saved_places when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'saved_places.created_at must be milliseconds since 1970.') where (new."created_at" is not old."created_at") and not coalesce(typeof(new."created_at") in ('integer') and new."created_at" between 0 and 8640000000000000, false); end;
CREATE TRIGGER guard_insert_suggestions before insert on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of suggestions. That is done in the app.') where not (false); end;
CREATE TRIGGER guard_update_suggestions before update on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change suggestions.id. That is done in the app.') where (new."id" is not old."id") and true;
select raise(abort, 'The console cannot change suggestions.venue_id. That is done in the app.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'The console cannot change suggestions.created_at. That is done in the app.') where (new."created_at" is not old."created_at") and true; end;
CREATE TRIGGER guard_suggestions_status before update of "status" on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'suggestions.status must be pending or accepted or rejected.') where (new."status" is not old."status") and not coalesce(new."status" in ('pending', 'accepted', 'rejected'), false); end;
CREATE TRIGGER guard_suggestions_categories before update of "categories" on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'suggestions.categories must be a JSON list like ["traditional"], chosen from traditional, vegan, gluten-free, regional, lactose-free, organic.') where (new."categories" is not old."categories") and not coalesce(case when case when typeof(new."categories") = 'text' and json_valid(new."categories") then json_type(new."categories") = 'array' end then not exists (select 1 from json_each(new."categories") as item where not coalesce(item.atom in ('traditional', 'vegan', 'gluten-free', 'regional', 'lactose-free', 'organic'), false)) end, false); end;
CREATE TRIGGER guard_suggestions_features before update of "features" on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'suggestions.features must be a JSON list like ["table-service"], chosen from table-service, outdoor-seating, wifi, takeaway, pet-friendly, step-free.') where (new."features" is not old."features") and not coalesce(case when case when typeof(new."features") = 'text' and json_valid(new."features") then json_type(new."features") = 'array' end then not exists (select 1 from json_each(new."features") as item where not coalesce(item.atom in ('table-service', 'outdoor-seating', 'wifi', 'takeaway', 'pet-friendly', 'step-free'), false)) end, false); end;
CREATE TRIGGER guard_suggestions_without before update of "without" on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'suggestions.without must be a JSON list like ["traditional"], chosen from traditional, vegan, gluten-free, regional, lactose-free, organic, table-service, outdoor-seating, wifi, takeaway, pet-friendly, step-free, gluten-kept-apart.') where (new."without" is not old."without") and not coalesce(case when case when typeof(new."without") = 'text' and json_valid(new."without") then json_type(new."without") = 'array' end then not exists (select 1 from json_each(new."without") as item where not coalesce(item.atom in ('traditional', 'vegan', 'gluten-free', 'regional', 'lactose-free', 'organic', 'table-service', 'outdoor-seating', 'wifi', 'takeaway', 'pet-friendly', 'step-free', 'gluten-kept-apart'), false)) end, false); end;
CREATE TRIGGER guard_suggestions_hours before update of "hours" on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'suggestions.hours must be a JSON list like [{"day":1,"open":"07:00","close":"12:30"}], where day 0 is Sunday.') where (new."hours" is not old."hours") and not coalesce(case when case when typeof(new."hours") = 'text' and json_valid(new."hours") then json_type(new."hours") = 'array' end then not exists (select 1 from json_each(new."hours") as item where not coalesce(case when item.type = 'object' then json_type(item.value, '$.day') = 'integer' and json_extract(item.value, '$.day') between 0 and 6 and (json_extract(item.value, '$.open') glob '[01][0-9]:[0-5][0-9]' or json_extract(item.value, '$.open') glob '2[0-3]:[0-5][0-9]') and ((json_extract(item.value, '$.close') glob '[01][0-9]:[0-5][0-9]' or json_extract(item.value, '$.close') glob '2[0-3]:[0-5][0-9]') or json_extract(item.value, '$.close') = '24:00') end, false)) end, false); end;
CREATE TRIGGER guard_suggestions_closed_down before update of "closed_down" on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'suggestions.closed_down must be 1 or 0.') where (new."closed_down" is not old."closed_down") and not coalesce(new."closed_down" in (0, 1), false); end;
CREATE TRIGGER guard_suggestions_note before update of "note" on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'suggestions.note must be written by its author.') where (new."note" is not old."note") and not coalesce(new."note" is null and (true), false); end;
CREATE TRIGGER guard_suggestions_user_id before update of "user_id" on suggestions when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'suggestions.user_id must stay as it is.') where (new."user_id" is not old."user_id") and not coalesce(new."user_id" is null and (true), false); end;
CREATE TRIGGER guard_insert_listing_origins before insert on listing_origins when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of listing_origins. The command "listings" keeps them.') where not (false); end;
CREATE TRIGGER guard_update_listing_origins before update on listing_origins when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot update rows of listing_origins. The command "listings" keeps them.') where not (false); end;
CREATE TRIGGER guard_delete_listing_origins before delete on listing_origins when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of listing_origins. The command "listings" keeps them.') where not (false); end;
CREATE TRIGGER guard_insert_venue_changes before insert on venue_changes when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_changes.version must .') where not coalesce(true, false);
select raise(abort, 'venue_changes must follow each change to a venue.') where not coalesce(new.version = (select coalesce(max(version), 0) + 1 from venue_changes), false); end;
CREATE TRIGGER guard_update_venue_changes before update on venue_changes when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot change venue_changes.venue_id. They follow each change to a venue.') where (new."venue_id" is not old."venue_id") and true;
select raise(abort, 'venue_changes must follow each change to a venue.') where not coalesce(new.version = (select coalesce(max(version), 0) + 1 from venue_changes), false); end;
CREATE TRIGGER guard_venue_changes_version before update of "version" on venue_changes when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'venue_changes.version must .') where (new."version" is not old."version") and not coalesce(true, false); end;
CREATE TRIGGER guard_delete_venue_changes before delete on venue_changes when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of venue_changes. They follow each change to a venue.') where not (false); end;
CREATE TRIGGER guard_insert_schema_version before insert on schema_version when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot insert rows of schema_version. Each release sets it when it starts.') where not (false); end;
CREATE TRIGGER guard_schema_version_version before update of "version" on schema_version when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'schema_version.version must be a whole number from 1 to 9999.') where (new."version" is not old."version") and not coalesce(typeof(new."version") in ('integer') and new."version" between 1 and 9999, false); end;
CREATE TRIGGER guard_delete_schema_version before delete on schema_version when (sqlite_source_id() <> 'breakfast-bar-finder') begin select raise(abort, 'The console cannot delete rows of schema_version. Each release sets it when it starts.') where not (false); end;
CREATE TRIGGER guard_key_sessions_till_id after delete on tills when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from sessions
        where till_id = old.id; end;
CREATE TRIGGER guard_key_sessions_user_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from sessions
        where user_id = old.id; end;
CREATE TRIGGER guard_key_venues_owner_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin update venues set owner_id = null
        where owner_id = old.id; end;
CREATE TRIGGER guard_key_notice_recipients_user_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from notice_recipients
        where user_id = old.id; end;
CREATE TRIGGER guard_key_follows_user_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from follows
        where user_id = old.id; end;
CREATE TRIGGER guard_key_venue_approvals_venue_id after delete on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from venue_approvals
        where venue_id = old.id; end;
CREATE TRIGGER guard_key_saved_places_venue_id after delete on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from saved_places
        where venue_id = old.id; end;
CREATE TRIGGER guard_key_saved_places_user_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from saved_places
        where user_id = old.id; end;
CREATE TRIGGER guard_key_suggestions_user_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin update suggestions set user_id = null
        where user_id = old.id; end;
CREATE TRIGGER guard_key_suggestions_venue_id after delete on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from suggestions
        where venue_id = old.id; end;
CREATE TRIGGER guard_key_tills_venue_id after delete on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from tills
        where venue_id = old.id; end;
CREATE TRIGGER guard_key_point_links_venue_id after delete on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from point_links
        where venue_id = old.id; end;
CREATE TRIGGER guard_key_seen_marks_user_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from seen_marks
        where user_id = old.id; end;
CREATE TRIGGER guard_key_reports_user_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin update reports set user_id = null
        where user_id = old.id; end;
CREATE TRIGGER guard_key_reports_venue_id after delete on venues when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from reports
        where venue_id = old.id; end;
CREATE TRIGGER guard_key_blocks_author_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from blocks
        where author_id = old.id; end;
CREATE TRIGGER guard_key_blocks_user_id after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from blocks
        where user_id = old.id; end;
CREATE TRIGGER guard_edit_approved after update of name, address, lat, lon, phone, description, categories, dedicated, features on venues when (sqlite_source_id() <> 'breakfast-bar-finder' and new.status = 'approved' and new.approved_version = new.review_version) begin 
  update venues set approved_version = review_version, approved_name = name, held_osm_id = osm_id, needs_review = 0
    where id = new.id;
  insert into venue_approvals select id, address, lat, lon, phone, description, categories, dedicated, features from venues where id = new.id
    on conflict (venue_id) do update set address = excluded.address, lat = excluded.lat, lon = excluded.lon, phone = excluded.phone, description = excluded.description, categories = excluded.categories, dedicated = excluded.dedicated, features = excluded.features;
 end;
CREATE TRIGGER guard_keys_follow_account after delete on users when (sqlite_source_id() <> 'breakfast-bar-finder') begin delete from idempotency_keys where user_id = old.id; end;
COMMIT;
