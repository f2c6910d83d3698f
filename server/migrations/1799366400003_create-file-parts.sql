-- Up Migration

CREATE TABLE file_parts (
  space bytea NOT NULL REFERENCES spaces ON DELETE CASCADE,
  file text COLLATE "C" NOT NULL,
  index integer NOT NULL,
  sealed bytea NOT NULL,
  PRIMARY KEY (space, file, index)
);
-- Ciphertext does not compress, so PostgreSQL need not try.
ALTER TABLE file_parts ALTER sealed SET STORAGE EXTERNAL;

ALTER TABLE spaces
  ADD part_count integer NOT NULL DEFAULT 0,
  ADD part_bytes integer NOT NULL DEFAULT 0;
-- Finds the erased spaces whose parts are still to be deleted.
CREATE INDEX ON spaces (key) WHERE erased AND part_count > 0;

-- On an insert, OLD is null. On a delete, NEW is.
CREATE FUNCTION tally_part() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE spaces SET
    part_count = part_count + CASE TG_OP WHEN 'INSERT' THEN 1 WHEN 'DELETE' THEN -1 ELSE 0 END,
    part_bytes = part_bytes
      + coalesce(octet_length(NEW.sealed), 0)
      - coalesce(octet_length(OLD.sealed), 0)
  WHERE key = coalesce(NEW.space, OLD.space);
  RETURN NULL;
END
$$;

CREATE TRIGGER tally_part AFTER INSERT OR UPDATE OR DELETE ON file_parts
FOR EACH ROW EXECUTE FUNCTION tally_part();
