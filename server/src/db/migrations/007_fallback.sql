-- A row means that the member has switched fallback delivery off.
CREATE TABLE fallback_opt_outs (
  member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

-- A row means that the committee has switched SMS on.
CREATE TABLE sms_fallback_communities (
  community_id TEXT PRIMARY KEY REFERENCES communities (id)
) STRICT, WITHOUT ROWID;

-- is_claimed is set before sending, so that a crash cannot send a message twice.
CREATE TABLE fallback_deliveries (
  seq INTEGER PRIMARY KEY,
  message_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  is_claimed INTEGER NOT NULL DEFAULT 0 CHECK (is_claimed IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX fallback_deliveries_by_member ON fallback_deliveries (member_id, created_at);
CREATE INDEX unclaimed_deliveries ON fallback_deliveries (seq) WHERE is_claimed = 0;
