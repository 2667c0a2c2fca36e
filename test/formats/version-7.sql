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
INSERT INTO communities VALUES ('7cc1ecaa-81b3-4a3e-8712-68badccf999d', '晴川苑', 'Asia/Taipei', '02 2345 6789', 25.0143, 121.4672);
CREATE TABLE buildings (
  community_id TEXT NOT NULL REFERENCES communities (id),
  name TEXT NOT NULL,
  street_number TEXT NOT NULL,
  PRIMARY KEY (community_id, name)
) STRICT;
INSERT INTO buildings VALUES ('7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'A', '文化路88號');
INSERT INTO buildings VALUES ('7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'B', '文化路90號');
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
, is_emptied INTEGER NOT NULL DEFAULT 0 CHECK (is_emptied IN (0, 1))) STRICT;
INSERT INTO households VALUES ('039555cf-d74d-4532-b02e-e0f2ce21cbf7', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'A', 8, '1', '1be14c7c-54ec-486f-8290-9fababf80036', '675497ca-662b-4dc9-9f8d-d99635e90581', 0);
INSERT INTO households VALUES ('f71d208c-0cd8-45cb-be29-9149c6e84fae', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'A', 12, '3', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', 0);
INSERT INTO households VALUES ('866f3925-88ae-4226-80dc-e6b9a4b6423c', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'B', 5, '1', '72747303-601f-4798-a193-a230405a4ee5', '4d61ae6c-81e4-43ad-83dd-216681e6171c', 0);
CREATE TABLE occupancies (
  id TEXT PRIMARY KEY,
  household_id TEXT NOT NULL REFERENCES households (id) ON DELETE CASCADE,
  started_at TEXT NOT NULL
) STRICT;
INSERT INTO occupancies VALUES ('1be14c7c-54ec-486f-8290-9fababf80036', '039555cf-d74d-4532-b02e-e0f2ce21cbf7', '2027-01-15T02:00:00.000Z');
INSERT INTO occupancies VALUES ('637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '2027-01-15T02:00:00.000Z');
INSERT INTO occupancies VALUES ('72747303-601f-4798-a193-a230405a4ee5', '866f3925-88ae-4226-80dc-e6b9a4b6423c', '2027-01-15T02:00:00.000Z');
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
INSERT INTO members VALUES (1, 'e43cda4d-6456-44b5-b6cb-e59d5064739e', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '+886900000001', NULL, '林雅婷', 'resident', 1, 1, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (2, 'd219ea49-4cfe-401f-9688-5b53b64b5e37', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '+886900000002', NULL, '陳柏翰', 'resident', 1, 0, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (3, '4d61ae6c-81e4-43ad-83dd-216681e6171c', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '866f3925-88ae-4226-80dc-e6b9a4b6423c', '72747303-601f-4798-a193-a230405a4ee5', '+886900000003', 'hsiuchin@example.com', '黃秀琴', 'resident', 1, 0, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (4, 'f7be1c97-f57c-413e-908c-c415a4742869', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', NULL, NULL, '+886900000004', NULL, '張國雄', 'guard', 1, 0, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (5, '3ae43338-04f1-4832-8348-8e87eec0a118', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', NULL, NULL, '+886900000005', NULL, '李文彬', 'guard', 0, 0, '2027-01-15T02:00:00.000Z');
INSERT INTO members VALUES (6, '675497ca-662b-4dc9-9f8d-d99635e90581', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '039555cf-d74d-4532-b02e-e0f2ce21cbf7', '1be14c7c-54ec-486f-8290-9fababf80036', '+886900000006', NULL, '王淑芬', 'admin', 1, 1, '2027-01-15T02:00:00.000Z');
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
INSERT INTO door_stations VALUES ('73ccfb26-bcf9-4ca4-b84c-2d23d4e92346', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '大門 Main gate', 1, '{"method":"GET","url":"http://relay.example/relay/0?turn=on&timer=5","body":"","authentication":"none","username":"","password":""}', NULL, NULL, NULL);
INSERT INTO door_stations VALUES ('91891809-247b-47a8-b0ed-791eb45d1491', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '車道 Garage', 0, '{"method":"GET","url":"http://relay.example/relay/0?turn=on&timer=5","body":"","authentication":"none","username":"","password":""}', NULL, NULL, NULL);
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
INSERT INTO devices VALUES ('5dcc71c4-1315-4be5-aadf-e39257a7af11', '675497ca-662b-4dc9-9f8d-d99635e90581', NULL, '', 'web', 'FFwlG4nTvAvDEYBC4tc2G607rLoSP4DV5CbPxjhxre8', NULL, NULL, '2027-01-15T02:00:00.000Z');
INSERT INTO devices VALUES ('ffd54d8a-015f-430d-bbfc-ac6bc7ecd37a', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', NULL, '', 'web', '7rUQIlTbtP8ZFROOPmquXD1SMwTz0c-A0Bwc5feO9kE', NULL, NULL, '2027-01-15T02:00:00.000Z');
INSERT INTO devices VALUES ('40e4daee-e42c-40dc-a3fb-87e90cf877dd', NULL, '73ccfb26-bcf9-4ca4-b84c-2d23d4e92346', '', 'web', '6pptRuc1iK-DlWX7Dl_o7SJpDbUMlXDXFAg4diMdJnI', NULL, NULL, '2027-01-15T02:00:00.000Z');
CREATE TABLE sign_in_codes (
  seq INTEGER PRIMARY KEY,
  phone TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  is_used INTEGER NOT NULL DEFAULT 0 CHECK (is_used IN (0, 1)),
  sent_at TEXT NOT NULL
) STRICT;
INSERT INTO sign_in_codes VALUES (1, '+886900000006', 'sfMlid5owG25amNdDteLy0zz6B8O2nWr_0NPyamIs9Y', 1, 1, '2027-01-15T02:00:00.000Z');
INSERT INTO sign_in_codes VALUES (2, '+886900000001', 'PRETCXBiGrBWGXutUwFf4x488uePTcISWscGl10UIdI', 1, 1, '2027-01-15T02:00:00.000Z');
CREATE TABLE messages (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  audience_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('personal', 'visitor', 'parcel', 'scheduled')),
  content TEXT NOT NULL CHECK (json_valid(content)),
  created_at TEXT NOT NULL
) STRICT;
INSERT INTO messages VALUES (1, '32f7c21b-f4c3-4ba3-841f-f514d2879a7c', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'visitor', '{"type":"visitor","name":"for-staff","purpose":""}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (2, 'ac08320d-fb07-4d40-a10c-8b1b0d897c52', '675497ca-662b-4dc9-9f8d-d99635e90581', 'personal', '{"type":"vote","event":"opened","voteId":"49d7ef0f-5421-4f2f-9aea-1ef7e69c94bf","title":"for-community"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (3, '96a13474-a3f6-43ff-9024-27b07faad39b', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', 'personal', '{"type":"vote","event":"opened","voteId":"49d7ef0f-5421-4f2f-9aea-1ef7e69c94bf","title":"for-community"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (4, '1c0b8a84-fd25-4747-89dd-bc64e4d22b0d', '4d61ae6c-81e4-43ad-83dd-216681e6171c', 'personal', '{"type":"vote","event":"opened","voteId":"49d7ef0f-5421-4f2f-9aea-1ef7e69c94bf","title":"for-community"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (5, '0abf6339-e3fc-4ec5-8bdd-a75b97fe7ef0', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'personal', '{"type":"bill","event":"issued","billId":"d45ca9af-0195-4b86-8c06-c64702f72b66","item":"for-admins","period":"2027-01","amount":1000}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (6, '0d1f539b-9972-4772-a468-b57262f41795', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'personal', '{"type":"bill","event":"paid","billId":"d45ca9af-0195-4b86-8c06-c64702f72b66","item":"for-admins","period":"2027-01","amount":1000}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (7, 'a918ddbb-b6d2-4eb5-a985-c30216905ca6', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'personal', '{"type":"bill","event":"issued","billId":"e36a2683-d143-4d1d-8bc6-38fe184e0d4b","item":"Unpaid","period":"2027-01","amount":1000}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (8, 'cecb4c70-9682-49de-b412-9557430cc67b', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'personal', '{"type":"text","title":"for-home","body":"","senderName":"王淑芬"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (9, '451a72e7-16b8-446f-a98a-46a466fa93a6', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'parcel', '{"type":"parcel","parcel":{"id":"d9bb58b7-636b-4ccd-bb11-55facde53a80","home":{"id":"f71d208c-0cd8-45cb-be29-9149c6e84fae","building":"A","floor":12,"unit":"3"},"kind":"parcel","carrier":"","trackingNumber":"","recipient":"for-staff","photoId":"501972d5-554d-45f1-a957-0aedff21a19b","shelfNumber":1,"pickupCode":"653324","status":"waiting","loggedAt":"2027-01-15T02:00:00.000Z","collectedAt":null,"collectedBy":null,"handedOverBy":null}}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (10, 'd8ac4f79-2ca8-4fad-aaf3-56abe4e3b757', '675497ca-662b-4dc9-9f8d-d99635e90581', 'personal', '{"type":"issue","issueId":"7bddeae4-c83a-4029-aded-a41f3d5209bd","status":"open","home":{"id":"f71d208c-0cd8-45cb-be29-9149c6e84fae","building":"A","floor":12,"unit":"3"},"excerpt":"for-admins"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (11, '7713ee37-07ed-4db9-9e47-c8f324375174', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'personal', '{"type":"issue","issueId":"7bddeae4-c83a-4029-aded-a41f3d5209bd","status":"replied","home":{"id":"f71d208c-0cd8-45cb-be29-9149c6e84fae","building":"A","floor":12,"unit":"3"},"excerpt":"已處理"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (12, 'f18d2c83-83ff-4325-9087-6c6991e26174', '1be14c7c-54ec-486f-8290-9fababf80036', 'personal', '{"type":"gasReminder","period":"2027-01"}', '2027-01-15T02:00:00.000Z');
INSERT INTO messages VALUES (13, 'f86007a6-ff25-44c0-a1ca-a431b2939894', '72747303-601f-4798-a193-a230405a4ee5', 'personal', '{"type":"gasReminder","period":"2027-01"}', '2027-01-15T02:00:00.000Z');
CREATE TABLE message_reads (
  message_seq INTEGER NOT NULL REFERENCES messages (seq) ON DELETE CASCADE,
  member_id TEXT NOT NULL REFERENCES members (id),
  PRIMARY KEY (message_seq, member_id)
) STRICT, WITHOUT ROWID;
INSERT INTO message_reads VALUES (8, 'e43cda4d-6456-44b5-b6cb-e59d5064739e');
CREATE TABLE inbox_cursors (
  member_id TEXT NOT NULL REFERENCES members (id),
  kind TEXT NOT NULL,
  read_through_seq INTEGER NOT NULL,
  PRIMARY KEY (member_id, kind)
) STRICT, WITHOUT ROWID;
INSERT INTO inbox_cursors VALUES ('e43cda4d-6456-44b5-b6cb-e59d5064739e', 'personal', 2);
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
INSERT INTO calls VALUES (1, 'f02a822c-a9be-494d-b40b-69603b5b8e23', '73ccfb26-bcf9-4ca4-b84c-2d23d4e92346', '{"kind":"station","stationId":"73ccfb26-bcf9-4ca4-b84c-2d23d4e92346","label":"大門 Main gate","hasVideo":true}', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '{"kind":"home","home":{"id":"f71d208c-0cd8-45cb-be29-9149c6e84fae","building":"A","floor":12,"unit":"3"}}', 'ended', '2027-01-15T02:00:00.000Z', '2027-01-15T02:00:00.000Z', '2027-01-15T02:00:00.000Z');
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
INSERT INTO door_events VALUES (1, '5b940967-287e-4ec0-91d8-944ae138215f', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '73ccfb26-bcf9-4ca4-b84c-2d23d4e92346', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'ring', NULL, NULL, NULL, '2027-01-15T02:00:00.000Z', '2027-01-15');
INSERT INTO door_events VALUES (2, '10280330-fcde-42ae-91d2-f2dfd79f0844', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '73ccfb26-bcf9-4ca4-b84c-2d23d4e92346', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'answer', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', '林雅婷', NULL, '2027-01-15T02:00:00.000Z', '2027-01-15');
INSERT INTO door_events VALUES (3, '166a080e-f7fe-429c-87f8-70207d368538', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '73ccfb26-bcf9-4ca4-b84c-2d23d4e92346', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'unlock', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', '林雅婷', 'opened', '2027-01-15T02:00:00.000Z', '2027-01-15');
CREATE TABLE idempotency_keys (
  key_hash TEXT PRIMARY KEY,
  input_hash TEXT NOT NULL,
  reply TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
INSERT INTO idempotency_keys VALUES ('_Trp1joDhOGmUsWihZs92CLV7pHNYsx5VLymNT5OK2g', '4EVFxmEr1eS1TuNOYZYIy-hmrstEGQrKNkmJg1yK1LY', '{}', '2027-01-15T02:00:00.000Z');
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
INSERT INTO former_memberships VALUES ('7cc1ecaa-81b3-4a3e-8712-68badccf999d', '+886900000005');
CREATE TABLE relay_origins (
  origin TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id)
) STRICT;
INSERT INTO relay_origins VALUES ('http://relay.example', '7cc1ecaa-81b3-4a3e-8712-68badccf999d');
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
INSERT INTO audit_entries VALUES (1, '76963b04-a88c-4b65-8a70-a75814715c9b', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '675497ca-662b-4dc9-9f8d-d99635e90581', '王淑芬', 'cashTopUp', '林雅婷', NULL, '[{"field":"amount","from":"","to":"1000"}]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (2, 'ca594fa7-99a1-4eb9-83d5-9b1029356e92', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '675497ca-662b-4dc9-9f8d-d99635e90581', '王淑芬', 'billingSettingsChanged', 'TST', NULL, '[]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (3, '01994a03-a4c3-4cdf-ad4b-e2de7df3d50f', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '675497ca-662b-4dc9-9f8d-d99635e90581', '王淑芬', 'rateChanged', '+886', NULL, '[{"field":"amount","from":"","to":"1"}]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (4, '00f68b38-f399-4389-bb38-99f03a334b2c', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '675497ca-662b-4dc9-9f8d-d99635e90581', '王淑芬', 'billAdded', '2027-01 for-admins', '{"id":"f71d208c-0cd8-45cb-be29-9149c6e84fae","building":"A","floor":12,"unit":"3"}', '[{"field":"amount","from":"","to":"1000"}]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (5, '4a5d4187-4b7b-4120-b0a3-c586db60bb47', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '675497ca-662b-4dc9-9f8d-d99635e90581', '王淑芬', 'paymentsImported', '', NULL, '[{"field":"count","from":"","to":"2"},{"field":"amount","from":"","to":"2000"}]', '2027-01-15T02:00:00.000Z');
INSERT INTO audit_entries VALUES (6, 'af13f99e-b608-4f3b-b5f3-e85ae57d6abc', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '675497ca-662b-4dc9-9f8d-d99635e90581', '王淑芬', 'billAdded', '2027-01 Unpaid', '{"id":"f71d208c-0cd8-45cb-be29-9149c6e84fae","building":"A","floor":12,"unit":"3"}', '[{"field":"amount","from":"","to":"1000"}]', '2027-01-15T02:00:00.000Z');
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
INSERT INTO attachments VALUES ('87609fe3-8484-45d2-96d6-d572c2a7306d', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', 'photo', '7bddeae4-c83a-4029-aded-a41f3d5209bd', 'admins', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '2027-01-15T02:00:00.000Z', NULL);
INSERT INTO attachments VALUES ('971ffed9-2a83-4bfd-8bd8-0f037a2519b7', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', 'photo', 'de9b3ae5-0004-4e0d-a52b-52a45b2d9b55', 'admins', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '2027-01-15T02:00:00.000Z', NULL);
INSERT INTO attachments VALUES ('501972d5-554d-45f1-a957-0aedff21a19b', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '675497ca-662b-4dc9-9f8d-d99635e90581', 'photo', 'd9bb58b7-636b-4ccd-bb11-55facde53a80', 'staff', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '2027-01-15T02:00:00.000Z', NULL);
INSERT INTO attachments VALUES ('5bf41093-429d-4524-918d-c828a7227268', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '675497ca-662b-4dc9-9f8d-d99635e90581', 'photo', '8da22d73-f3da-4cd3-a301-3ba8d70fa64a', 'community', NULL, '2027-01-15T02:00:00.000Z', NULL);
CREATE TABLE attachment_contents (
  attachment_id TEXT PRIMARY KEY REFERENCES attachments (id) ON DELETE CASCADE,
  thumbnail BLOB,
  content BLOB NOT NULL
) STRICT;
INSERT INTO attachment_contents VALUES ('87609fe3-8484-45d2-96d6-d572c2a7306d', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO attachment_contents VALUES ('971ffed9-2a83-4bfd-8bd8-0f037a2519b7', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO attachment_contents VALUES ('501972d5-554d-45f1-a957-0aedff21a19b', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
INSERT INTO attachment_contents VALUES ('5bf41093-429d-4524-918d-c828a7227268', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9', X'ffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9');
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
INSERT INTO notices VALUES (1, 'd0506e93-df8a-4923-adad-1612bbf04710', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'announcement', '2027-01-15T02:00:00.000Z', 'for-community', '', '[]');
CREATE TABLE notice_reads (
  notice_seq INTEGER NOT NULL REFERENCES notices (seq) ON DELETE CASCADE,
  member_id TEXT NOT NULL REFERENCES members (id),
  PRIMARY KEY (notice_seq, member_id)
) STRICT, WITHOUT ROWID;
INSERT INTO notice_reads VALUES (1, 'e43cda4d-6456-44b5-b6cb-e59d5064739e');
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
INSERT INTO schedules VALUES ('5e5ac3d9-e081-484c-9a93-a04e0f2e05d0', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'for-community', '', '{"frequency":"monthly","weekdays":[],"monthDay":1,"time":"09:00"}', '2027-02-01T01:00:00.000Z', 'Asia/Taipei');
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
INSERT INTO parcels VALUES (1, 'd9bb58b7-636b-4ccd-bb11-55facde53a80', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'parcel', '', '', 'for-staff', 1, '653324', '451a72e7-16b8-446f-a98a-46a466fa93a6', '2027-01-15T02:00:00.000Z', '2027-01-15', NULL, NULL, NULL);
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
INSERT INTO visitors VALUES (1, '8e4fbb7a-0484-4964-a59d-96715e89b60a', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', 'for-staff', '', '2027-01-15T02:00:00.000Z', '2027-01-15');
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
INSERT INTO votes VALUES (1, '49d7ef0f-5421-4f2f-9aea-1ef7e69c94bf', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '2020-01-01T00:00:00.000Z', '2099-01-01T00:00:00.000Z', 1, 1, 0, NULL, 'for-community', '');
CREATE TABLE ballots (
  vote_id TEXT NOT NULL REFERENCES votes (id),
  household_id TEXT NOT NULL REFERENCES households (id),
  occupancy_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  choice TEXT NOT NULL CHECK (choice IN ('approve', 'oppose')),
  updated_at TEXT NOT NULL,
  PRIMARY KEY (vote_id, household_id)
) STRICT, WITHOUT ROWID;
INSERT INTO ballots VALUES ('49d7ef0f-5421-4f2f-9aea-1ef7e69c94bf', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', 'approve', '2027-01-15T02:00:00.000Z');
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
INSERT INTO gas_readings VALUES (1, 'de9b3ae5-0004-4e0d-a52b-52a45b2d9b55', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '2027-01', 80000, NULL, 0, 'e43cda4d-6456-44b5-b6cb-e59d5064739e', '2027-01-15T02:00:00.000Z');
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
INSERT INTO issues VALUES (1, '7bddeae4-c83a-4029-aded-a41f3d5209bd', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', 'noise', 'replied', '2027-01-15T02:00:00.000Z', 'for-admins');
CREATE TABLE issue_replies (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  issue_id TEXT NOT NULL REFERENCES issues (id),
  author_id TEXT NOT NULL REFERENCES members (id),
  is_from_committee INTEGER NOT NULL CHECK (is_from_committee IN (0, 1)),
  text TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
INSERT INTO issue_replies VALUES (1, '84f5fa31-c172-4265-9a40-6e2e9d653583', '7bddeae4-c83a-4029-aded-a41f3d5209bd', '675497ca-662b-4dc9-9f8d-d99635e90581', 1, '已處理', '2027-01-15T02:00:00.000Z');
CREATE TABLE billing_settings (
  community_id TEXT PRIMARY KEY REFERENCES communities (id),
  collection_code TEXT NOT NULL,
  grace_days INTEGER NOT NULL,
  max_amount INTEGER NOT NULL,
  top_up_prefix TEXT NOT NULL
) STRICT;
INSERT INTO billing_settings VALUES ('7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'TST', 60, 20000, '');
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
  paid_on TEXT CHECK (paid_on IS NULL OR status = 'paid')
) STRICT;
INSERT INTO bills VALUES (1, 'd45ca9af-0195-4b86-8c06-c64702f72b66', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '2027-01', 'for-admins', 1000, '2027-01-31', '77', NULL, 'paid', '2027-01-01');
INSERT INTO bills VALUES (2, 'e36a2683-d143-4d1d-8bc6-38fe184e0d4b', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'f71d208c-0cd8-45cb-be29-9149c6e84fae', '637a34d6-c23d-4d3b-a0d9-7199d4cfdc49', '2027-01', 'Unpaid', 1000, '2027-01-31', NULL, NULL, 'unpaid', NULL);
CREATE TABLE payments (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  reference TEXT,
  transaction_id TEXT,
  amount INTEGER NOT NULL CHECK (amount > 0),
  paid_on TEXT NOT NULL,
  bill_id TEXT REFERENCES bills (id),
  problem TEXT CHECK (problem IN ('short', 'overpaid', 'repeated', 'unmatched', 'reversed')),
  note TEXT
) STRICT;
INSERT INTO payments VALUES (1, '6146f021-f5ce-44ea-bb05-07bcdb2e4917', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '77', NULL, 1000, '2027-01-01', 'd45ca9af-0195-4b86-8c06-c64702f72b66', NULL, NULL);
INSERT INTO payments VALUES (2, '4fb9c422-ccff-493e-bd3f-138479791562', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '77', NULL, 1000, '2027-01-02', 'd45ca9af-0195-4b86-8c06-c64702f72b66', 'repeated', NULL);
CREATE TABLE phone_rates (
  id TEXT PRIMARY KEY,
  community_id TEXT NOT NULL REFERENCES communities (id),
  prefix TEXT NOT NULL,
  destination TEXT NOT NULL,
  cents_per_min INTEGER NOT NULL CHECK (cents_per_min > 0),
  UNIQUE (community_id, prefix)
) STRICT;
INSERT INTO phone_rates VALUES ('d20a69a5-2a03-4516-a0a9-caa1214bb22d', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '+886', 'for-community', 100);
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
INSERT INTO phone_calls VALUES (1, '075b91be-62f6-4f16-b27e-8f2c8d408976', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', '+886900000009', 100, 30, '2027-01-15T02:00:00.000Z');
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
INSERT INTO top_ups VALUES (1, '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'e43cda4d-6456-44b5-b6cb-e59d5064739e', '5338423148525786', 100, '["160122TST","5338423148525786","012257000000100"]', '2027-01-22', 0);
CREATE TABLE phone_ledger (
  seq INTEGER PRIMARY KEY,
  member_id TEXT NOT NULL REFERENCES members (id),
  kind TEXT NOT NULL CHECK (kind IN ('storeTopUp', 'cashTopUp', 'minute', 'refund')),
  cents INTEGER NOT NULL CHECK ((cents > 0) = (kind IN ('storeTopUp', 'cashTopUp'))),
  source_id TEXT,
  at TEXT NOT NULL
) STRICT;
INSERT INTO phone_ledger VALUES (1, 'e43cda4d-6456-44b5-b6cb-e59d5064739e', 'cashTopUp', 100000, NULL, '2027-01-15T02:00:00.000Z');
INSERT INTO phone_ledger VALUES (2, 'e43cda4d-6456-44b5-b6cb-e59d5064739e', 'minute', -100, '075b91be-62f6-4f16-b27e-8f2c8d408976', '2027-01-15T02:00:02.000Z');
CREATE TABLE phone_balances (
  seq INTEGER PRIMARY KEY,
  member_id TEXT NOT NULL UNIQUE REFERENCES members (id),
  community_id TEXT NOT NULL REFERENCES communities (id),
  cents INTEGER NOT NULL CHECK (cents >= 0)
) STRICT;
INSERT INTO phone_balances VALUES (1, 'e43cda4d-6456-44b5-b6cb-e59d5064739e', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 99900);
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
INSERT INTO merchants VALUES ('990aeffa-aa99-4a20-9bc6-98d77a7cc221', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', 'for-community', 'food', 25, 121, '', '', NULL, NULL);
CREATE TABLE ad_slots (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  community_id TEXT NOT NULL REFERENCES communities (id),
  merchant_id TEXT NOT NULL REFERENCES merchants (id),
  screen TEXT NOT NULL CHECK (screen IN ('home', 'nearby')),
  active_until TEXT NOT NULL
) STRICT;
INSERT INTO ad_slots VALUES (1, '8da22d73-f3da-4cd3-a301-3ba8d70fa64a', '7cc1ecaa-81b3-4a3e-8712-68badccf999d', '990aeffa-aa99-4a20-9bc6-98d77a7cc221', 'home', '2027-01-31');
CREATE TABLE fallback_opt_outs (
  member_id TEXT PRIMARY KEY REFERENCES members (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
INSERT INTO fallback_opt_outs VALUES ('e43cda4d-6456-44b5-b6cb-e59d5064739e');
CREATE TABLE sms_fallback_communities (
  community_id TEXT PRIMARY KEY REFERENCES communities (id)
) STRICT, WITHOUT ROWID;
INSERT INTO sms_fallback_communities VALUES ('7cc1ecaa-81b3-4a3e-8712-68badccf999d');
CREATE TABLE fallback_deliveries (
  seq INTEGER PRIMARY KEY,
  message_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  is_claimed INTEGER NOT NULL DEFAULT 0 CHECK (is_claimed IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
INSERT INTO fallback_deliveries VALUES (1, 'f18d2c83-83ff-4325-9087-6c6991e26174', '675497ca-662b-4dc9-9f8d-d99635e90581', 1, '2027-01-15T02:00:00.000Z');
INSERT INTO fallback_deliveries VALUES (2, 'f86007a6-ff25-44c0-a1ca-a431b2939894', '4d61ae6c-81e4-43ad-83dd-216681e6171c', 1, '2027-01-15T02:00:00.000Z');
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
    is_emptied = NOT EXISTS (SELECT 1 FROM members WHERE household_id = OLD.household_id AND active = 1)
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
