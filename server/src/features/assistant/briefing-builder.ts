import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import {
  type BriefingBuilder,
  createBriefingBuilder,
} from '@travel-safety/domain/assistant/briefing/briefing';
import { detectEmergency } from '@travel-safety/domain/assistant/emergency';
import { SUGGESTED_QUESTIONS } from '@travel-safety/domain/assistant/suggestions';
import { LANGUAGES } from '@travel-safety/domain/language';
import { type Atlas, createAtlas } from '@travel-safety/domain/map/atlas';
import { toGridPoint } from '@travel-safety/domain/wayfinding/pack/grid';

const WARM_UP_POSITION = { lat: 41.7, lng: 44.8 };
/** These use the national roads, the street graph and the search index. */
const WARM_UP_FARE_TEXTS = [
  'Taxi price from Sighnaghi to Batumi',
  'Taxi price to Avlabari',
  'Taxi price to Pekini Avenue',
];

const COUNTRY_RADIUS_M = 500_000;

let briefingBuilder: BriefingBuilder | undefined;

function createAtlasWithDecodedRoads(): Atlas {
  const atlas = createAtlas(pack, mapPack);
  atlas.roadGraph.listCandidateEdges(toGridPoint(WARM_UP_POSITION), COUNTRY_RADIUS_M);
  return atlas;
}

export function getBriefingBuilder(): BriefingBuilder {
  briefingBuilder ??= createBriefingBuilder(pack, createAtlasWithDecodedRoads());
  return briefingBuilder;
}

/** Builds the lazy indexes. Call it before listening: otherwise the first question stalls requests and alerts. */
export function warmUpAssistant(now: Date): void {
  for (const lang of LANGUAGES) {
    for (const text of [...Object.values(SUGGESTED_QUESTIONS[lang]), ...WARM_UP_FARE_TEXTS]) {
      detectEmergency(text);
      getBriefingBuilder()({ text, lang, history: [], ...WARM_UP_POSITION }, now);
    }
  }
}
