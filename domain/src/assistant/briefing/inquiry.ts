import type { ContentPack } from '../../content/pack';
import type { PlaceCategory } from '../../content/place-category';
import type { LatLng } from '../../geo/coordinates';
import type { Lang } from '../../language';
import type { Atlas } from '../../map/atlas';
import type { Period } from '../../time/period';
import type { LocationFinder } from '../locations/location-finder';
import type { NamedLocation } from '../locations/named-locations';
import type { ReplyAction } from '../reply-action';
import type { Figures } from './figures';
import type { Subject } from './subject-words';

/** An analysed question, with the data that can answer it. */
export interface Inquiry {
  content: ContentPack;
  atlas: Atlas;
  findLocations: LocationFinder;
  text: string;
  lang: Lang;
  now: Date;
  /** The period that the question asks about, or else the current one. */
  period: Period;
  subjects: Set<Subject>;
  locations: NamedLocation[];
  /** Whether the question names a place that neither the content nor the map data has. */
  hasUnknownPlace: boolean;
  /** The category of place that the question asks for. */
  category: PlaceCategory | null;
  figures: Figures;
  /** `null` when her position is unknown or outside Georgia. */
  position: LatLng | null;
  isAbroad: boolean;
  description: string | undefined;
  nationality: string | null;
}

export interface Findings {
  /** Whole sentences in her language, the direct answer first. */
  facts: string[];
  actions: ReplyAction[];
}

type Optional<Value> = Value | false | null | undefined;

/** Drops the entries that a condition left empty. */
export function createFindings(facts: Optional<string>[], actions: Optional<ReplyAction>[] = []): Findings {
  return {
    facts: facts.flatMap((fact) => fact || []),
    actions: actions.flatMap((action) => action || []),
  };
}

export function mergeFindings(...parts: Optional<Findings>[]): Findings {
  return {
    facts: parts.flatMap((part) => (part ? part.facts : [])),
    actions: parts.flatMap((part) => (part ? part.actions : [])),
  };
}

export function formatList(heading: string, items: string[]): string {
  return [heading, ...items.map((item) => `• ${item}`)].join('\n');
}
