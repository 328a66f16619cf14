import { expect, test } from 'vitest';
import { connectClient } from './connect-client';

test('a password with an unescaped character is reported as a fault of DATABASE_URL', async () => {
  await expect(connectClient('postgres://anna:pass#word@127.0.0.1/safety')).rejects.toThrow(
    'Cannot read DATABASE_URL',
  );
});
