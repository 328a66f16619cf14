import { cleanPastedText } from '../text/normalize';

const NUMBER = /\p{Nd}(?:(?:\.|[\p{Zs}\p{Pd}()]{0,3})\p{Nd})*/gu;
const YEAR = /^(19|20)\d\d$/;
const UNIT = String.raw`\s?(?:[₾%$€]|lari|лар|ლარ|dollar|доллар|დოლარ|euro|евро|ევრო|рубл|metre|meter|метр|მეტრ|kilomet|километ|კილომეტ|minute|минут|წუთ|(?:gel|k?m|к?м|კ?მ|min|мин|წთ)(?!\p{L}))`;
const UNIT_AFTER = new RegExp(`^${UNIT}`, 'iu');
/** Formats that no phone number has. Each must be a whole number, and not a group of a longer one. */
const OTHER_FORMATS = {
  clockTime: String.raw`\d{1,2}:\d\d`,
  alwaysOpen: String.raw`24(?:/7|[ -](?:hour|час|საათ))`,
  date: String.raw`20\d\d-[01]\d-[0-3]\d|[0-3]?\d\.[01]\d\.20\d\d`,
  yearRange: String.raw`20\d\d\p{Pd}20\d\d`,
  coordinateInGeorgia: String.raw`4[0-6][.,]\d{3,6}`,
  decimal: String.raw`\d{1,3}[.,]\d{1,2}`,
  startOfQuantityRange: String.raw`\d{1,4}(?=(?:\s?\p{Pd}\s?|-დან | (?:to|and|до|и) )[\d.,]{1,6}${UNIT})`,
};
const OTHER_FORMAT = new RegExp(
  String.raw`(?<!\d\.?)(?:${Object.values(OTHER_FORMATS).join('|')})(?!\.?\d)`,
  'giu',
);
const CURRENCY_BEFORE = /(₾|\$|€|gel)\s?$/i;
const MIN_SHORT_CODE_DIGITS = 3;
const MAX_QUANTITY_DIGITS = 6;
const NATIONAL_NUMBER_DIGITS = 9;

function extractDigits(number: string): string {
  return number.replace(/\P{Nd}/gu, '');
}

function normalizeText(text: string): string {
  return cleanPastedText(text).replace(OTHER_FORMAT, ':');
}

/**
 * Returns whether `reply` has a number that could be dialled and is absent from `trustedText`.
 * Any number of 3 or more digits counts, unless it is a year, a quantity with its unit or one of OTHER_FORMATS.
 */
export function hasUnknownPhoneNumber(reply: string, trustedText: string): boolean {
  const trustedNumbers = (normalizeText(trustedText).match(NUMBER) ?? []).map(extractDigits);
  const text = normalizeText(reply);
  return [...text.matchAll(NUMBER)].some(({ 0: number, index }) => {
    const digits = extractDigits(number);
    if (digits.length < MIN_SHORT_CODE_DIGITS || YEAR.test(number)) return false;
    const hasUnit =
      UNIT_AFTER.test(text.slice(index + number.length)) || CURRENCY_BEFORE.test(text.slice(0, index));
    if (hasUnit && digits.length <= MAX_QUANTITY_DIGITS) return false;
    return !trustedNumbers.some(
      (trusted) =>
        trusted === digits || (digits.length >= NATIONAL_NUMBER_DIGITS && trusted.endsWith(digits)),
    );
  });
}
