import type { ContentPack } from '@travel-safety/domain/content/pack';
import { sourceSchema } from '@travel-safety/domain/content/source';
import { z } from 'zod';
import { type NativeReviews, nativeReviewsSchema } from '../check/advisories';
import { DataReader, type LocatedRecord } from '../check/data-reader';
import type { Problem } from '../check/problem';
import { checkSourceReferences } from '../check/source-references';
import { type ExcludedPlaces, excludedPlacesSchema } from '../map/excluded-places';
import { compileGeography } from './compile-geography';
import { compileGuides } from './compile-guides';

const manifestSchema = z.strictObject({ dataVersion: z.int().positive() });

export interface CompiledContent {
  /** Complete only when `problems` is empty. */
  pack: ContentPack;
  /** An input of the map pack; it is not bundled. */
  excludedPlaces: ExcludedPlaces[];
  nativeReviews: NativeReviews;
  records: LocatedRecord<unknown>[];
  problems: Problem[];
}

export function compileContent(dataDirectory: string): CompiledContent {
  const reader = new DataReader(dataDirectory);
  const pack: ContentPack = {
    manifest: reader.readFile('manifest.json', manifestSchema) ?? { dataVersion: 0 },
    sources: reader.readRecords(['sources.json'], sourceSchema).map(({ value }) => value),
    ...compileGeography(reader),
    ...compileGuides(reader),
  };
  const excludedPlaces = reader
    .readRecords(['excluded-map-places.json'], excludedPlacesSchema)
    .map(({ value }) => value);
  const nativeReviews = reader.readFile('native-reviews.json', nativeReviewsSchema) ?? {};
  const problems = [...reader.problems, ...checkSourceReferences(reader.records, pack.sources)];
  return { pack, nativeReviews, excludedPlaces, records: reader.records, problems };
}
