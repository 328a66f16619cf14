import { MAX_TRIP_KM } from '../../guides/fare';
import { foldText } from '../../text/normalize';
import { replaceNumberWords } from './number-words';

export interface Figures {
  quoteGel: number | null;
  km: number | null;
  /** The clock hour that the text names, 0 to 23. */
  hour: number | null;
  hasForeignCurrency: boolean;
}

type Unit = keyof typeof UNIT_PATTERNS | 'none';

const KM_PER_MILE = 1.609;
const NUMBER = /\d{1,2}:\d\d|\d{1,3}(?:[ ,]\d{3})+(?!\d)|\d+(?:[.,]\d+)?/g;
const FOREIGN_CURRENCY =
  /[$€£]|usd|dollar|bucks|euros?(?!\p{L})|eur(?!\p{L})|доллар|бакс|евро(?!п)|рубл|დოლარ|ევრო(?!პ)/u;
const PRICE_QUESTION = /how much|сколько|რა ღირს|რამდენი/;
/** Each is tested against the text after a number. */
const UNIT_PATTERNS = {
  gel: /^(₾|gel|lar|лар|ლარ|[лლ](?!\p{L}))/u,
  km: /^(km|kilomet|км|километ|კმ|კილომეტ)/,
  miles: /^mi(les?)?(?!\p{L})/u,
  morning: /^(a\.?m(?!\p{L})|in the morning|(час\p{L}* )?(ночи|утра))/u,
  evening: /^(p\.?m(?!\p{L})|(час\p{L}* )?вечера)/u,
  other:
    /^(min|hour|h |o.?clock|people|person|passenger|of us|bag|suitcase|day|night|met|m |%|мин|час|чел|пассаж|чемодан|дн|метр|წუთ|წთ|საათ|კაც|ადამიან|დღ|მეტრ)/,
};

function detectUnit(textBefore: string, textAfter: string): Unit {
  const units = Object.keys(UNIT_PATTERNS) as (keyof typeof UNIT_PATTERNS)[];
  const unit = units.find((candidate) => UNIT_PATTERNS[candidate].test(textAfter.replace(/^[\s-]+/, '')));
  if (unit) return unit;
  if (/(₾|gel) ?$/.test(textBefore)) return 'gel';
  // A house number, a head count or an hour.
  return /(^|\s)(at|are|terminal|street|st|ave|avenue|нас|в|дом|ქუჩა) $/.test(textBefore) ? 'other' : 'none';
}

/** Reads the price, distance and hour of a question. A single number with no unit is taken as the price. */
export function readFigures(question: string): Figures {
  const text = replaceNumberWords(foldText(question));
  const figures: Figures = {
    quoteGel: null,
    km: null,
    hour: null,
    hasForeignCurrency: FOREIGN_CURRENCY.test(text),
  };
  const unitlessValues: number[] = [];
  for (const { 0: digits, index } of text.matchAll(NUMBER)) {
    const value = parseFloat(digits.replace(/[ ,](?=\d{3})/g, '').replace(',', '.'));
    const unit = detectUnit(text.slice(0, index), text.slice(index + digits.length));
    if (unit === 'morning') figures.hour = value % 12;
    else if (unit === 'evening') figures.hour = (value % 12) + 12;
    else if (digits.includes(':')) figures.hour = value % 24;
    else if (value === 0) continue;
    else if (unit === 'gel') figures.quoteGel = Math.max(value, figures.quoteGel ?? 0);
    else if (unit === 'km') figures.km = value;
    else if (unit === 'miles') figures.km = value * KM_PER_MILE;
    else if (unit === 'none') unitlessValues.push(value);
  }
  // In a question that asks for the price, the number is more likely a house number.
  if (unitlessValues.length === 1 && !figures.hasForeignCurrency && !PRICE_QUESTION.test(text)) {
    figures.quoteGel = Math.max(figures.quoteGel ?? 0, ...unitlessValues);
  }
  if (figures.km !== null && figures.km > MAX_TRIP_KM) figures.km = null;
  return figures;
}
