import { cleanPastedText } from '../text/normalize';

const NUMBER = /\p{Nd}(?:(?:\.|[\p{Zs}\p{Pd}()]{0,3})\p{Nd})*/gu;
const CLOCK_TIME = /\d{1,2}:\d\d/g;
const YEAR = /^(19|20)\d\d$/;
const UNIT_AFTER = /^\s?(₾|%|lari|лар|ლარ|metre|meter|метр|მეტრ|(gel|k?m|к?м|კ?მ|min|мин|წთ)(?!\p{L}))/iu;
const CURRENCY_BEFORE = /(₾|\$|€|gel)\s?$/i;
const MIN_SHORT_CODE_DIGITS = 3;
const MAX_QUANTITY_DIGITS = 6;
const NATIONAL_NUMBER_DIGITS = 9;

function extractDigits(number: string): string {
  return number.replace(/\P{Nd}/gu, '');
}

function normalizeText(text: string): string {
  return cleanPastedText(text).replace(CLOCK_TIME, ':');
}

/**
 * Returns whether `reply` has a number that could be dialled and is absent from `trustedText`.
 * Any number of 3 or more digits counts, unless it is a year, a clock time or a quantity with its unit.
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
