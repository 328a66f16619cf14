import { citySchema } from '@travel-safety/domain/content/country';
import type { GuidePack } from '@travel-safety/domain/content/guide-pack';
import type { DataReader } from '../check/data-reader';
import { compileEmbassies } from './compile-embassies';
import { listCountries } from './countries';

export function compileGuides(reader: DataReader): GuidePack {
  const countries = listCountries();
  const cities = reader.readRecords(['cities.json'], citySchema).map(({ value }) => value);
  return { countries, cities, embassies: compileEmbassies(reader, cities, countries) };
}
