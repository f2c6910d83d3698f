-- Up Migration

-- The checksum is the XOR of the space's nonces. blob_count and byte_count include the tombstones.
ALTER TABLE spaces
  ADD checksum bit(96) NOT NULL DEFAULT 0::bit(96),
  ADD tombstone_count integer NOT NULL DEFAULT 0,
  ADD tombstone_bytes integer NOT NULL DEFAULT 0;

CREATE FUNCTION nonce_bits(nonce bytea) RETURNS bit(96) LANGUAGE sql IMMUTABLE AS $$
  SELECT ('x' || encode(nonce, 'hex'))::bit(96)
$$;

-- On an insert, OLD is null.
CREATE FUNCTION tally_blob() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE spaces SET
    checksum = checksum # nonce_bits(NEW.nonce) # coalesce(nonce_bits(OLD.nonce), 0::bit(96)),
    tombstone_count = tombstone_count
      + CASE WHEN NEW.deleted THEN 1 ELSE 0 END
      - CASE WHEN OLD.deleted THEN 1 ELSE 0 END,
    tombstone_bytes = tombstone_bytes
      + CASE WHEN NEW.deleted THEN octet_length(NEW.ciphertext) ELSE 0 END
      - CASE WHEN OLD.deleted THEN octet_length(OLD.ciphertext) ELSE 0 END
  WHERE key = NEW.space;
  RETURN NULL;
END
$$;

-- A trigger also counts what a process of the previous release writes during an upgrade.
-- Blobs are deleted only with their whole space, so deletions need no tally.
CREATE TRIGGER tally_blob AFTER INSERT OR UPDATE ON blobs
FOR EACH ROW EXECUTE FUNCTION tally_blob();

UPDATE spaces
SET checksum = tally.checksum,
    tombstone_count = tally.tombstone_count,
    tombstone_bytes = tally.tombstone_bytes
FROM (
  SELECT space,
         bit_xor(nonce_bits(nonce)) AS checksum,
         count(*) FILTER (WHERE deleted) AS tombstone_count,
         coalesce(sum(octet_length(ciphertext)) FILTER (WHERE deleted), 0) AS tombstone_bytes
  FROM blobs GROUP BY space
) AS tally
WHERE key = tally.space;
