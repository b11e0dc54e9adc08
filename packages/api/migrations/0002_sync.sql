-- Up Migration

-- The small part of an account's data, which every sync reads. A high TOAST target keeps the
-- row inline and uncompressed.
CREATE TABLE sync_states (
  account_id text PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  -- Incremented by every write. A write applies only to the revision that it read.
  revision integer NOT NULL,
  -- JSON of the progress, the timers and the total length of the records.
  summary text NOT NULL,
  -- The version of each row of sync_records, by name.
  versions jsonb NOT NULL
) WITH (toast_tuple_target = 8160);

-- Saves, bookmarks, entry flags and chapter results. A sync touches only those that differ.
CREATE TABLE sync_records (
  account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- "<table>.<key>", such as "saves.12".
  name text NOT NULL,
  -- JSON of the stamped record.
  body text NOT NULL,
  PRIMARY KEY (account_id, name)
);
-- Large bodies are mostly JPEG data, which does not compress.
ALTER TABLE sync_records ALTER COLUMN body SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE sync_records, sync_states;
