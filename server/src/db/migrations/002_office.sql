-- A trigger's RAISE message is an error code of the contract, and reaches the client as one.

-- Set when the last active member leaves. The next newcomer starts a new occupancy.
ALTER TABLE households ADD COLUMN last_member_id TEXT;

-- Numbers that were taken off a home, so that an old roster does not bring them back.
CREATE TABLE former_memberships (
  community_id TEXT NOT NULL REFERENCES communities (id),
  phone TEXT NOT NULL,
  PRIMARY KEY (community_id, phone)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER check_new_member AFTER INSERT ON members WHEN NEW.active = 1
BEGIN
  SELECT RAISE(ABORT, 'householdFull')
  WHERE (SELECT count(*) FROM members WHERE household_id = NEW.household_id AND active = 1) > 8;
  SELECT RAISE(ABORT, 'phoneInOtherCommunity') FROM members
  WHERE phone = NEW.phone AND active = 1 AND community_id <> NEW.community_id;
END;

CREATE TRIGGER check_changed_member AFTER UPDATE OF household_id, phone, active ON members
WHEN NEW.active = 1
BEGIN
  SELECT RAISE(ABORT, 'householdFull')
  WHERE (SELECT count(*) FROM members WHERE household_id = NEW.household_id AND active = 1) > 8;
  SELECT RAISE(ABORT, 'phoneInOtherCommunity') FROM members
  WHERE phone = NEW.phone AND active = 1 AND community_id <> NEW.community_id;
END;

CREATE TRIGGER keep_last_admin AFTER UPDATE OF role, active ON members
WHEN OLD.role = 'admin' AND OLD.active = 1
BEGIN
  SELECT RAISE(ABORT, 'lastAdmin') WHERE NOT EXISTS (
    SELECT 1 FROM members WHERE community_id = OLD.community_id AND role = 'admin' AND active = 1);
END;

CREATE TRIGGER update_home_after_departure AFTER UPDATE OF household_id, active ON members
WHEN OLD.active = 1 AND (NEW.active = 0 OR NEW.household_id IS NOT OLD.household_id)
BEGIN
  UPDATE households SET
    voter_member_id = nullif(voter_member_id, OLD.id),
    last_member_id = iif(
      EXISTS (SELECT 1 FROM members WHERE household_id = OLD.household_id AND active = 1), NULL, OLD.id)
  WHERE id = OLD.household_id;
END;

CREATE TRIGGER record_former_membership AFTER UPDATE OF household_id, phone, active ON members
WHEN OLD.active = 1
  AND (NEW.active = 0 OR NEW.phone <> OLD.phone OR OLD.household_id <> coalesce(NEW.household_id, ''))
BEGIN
  INSERT OR IGNORE INTO former_memberships (community_id, phone) VALUES (OLD.community_id, OLD.phone);
END;

CREATE TRIGGER check_voter AFTER UPDATE OF voter_member_id ON households
WHEN NEW.voter_member_id IS NOT NULL
BEGIN
  SELECT RAISE(ABORT, 'voterNotMember') WHERE NOT EXISTS (
    SELECT 1 FROM members WHERE id = NEW.voter_member_id AND household_id = NEW.id AND active = 1);
END;

CREATE TABLE relay_origins (
  origin TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id)
) STRICT;

CREATE TABLE audit_entries (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  community_id TEXT NOT NULL REFERENCES communities (id),
  actor_member_id TEXT,
  actor_name TEXT,
  action TEXT NOT NULL,
  subject TEXT NOT NULL,
  home TEXT,
  changes TEXT NOT NULL CHECK (json_valid(changes)),
  at TEXT NOT NULL
) STRICT;
CREATE INDEX audit_entries_by_community ON audit_entries (community_id, seq);

CREATE TRIGGER forbid_audit_update BEFORE UPDATE ON audit_entries
BEGIN
  SELECT RAISE(ABORT, 'forbidden');
END;

CREATE TRIGGER forbid_audit_delete BEFORE DELETE ON audit_entries
BEGIN
  SELECT RAISE(ABORT, 'forbidden');
END;
