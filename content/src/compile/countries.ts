import type { Country } from '@travel-safety/domain/content/country';
import { type Lang, LANGUAGES } from '@travel-safety/domain/language';
import { foldText } from '@travel-safety/domain/text/normalize';
import isoCountries from 'i18n-iso-countries';

/** Names come from CLDR, which has the everyday form (`Moldova`); the ISO forms serve as search aliases. */
export function listCountries(): Country[] {
  const displayNames = new Map(
    LANGUAGES.map((lang) => [lang, new Intl.DisplayNames(lang, { type: 'region' })]),
  );
  return Object.keys(isoCountries.getAlpha2Codes()).map((code) => {
    const getName = (lang: Lang): string => displayNames.get(lang)?.of(code) ?? code;
    const name = { en: getName('en'), ka: getName('ka'), ru: getName('ru') };
    const aliases = LANGUAGES.flatMap((lang) => isoCountries.getName(code, lang, { select: 'all' }) ?? []);
    const searchNames = [...new Set([code, ...Object.values(name), ...aliases].map(foldText))];
    return { code, name, searchNames };
  });
}
