import { foldText } from '../../text/normalize';

/** A capitalised word after a preposition or "is", the subject of "is … safe", or a Georgian locative. */
const NAME_PATTERNS = [
  /(?:^|\s)(?:[Ii][sn]|to|around|about|visit|[Вв]|[Нн]а|по|районе?) (\p{Lu}\p{Ll}{2,})/gu,
  /^is (\p{L}{4,}) (?:safe|dangerous|ok)/giu,
  /^в (\p{L}{4,}) (?:без)?опасно/giu,
  /([ა-ჰ]{3,})ში(?![ა-ჰ])/gu,
];
const COMMON_NOUN = new RegExp(
  `^(${`georgia english russian this that here there \\w+ing$ \\w+day$ tonight metro downtown cent town city every
  грузи центр район город метро парк целом отел
  საქართველო უბ ქალაქ რაიონ პარკ ბაღ ცენტრ ქუჩ სახლ სასტუმრო ბარ კლუბ მეტრო სიბნელ დღე საათ წუთ ადგილ მიდამო
  სოფ მხარე ზონა რესტორ წვიმ ზამთ ზაფხ განმავლობ შემთხვევ`
    .split(/\s+/)
    .join('|')})`,
);

/** Returns whether `text` seems to name a place. Call it when no known location matched. */
export function hasPlaceName(text: string): boolean {
  return NAME_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).some(
    ([, word = '']) => !COMMON_NOUN.test(foldText(word)),
  );
}
