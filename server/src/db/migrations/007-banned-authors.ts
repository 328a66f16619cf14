export const bannedAuthorsSql = `
  CREATE TABLE banned_authors (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE
  );
`;
