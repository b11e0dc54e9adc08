-- Up Migration

CREATE TABLE entitlements (
  -- Apple's original transaction id or Google's purchase token. The key binds it to one account.
  transaction_id text PRIMARY KEY,
  account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
  product_id text NOT NULL,
  purchased_at timestamptz NOT NULL
);
CREATE INDEX entitlements_account_id ON entitlements (account_id);

-- Separate from entitlements: a store can report a refund before any device sends the receipt.
CREATE TABLE refunds (
  transaction_id text PRIMARY KEY
);

-- Down Migration

DROP TABLE refunds, entitlements;
