import type { Source } from './source';

/** The editor's content as bundled. Each property is parsed on first access. */
export interface ContentPack {
  manifest: { dataVersion: number };
  sources: Source[];
}
