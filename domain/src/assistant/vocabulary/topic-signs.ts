import type { KnownTopic } from '../topic';
import { AREA_SIGNS } from './topics/area';
import { FARE_SIGNS } from './topics/fare';
import { NEAREST_SIGNS } from './topics/nearest';
import { PHRASE_SIGNS } from './topics/phrase';
import { PLAN_SIGNS } from './topics/plan';
import { SCAM_SIGNS } from './topics/scam';
import { TONIGHT_SIGNS } from './topics/tonight';
import type { Signs } from './strength';

export const TOPIC_SIGNS: Record<KnownTopic, Signs> = {
  area: AREA_SIGNS,
  fare: FARE_SIGNS,
  nearest: NEAREST_SIGNS,
  phrase: PHRASE_SIGNS,
  plan: PLAN_SIGNS,
  scam: SCAM_SIGNS,
  tonight: TONIGHT_SIGNS,
};
