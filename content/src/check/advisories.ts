import type { Source } from '@travel-safety/domain/content/source';
import { listCitedSources } from '@travel-safety/domain/help/sources';
import { z } from 'zod';
import type { LocatedRecord } from './data-reader';
import { collectCitations } from './source-references';

const MAX_SOURCE_AGE_YEARS = 2;

/** For each file, the ids of the records whose Georgian and Russian a native speaker has reviewed. */
export const nativeReviewsSchema = z.record(z.string(), z.array(z.string()));

export type NativeReviews = z.infer<typeof nativeReviewsSchema>;

interface Advisory {
  title: string;
  records: LocatedRecord<unknown>[];
}

interface AdvisoryInputs {
  records: LocatedRecord<unknown>[];
  sources: Source[];
  nativeReviews: NativeReviews;
  now: Date;
}

/** Lists valid records that need an editor's attention. Each citation in a record is judged separately. */
export function listAdvisories({ records, sources, nativeReviews, now }: AdvisoryInputs): Advisory[] {
  const cutoffMs = new Date(now).setUTCFullYear(now.getUTCFullYear() - MAX_SOURCE_AGE_YEARS);
  const getNewestDate = (sourceIds: string[]): string =>
    listCitedSources(sources, sourceIds)[0]?.date ?? 'undated';
  const filterByCitation = (predicate: (sourceIds: string[]) => boolean): LocatedRecord<unknown>[] =>
    records.filter(({ value }) => collectCitations(value).some(predicate));
  const unreviewedRecords = records.filter(
    ({ file, record, value }) =>
      JSON.stringify(value).includes('"ka":') && !nativeReviews[file]?.includes(record),
  );

  return [
    { title: 'Rests on one source', records: filterByCitation((ids) => new Set(ids).size === 1) },
    {
      title: 'Over two years old',
      records: filterByCitation((ids) => Date.parse(getNewestDate(ids)) < cutoffMs),
    },
    { title: 'Undated', records: filterByCitation((ids) => getNewestDate(ids) === 'undated') },
    { title: 'Awaits a native speaker', records: unreviewedRecords },
  ];
}

export function formatAdvisory({ title, records }: Advisory): string {
  const files = [...new Set(records.map(({ file }) => file))].sort();
  const lines = files.map((file) => {
    const ids = records.filter((entry) => entry.file === file).map(({ record }) => record);
    return `  ${file}: ${ids.sort().join(', ')}`;
  });
  return [`${title} (${records.length})`, ...lines].join('\n');
}
