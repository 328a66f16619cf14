import { formatAdvisory, listAdvisories } from '../check/advisories';
import { compileContentOrExit } from './compile-or-exit';

const { pack, records, nativeReviews } = compileContentOrExit();
for (const advisory of listAdvisories({ records, sources: pack.sources, nativeReviews, now: new Date() })) {
  console.log(`${formatAdvisory(advisory)}\n`);
}
console.log(`Content is valid: ${records.length} records, dataVersion ${pack.manifest.dataVersion}.`);
