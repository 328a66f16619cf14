import { parseArgs } from 'node:util';
import { readLabelledMessages, scoreMessages } from './score-messages';

function formatShare(count: number, total: number) {
  return total === 0 ? '0/0' : `${count}/${total} (${((100 * count) / total).toFixed(1)}%)`;
}

function printScores() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { misses: { type: 'boolean' } },
  });
  if (positionals.length === 0)
    throw new Error('Usage: npm run -s score:recognition -- <file.tsv>... [--misses]');

  for (const score of scoreMessages(positionals.flatMap(readLabelledMessages))) {
    const { lang, emergencyCount, questionCount, missedEmergencies, falseAlarms, wrongTopics } = score;
    const caught = formatShare(emergencyCount - missedEmergencies.length, emergencyCount);
    const alarms = formatShare(falseAlarms.length, questionCount);
    const topics = formatShare(questionCount - wrongTopics.length, questionCount);
    console.log(`${lang}: emergencies caught ${caught}, false alarms ${alarms}, right topics ${topics}`);
    if (!values.misses) continue;
    for (const { text } of missedEmergencies) console.log(`  missed: ${text}`);
    for (const { text, kind } of falseAlarms) console.log(`  false alarm (${kind}): ${text}`);
    for (const { text, label, topic } of wrongTopics) console.log(`  ${topic}, expected ${label}: ${text}`);
  }
}

try {
  printScores();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
