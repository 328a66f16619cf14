import { createChatStore } from '@travel-safety/app/src/state/guardian/chat-store';
import { createConsentStore } from '@travel-safety/app/src/state/guardian/consent-store';
import { createSosStore } from '@travel-safety/app/src/state/sos-store';
import { expect, test, vi } from 'vitest';
import { createTestContext } from '../support/memory-services';

function setUpChat({ reply = 'Mostly.', hasConsent = true } = {}) {
  const fetch = vi.fn(async (_url, _request) =>
    Response.json({ reply, questionsLeft: 4, emergency: false, actions: [] }),
  );
  const { getStore } = createTestContext({
    secrets: { get: async () => 'install-token' },
    http: { baseUrl: '', fetch },
  });
  getStore(createConsentStore).getState().setConsent(hasConsent);
  return { fetch, getChat: getStore(createChatStore).getState, getSos: getStore(createSosStore).getState };
}

test("a model's reply that begins with 112 highlights SOS", async () => {
  const { getChat, getSos } = setUpChat({ reply: '112: call now.' });
  await getChat().askQuestion('Something is odd');
  expect(getSos().isHighlighted).toBe(true);
});

test("a model's reply that begins with 112 gets a call button", async () => {
  const { getChat } = setUpChat({ reply: '112: call now.' });
  await getChat().askQuestion('Something is odd');
  expect(getChat().exchanges[0].reply.actions).toMatchObject([{ kind: 'dial', target: '112' }]);
});

test('an ordinary reply does not highlight SOS', async () => {
  const { getChat, getSos } = setUpChat({ reply: 'In an emergency, call 112.' });
  await getChat().askQuestion('Where is the police?');
  expect(getSos().isHighlighted).toBe(false);
});

test('without consent no request is sent', async () => {
  const { getChat, fetch } = setUpChat({ hasConsent: false });
  await getChat().askQuestion('Is Vake safe?');
  expect(fetch).not.toHaveBeenCalled();
});

test('an emergency is not sent as history of a later question', async () => {
  const { getChat, fetch } = setUpChat();
  getChat().answerEmergency('A man is following me', 'followed');
  await getChat().askQuestion('Is Vake safe?');
  expect(JSON.parse(fetch.mock.calls[0][1].body).history).toEqual([]);
});
