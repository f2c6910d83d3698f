-- Up Migration

-- The key is the SHA-256 of the rescue ID.
CREATE TABLE rescues (
  space bytea PRIMARY KEY REFERENCES spaces ON DELETE CASCADE,
  key bytea NOT NULL CONSTRAINT rescue_key_is_unique UNIQUE,
  body jsonb NOT NULL
);

CREATE FUNCTION erase_rescue() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM rescues WHERE space = NEW.key;
  RETURN NULL;
END
$$;

-- A trigger also covers a space that an operator, or a process of the previous release, erases.
CREATE TRIGGER erase_rescue AFTER UPDATE OF erased ON spaces
FOR EACH ROW WHEN (NEW.erased) EXECUTE FUNCTION erase_rescue();
