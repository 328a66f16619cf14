import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { EMERGENCY_TEXT, startAssistantServer } from '../../support/assistant';
import { grantLapsedPremium, grantPremium } from '../../support/premium';

const EMERGENCY_REPLY = { status: 200, body: { reply: expect.stringMatching(/^112/), emergency: true } };

test('twenty concurrent questions spend exactly five', async () => {
  const { askConcurrently } = await startAssistantServer();
  expect(await askConcurrently(20)).toEqual([...Array(5).fill(200), ...Array(15).fill(402)]);
});

test('concurrent retries of one question count once', async () => {
  const { askConcurrently, getQuestionsLeft } = await startAssistantServer();
  expect(await askConcurrently(3, { questionId: randomUUID() })).toEqual([200, 200, 200]);
  expect(await getQuestionsLeft()).toBe(4);
});

test('a retry of the fifth question is answered', async () => {
  const { askConcurrently, askQuestion } = await startAssistantServer();
  const questionId = randomUUID();
  await askConcurrently(4);
  await askQuestion({ questionId });
  expect(await askQuestion({ questionId })).toMatchObject({ status: 200, body: { questionsLeft: 0 } });
});

test('another text under the same id is a new question', async () => {
  const { askQuestion } = await startAssistantServer();
  const questionId = randomUUID();
  await askQuestion({ questionId });
  expect((await askQuestion({ questionId, text: 'Is Gori safe?' })).body.questionsLeft).toBe(3);
});

test('questions whose engine never returns are free again after a minute', async () => {
  let endStalledCalls;
  const stalledReply = new Promise((resolve) => (endStalledCalls = resolve));
  const generateReply = vi.fn(() => stalledReply);
  const { askConcurrently, askQuestion, clock } = await startAssistantServer({
    assistantEngine: { generateReply },
  });
  const stalledRequests = askConcurrently(5);
  await vi.waitFor(() => expect(generateReply).toHaveBeenCalledTimes(5), 10_000);

  clock.advanceMinutes(1);
  generateReply.mockResolvedValue({ ok: true, value: 'Yes.' });
  const response = await askQuestion();
  endStalledCalls({ ok: false, reason: 'timeout' });
  await stalledRequests;
  expect(response.body.questionsLeft).toBe(4);
});

test('Premium removes the limit', async () => {
  const { askConcurrently, askQuestion, install } = await startAssistantServer();
  await askConcurrently(5);
  await grantPremium(install);
  expect(await askQuestion()).toMatchObject({ status: 200, body: { questionsLeft: null } });
});

test('lapsed Premium has the free limit', async () => {
  const { askConcurrently, install } = await startAssistantServer();
  await grantLapsedPremium(install);
  expect((await askConcurrently(6)).at(-1)).toBe(402);
});

test('an emergency is not counted and never reaches the engine', async () => {
  const generateReply = vi.fn();
  const { askQuestion } = await startAssistantServer({ assistantEngine: { generateReply } });
  expect((await askQuestion({ text: EMERGENCY_TEXT })).body).toMatchObject({
    emergency: true,
    questionsLeft: 5,
  });
  expect(generateReply).not.toHaveBeenCalled();
});

test('an emergency is answered past the quota and the rate limit', async () => {
  const { askConcurrently, askQuestion } = await startAssistantServer();
  expect((await askConcurrently(31)).at(-1)).toBe(429);
  expect(await askQuestion({ text: EMERGENCY_TEXT })).toMatchObject(EMERGENCY_REPLY);
});

test('without an engine only an emergency is answered', async () => {
  const { askQuestion } = await startAssistantServer({ assistantEngine: undefined });
  expect((await askQuestion()).status).toBe(503);
  expect(await askQuestion({ text: EMERGENCY_TEXT })).toMatchObject(EMERGENCY_REPLY);
});

test('a question over 1,000 characters is refused with its cause', async () => {
  const { askQuestion } = await startAssistantServer();
  expect(await askQuestion({ text: 'a'.repeat(1001) })).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/text.*1000/) },
  });
});

test('a reported reply is stored for the operator', async () => {
  const { install, queryRows } = await startAssistantServer();
  await install.post('/v1/assistant/reports', { reply: 'Wrong advice', lang: 'en' });
  expect(await queryRows('SELECT reply FROM assistant_reports')).toEqual([{ reply: 'Wrong advice' }]);
});
