-- A vote's status is derived from the time. is_announced only records that voters were told.
CREATE TABLE votes (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  opens_at TEXT NOT NULL,
  closes_at TEXT NOT NULL CHECK (closes_at > opens_at),
  is_announced INTEGER NOT NULL DEFAULT 0 CHECK (is_announced IN (0, 1)),
  approve_count INTEGER NOT NULL DEFAULT 0,
  oppose_count INTEGER NOT NULL DEFAULT 0,
  -- Fixed at the close, so that adding a home later does not change the result.
  final_household_count INTEGER,
  title TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;
CREATE INDEX votes_by_community ON votes (community_id, seq);
CREATE INDEX unfinished_votes ON votes (community_id, closes_at) WHERE final_household_count IS NULL;

CREATE TABLE ballots (
  vote_id TEXT NOT NULL REFERENCES votes (id),
  household_id TEXT NOT NULL REFERENCES households (id),
  occupancy_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  choice TEXT NOT NULL CHECK (choice IN ('approve', 'oppose')),
  updated_at TEXT NOT NULL,
  PRIMARY KEY (vote_id, household_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER count_new_ballot AFTER INSERT ON ballots
BEGIN
  UPDATE votes SET approve_count = approve_count + (NEW.choice = 'approve'),
                   oppose_count = oppose_count + (NEW.choice = 'oppose')
  WHERE id = NEW.vote_id;
END;

CREATE TRIGGER count_changed_ballot AFTER UPDATE ON ballots
BEGIN
  UPDATE votes SET approve_count = approve_count + (NEW.choice = 'approve') - (OLD.choice = 'approve'),
                   oppose_count = oppose_count + (NEW.choice = 'oppose') - (OLD.choice = 'oppose')
  WHERE id = NEW.vote_id;
END;

CREATE TABLE gas_readings (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  community_id TEXT NOT NULL REFERENCES communities (id),
  household_id TEXT NOT NULL REFERENCES households (id),
  occupancy_id TEXT NOT NULL REFERENCES occupancies (id),
  period TEXT NOT NULL,
  tenths INTEGER NOT NULL CHECK (tenths BETWEEN 0 AND 99999999),
  usage_tenths INTEGER CHECK (usage_tenths >= 0),
  is_meter_replaced INTEGER NOT NULL CHECK (is_meter_replaced IN (0, 1)),
  submitted_by TEXT NOT NULL,
  submitted_at TEXT NOT NULL,
  UNIQUE (household_id, period)
) STRICT;
CREATE INDEX gas_readings_by_occupancy ON gas_readings (occupancy_id, seq);
CREATE INDEX gas_readings_by_period ON gas_readings (community_id, period);

CREATE TABLE issues (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  household_id TEXT NOT NULL REFERENCES households (id),
  occupancy_id TEXT NOT NULL REFERENCES occupancies (id),
  category TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'replied', 'closed')),
  created_at TEXT NOT NULL,
  text TEXT NOT NULL
) STRICT;
CREATE INDEX issues_by_community ON issues (community_id, seq);
CREATE INDEX issues_by_status ON issues (community_id, status, seq);
CREATE INDEX issues_by_occupancy ON issues (occupancy_id, seq);

CREATE TABLE issue_replies (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  issue_id TEXT NOT NULL REFERENCES issues (id),
  author_id TEXT NOT NULL REFERENCES members (id),
  is_from_committee INTEGER NOT NULL CHECK (is_from_committee IN (0, 1)),
  text TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX issue_replies_by_issue ON issue_replies (issue_id, seq);
