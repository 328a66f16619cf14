export const identitySql = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE installs (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON installs (user_id);

  CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    used_count integer NOT NULL,
    resets_at timestamptz NOT NULL
  );
`;
