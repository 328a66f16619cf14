import { expect, test } from 'vitest';
import { NameTable } from './name-table';

function localizeFirstName(...propertiesList) {
  const features = propertiesList.map((properties) => ({ properties }));
  const table = new NameTable(features);
  return table.names[table.getNameIndex(features[0])];
}

test.each([
  ['ილია ჭავჭავაძის გამზირი', 'Ilia Chavchavadze Avenue', 'проспект Илиа Чавчавадзе'],
  ['წერეთლის ქუჩის II ჩიხი', 'Tsereteli Dead End II', 'тупик Церетели II'],
  ['მესტიის საავადმყოფო', 'Mestia Hospital', 'больница Местиа'],
  ['პეტრას ციხე', 'Petra Fortress', 'крепость Петра'],
  ['ქვემო ბოდბე', 'Kvemo Bodbe', 'Квемо Бодбе'],
])('spells %s in English and Russian', (ka, en, ru) => {
  expect(localizeFirstName({ name: ka })).toEqual({ ka, en, ru });
});

test.each(['პოლიცია  Police  Полиция', 'პოლიცია Police Полиция', 'პოლიცია (Police) - Полиция'])(
  'separates the languages of "%s"',
  (name) => expect(localizeFirstName({ name })).toEqual({ ka: 'პოლიცია', en: 'Police', ru: 'Полиция' }),
);

test("shares one feature's translation with all of the same name", () => {
  expect(localizeFirstName({ name: 'პსპ' }, { name: 'პსპ', name_en: 'PSP' }).en).toBe('PSP');
});

test.each([
  ['Café – Bar', 'Cafe - Bar'],
  ['Башня', 'Bashnya'],
])('keeps the English name of "%s" in ASCII', (name, expected) => {
  expect(localizeFirstName({ name }).en).toBe(expected);
});

test('gives an English-only name the spellings of the Georgian name that reads the same', () => {
  const georgian = { name: 'კრწანისის ქუჩა', name_en: 'Krtsanisi Street', name_ru: 'улица Крцаниси' };
  expect(localizeFirstName({ name: 'krtsanisi str.' }, georgian)).toEqual({
    ka: georgian.name,
    en: georgian.name_en,
    ru: georgian.name_ru,
  });
});

test('keeps an English-only name that two Georgian names read as', () => {
  expect(localizeFirstName({ name: 'Toba' }, { name: 'ტობა' }, { name: 'თობა' }).ka).toBe('Toba');
});
