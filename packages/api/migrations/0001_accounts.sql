-- Up Migration

CREATE TABLE accounts (
  -- A hash of the provider and its subject, so an identity keeps its id after deletion.
  id text PRIMARY KEY,
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  -- Apple's refresh token, kept only so that account deletion can revoke it.
  refresh_token text,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  -- SHA-256 of the bearer token. The token itself is never stored.
  token_hash text PRIMARY KEY,
  account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

-- Not tied to an account: a sign-in must not be replayable after deletion either.
CREATE TABLE used_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE used_nonces, sessions, accounts;
