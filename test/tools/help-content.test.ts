import { pack } from '@travel-safety/content/pack';
import { listClinics } from '@travel-safety/domain/help/clinics';
import { createCountrySearch } from '@travel-safety/domain/help/country-search';
import { findEmbassy, formatMissionName, listEuAlternatives } from '@travel-safety/domain/help/embassy';
import { listCitedSources } from '@travel-safety/domain/help/sources';
import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { expect, test } from 'vitest';

const SHORT_CODE = /^1\d{2,5}$/;

const PHONE_RECORDS = [
  ...pack.emergencyNumbers.map(({ number, sourceIds }) => ({ phone: number, sourceIds })),
  ...pack.places.filter((place) => place.phone),
  ...pack.embassies.flatMap(({ emergencyLines, missions }) => [
    ...emergencyLines,
    ...missions.flatMap(({ lines }) => lines),
  ]),
];

test('every phone number is valid or is a short code', () => {
  const phones = PHONE_RECORDS.map(({ phone }) => phone!);
  expect(phones.length).toBeGreaterThan(100);
  expect(phones.filter((phone) => !SHORT_CODE.test(phone) && !isValidPhoneNumber(phone, 'GE'))).toEqual([]);
});

test('every phone number has a source', () => {
  expect(
    PHONE_RECORDS.filter(({ sourceIds }) => listCitedSources(pack.sources, sourceIds).length === 0),
  ).toEqual([]);
});

test('every 24/7 clinic states the scope of that claim', () => {
  expect(pack.places.filter(({ category, careNote }) => category === 'clinic24' && !careNote)).toEqual([]);
});

test('clinics are listed nearest first', () => {
  const clinics = listClinics(pack.places, { lat: 43.045, lng: 42.727 });
  expect(clinics.slice(0, 2).map(({ place }) => place.id)).toEqual(['mestia-hospital', 'hospital-lentekhi']);
});

test.each([
  ['GB', 'Embassy · Tbilisi'],
  ['IN', 'Embassy · Yerevan, Armenia'],
  ['RU', 'Interests section · Tbilisi'],
])('the first mission of %s is named %s', (countryCode, expected) => {
  expect(formatMissionName(findEmbassy(pack.embassies, countryCode)!.missions[0], 'en')).toBe(expected);
});

test.each(['FI', 'BE', 'IE', 'DK'])('a citizen of %s is offered other EU embassies', (countryCode) => {
  const offeredCodes = listEuAlternatives(pack.embassies, countryCode).map((embassy) => embassy.countryCode);
  expect(offeredCodes).toContain('DE');
  expect(offeredCodes).not.toContain('GB');
});

test.each(['DE', 'SE', 'TH'])('a citizen of %s is not offered other EU embassies', (countryCode) => {
  expect(listEuAlternatives(pack.embassies, countryCode)).toEqual([]);
});

test.each([
  ['uk', 'GB'],
  ['USA', 'US'],
  ['сша', 'US'],
  [' turkey ', 'TR'],
  ['cote', 'CI'],
  ['ᲒᲔᲠᲛᲐᲜ', 'DE'],
  ['india', 'IN'],
])('the country search ranks %s as %s first', (query, expected) => {
  expect(createCountrySearch(pack.countries, 'en')(query)[0].code).toBe(expected);
});

test.each(['ka', 'ru'])('every embassy address in %s has the house number of the English one', (lang) => {
  const getHouseNumber = (address: string) => /(?<![\d-])[\d/]+(?![\d-]|st|th)/.exec(address)?.[0];
  const addresses = pack.embassies.flatMap(({ missions }) =>
    missions.flatMap(({ address }) => address ?? []),
  );
  expect(addresses.map((address) => getHouseNumber(address[lang]))).toEqual(
    addresses.map(({ en }) => getHouseNumber(en)),
  );
});
