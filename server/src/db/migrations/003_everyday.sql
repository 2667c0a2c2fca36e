-- record_id is null until a record refers to the file. From then on, `readers` and the
-- occupancy may read it.
CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  uploader_id TEXT,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'pdf')),
  record_id TEXT,
  readers TEXT CHECK (readers IN ('community', 'staff', 'admins')),
  occupancy_id TEXT,
  created_at TEXT NOT NULL,
  expires_at TEXT,
  CHECK ((record_id IS NULL) = (readers IS NULL))
) STRICT;
CREATE INDEX attachments_by_record ON attachments (record_id);
CREATE INDEX attachments_by_expiry ON attachments (expires_at) WHERE expires_at IS NOT NULL;

-- Apart from its metadata, so that attaching a file does not rewrite its bytes.
CREATE TABLE attachment_contents (
  attachment_id TEXT PRIMARY KEY REFERENCES attachments (id) ON DELETE CASCADE,
  thumbnail BLOB,
  content BLOB NOT NULL
) STRICT;

CREATE TABLE notices (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  kind TEXT NOT NULL CHECK (kind IN ('announcement', 'news', 'report')),
  published_at TEXT NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  report_lines TEXT NOT NULL CHECK (json_valid(report_lines))
) STRICT;
CREATE INDEX notices_by_community ON notices (community_id, seq);
CREATE INDEX notices_by_kind ON notices (community_id, kind, seq);

CREATE TABLE notice_reads (
  notice_seq INTEGER NOT NULL REFERENCES notices (seq) ON DELETE CASCADE,
  member_id TEXT NOT NULL REFERENCES members (id),
  PRIMARY KEY (notice_seq, member_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  rule TEXT NOT NULL CHECK (json_valid(rule)),
  next_at TEXT NOT NULL,
  -- The zone that next_at was computed in.
  timezone TEXT NOT NULL
) STRICT;
CREATE INDEX schedules_by_community ON schedules (community_id, next_at);

CREATE TABLE parcels (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  household_id TEXT NOT NULL REFERENCES households (id),
  occupancy_id TEXT NOT NULL REFERENCES occupancies (id),
  kind TEXT NOT NULL CHECK (kind IN ('parcel', 'registered', 'chilled')),
  carrier TEXT NOT NULL,
  tracking_number TEXT NOT NULL,
  recipient TEXT NOT NULL,
  shelf_number INTEGER NOT NULL,
  pickup_code TEXT NOT NULL,
  message_id TEXT,
  logged_at TEXT NOT NULL,
  local_day TEXT NOT NULL,
  collected_at TEXT,
  collected_by TEXT,
  handed_over_by TEXT,
  CHECK ((collected_at IS NULL) = (collected_by IS NULL))
) STRICT;
CREATE INDEX parcels_by_community ON parcels (community_id, seq);
CREATE INDEX parcels_by_day ON parcels (community_id, local_day, seq);
CREATE INDEX parcels_by_household ON parcels (household_id, seq);
CREATE INDEX waiting_parcels ON parcels (community_id, seq) WHERE collected_at IS NULL;
CREATE INDEX waiting_parcels_by_occupancy ON parcels (occupancy_id) WHERE collected_at IS NULL;
CREATE INDEX waiting_parcels_by_code ON parcels (community_id, pickup_code) WHERE collected_at IS NULL;
CREATE UNIQUE INDEX waiting_parcels_by_shelf ON parcels (community_id, shelf_number) WHERE collected_at IS NULL;

CREATE TABLE visitors (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  community_id TEXT NOT NULL REFERENCES communities (id),
  household_id TEXT NOT NULL REFERENCES households (id),
  name TEXT NOT NULL,
  purpose TEXT NOT NULL,
  logged_at TEXT NOT NULL,
  local_day TEXT NOT NULL
) STRICT;
CREATE INDEX visitors_by_community ON visitors (community_id, seq);
CREATE INDEX visitors_by_day ON visitors (community_id, local_day, seq);
CREATE INDEX visitors_by_household ON visitors (household_id, seq);
