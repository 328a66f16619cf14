import { writeFileSync } from 'node:fs';
import { readRegressionMessages } from './score-messages';
import { trainClassifier, WEIGHTS_PATH } from './train-classifier';

const messages = readRegressionMessages();
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(trainClassifier(messages), null, 2)}\n`);
console.log(`Wrote ${WEIGHTS_PATH} from ${messages.length} messages.`);
