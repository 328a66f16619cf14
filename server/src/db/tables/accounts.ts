export interface AccountTables {
  accounts: { user_id: string; address: string };
  verification_codes: {
    address_hash: Buffer;
    requester_hash: Buffer;
    code_hash: Buffer;
    attempt_count: number;
    expires_at: Date;
  };
}
