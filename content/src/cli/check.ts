import { compileContentOrExit } from './compile-or-exit';

const { pack, records } = compileContentOrExit();
console.log(`Content is valid: ${records.length} records, dataVersion ${pack.manifest.dataVersion}.`);
