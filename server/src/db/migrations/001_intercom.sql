-- Instants are ISO 8601 text in UTC. `seq` orders and pages a table; `id` is its public key.

CREATE TABLE communities (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  timezone TEXT NOT NULL DEFAULT 'Asia/Taipei',
  office_phone TEXT NOT NULL DEFAULT '',
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lng REAL CHECK (lng BETWEEN -180 AND 180),
  CHECK ((lat IS NULL) = (lng IS NULL))
) STRICT;

CREATE TABLE buildings (
  community_id TEXT NOT NULL REFERENCES communities (id),
  name TEXT NOT NULL,
  street_number TEXT NOT NULL,
  PRIMARY KEY (community_id, name)
) STRICT;

CREATE TABLE households (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  building TEXT NOT NULL,
  floor INTEGER NOT NULL CHECK (floor <> 0),
  unit TEXT NOT NULL,
  occupancy_id TEXT NOT NULL UNIQUE REFERENCES occupancies (id) DEFERRABLE INITIALLY DEFERRED,
  voter_member_id TEXT REFERENCES members (id),
  home_json TEXT GENERATED ALWAYS AS (
    json_object('id', id, 'building', building, 'floor', floor, 'unit', unit)
  ) STORED
) STRICT;
-- length(unit) makes unit 2 sort before unit 10.
CREATE UNIQUE INDEX households_by_address
  ON households (community_id, building, floor, length(unit), unit);
CREATE INDEX households_by_voter ON households (voter_member_id);

-- One group of occupants of one home. Private records belong to an occupancy, not to the home.
CREATE TABLE occupancies (
  id TEXT PRIMARY KEY,
  household_id TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
  started_at TEXT NOT NULL
) STRICT;
CREATE INDEX occupancies_by_household ON occupancies (household_id);

CREATE TABLE members (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  household_id TEXT REFERENCES households (id),
  occupancy_id TEXT REFERENCES occupancies (id),
  phone TEXT NOT NULL,
  email TEXT,
  display_name TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('resident', 'guard', 'admin')),
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  has_signed_in INTEGER NOT NULL DEFAULT 0 CHECK (has_signed_in IN (0, 1)),
  created_at TEXT NOT NULL,
  CHECK ((household_id IS NULL) = (occupancy_id IS NULL)),
  CHECK (role <> 'resident' OR household_id IS NOT NULL),
  CHECK (role <> 'guard' OR household_id IS NULL)
) STRICT;
CREATE INDEX members_by_phone ON members (phone);
CREATE INDEX members_by_household ON members (household_id, active);
CREATE INDEX members_by_occupancy ON members (occupancy_id);
CREATE INDEX members_by_community ON members (community_id, seq);
CREATE INDEX members_by_role ON members (community_id, role);
CREATE UNIQUE INDEX members_once_per_home
  ON members (phone, coalesce(household_id, role)) WHERE active = 1;

CREATE TABLE door_stations (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  label TEXT NOT NULL,
  has_video INTEGER NOT NULL CHECK (has_video IN (0, 1)),
  relay TEXT CHECK (json_valid(relay) OR relay IS NULL),
  pairing_code_hash TEXT UNIQUE,
  pairing_expires_at TEXT,
  removed_at TEXT
) STRICT;
CREATE INDEX door_stations_by_community ON door_stations (community_id);

-- A signed-in device. Deleting the row ends its session.
CREATE TABLE devices (
  id TEXT PRIMARY KEY,
  member_id TEXT REFERENCES members (id),
  station_id TEXT UNIQUE REFERENCES door_stations (id),
  name TEXT NOT NULL,
  platform TEXT NOT NULL,
  refresh_hash TEXT NOT NULL UNIQUE,
  previous_refresh_hash TEXT UNIQUE,
  push_token TEXT UNIQUE,
  last_seen_at TEXT NOT NULL,
  CHECK ((member_id IS NULL) <> (station_id IS NULL))
) STRICT;
CREATE INDEX devices_by_member ON devices (member_id);

-- Only a number's newest row can be redeemed. Older rows count towards its sending limits.
CREATE TABLE sign_in_codes (
  seq INTEGER PRIMARY KEY,
  phone TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  is_used INTEGER NOT NULL DEFAULT 0 CHECK (is_used IN (0, 1)),
  sent_at TEXT NOT NULL
) STRICT;
CREATE INDEX sign_in_codes_by_phone ON sign_in_codes (phone, seq);

-- audience_id is the id of a member, an occupancy, or the community (all of its residents).
CREATE TABLE messages (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  audience_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('personal', 'visitor', 'parcel', 'scheduled')),
  content TEXT NOT NULL CHECK (json_valid(content)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX messages_by_audience ON messages (audience_id, kind, seq);

CREATE TABLE message_reads (
  message_seq INTEGER NOT NULL REFERENCES messages (seq) ON DELETE CASCADE,
  member_id TEXT NOT NULL REFERENCES members (id),
  PRIMARY KEY (message_seq, member_id)
) STRICT, WITHOUT ROWID;

-- Every message of this kind up to read_through_seq counts as read for this member.
CREATE TABLE inbox_cursors (
  member_id TEXT NOT NULL REFERENCES members (id),
  kind TEXT NOT NULL,
  read_through_seq INTEGER NOT NULL,
  PRIMARY KEY (member_id, kind)
) STRICT, WITHOUT ROWID;

-- A side's scope id says whose history lists the call: an occupancy, the community (the
-- guard desk), a door station, or an admin with no home.
CREATE TABLE calls (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  from_scope_id TEXT NOT NULL,
  from_party TEXT NOT NULL CHECK (json_valid(from_party)),
  to_scope_id TEXT NOT NULL,
  to_party TEXT NOT NULL CHECK (json_valid(to_party)),
  state TEXT NOT NULL CHECK (state IN ('ringing', 'active', 'ended', 'missed', 'declined')),
  started_at TEXT NOT NULL,
  answered_at TEXT,
  ended_at TEXT,
  CHECK ((ended_at IS NULL) = (state IN ('ringing', 'active')))
) STRICT;
CREATE INDEX calls_by_caller ON calls (from_scope_id, seq);
CREATE INDEX calls_by_callee ON calls (to_scope_id, seq);
CREATE INDEX calls_in_progress ON calls (seq) WHERE ended_at IS NULL;

CREATE TABLE door_events (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  station_id TEXT NOT NULL REFERENCES door_stations (id),
  household_id TEXT REFERENCES households (id),
  occupancy_id TEXT REFERENCES occupancies (id),
  type TEXT NOT NULL CHECK (type IN ('ring', 'answer', 'unlock')),
  actor_member_id TEXT REFERENCES members (id),
  -- The name at the time, so that editing a member does not rewrite the door's history.
  actor_name TEXT,
  outcome TEXT CHECK (outcome IN ('unconfirmed', 'opened', 'failed')),
  at TEXT NOT NULL,
  local_day TEXT NOT NULL,
  CHECK ((type = 'unlock') = (outcome IS NOT NULL)),
  CHECK ((type = 'ring') = (actor_member_id IS NULL))
) STRICT;
CREATE INDEX door_events_by_community ON door_events (community_id, seq);
CREATE INDEX door_events_by_day ON door_events (community_id, local_day, seq);
CREATE INDEX door_events_by_household ON door_events (household_id, seq);
CREATE INDEX door_events_by_occupancy ON door_events (occupancy_id, seq);

CREATE TABLE idempotency_keys (
  key_hash TEXT PRIMARY KEY,
  input_hash TEXT NOT NULL,
  reply TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE server_key (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  key BLOB NOT NULL
) STRICT;
