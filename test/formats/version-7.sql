-- A small community at schema version 7. Every later version must open it. Do not edit.
PRAGMA foreign_keys = OFF;
BEGIN;
CREATE TABLE communities (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  timezone TEXT NOT NULL DEFAULT 'Asia/Taipei',
  office_phone TEXT NOT NULL DEFAULT '',
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lng REAL CHECK (lng BETWEEN -180 AND 180),
  CHECK ((lat IS NULL) = (lng IS NULL))
) STRICT;
INSERT INTO communities VALUES ('01a2f6ce-1086-72ba-a6b0-daf402715c5f', '晴川苑', 'Asia/Taipei', '02 2345 6789', 25.0143, 121.4672);
CREATE TABLE buildings (
  community_id TEXT NOT NULL REFERENCES communities (id),
  name TEXT NOT NULL,
  street_number TEXT NOT NULL,
  PRIMARY KEY (community_id, name)
) STRICT;
INSERT INTO buildings VALUES ('01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'A', '文化路88號');
INSERT INTO buildings VALUES ('01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'B', '文化路90號');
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
, last_member_id TEXT) STRICT;
INSERT INTO households VALUES ('01a2f6ce-108b-77ef-86c8-c404fe84020b', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'A', 8, '1', '01a2f6ce-108b-77ef-86c8-ca3db108738d', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', NULL);
INSERT INTO households VALUES ('01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'A', 12, '3', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '01a2f6ce-1090-749b-918b-07bcecea3806', NULL);
INSERT INTO households VALUES ('01a2f6ce-108d-74af-9066-f957f0c00280', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'B', 5, '1', '01a2f6ce-108d-74af-9066-fc325b40a7ca', '01a2f6ce-1091-70ef-9af3-b0711fc2be16', NULL);
CREATE TABLE occupancies (
  id TEXT PRIMARY KEY,
  household_id TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
  started_at TEXT NOT NULL
) STRICT;
INSERT INTO occupancies VALUES ('01a2f6ce-108b-77ef-86c8-ca3db108738d', '01a2f6ce-108b-77ef-86c8-c404fe84020b', '2027-01-15T02:00:00.000Z');
INSERT INTO occupancies VALUES ('01a2f6ce-108c-77f6-aa96-1ad563455cf2', '01a2f6ce-108c-77f6-aa96-1407578c4231', '2027-01-15T02:00:00.000Z');
INSERT INTO occupancies VALUES ('01a2f6ce-108d-74af-9066-fc325b40a7ca', '01a2f6ce-108d-74af-9066-f957f0c00280', '2027-01-15T02:00:00.000Z');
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
INSERT INTO members VALUES (1, '01a2f6ce-1090-749b-918b-07bcecea3806', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '+886900000001', NULL, '林雅婷', 'resident', 1, 1, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (2, '01a2f6ce-1090-749b-918b-08f3095b845e', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '+886900000002', NULL, '陳柏翰', 'resident', 1, 0, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (3, '01a2f6ce-1091-70ef-9af3-b0711fc2be16', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108d-74af-9066-f957f0c00280', '01a2f6ce-108d-74af-9066-fc325b40a7ca', '+886900000003', 'hsiuchin@example.com', '黃秀琴', 'resident', 1, 0, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (4, '01a2f6ce-1091-70ef-9af3-b7999afc3ef5', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', NULL, NULL, '+886900000004', NULL, '張國雄', 'guard', 1, 0, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (5, '01a2f6ce-1091-70ef-9af3-bb3a75dbbc6b', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', NULL, NULL, '+886900000005', NULL, '李文彬', 'guard', 0, 0, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (6, '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108b-77ef-86c8-c404fe84020b', '01a2f6ce-108b-77ef-86c8-ca3db108738d', '+886900000006', NULL, '王淑芬', 'admin', 1, 1, '2027-01-15T02:00:00.000Z');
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
INSERT INTO door_stations VALUES ('01a2f6ce-109e-728a-b05e-b642bccd8ed8', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '大門 Main gate', 1, '{"method":"GET","url":"http://relay.example/relay/0?turn=on&timer=5","body":"","authentication":"none","username":"","password":""}', NULL, NULL, NULL);
INSERT INTO door_stations VALUES ('01a2f6ce-109e-728a-b05e-b9aa4013537a', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '車道 Garage', 0, '{"method":"GET","url":"http://relay.example/relay/0?turn=on&timer=5","body":"","authentication":"none","username":"","password":""}', NULL, NULL, NULL);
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
INSERT INTO devices VALUES ('01a2f6ce-10f7-7039-b927-e93684e2dc5e', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', NULL, '', 'web', 'xnHa1EQUHWlpU2DtkRFDYo9CgwbsDDQNDmcn5Wg0jLU', NULL, NULL, '2027-01-15T02:00:00.000Z');
INSERT INTO devices VALUES ('01a2f6ce-1110-715e-8d4b-6691e9f81401', '01a2f6ce-1090-749b-918b-07bcecea3806', NULL, '', 'web', 'BXo88P3-xGqPiMuy1KTbxBbtlcrZftOJb1lpJYJi-rA', NULL, NULL, '2027-01-15T02:00:00.000Z');
INSERT INTO devices VALUES ('01a2f6ce-113f-717b-b5a0-861c165e5bc6', NULL, '01a2f6ce-109e-728a-b05e-b642bccd8ed8', '', 'web', 'wFk5eYOa67_qV-KNnzYea7TOD2dWKwusWcaWiyz-9Fk', NULL, NULL, '2027-01-15T02:00:00.000Z');
CREATE TABLE sign_in_codes (
  seq INTEGER PRIMARY KEY,
  phone TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  is_used INTEGER NOT NULL DEFAULT 0 CHECK (is_used IN (0, 1)),
  sent_at TEXT NOT NULL
) STRICT;
INSERT INTO sign_in_codes VALUES (1, '+886900000006', 'dS46eWay6n86F2ofcFkTy49sbdAQcb8YxlGdPAKp-XM', 1, 1, '2027-01-15T02:00:00.000Z');
INSERT INTO sign_in_codes VALUES (2, '+886900000001', 'O7je0SMFLaEp1DOTLEsRyhQ8Dt_PDg-Z05PkSGwKxAM', 1, 1, '2027-01-15T02:00:00.000Z');
CREATE TABLE messages (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  audience_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('personal', 'visitor', 'parcel', 'scheduled')),
  content TEXT NOT NULL CHECK (json_valid(content)),
  created_at TEXT NOT NULL
) STRICT;
INSERT INTO messages VALUES (1, '01a2f6ce-11df-72f9-b553-8342c945e5b7', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'visitor', '{"type":"visitor","name":"for-staff","purpose":""}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (2, '01a2f6ce-1261-7391-9d00-3c17a4a41284', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', 'personal', '{"type":"vote","event":"opened","voteId":"01a2f6ce-125f-74d8-8f7e-5f852d966ae7","title":"for-community"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (3, '01a2f6ce-1261-7391-9d00-43a7c75b873d', '01a2f6ce-1090-749b-918b-07bcecea3806', 'personal', '{"type":"vote","event":"opened","voteId":"01a2f6ce-125f-74d8-8f7e-5f852d966ae7","title":"for-community"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (4, '01a2f6ce-1261-7391-9d00-445197218e38', '01a2f6ce-1091-70ef-9af3-b0711fc2be16', 'personal', '{"type":"vote","event":"opened","voteId":"01a2f6ce-125f-74d8-8f7e-5f852d966ae7","title":"for-community"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (5, '01a2f6ce-1274-7125-b9b7-607eaa60503f', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'personal', '{"type":"bill","event":"issued","billId":"01a2f6ce-1274-7125-b9b7-5f5f416f43b5","item":"for-admins","period":"2027-01","amount":1000}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (6, '01a2f6ce-12f8-71dd-80d7-2a3ffc0993d6', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'personal', '{"type":"bill","event":"paid","billId":"01a2f6ce-1274-7125-b9b7-5f5f416f43b5","item":"for-admins","period":"2027-01","amount":1000}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (7, '01a2f6ce-1303-75bc-8bab-cebc3bc24898', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'personal', '{"type":"bill","event":"issued","billId":"01a2f6ce-1303-75bc-8bab-cb46478c0a16","item":"Unpaid","period":"2027-01","amount":1000}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (8, '01a2f6ce-1312-749e-b716-463853ff332e', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'personal', '{"type":"text","title":"for-home","body":"","senderName":"王淑芬"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (9, '01a2f6ce-131c-706b-ae10-62ffc95bcad3', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'parcel', '{"type":"parcel","parcel":{"id":"01a2f6ce-131a-7611-8e78-a45c766de029","home":{"id":"01a2f6ce-108c-77f6-aa96-1407578c4231","building":"A","floor":12,"unit":"3"},"kind":"parcel","carrier":"","trackingNumber":"","recipient":"for-staff","photoId":"01a2f6ce-11c9-778c-bdf7-a3e20b0a48c8","shelfNumber":1,"pickupCode":"924097","status":"waiting","loggedAt":"2027-01-15T02:00:00.000Z","collectedAt":null,"collectedBy":null,"handedOverBy":null}}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (10, '01a2f6ce-1325-70eb-b15b-713d55b97d7e', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', 'personal', '{"type":"issue","issueId":"01a2f6ce-1324-7279-963c-0a50e0258752","status":"open","home":{"id":"01a2f6ce-108c-77f6-aa96-1407578c4231","building":"A","floor":12,"unit":"3"},"excerpt":"for-admins"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (11, '01a2f6ce-1335-7273-b6eb-39c3d3611c47', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'personal', '{"type":"issue","issueId":"01a2f6ce-1324-7279-963c-0a50e0258752","status":"replied","home":{"id":"01a2f6ce-108c-77f6-aa96-1407578c4231","building":"A","floor":12,"unit":"3"},"excerpt":"已處理"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (12, '01a2f6ce-135f-7646-bc36-388c2e1644ae', '01a2f6ce-108b-77ef-86c8-ca3db108738d', 'personal', '{"type":"gasReminder","period":"2027-01"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (13, '01a2f6ce-1360-766f-86c2-39b508abcbc4', '01a2f6ce-108d-74af-9066-fc325b40a7ca', 'personal', '{"type":"gasReminder","period":"2027-01"}', '2027-01-15T02:00:00.000Z');
CREATE TABLE message_reads (
  message_seq INTEGER NOT NULL REFERENCES messages (seq) ON DELETE CASCADE,
  member_id TEXT NOT NULL REFERENCES members (id),
  PRIMARY KEY (message_seq, member_id)
) STRICT, WITHOUT ROWID;
INSERT INTO message_reads VALUES (8, '01a2f6ce-1090-749b-918b-07bcecea3806');
CREATE TABLE inbox_cursors (
  member_id TEXT NOT NULL REFERENCES members (id),
  kind TEXT NOT NULL,
  read_through_seq INTEGER NOT NULL,
  PRIMARY KEY (member_id, kind)
) STRICT, WITHOUT ROWID;
INSERT INTO inbox_cursors VALUES ('01a2f6ce-1090-749b-918b-07bcecea3806', 'personal', 2);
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
INSERT INTO calls VALUES (1, '01a2f6ce-1367-71af-9eb0-f4b5fe1cf865', '01a2f6ce-109e-728a-b05e-b642bccd8ed8', '{"kind":"station","stationId":"01a2f6ce-109e-728a-b05e-b642bccd8ed8","label":"大門 Main gate","hasVideo":true}', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '{"kind":"home","home":{"id":"01a2f6ce-108c-77f6-aa96-1407578c4231","building":"A","floor":12,"unit":"3"}}', 'ended', '2027-01-15T02:00:00.000Z', '2027-01-15T02:00:00.000Z', '2027-01-15T02:00:00.000Z');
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
INSERT INTO door_events VALUES (1, '01a2f6ce-1368-756e-8ffc-0f0fb4d622dc', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-109e-728a-b05e-b642bccd8ed8', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'ring', NULL, NULL, NULL, '2027-01-15T02:00:00.000Z', '2027-01-15');
INSERT INTO door_events VALUES (2, '01a2f6ce-136f-72de-b1ed-02af9847f10c', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-109e-728a-b05e-b642bccd8ed8', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'answer', '01a2f6ce-1090-749b-918b-07bcecea3806', '林雅婷', NULL, '2027-01-15T02:00:00.000Z', '2027-01-15');
INSERT INTO door_events VALUES (3, '01a2f6ce-1374-764f-ab4d-8df87cf558ce', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-109e-728a-b05e-b642bccd8ed8', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'unlock', '01a2f6ce-1090-749b-918b-07bcecea3806', '林雅婷', 'opened', '2027-01-15T02:00:00.000Z', '2027-01-15');
CREATE TABLE idempotency_keys (
  key_hash TEXT PRIMARY KEY,
  input_hash TEXT NOT NULL,
  reply TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
INSERT INTO idempotency_keys VALUES ('BNZdSVbab_n-jPdBG5k5Y5tNZDxCr-J-IOr9jJwMD1k', 'pkNk-2iliDLdMw4zCPr1DxMMbPQNy4kCDWPy1M1Zrbs', '{}', '2027-01-15T02:00:00.000Z');
CREATE TABLE server_key (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  key BLOB NOT NULL
) STRICT;
INSERT INTO server_key VALUES (1, X'0000000000000000000000000000000000000000000000000000000000000000');
CREATE TABLE former_memberships (
  community_id TEXT NOT NULL REFERENCES communities (id),
  phone TEXT NOT NULL,
  PRIMARY KEY (community_id, phone)
) STRICT, WITHOUT ROWID;
INSERT INTO former_memberships VALUES ('01a2f6ce-1086-72ba-a6b0-daf402715c5f', '+886900000005');
CREATE TABLE relay_origins (
  origin TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id)
) STRICT;
INSERT INTO relay_origins VALUES ('http://relay.example', '01a2f6ce-1086-72ba-a6b0-daf402715c5f');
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
INSERT INTO audit_entries VALUES (1, '01a2f6ce-11ec-7775-81a5-292837048bf5', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', '王淑芬', 'cashTopUp', '林雅婷', NULL, '[{"field":"amount","from":"","to":"1000"}]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (2, '01a2f6ce-122d-7538-a4b4-dae79aa9fac2', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', '王淑芬', 'billingSettingsChanged', 'TST', NULL, '[]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (3, '01a2f6ce-1236-73ce-96e9-9a01d0af62da', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', '王淑芬', 'rateChanged', '+886', NULL, '[{"field":"amount","from":"","to":"1"}]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (4, '01a2f6ce-1275-74ba-b0dd-a2969dcc3b40', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', '王淑芬', 'billAdded', '2027-01 for-admins', '{"id":"01a2f6ce-108c-77f6-aa96-1407578c4231","building":"A","floor":12,"unit":"3"}', '[{"field":"amount","from":"","to":"1000"}]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (5, '01a2f6ce-12f9-770d-89be-8a6eef42cca8', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', '王淑芬', 'paymentsImported', '', NULL, '[{"field":"count","from":"","to":"2"},{"field":"amount","from":"","to":"2000"}]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (6, '01a2f6ce-1304-71b8-a50d-1fffdba6f825', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', '王淑芬', 'billAdded', '2027-01 Unpaid', '{"id":"01a2f6ce-108c-77f6-aa96-1407578c4231","building":"A","floor":12,"unit":"3"}', '[{"field":"amount","from":"","to":"1000"}]', '2027-01-15T02:00:00.000Z');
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
INSERT INTO attachments VALUES ('01a2f6ce-11a2-77ab-aca8-c4c777ca536f', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1090-749b-918b-07bcecea3806', 'photo', '01a2f6ce-1324-7279-963c-0a50e0258752', 'admins', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '2027-01-15T02:00:00.000Z', NULL);
INSERT INTO attachments VALUES ('01a2f6ce-11b6-7490-ac4d-16209da2e5c4', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1090-749b-918b-07bcecea3806', 'photo', '01a2f6ce-11d3-7321-9457-d79e9f1eb6ff', 'admins', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '2027-01-15T02:00:00.000Z', NULL);
INSERT INTO attachments VALUES ('01a2f6ce-11c9-778c-bdf7-a3e20b0a48c8', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', 'photo', '01a2f6ce-131a-7611-8e78-a45c766de029', 'staff', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '2027-01-15T02:00:00.000Z', NULL);
INSERT INTO attachments VALUES ('01a2f6ce-121a-7081-bdf8-f042ef0b70f6', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', 'photo', '01a2f6ce-123f-74e9-b497-28d7e7700a0c', 'community', NULL, '2027-01-15T02:00:00.000Z', NULL);
CREATE TABLE attachment_contents (
  attachment_id TEXT PRIMARY KEY REFERENCES attachments (id) ON DELETE CASCADE,
  thumbnail BLOB,
  content BLOB NOT NULL
) STRICT;
INSERT INTO attachment_contents VALUES ('01a2f6ce-11a2-77ab-aca8-c4c777ca536f', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO attachment_contents VALUES ('01a2f6ce-11b6-7490-ac4d-16209da2e5c4', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO attachment_contents VALUES ('01a2f6ce-11c9-778c-bdf7-a3e20b0a48c8', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO attachment_contents VALUES ('01a2f6ce-121a-7081-bdf8-f042ef0b70f6', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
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
INSERT INTO notices VALUES (1, '01a2f6ce-124a-7631-b2d0-8c1f06b5b0da', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'announcement', '2027-01-15T02:00:00.000Z', 'for-community', '', '[]');
CREATE TABLE notice_reads (
  notice_seq INTEGER NOT NULL REFERENCES notices (seq) ON DELETE CASCADE,
  member_id TEXT NOT NULL REFERENCES members (id),
  PRIMARY KEY (notice_seq, member_id)
) STRICT, WITHOUT ROWID;
INSERT INTO notice_reads VALUES (1, '01a2f6ce-1090-749b-918b-07bcecea3806');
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
INSERT INTO schedules VALUES ('01a2f6ce-1254-7698-9015-445efa05b08e', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'for-community', '', '{"frequency":"monthly","weekdays":[],"monthDay":1,"time":"09:00"}', '2027-02-01T01:00:00.000Z', 'Asia/Taipei');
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
INSERT INTO parcels VALUES (1, '01a2f6ce-131a-7611-8e78-a45c766de029', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'parcel', '', '', 'for-staff', 1, '924097', '01a2f6ce-131c-706b-ae10-62ffc95bcad3', '2027-01-15T02:00:00.000Z', '2027-01-15', NULL, NULL, NULL);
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
INSERT INTO visitors VALUES (1, '01a2f6ce-11de-7653-92ab-2f187736ab2f', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108c-77f6-aa96-1407578c4231', 'for-staff', '', '2027-01-15T02:00:00.000Z', '2027-01-15');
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
INSERT INTO votes VALUES (1, '01a2f6ce-125f-74d8-8f7e-5f852d966ae7', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '2020-01-01T00:00:00.000Z', '2099-01-01T00:00:00.000Z', 1, 1, 0, NULL, 'for-community', '');
CREATE TABLE ballots (
  vote_id TEXT NOT NULL REFERENCES votes (id),
  household_id TEXT NOT NULL REFERENCES households (id),
  occupancy_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  choice TEXT NOT NULL CHECK (choice IN ('approve', 'oppose')),
  updated_at TEXT NOT NULL,
  PRIMARY KEY (vote_id, household_id)
) STRICT, WITHOUT ROWID;
INSERT INTO ballots VALUES ('01a2f6ce-125f-74d8-8f7e-5f852d966ae7', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '01a2f6ce-1090-749b-918b-07bcecea3806', 'approve', '2027-01-15T02:00:00.000Z');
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
INSERT INTO gas_readings VALUES (1, '01a2f6ce-11d3-7321-9457-d79e9f1eb6ff', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '2027-01', 80000, NULL, 0, '01a2f6ce-1090-749b-918b-07bcecea3806', '2027-01-15T02:00:00.000Z');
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
INSERT INTO issues VALUES (1, '01a2f6ce-1324-7279-963c-0a50e0258752', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', 'noise', 'replied', '2027-01-15T02:00:00.000Z', 'for-admins');
CREATE TABLE issue_replies (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  issue_id TEXT NOT NULL REFERENCES issues (id),
  author_id TEXT NOT NULL REFERENCES members (id),
  is_from_committee INTEGER NOT NULL CHECK (is_from_committee IN (0, 1)),
  text TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
INSERT INTO issue_replies VALUES (1, '01a2f6ce-1334-769c-b371-8fc21ba6da92', '01a2f6ce-1324-7279-963c-0a50e0258752', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', 1, '已處理', '2027-01-15T02:00:00.000Z');
CREATE TABLE billing_settings (
  community_id TEXT PRIMARY KEY REFERENCES communities (id),
  collection_code TEXT NOT NULL,
  grace_days INTEGER NOT NULL,
  max_amount INTEGER NOT NULL,
  top_up_prefix TEXT NOT NULL
) STRICT;
INSERT INTO billing_settings VALUES ('01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'TST', 60, 20000, '');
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
INSERT INTO bills VALUES (1, '01a2f6ce-1274-7125-b9b7-5f5f416f43b5', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '2027-01', 'for-admins', 1000, '2027-01-31', '1407578C4231', NULL, 'paid', '2027-01-01', '2027-01-15T02:00:00.000Z', 0);
INSERT INTO bills VALUES (2, '01a2f6ce-1303-75bc-8bab-cb46478c0a16', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-108c-77f6-aa96-1407578c4231', '01a2f6ce-108c-77f6-aa96-1ad563455cf2', '2027-01', 'Unpaid', 1000, '2027-01-31', NULL, NULL, 'unpaid', NULL, '2027-01-15T02:00:00.000Z', 0);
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
INSERT INTO payments VALUES (1, '01a2f6ce-12f7-7740-a470-1d7453b2b6ce', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '1407578C4231', NULL, 1000, '2027-01-01', '01a2f6ce-1274-7125-b9b7-5f5f416f43b5', 1, NULL, NULL);
INSERT INTO payments VALUES (2, '01a2f6ce-12f8-71dd-80d7-2fa09e3d60a3', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '1407578C4231', NULL, 1000, '2027-01-02', '01a2f6ce-1274-7125-b9b7-5f5f416f43b5', 0, 'repeated', NULL);
CREATE TABLE phone_rates (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  prefix TEXT NOT NULL,
  destination TEXT NOT NULL,
  cents_per_min INTEGER NOT NULL CHECK (cents_per_min > 0),
  UNIQUE (community_id, prefix)
) STRICT;
INSERT INTO phone_rates VALUES ('01a2f6ce-1236-73ce-96e9-95fdda3dd3c8', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '+886', 'for-community', 100);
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
INSERT INTO phone_calls VALUES (1, '01a2f6ce-1397-7196-bcf6-319c5ddf0fdb', '01a2f6ce-1090-749b-918b-07bcecea3806', '+886900000009', 100, 30, '2027-01-15T02:00:00.000Z');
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
INSERT INTO top_ups VALUES (1, '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-1090-749b-918b-07bcecea3806', '0642672312119566', 100, '["160122TST","0642672312119566","012282000000100"]', '2027-01-22', 0);
CREATE TABLE phone_ledger (
  seq INTEGER PRIMARY KEY,
  member_id TEXT NOT NULL REFERENCES members (id),
  kind TEXT NOT NULL CHECK (kind IN ('storeTopUp', 'cashTopUp', 'minute', 'refund')),
  cents INTEGER NOT NULL CHECK ((cents > 0) = (kind IN ('storeTopUp', 'cashTopUp'))),
  source_id TEXT,
  at TEXT NOT NULL
) STRICT;
INSERT INTO phone_ledger VALUES (1, '01a2f6ce-1090-749b-918b-07bcecea3806', 'cashTopUp', 100000, NULL, '2027-01-15T02:00:00.000Z');
INSERT INTO phone_ledger VALUES (2, '01a2f6ce-1090-749b-918b-07bcecea3806', 'minute', -100, '01a2f6ce-1397-7196-bcf6-319c5ddf0fdb', '2027-01-15T02:00:02.000Z');
CREATE TABLE phone_balances (
  seq INTEGER PRIMARY KEY,
  member_id TEXT NOT NULL UNIQUE REFERENCES members (id),
  community_id TEXT NOT NULL REFERENCES communities (id),
  cents INTEGER NOT NULL CHECK (cents >= 0)
) STRICT;
INSERT INTO phone_balances VALUES (1, '01a2f6ce-1090-749b-918b-07bcecea3806', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', 99900);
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
INSERT INTO merchants VALUES ('01a2f6ce-11f8-70fa-85d5-6cffd504cfc5', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', 'for-community', 'food', 25, 121, '', '', NULL, NULL);
CREATE TABLE ad_slots (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  merchant_id TEXT REFERENCES merchants (id),
  screen TEXT NOT NULL CHECK (screen IN ('home', 'nearby')),
  active_until TEXT NOT NULL
) STRICT;
INSERT INTO ad_slots VALUES (1, '01a2f6ce-123f-74e9-b497-28d7e7700a0c', '01a2f6ce-1086-72ba-a6b0-daf402715c5f', '01a2f6ce-11f8-70fa-85d5-6cffd504cfc5', 'home', '2027-01-31');
CREATE TABLE fallback_opt_outs (
  member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
INSERT INTO fallback_opt_outs VALUES ('01a2f6ce-1090-749b-918b-07bcecea3806');
CREATE TABLE sms_fallback_communities (
  community_id TEXT PRIMARY KEY REFERENCES communities (id)
) STRICT, WITHOUT ROWID;
INSERT INTO sms_fallback_communities VALUES ('01a2f6ce-1086-72ba-a6b0-daf402715c5f');
CREATE TABLE fallback_deliveries (
  seq INTEGER PRIMARY KEY,
  message_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  is_claimed INTEGER NOT NULL DEFAULT 0 CHECK (is_claimed IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
INSERT INTO fallback_deliveries VALUES (1, '01a2f6ce-135f-7646-bc36-388c2e1644ae', '01a2f6ce-1091-70ef-9af3-be3e7edc6f56', 1, '2027-01-15T02:00:00.000Z');
INSERT INTO fallback_deliveries VALUES (2, '01a2f6ce-1360-766f-86c2-39b508abcbc4', '01a2f6ce-1091-70ef-9af3-b0711fc2be16', 1, '2027-01-15T02:00:00.000Z');
CREATE UNIQUE INDEX households_by_address
  ON households (community_id, building, floor, length(unit), unit);
CREATE INDEX households_by_voter ON households (voter_member_id);
CREATE INDEX occupancies_by_household ON occupancies (household_id);
CREATE INDEX members_by_phone ON members (phone);
CREATE INDEX members_by_household ON members (household_id, active);
CREATE INDEX members_by_occupancy ON members (occupancy_id);
CREATE INDEX members_by_community ON members (community_id, seq);
CREATE INDEX members_by_role ON members (community_id, role);
CREATE UNIQUE INDEX members_once_per_home
  ON members (phone, coalesce(household_id, role)) WHERE active = 1;
CREATE INDEX door_stations_by_community ON door_stations (community_id);
CREATE INDEX devices_by_member ON devices (member_id);
CREATE INDEX sign_in_codes_by_phone ON sign_in_codes (phone, seq);
CREATE INDEX messages_by_audience ON messages (audience_id, kind, seq);
CREATE INDEX calls_by_caller ON calls (from_scope_id, seq);
CREATE INDEX calls_by_callee ON calls (to_scope_id, seq);
CREATE INDEX calls_in_progress ON calls (seq) WHERE ended_at IS NULL;
CREATE INDEX door_events_by_community ON door_events (community_id, seq);
CREATE INDEX door_events_by_day ON door_events (community_id, local_day, seq);
CREATE INDEX door_events_by_household ON door_events (household_id, seq);
CREATE INDEX door_events_by_occupancy ON door_events (occupancy_id, seq);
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
CREATE INDEX audit_entries_by_community ON audit_entries (community_id, seq);
CREATE TRIGGER forbid_audit_update BEFORE UPDATE ON audit_entries
BEGIN
  SELECT RAISE(ABORT, 'forbidden');
END;
CREATE TRIGGER forbid_audit_delete BEFORE DELETE ON audit_entries
BEGIN
  SELECT RAISE(ABORT, 'forbidden');
END;
CREATE INDEX attachments_by_record ON attachments (record_id);
CREATE INDEX attachments_by_expiry ON attachments (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX notices_by_community ON notices (community_id, seq);
CREATE INDEX notices_by_kind ON notices (community_id, kind, seq);
CREATE INDEX schedules_by_community ON schedules (community_id, next_at);
CREATE INDEX parcels_by_community ON parcels (community_id, seq);
CREATE INDEX parcels_by_day ON parcels (community_id, local_day, seq);
CREATE INDEX parcels_by_household ON parcels (household_id, seq);
CREATE INDEX waiting_parcels ON parcels (community_id, seq) WHERE collected_at IS NULL;
CREATE INDEX waiting_parcels_by_occupancy ON parcels (occupancy_id) WHERE collected_at IS NULL;
CREATE INDEX waiting_parcels_by_code ON parcels (community_id, pickup_code) WHERE collected_at IS NULL;
CREATE UNIQUE INDEX waiting_parcels_by_shelf ON parcels (community_id, shelf_number) WHERE collected_at IS NULL;
CREATE INDEX visitors_by_community ON visitors (community_id, seq);
CREATE INDEX visitors_by_day ON visitors (community_id, local_day, seq);
CREATE INDEX visitors_by_household ON visitors (household_id, seq);
CREATE INDEX votes_by_community ON votes (community_id, seq);
CREATE INDEX unfinished_votes ON votes (community_id, closes_at) WHERE final_household_count IS NULL;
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
CREATE INDEX gas_readings_by_occupancy ON gas_readings (occupancy_id, seq);
CREATE INDEX gas_readings_by_period ON gas_readings (community_id, period);
CREATE INDEX issues_by_community ON issues (community_id, seq);
CREATE INDEX issues_by_status ON issues (community_id, status, seq);
CREATE INDEX issues_by_occupancy ON issues (occupancy_id, seq);
CREATE INDEX issue_replies_by_issue ON issue_replies (issue_id, seq);
CREATE INDEX bills_by_period ON bills (community_id, period, status, seq, amount);
CREATE INDEX unpaid_bills ON bills (household_id, seq, amount) WHERE status = 'unpaid';
CREATE INDEX paid_bills ON bills (household_id, seq, amount) WHERE status = 'paid';
CREATE UNIQUE INDEX bills_once_per_item ON bills (period, household_id, item) WHERE status <> 'void';
CREATE UNIQUE INDEX bills_by_reference ON bills (community_id, ltrim(reference, '0'), period)
  WHERE reference IS NOT NULL AND status <> 'void';
CREATE INDEX payments_by_community ON payments (community_id, seq);
CREATE INDEX payments_by_transaction ON payments (community_id, transaction_id)
  WHERE transaction_id IS NOT NULL;
CREATE INDEX payments_by_bill ON payments (bill_id);
CREATE INDEX unsettled_payments ON payments (community_id, seq) WHERE problem IS NOT NULL AND note IS NULL;
CREATE UNIQUE INDEX payments_once
  ON payments (community_id, ltrim(reference, '0'), paid_on, amount, coalesce(transaction_id, ''));
CREATE INDEX phone_calls_by_member ON phone_calls (member_id, seq);
CREATE UNIQUE INDEX top_ups_by_reference ON top_ups (community_id, ltrim(reference, '0'));
CREATE INDEX top_ups_by_member ON top_ups (member_id, seq);
CREATE INDEX positive_balances ON phone_balances (community_id, seq) WHERE cents > 0;
CREATE TRIGGER sum_phone_ledger AFTER INSERT ON phone_ledger
BEGIN
  INSERT OR IGNORE INTO phone_balances (member_id, community_id, cents)
  SELECT id, community_id, 0 FROM members WHERE id = NEW.member_id;
  SELECT RAISE(ABORT, 'balanceTooLow') FROM phone_balances
  WHERE member_id = NEW.member_id AND cents + NEW.cents < 0;
  UPDATE phone_balances SET cents = cents + NEW.cents WHERE member_id = NEW.member_id;
END;
CREATE INDEX merchants_by_community ON merchants (community_id);
CREATE INDEX ad_slots_by_screen ON ad_slots (community_id, screen, active_until);
CREATE INDEX fallback_deliveries_by_member ON fallback_deliveries (member_id, created_at);
CREATE INDEX unclaimed_deliveries ON fallback_deliveries (seq) WHERE is_claimed = 0;
PRAGMA user_version = 7;
COMMIT;
