import { startTestServer, type TestServerOptions } from './test-server';

export const EMERGENCY_TEXT = 'A man is following me';

export async function startAssistantServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const install = await server.createInstall();
  const askQuestion = (question = {}) =>
    install.post('/v1/assistant/questions', { text: 'Is Vake safe?', lang: 'en', ...question });
  return {
    ...server,
    install,
    askQuestion,
    /** Resolves to the statuses of `count` concurrent questions, in ascending order. */
    async askConcurrently(count: number, question = {}) {
      const responses = await Promise.all(Array.from({ length: count }, () => askQuestion(question)));
      return responses.map(({ status }) => status).sort();
    },
    getQuestionsLeft: async () => (await install.get('/v1/assistant/usage')).body.questionsLeft,
  };
}
