import { expect, test } from 'vitest';
import { configSchema, parseSettings } from './config';

test.each([
  ['TRUSTED_PROXIES', 'proxy.internal'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings(configSchema.partial(), { [name]: value })).toThrow(`${name} must`);
});

test('TRUSTED_PROXIES accepts addresses and ranges with spaces between them', () => {
  const settings = parseSettings(configSchema.partial(), { TRUSTED_PROXIES: '10.0.0.0/8, ::1' });
  expect(settings.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});
