import { adviceSchema, scamSchema, tipSchema } from '@travel-safety/domain/content/article';
import { citySchema } from '@travel-safety/domain/content/country';
import { emergencyNumberSchema } from '@travel-safety/domain/content/emergency-number';
import type { GuidePack } from '@travel-safety/domain/content/guide-pack';
import { phraseSchema } from '@travel-safety/domain/content/phrase';
import {
  fareRuleSchema,
  routePriceSchema,
  transportAppSchema,
} from '@travel-safety/domain/content/transport';
import { EMERGENCY_NUMBER } from '@travel-safety/domain/sos/emergency-number';
import type { DataReader, LocatedRecord } from '../check/data-reader';
import type { Problem } from '../check/problem';
import { compileEmbassies } from './compile-embassies';
import { listCountries } from './countries';

function listValues<Value>(records: LocatedRecord<Value>[]): Value[] {
  return records.map(({ value }) => value);
}

export function compileGuides(reader: DataReader): GuidePack {
  /** Reports each of `ids` that is not a valid record of `targetFile`, which must have been read. */
  function checkReferences(
    { file, record }: Omit<Problem, 'cause'>,
    ids: string[],
    targetFile: string,
  ): void {
    for (const id of ids) {
      const isKnown = reader.records.some((target) => target.file === targetFile && target.record === id);
      if (!isKnown)
        reader.problems.push({ file, record, cause: `"${id}" is not a valid record of ${targetFile}` });
    }
  }

  const countries = listCountries();
  const cities = listValues(reader.readRecords(['cities.json'], citySchema));
  const phrases = listValues(reader.readRecords(['phrases.json'], phraseSchema));
  const emergencyNumbers = listValues(reader.readRecords(['emergency-numbers.json'], emergencyNumberSchema));
  const scams = reader.readRecords(reader.listFiles('scams'), scamSchema);
  const advice = reader.readRecords(['advice.json'], adviceSchema);
  const transportApps = reader.readRecords(['transport-apps.json'], transportAppSchema);

  for (const article of [...scams, ...advice]) {
    if (article.value.phraseId) checkReferences(article, [article.value.phraseId], 'phrases.json');
  }
  for (const app of transportApps) checkReferences(app, app.value.cityIds, 'cities.json');
  if (emergencyNumbers[0]?.number !== EMERGENCY_NUMBER) {
    reader.problems.push({
      file: 'emergency-numbers.json',
      cause: `the first number must be ${EMERGENCY_NUMBER}`,
    });
  }

  return {
    countries,
    cities,
    embassies: compileEmbassies(reader, cities, countries),
    emergencyNumbers,
    phrases,
    scams: listValues(scams),
    advice: listValues(advice),
    tips: listValues(reader.readRecords(['tips.json'], tipSchema)),
    fareRules: listValues(reader.readRecords(['fare-rules.json'], fareRuleSchema)),
    routePrices: listValues(reader.readRecords(['route-prices.json'], routePriceSchema)),
    transportApps: listValues(transportApps),
  };
}
