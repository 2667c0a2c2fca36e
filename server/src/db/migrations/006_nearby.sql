CREATE TABLE merchants (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  name TEXT NOT NULL,
  category TEXT NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  address TEXT NOT NULL,
  phone TEXT NOT NULL,
  promo TEXT,
  promo_until TEXT
) STRICT;
CREATE INDEX merchants_by_community ON merchants (community_id);

CREATE TABLE ad_slots (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  merchant_id TEXT REFERENCES merchants (id),
  screen TEXT NOT NULL CHECK (screen IN ('home', 'nearby')),
  active_until TEXT NOT NULL
) STRICT;
CREATE INDEX ad_slots_by_screen ON ad_slots (community_id, screen, active_until);
