import type { ContentPack } from '@travel-safety/domain/content/pack';
import { sourceSchema } from '@travel-safety/domain/content/source';
import { z } from 'zod';
import { DataReader, type LocatedRecord } from '../check/data-reader';
import type { Problem } from '../check/problem';
import { checkSourceReferences } from '../check/source-references';

const manifestSchema = z.strictObject({ dataVersion: z.int().positive() });

export interface CompiledContent {
  /** Complete only when `problems` is empty. */
  pack: ContentPack;
  records: LocatedRecord<unknown>[];
  problems: Problem[];
}

export function compileContent(dataDirectory: string): CompiledContent {
  const reader = new DataReader(dataDirectory);
  const pack: ContentPack = {
    manifest: reader.readFile('manifest.json', manifestSchema) ?? { dataVersion: 0 },
    sources: reader.readRecords(['sources.json'], sourceSchema).map(({ value }) => value),
  };
  const problems = [...reader.problems, ...checkSourceReferences(reader.records, pack.sources)];
  return { pack, records: reader.records, problems };
}
