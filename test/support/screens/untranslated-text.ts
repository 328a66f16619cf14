import { pack } from '@travel-safety/content/pack';
import { LANGUAGE_NAMES } from '@travel-safety/domain/language';
import { transliterateForPronunciation } from '@travel-safety/domain/text/transliterate';

const URL_OR_EMAIL_PATTERN = /\S+[/@]\S+/g;
// The licences prescribe the wording.
const ATTRIBUTION_PATTERN = /© OpenStreetMap.*/;
// TEST is the sandbox store's currency.
const ABBREVIATIONS = ['SOS', 'SMS', 'PIN', 'GPS', 'SIM', 'Wi-Fi', 'OFL', 'ISC', 'TEST'];
const BRAND_NAMES = ['Premium', '112 Georgia', 'MediClub Georgia', 'Geo Hospitals', 'Google Sans', 'Lucide'];

/** What is written in Latin letters in every language, longest first. */
const LATIN_TEXTS = [
  ...ABBREVIATIONS,
  ...BRAND_NAMES,
  LANGUAGE_NAMES.en,
  ...pack.sources.map(({ publisher }) => publisher),
  ...pack.transportApps.map(({ name }) => name),
  // A phrase card is also read by the person she shows it to.
  ...pack.phrases.flatMap(({ en, ka }) => [en, transliterateForPronunciation(ka, 'latin')]),
].sort((first, second) => second.length - first.length);

/** Returns the Georgian or Russian `texts` that have any other word in Latin letters. */
export function listUntranslatedTexts(texts: string[]) {
  return texts.filter((text) => {
    const prose = text.replace(URL_OR_EMAIL_PATTERN, '').replace(ATTRIBUTION_PATTERN, '');
    return /[a-z]{2,}/i.test(LATIN_TEXTS.reduce((rest, latinText) => rest.replaceAll(latinText, ''), prose));
  });
}
