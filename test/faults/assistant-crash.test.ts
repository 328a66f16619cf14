import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { waitUntil } from '../support/check-ins';
import { createHttpClient, createInstallClient } from '../support/http-client';
import { startJsonServer } from '../support/stores/json-server';
import { createTestCluster, startTwoNodes } from './fault-support';

const COMPLETION = { choices: [{ finish_reason: 'stop', message: { content: 'Mostly.' } }] };

test('a question whose node is killed in mid-answer counts only when its retry is answered', async () => {
  const handleCompletion = vi.fn(async () => COMPLETION).mockReturnValueOnce(new Promise(() => undefined));
  const [killedNode, otherNode] = await startTwoNodes(await createTestCluster(), {
    ASSISTANT_API_URL: await startJsonServer(handleCompletion),
    ASSISTANT_MODEL: 'test-model',
  });
  const install = await createInstallClient(killedNode.url);
  const question = { questionId: randomUUID(), text: 'Is Vake safe?', lang: 'en' };
  const interruptedRequest = install.post('/v1/assistant/questions', question).catch((error) => error);
  await waitUntil(() => expect(handleCompletion).toHaveBeenCalled());
  await killedNode.kill('SIGKILL');
  expect(await interruptedRequest).toBeInstanceOf(TypeError);

  const client = createHttpClient(otherNode.url, install.token);
  expect((await client.get('/v1/assistant/usage')).body.questionsLeft).toBe(5);
  expect((await client.post('/v1/assistant/questions', question)).body.questionsLeft).toBe(4);
});
