import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readLabelledMessages, scoreMessages } from '../recognition/score-messages';

// These sets are model-labelled, and the vocabulary was tuned on each after its first scoring.
// They detect regressions. They do not estimate accuracy on unseen messages.
const DATA_DIRECTORY = 'test/recognition/data';

describe.each(readdirSync(DATA_DIRECTORY))('%s', (fileName) => {
  const scores = scoreMessages(readLabelledMessages(`${DATA_DIRECTORY}/${fileName}`));

  test.each(scores)('at least 98% of emergencies in $lang are caught', (score) => {
    expect(score.missedEmergencies.length / score.emergencyCount).toBeLessThanOrEqual(0.02);
  });

  test.each(scores)('at most 3% of other messages in $lang raise a false alarm', (score) => {
    expect(score.falseAlarms.length / score.questionCount).toBeLessThanOrEqual(0.03);
  });

  test.each(scores)('at least 90% of topics in $lang are correct', (score) => {
    expect(score.wrongTopics.length / score.questionCount).toBeLessThanOrEqual(0.1);
  });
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
