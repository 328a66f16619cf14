export const LANGUAGES = ['en', 'ka', 'ru'] as const;

export type Lang = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Lang, string>;

export const LANGUAGE_NAMES: LocalizedText = { en: 'English', ka: 'ქართული', ru: 'Русский' };

/** Types the `ka` and `ru` catalogues against `en`, so a missing or extra key fails the type check. */
export function defineMessages<Messages>(catalogue: {
  en: Messages;
  ka: NoInfer<Messages>;
  ru: NoInfer<Messages>;
}): Record<Lang, Messages> {
  return catalogue;
}

export function mapLanguages<Value>(getValue: (lang: Lang) => Value): Record<Lang, Value> {
  return { en: getValue('en'), ka: getValue('ka'), ru: getValue('ru') };
}

/** Returns the first supported language of `languageTags` (BCP 47, by preference), or `en`. */
export function selectLanguage(languageTags: readonly string[]): Lang {
  for (const tag of languageTags) {
    const lang = LANGUAGES.find((candidate) => candidate === tag.toLowerCase().split('-')[0]);
    if (lang) return lang;
  }
  return 'en';
}
