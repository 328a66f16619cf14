import { LIMIT_RETENTION_MS } from '@travel-safety/server/retention-periods';
import { expect, test } from 'vitest';
import { requestCode } from '../support/accounts';
import { startCheckIn } from '../support/check-ins';
import { startTestServer } from '../support/test-server';

function listTags(pageHtml: string) {
  return pageHtml.match(/<(h2|p|dt)>/g);
}

test('the privacy page states the retention period of an alert in each language', async () => {
  const { anonymous } = await startTestServer();
  for (const [lang, period] of Object.entries({ en: '7 days', ka: '7 დღე', ru: '7 дней' })) {
    expect((await anonymous.get(`/privacy?lang=${lang}`)).body).toContain(period);
  }
});

test.each(['/privacy', '/terms'])('the translations of %s omit no paragraph', async (path) => {
  const { anonymous } = await startTestServer();
  const expectedTags = listTags((await anonymous.get(`${path}?lang=en`)).body);
  expect(expectedTags).toContain('<h2>');
  for (const lang of ['ka', 'ru']) {
    expect(listTags((await anonymous.get(`${path}?lang=${lang}`)).body)).toEqual(expectedTags);
  }
});

test('OPERATOR_CONTACT is shown as text', async () => {
  const { anonymous } = await startTestServer({ settings: { OPERATOR_CONTACT: 'Help <help@example.com>' } });
  expect((await anonymous.get('/terms')).body).toMatch(/Help &(lt|#60);help@example\.com/);
});

test('no limit keeps its hash for longer than the privacy page states', async () => {
  const server = await startTestServer();
  const install = await server.createInstall();
  await startCheckIn(install);
  await requestCode(install);
  await install.post('/v1/assistant/questions', { text: 'Plan my day', lang: 'en' });
  const [{ max: latestExpiry }] = await server.queryRows(
    'SELECT max(resets_at) FROM (SELECT resets_at FROM rate_limits UNION SELECT expires_at FROM quota_entries) limits',
  );
  expect(latestExpiry.getTime() - server.clock.now().getTime()).toBeLessThanOrEqual(LIMIT_RETENTION_MS);
});
