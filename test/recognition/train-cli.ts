import { writeFileSync } from 'node:fs';
import { readRegressionMessages } from './score-messages';
import { trainWording, WEIGHTS_PATH } from './train-wording';

const messages = readRegressionMessages();
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(trainWording(messages), null, 2)}\n`);
console.log(`Wrote ${WEIGHTS_PATH} from ${messages.length} messages.`);
