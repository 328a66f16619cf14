export const premiumSql = `
  CREATE TABLE purchases (
    store text NOT NULL,
    transaction_id text NOT NULL,
    original_transaction_id text NOT NULL,
    -- Purchases that are restored together. All of a user's purchases share one chain, which outlives the user.
    chain_id uuid NOT NULL,
    -- Null until a phone submits a receipt, and after account deletion.
    user_id uuid REFERENCES users,
    product_id text NOT NULL,
    purchased_at timestamptz NOT NULL,
    period_ends_at timestamptz,
    grace_ends_at timestamptz,
    will_renew boolean NOT NULL,
    status text NOT NULL CHECK (status IN ('paid', 'refunded', 'voided')),
    reported_at timestamptz NOT NULL,
    PRIMARY KEY (store, transaction_id)
  );
  CREATE INDEX ON purchases (store, original_transaction_id);
  CREATE INDEX ON purchases (chain_id);
  CREATE INDEX ON purchases (user_id);
`;
