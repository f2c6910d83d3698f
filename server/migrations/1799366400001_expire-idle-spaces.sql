-- Up Migration

-- A new space's counter starts here, which is past every position of every space that was removed.
-- So a space that is made again can tell its own cursors from those of the one before it.
CREATE TABLE new_spaces (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  start_position bigint NOT NULL
);
INSERT INTO new_spaces (start_position) VALUES (0);

ALTER TABLE spaces
  ADD start_position bigint NOT NULL DEFAULT 0,
  -- The last day on which the space was read or written.
  ADD used_on date NOT NULL DEFAULT (now() AT TIME ZONE 'UTC')::date;
CREATE INDEX ON spaces (used_on) WHERE NOT erased;
