-- Up Migration

-- Every cursor carries the epoch. Replacing it after a restore makes all devices pull afresh.
CREATE TABLE epoch (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  value uuid NOT NULL
);
INSERT INTO epoch (value) VALUES (gen_random_uuid());

-- The key is the SHA-256 of the vault ID. An erased space keeps its row, so that it answers 410.
CREATE TABLE spaces (
  key bytea PRIMARY KEY,
  erased boolean NOT NULL DEFAULT false,
  counter bigint NOT NULL DEFAULT 0,
  blob_count integer NOT NULL DEFAULT 0,
  byte_count integer NOT NULL DEFAULT 0
);

CREATE TABLE blobs (
  space bytea NOT NULL REFERENCES spaces,
  id text COLLATE "C" NOT NULL,
  -- The space's counter when this blob was last written.
  position bigint NOT NULL,
  revision bigint NOT NULL,
  -- Text, because a client decrypts with these exact characters.
  updated_at text NOT NULL,
  deleted boolean NOT NULL,
  nonce bytea NOT NULL,
  ciphertext bytea NOT NULL,
  PRIMARY KEY (space, id),
  UNIQUE (space, position)
);
-- Ciphertext does not compress, so PostgreSQL need not try.
ALTER TABLE blobs ALTER ciphertext SET STORAGE EXTERNAL;

CREATE TABLE pairings (
  id text PRIMARY KEY,
  body jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON pairings (expires_at);

CREATE TABLE diagnostics (
  day date NOT NULL,
  report jsonb NOT NULL
);
CREATE INDEX ON diagnostics (day);
