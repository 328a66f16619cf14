export const accountsSql = `
  CREATE TABLE accounts (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    address text NOT NULL UNIQUE
  );

  CREATE TABLE verification_codes (
    address_hash bytea NOT NULL,
    requester_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (address_hash, requester_hash)
  );
`;
