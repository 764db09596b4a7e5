-- Up Migration

CREATE TYPE rain_state AS ENUM ('dry', 'raining', 'unknown');

-- One cycle can update every row of both tables. A fill factor below 50 keeps each new row version
-- in its own page, so no index is written.
CREATE TABLE installs (
  -- The cycle iterates over this key. Unlike the random `id`, it follows the order of the rows on disk.
  key bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id uuid NOT NULL UNIQUE,
  secret_hash bytea NOT NULL,
  push_token text NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  psi_alert boolean NOT NULL,
  hotspot_alert boolean NOT NULL,
  quiet_hours jsonb,
  psi_state jsonb NOT NULL,
  hotspot_state jsonb NOT NULL
) WITH (fillfactor = 45);

CREATE TABLE bookmarks (
  install_key bigint NOT NULL REFERENCES installs ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  rain_state rain_state NOT NULL,
  last_notified_state rain_state NOT NULL,
  dry_since_ms bigint,
  last_sent_at_ms bigint,
  PRIMARY KEY (install_key, id)
) WITH (fillfactor = 45);

-- Holds exactly one row.
CREATE TABLE cycle_progress (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  -- A fencing token: only the run that started last may commit a batch.
  run_number bigint NOT NULL DEFAULT 0,
  -- The next run starts after this install key.
  cursor_key bigint NOT NULL DEFAULT 0,
  last_completed_cycle_ms bigint
);

INSERT INTO cycle_progress DEFAULT VALUES;

-- Down Migration

DROP TABLE cycle_progress, bookmarks, installs;
DROP TYPE rain_state;
