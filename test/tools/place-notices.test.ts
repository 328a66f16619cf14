import { pack } from '@travel-safety/content/pack';
import { createBriefingBuilder } from '@travel-safety/domain/assistant/briefing/briefing';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { EMPTY_MAP_PACK } from '@travel-safety/domain/map/empty-map-pack';
import { expect, test } from 'vitest';

const NOON = new Date('2026-07-01T12:00:00+04:00');
const buildBriefing = createBriefingBuilder(pack, createAtlas(pack, EMPTY_MAP_PACK));

function getPlace(placeId) {
  return pack.places.find(({ id }) => id === placeId)!;
}

function getFactsText(text, { lat, lng }) {
  return buildBriefing({ text, lang: 'en', lat, lng, history: [] }, NOON).facts.join('\n');
}

test('a briefing that names a 24/7 clinic includes its careNote', () => {
  const clinic = getPlace('caucasus-medical-centre');
  expect(getFactsText('Where is the nearest hospital?', clinic)).toContain(clinic.careNote!.en);
});

test('a day plan excludes a sight with a travelWarning', () => {
  const sight = getPlace('dariali-monastery');
  const factsText = getFactsText('Plan my day', sight);
  expect(factsText).toContain(getPlace('gergeti-trinity-church').name.en);
  expect(factsText).not.toContain(sight.name.en);
});
