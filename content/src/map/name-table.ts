import type { Lang, LocalizedText } from '@travel-safety/domain/language';
import { NO_NAME } from '@travel-safety/domain/map/pack/tile-codec';
import type { MapFeature, MapProperties } from './map-data';
import { translateName } from './translate-name';

const SCRIPT_PATTERNS: [Lang, RegExp][] = [
  ['ka', /\p{Script=Georgian}/u],
  ['ru', /\p{Script=Cyrillic}/u],
  ['en', /[A-Za-z\d]/],
];

// Mappers often put several languages into `name`, apart by punctuation or only by the change of script.
const LANGUAGE_SEPARATOR =
  /\s+[-•/]\s+|\s{2,}(?![ა-ჰ])|(?<=[ა-ჰ])\s(?=[A-Z][a-z]|[А-Я])|(?<=[a-z])[\s/](?=[А-Яა-ჰ])/u;
const PARENTHESES = /\s*\(([^)]*)\)/g;

const RUSSIAN_ALPHABET = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const RUSSIAN_IN_LATIN = 'a,b,v,g,d,e,yo,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,y,,e,yu,ya'.split(
  ',',
);

function romanizeRussian(text: string): string {
  return text.replace(/[а-яё]/giu, (letter) => {
    const latin = RUSSIAN_IN_LATIN[RUSSIAN_ALPHABET.indexOf(letter.toLowerCase())] ?? '';
    return letter === letter.toLowerCase() ? latin : capitalizeFirstLetter(latin);
  });
}

/** Mappers' English names include diacritics and stray letters of other alphabets. */
function foldToAscii(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[–—]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[^ -~]/g, '')
    .trim();
}

export function capitalizeFirstLetter(text: string): string {
  return text.replace(/^[a-zа-я]/u, (letter) => letter.toUpperCase());
}

function splitByLanguage({ name = '', name_en, name_ru }: MapProperties): Partial<LocalizedText> {
  const remarks = [...name.matchAll(PARENTHESES)].map((match) => match[1] ?? '');
  const names: Partial<LocalizedText> = { en: name_en, ru: name_ru };
  for (const part of [...name.replace(PARENTHESES, ' ').split(LANGUAGE_SEPARATOR), ...remarks]) {
    const lang = SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(part))?.[0];
    if (lang) names[lang] ??= part.trim().replace(/\s+/g, ' ');
  }
  return names;
}

/** Equal for spellings such as "Krtsanisi Street" and "krtsanisi str.". */
function foldEnglishName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim()
    .replace(/ str?$/, ' street')
    .replace(/ ave$/, ' avenue');
}

/** Gives each distinct name an index and a spelling in all three languages. */
export class NameTable {
  readonly names: LocalizedText[] = [];
  private readonly indexByKey = new Map<string, number>();
  private readonly knownNamesByKey = new Map<string, Partial<LocalizedText>>();
  private readonly keyByRawName = new Map<string | undefined, string>();

  /** A translation on any one of `features` is shared by all that have the same name. */
  constructor(features: MapFeature[]) {
    for (const { properties } of features) {
      if (!properties.name) continue;
      const names = splitByLanguage(properties);
      const key = names.ka ?? names.en ?? names.ru;
      if (!key) continue;
      const known = this.knownNamesByKey.get(key);
      this.keyByRawName.set(properties.name, key);
      this.knownNamesByKey.set(key, {
        ka: names.ka,
        en: properties.name_en ?? known?.en ?? names.en,
        ru: properties.name_ru ?? known?.ru ?? names.ru,
      });
    }
    this.borrowGeorgianNames();
  }

  /** Returns the index of the name of one of the constructor's features, adding it on first use. */
  getNameIndex({ properties }: MapFeature): number {
    const key = this.keyByRawName.get(properties.name);
    if (key === undefined) return NO_NAME;
    const index = this.indexByKey.get(key) ?? this.names.push(this.completeName(key)) - 1;
    this.indexByKey.set(key, index);
    return index;
  }

  /**
   * Gives a name without Georgian the spellings of the one Georgian name that reads the same in English. It cannot be
   * transliterated, because the Latin t, k, p, ch and ts each stand for several Georgian letters.
   */
  private borrowGeorgianNames(): void {
    const georgianNamesByEnglish = new Map<string, LocalizedText[]>();
    for (const [key, known] of this.knownNamesByKey) {
      if (!known.ka) continue;
      const name = this.completeName(key);
      const english = foldEnglishName(name.en);
      georgianNamesByEnglish.set(english, [...(georgianNamesByEnglish.get(english) ?? []), name]);
    }
    for (const [key, known] of this.knownNamesByKey) {
      if (known.ka || !known.en) continue;
      const [match, ...otherMatches] = georgianNamesByEnglish.get(foldEnglishName(known.en)) ?? [];
      if (match && otherMatches.length === 0) this.knownNamesByKey.set(key, match);
    }
  }

  private completeName(key: string): LocalizedText {
    const known = this.knownNamesByKey.get(key);
    const translated = known?.ka ? translateName(known.ka) : undefined;
    const en =
      foldToAscii(romanizeRussian(known?.en ?? '')) || foldToAscii(romanizeRussian(translated?.en ?? key));
    return { en, ka: known?.ka ?? en, ru: known?.ru ?? translated?.ru ?? en };
  }
}
