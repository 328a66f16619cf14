export const contributionsSql = `
  CREATE TABLE contributions (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Null after deletion. The tombstone keeps a delayed request or another phone from restoring the record.
    content jsonb,
    poi_id text GENERATED ALWAYS AS (content ->> 'poiId') STORED,
    revision integer NOT NULL,
    writer_install_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (owner_id, poi_id)
  );
  CREATE INDEX ON contributions (poi_id, created_at, id) WHERE poi_id IS NOT NULL;

  CREATE TABLE photos (
    contribution_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    id uuid NOT NULL,
    full_jpeg bytea NOT NULL,
    thumbnail_jpeg bytea NOT NULL,
    PRIMARY KEY (contribution_id, id)
  );

  CREATE TABLE review_reports (
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    review_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    reason text NOT NULL,
    is_dismissed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (reporter_id, review_id)
  );
  CREATE INDEX ON review_reports (review_id);

  CREATE TABLE blocks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    review_id uuid NOT NULL REFERENCES contributions ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    UNIQUE (blocker_id, author_id)
  );
  CREATE INDEX ON blocks (author_id);
  CREATE INDEX ON blocks (review_id);
`;
