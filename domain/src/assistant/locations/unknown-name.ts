import { foldText } from '../../text/normalize';

/** The word beside "street" or "avenue". In Georgian it is in the genitive. */
const STREET_NAME_PATTERNS = [
  /(?<!\p{L})(\p{L}{4,}) (?:street|st|avenue|ave)(?!\p{L})/giu,
  /(?:улиц\p{L}+|ул\.|проспект\p{L}*|uli(?:ts|c)[aeu]|prospekte?) (\p{L}{4,})/giu,
  /(?<!\p{L})(\p{L}{3,}[სs]) (?:ქუჩ|გამზირ|[kq]uch|gamzir)/giu,
];
/**
 * A capitalised word after a preposition, "is" or "street", the subject of "is … safe", a Georgian locative, or
 * the name of a Georgian street.
 */
const PLACE_NAME_PATTERNS = [
  /(?:^|\s)(?:[Ii][sn]|on|to|around|about|visit|[Вв]|[Нн]а|[дп]о|районе?|[Уу]лиц\p{L}|[Пп]роспекте?) (\p{Lu}\p{Ll}{2,})/gu,
  /^is (\p{L}{4,}) (?:(?:street|avenue) )?(?:safe|dangerous|ok)/giu,
  /^в (\p{L}{4,}) (?:без)?опасно/giu,
  /(?<!\p{L})([ა-ჰ]{3,}ში)(?![ა-ჰ])/gu,
  /(?<!\p{L})([ა-ჰ]{3,}ს) (?:ქუჩ|გამზირ)/gu,
];
const COMMON_WORD = new RegExp(
  `^(${`georgia english russian this that here there which what main$ side$ \\w+ing$ \\w+day$ tonight metro downtown
  cent town city every lari$ dollar euro bolt$ yandex
  грузи центр район город метро парк целом отел
  საქართველო უბ ქალაქ რაიონ პარკ ბაღ ცენტრ ქუჩ სახლ სასტუმრო ბარ კლუბ მეტრო სიბნელ დღე საათ წუთ ადგილ მიდამო
  სოფ მხარე ზონა რესტორ წვიმ ზამთ ზაფხ განმავლობ შემთხვევ ტაქს მანქან კილომეტრ ლარ დოლარ აპ აეროპორტ არის
  საშიშ შიშ ნაწილ .+(ვ|ებ|ობ)აში$`
    .split(/\s+/)
    .join('|')})`,
);

function listNames(text: string, patterns: RegExp[]): string[] {
  return patterns
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .flatMap(([, word]) => (word && !COMMON_WORD.test(foldText(word)) ? word : []));
}

/** Lists the words of `text` that seem to name a place, as typed. */
export function listPlaceNames(text: string): string[] {
  return listNames(text, PLACE_NAME_PATTERNS);
}

/** Returns the first word of `text` that may name a street, as typed. It can also be an adjective: "dark street". */
export function findStreetName(text: string): string | undefined {
  return listNames(text, STREET_NAME_PATTERNS)[0];
}
