export interface IdentityTables {
  users: { id: string; created_at: Date };
  installs: { id: string; user_id: string; token_hash: Buffer; created_at: Date };
  rate_limits: { key_hash: Buffer; used_count: number; resets_at: Date };
}
