import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import { createBriefingBuilder } from '@travel-safety/domain/assistant/briefing/briefing';
import { createAtlas } from '@travel-safety/domain/map/atlas';
import { describePosition } from '@travel-safety/domain/wayfinding/describe-position';
import { formatDescription } from '@travel-safety/domain/wayfinding/description-text';
import { describe, expect, test } from 'vitest';

const TBILISI = { lat: 41.6934, lng: 44.8015 };
const SHATILI = { lat: 42.6587, lng: 45.1574 };
const atlas = createAtlas(pack, mapPack);
const buildBriefing = createBriefingBuilder(pack, atlas);

function getFactText(text: string, position = TBILISI) {
  const { facts } = buildBriefing(
    { text, lang: 'en', history: [], ...position },
    new Date('2027-01-08T14:00+04:00'),
  );
  return facts.join('\n').replaceAll('\u00a0', ' ');
}

describe.skipIf(!mapPack.manifest)('with map data', () => {
  test.each([
    ['is Pekini street ok', 'Saburtalo'],
    ['на улице Пекина безопасно?', 'Saburtalo'],
    ['პეკინის ქუჩა უსაფრთხოა?', 'Saburtalo'],
    ['is kazbegi avenue safe', 'Saburtalo'],
    ['Is Paliashvili street safe?', 'Vake'],
    ['Is Aghmashenebeli Avenue safe?', 'Marjanishvili'],
    ['Is Chavchavadze street in Telavi safe?', 'Telavi'],
  ])('in Tbilisi, %j gets the score of %s', (text, zoneName) => {
    expect(getFactText(text)).toContain(`${zoneName}: our estimate`);
  });

  test('an unrated town is named as unrated', () => {
    expect(getFactText('Is Manglisi safe?')).toMatch(/^Manglisi: we have no rating/);
  });

  test('a fare for an estimated distance is in whole lari', () => {
    expect(getFactText('How much is a taxi to Manglisi?')).toMatch(/expect about \d+ ₾/);
  });

  test.each([
    'Taxi from Zugdidi to Mestia for 450 lari',
    'Taxi from Stepantsminda to Juta for 120 lari',
    'Taxi from Telavi to Omalo for 300 lari',
    'Taxi from Batumi to Akhaltsikhe for 400 lari',
  ])('%j is above the city rate, with no limit', (text) => {
    const factText = getFactText(text);
    expect(factText).toContain('well above the city rate');
    expect(factText).not.toMatch(/too high|no more than/);
  });

  test.each([
    ['on the highway', 'Taxi from Tbilisi to Gori for 450 lari'],
    ['on a lowland road', 'Taxi from Tbilisi to Sighnaghi for 450 lari'],
    ['from an airport to another city', 'Taxi from Kutaisi airport to Batumi for 450 lari'],
    ['within the area of a fare rule', 'Taxi from Kutaisi to Tskaltubo for 450 lari'],
    ['with a stated distance', 'Taxi from Zugdidi to Mestia, 140 km for 450 lari'],
  ])('a high quote for a trip %s is too high', (_trip, text) => {
    expect(getFactText(text)).toContain('450 ₾ is too high');
  });

  test.each([
    ['Hopa', { lat: 41.39, lng: 41.42 }],
    ['Vladikavkaz', { lat: 43.03, lng: 44.67 }],
  ])('%s is abroad', (_name, position) => {
    expect(getFactText('Nearest police', position)).toContain('outside Georgia');
  });

  test.each([
    ['Russia', 'Nearest hospital', SHATILI],
    ['Lake Paravani', 'Nearest police', { lat: 41.4435, lng: 43.8105 }],
  ])('the nearest place across %s is named with a warning and no direction', (_barrier, text, position) => {
    const factText = getFactText(text, position);
    expect(factText).toMatch(/• .+ — \d+ km\. The straight line crosses a state border or open water/);
    expect(factText).not.toMatch(/north|south|east|west/);
  });

  test('an answer about her surroundings warns of the Russian border', () => {
    expect(getFactText('Is it safe here?', SHATILI)).toContain('The border with Russia is within 5 km');
  });

  test('a hospital across the state border is not presented as the quickest to reach', () => {
    expect(getFactText('Nearest hospital', SHATILI)).toContain('another place may be quicker to reach');
  });

  test('a distance across the state border comes with a warning', () => {
    expect(getFactText('How far is Stepantsminda?', SHATILI)).toContain('crosses a state border');
  });

  test('her position on a square names it once in Russian', () => {
    expect(formatDescription(describePosition(atlas, TBILISI), 'ru').match(/Свободы/g)).toHaveLength(1);
  });

  test('the border post at Sarpi is not abroad', () => {
    expect(getFactText('Nearest police', { lat: 41.5215, lng: 41.548 })).toContain('nearest police stations');
  });
});
