import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import {
  type BriefingBuilder,
  createBriefingBuilder,
} from '@travel-safety/domain/assistant/briefing/briefing';
import { detectEmergency } from '@travel-safety/domain/assistant/emergency';
import { SUGGESTED_QUESTIONS } from '@travel-safety/domain/assistant/suggestions';
import { LANGUAGES } from '@travel-safety/domain/language';
import { createAtlas } from '@travel-safety/domain/map/atlas';

const WARM_UP_POSITION = { lat: 41.7, lng: 44.8 };
/** The first route decodes nearly all national roads. The others load the street graph and the search index. */
const WARM_UP_FARE_TEXTS = [
  'Taxi price from Sighnaghi to Batumi',
  'Taxi price to Avlabari',
  'Taxi price to Pekini Avenue',
];

let briefingBuilder: BriefingBuilder | undefined;

export function getBriefingBuilder(): BriefingBuilder {
  briefingBuilder ??= createBriefingBuilder(pack, createAtlas(pack, mapPack));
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
