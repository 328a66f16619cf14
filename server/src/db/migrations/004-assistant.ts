export const assistantSql = `
  CREATE TABLE assistant_usage (
    install_id uuid PRIMARY KEY REFERENCES installs ON DELETE CASCADE,
    used_count integer NOT NULL
  );

  -- One row for each attempt at a free question. Until it is answered or expires, it reserves that question.
  CREATE TABLE assistant_attempts (
    id uuid PRIMARY KEY,
    install_id uuid NOT NULL REFERENCES installs ON DELETE CASCADE,
    question_hash bytea NOT NULL,
    is_answered boolean NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON assistant_attempts (install_id);

  CREATE TABLE assistant_reports (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lang text NOT NULL,
    reply text NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON assistant_reports (user_id);
`;
