import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ANNA_EMAIL, createSignedInInstall } from '../../support/accounts';
import {
  createContributor,
  listContents,
  PLACE,
  REVIEW,
  saveContribution,
} from '../../support/contributions';
import { startTestServer } from '../../support/test-server';

const EDITED_PLACE = { ...PLACE, name: 'Green gate guesthouse' };

test('concurrent retries create one record', async () => {
  const anna = await createContributor(await startTestServer());
  const id = randomUUID();
  const responses = await Promise.all([1, 2, 3].map(() => saveContribution(anna, PLACE, id)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await listContents(anna)).toEqual([PLACE]);
});

test('a delayed request does not undo a later edit', async () => {
  const anna = await createContributor(await startTestServer());
  const { id } = await saveContribution(anna, EDITED_PLACE, randomUUID(), 2);
  await saveContribution(anna, PLACE, id, 1);
  expect(await listContents(anna)).toEqual([EDITED_PLACE]);
});

test('a second phone’s edit applies whatever its revision', async () => {
  const server = await startTestServer();
  const anna = await createContributor(server, ANNA_EMAIL);
  const { id } = await saveContribution(anna, PLACE, randomUUID(), 5);
  await saveContribution(await createSignedInInstall(server, ANNA_EMAIL), EDITED_PLACE, id, 2);
  expect(await listContents(anna)).toEqual([EDITED_PLACE]);
});

test('a creation that arrives after its deletion is refused', async () => {
  const anna = await createContributor(await startTestServer());
  const id = randomUUID();
  await anna.delete(`/v1/contributions/${id}`);
  expect((await saveContribution(anna, PLACE, id)).body.code).toBe('deleted');
});

test('her second review of a place replaces the first', async () => {
  const anna = await createContributor(await startTestServer());
  await saveContribution(anna, REVIEW);
  await saveContribution(anna, { ...REVIEW, rating: 2 });
  expect(await listContents(anna)).toEqual([{ ...REVIEW, rating: 2 }]);
});

test('the 501st contribution is refused', async () => {
  const server = await startTestServer();
  const anna = await createContributor(server);
  await saveContribution(anna, PLACE);
  await server.queryRows(`
    INSERT INTO contributions (id, owner_id, content, revision, writer_install_id, created_at, updated_at)
    SELECT gen_random_uuid(), owner_id, content, revision, writer_install_id, created_at, updated_at
    FROM contributions, generate_series(2, 500)`);
  expect((await saveContribution(anna, PLACE)).body.code).toBe('limit_reached');
});

test('each invalid field is named in the refusal', async () => {
  const anna = await createContributor(await startTestServer());
  const cases = [
    [PLACE, { name: ' \u200B' }],
    [PLACE, { name: 'x'.repeat(81) }],
    [PLACE, { text: 'x'.repeat(501) }],
    [PLACE, { category: 'casino' }],
    [PLACE, { position: { lat: 44.8, lng: 41.7 } }],
    [PLACE, { rating: 0 }],
    [REVIEW, { rating: 6 }],
    [REVIEW, { text: 'Book at https://example.com' }],
    [REVIEW, { photoIds: [1, 2, 3, 4].map(() => randomUUID()) }],
  ];
  for (const [content, change] of cases) {
    const { body } = await saveContribution(anna, { ...content, ...change });
    expect.soft(body.message).toContain(`content/${Object.keys(change)[0]}`);
  }
});
