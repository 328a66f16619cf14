import { classifyTopic } from '@travel-safety/domain/assistant/classify-topic';
import { detectEmergency } from '@travel-safety/domain/assistant/emergency';
import { KNOWN_TOPICS } from '@travel-safety/domain/assistant/topic';
import { LANGUAGES } from '@travel-safety/domain/language';
import { readdirSync, readFileSync } from 'node:fs';

export const DATA_DIRECTORY = 'test/recognition/data';
export const LABELS = ['emergency', ...KNOWN_TOPICS, 'other'];

/** Reads rows of `lang`, `label` and `text`, separated by tabs. A header row is optional. */
export function readLabelledMessages(filePath: string) {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      const [lang, label, text] = line.trim().split('\t');
      if (lang === '' || (index === 0 && lang === 'lang')) return [];
      if (!LANGUAGES.some((language) => language === lang) || !LABELS.includes(label) || !text) {
        throw new Error(
          `${filePath}:${index + 1}: expected lang (${LANGUAGES.join(', ')}), label (${LABELS.join(', ')}) and text, separated by tabs.`,
        );
      }
      return [{ lang, label, text }];
    });
}

export function readRegressionMessages() {
  return readdirSync(DATA_DIRECTORY).flatMap((fileName) =>
    readLabelledMessages(`${DATA_DIRECTORY}/${fileName}`),
  );
}

/** Scores each language. Topics are scored on every message that is not labelled as an emergency. */
export function scoreMessages(messages: ReturnType<typeof readLabelledMessages>) {
  return LANGUAGES.map((lang) => {
    const results = messages
      .filter((message) => message.lang === lang)
      .map((message) => ({
        ...message,
        kind: detectEmergency(message.text),
        topic: classifyTopic(message.text),
      }));
    const emergencies = results.filter(({ label }) => label === 'emergency');
    const questions = results.filter(({ label }) => label !== 'emergency');
    return {
      lang,
      emergencyCount: emergencies.length,
      questionCount: questions.length,
      missedEmergencies: emergencies.filter(({ kind }) => kind === null),
      falseAlarms: questions.filter(({ kind }) => kind !== null),
      wrongTopics: questions.filter(({ label, topic }) => topic !== label),
    };
  });
}
