CREATE TABLE billing_settings (
  community_id TEXT PRIMARY KEY REFERENCES communities (id),
  collection_code TEXT NOT NULL,
  grace_days INTEGER NOT NULL,
  max_amount INTEGER NOT NULL,
  top_up_prefix TEXT NOT NULL
) STRICT;

-- An unpaid bill is seen by whoever lives in the home, and a paid one only by occupancy_id.
-- References are compared without leading zeros, which Excel drops.
CREATE TABLE bills (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  household_id TEXT NOT NULL REFERENCES households (id),
  occupancy_id TEXT NOT NULL REFERENCES occupancies (id),
  period TEXT NOT NULL,
  item TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  due_date TEXT NOT NULL,
  reference TEXT,
  bank_barcodes TEXT,
  status TEXT NOT NULL CHECK (status IN ('unpaid', 'paid', 'void')),
  paid_on TEXT CHECK (paid_on IS NULL OR status = 'paid'),
  status_changed_at TEXT NOT NULL,
  -- Corrected or reopened by hand, which a later upload must not silently undo.
  is_corrected INTEGER NOT NULL DEFAULT 0 CHECK (is_corrected IN (0, 1))
) STRICT;
CREATE INDEX bills_by_period ON bills (community_id, period, status, seq, amount);
CREATE INDEX unpaid_bills ON bills (household_id, seq, amount) WHERE status = 'unpaid';
CREATE INDEX paid_bills ON bills (household_id, seq, amount) WHERE status = 'paid';
CREATE UNIQUE INDEX bills_once_per_item ON bills (period, household_id, item) WHERE status <> 'void';
CREATE UNIQUE INDEX bills_by_reference ON bills (community_id, ltrim(reference, '0'), period)
  WHERE reference IS NOT NULL AND status <> 'void';

-- A payment with a problem is on the treasurer's list until it has a note.
CREATE TABLE payments (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  reference TEXT,
  transaction_id TEXT,
  amount INTEGER NOT NULL CHECK (amount > 0),
  paid_on TEXT NOT NULL,
  bill_id TEXT REFERENCES bills (id),
  pays_bill INTEGER NOT NULL CHECK (pays_bill IN (0, 1)),
  problem TEXT CHECK (problem IN ('short', 'overpaid', 'repeated', 'unmatched', 'reversed')),
  note TEXT
) STRICT;
CREATE INDEX payments_by_community ON payments (community_id, seq);
CREATE INDEX payments_by_transaction ON payments (community_id, transaction_id)
  WHERE transaction_id IS NOT NULL;
CREATE INDEX payments_by_bill ON payments (bill_id);
CREATE INDEX unsettled_payments ON payments (community_id, seq) WHERE problem IS NOT NULL AND note IS NULL;
CREATE UNIQUE INDEX payments_once
  ON payments (community_id, ltrim(reference, '0'), paid_on, amount, coalesce(transaction_id, ''));

CREATE TABLE phone_rates (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  prefix TEXT NOT NULL,
  destination TEXT NOT NULL,
  cents_per_min INTEGER NOT NULL CHECK (cents_per_min > 0),
  UNIQUE (community_id, prefix)
) STRICT;

CREATE TABLE phone_calls (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  member_id TEXT NOT NULL REFERENCES members (id),
  number TEXT NOT NULL,
  cents_per_min INTEGER NOT NULL,
  seconds INTEGER NOT NULL DEFAULT 0,
  cost INTEGER GENERATED ALWAYS AS ((seconds + 59) / 60 * cents_per_min),
  at TEXT NOT NULL
) STRICT;
CREATE INDEX phone_calls_by_member ON phone_calls (member_id, seq);

CREATE TABLE top_ups (
  seq INTEGER PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  member_id TEXT NOT NULL REFERENCES members (id),
  reference TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  barcodes TEXT NOT NULL,
  collectable_until TEXT NOT NULL,
  is_paid INTEGER NOT NULL DEFAULT 0 CHECK (is_paid IN (0, 1))
) STRICT;
CREATE UNIQUE INDEX top_ups_by_reference ON top_ups (community_id, ltrim(reference, '0'));
CREATE INDEX top_ups_by_member ON top_ups (member_id, seq);

-- source_id is the call or payment behind the entry.
CREATE TABLE phone_ledger (
  seq INTEGER PRIMARY KEY,
  member_id TEXT NOT NULL REFERENCES members (id),
  kind TEXT NOT NULL CHECK (kind IN ('storeTopUp', 'cashTopUp', 'minute', 'refund')),
  cents INTEGER NOT NULL CHECK ((cents > 0) = (kind IN ('storeTopUp', 'cashTopUp'))),
  source_id TEXT,
  at TEXT NOT NULL
) STRICT;

-- The sum of each member's ledger. Only the trigger below writes it.
CREATE TABLE phone_balances (
  seq INTEGER PRIMARY KEY,
  member_id TEXT NOT NULL UNIQUE REFERENCES members (id),
  community_id TEXT NOT NULL REFERENCES communities (id),
  cents INTEGER NOT NULL CHECK (cents >= 0)
) STRICT;
CREATE INDEX positive_balances ON phone_balances (community_id, seq) WHERE cents > 0;

CREATE TRIGGER sum_phone_ledger AFTER INSERT ON phone_ledger
BEGIN
  INSERT OR IGNORE INTO phone_balances (member_id, community_id, cents)
  SELECT id, community_id, 0 FROM members WHERE id = NEW.member_id;
  SELECT RAISE(ABORT, 'balanceTooLow') FROM phone_balances
  WHERE member_id = NEW.member_id AND cents + NEW.cents < 0;
  UPDATE phone_balances SET cents = cents + NEW.cents WHERE member_id = NEW.member_id;
END;
