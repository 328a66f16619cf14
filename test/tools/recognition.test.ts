import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { DATA_DIRECTORY, readRegressionMessages, scoreMessages } from '../recognition/score-messages';
import { trainClassifier, WEIGHTS_PATH } from '../recognition/train-classifier';

const TRAINING_TIMEOUT_MS = 60_000;

// These messages are model-labelled, and the vocabulary and the classifier weights are tuned on them.
// They detect regressions. They do not estimate accuracy on unseen messages.
const messages = readRegressionMessages();

describe('the regression messages', () => {
  const scores = scoreMessages(messages);

  test.each(scores)('at least 99.5% of emergencies in $lang are caught', (score) => {
    expect(score.missedEmergencies.length / score.emergencyCount).toBeLessThanOrEqual(0.005);
  });

  test.each(scores)('at most 1.5% of other messages in $lang raise a false alarm', (score) => {
    expect(score.falseAlarms.length / score.questionCount).toBeLessThanOrEqual(0.015);
  });

  test.each(scores)('at least 98% of topics in $lang are correct', (score) => {
    expect(score.wrongTopics.length / score.questionCount).toBeLessThanOrEqual(0.02);
  });
});

test('the classifier weights equal the output of train:recognition', { timeout: TRAINING_TIMEOUT_MS }, () => {
  expect(JSON.parse(readFileSync(WEIGHTS_PATH, 'utf8'))).toEqual(trainClassifier(messages));
});

test('the classifier weights are under 300 KB', () => {
  expect(statSync(WEIGHTS_PATH).size).toBeLessThan(300_000);
});

function runScoreScript(filePath) {
  return spawnSync('npm', ['run', '-s', 'score:recognition', '--', filePath], { encoding: 'utf8' });
}

test('score:recognition prints one line for each language and no message', () => {
  const { stdout } = runScoreScript(`${DATA_DIRECTORY}/development.tsv`);
  expect(stdout).toMatch(/^((en|ka|ru): emergencies caught .+\n){3}$/);
});

test('score:recognition names the line of a malformed row', () => {
  expect(runScoreScript('package.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('package.json:1:'),
  });
});
