import type { Result } from '../result';
import { foldText } from '../text/normalize';

export type AmountError =
  'empty' | 'not-a-number' | 'negative' | 'zero' | 'ambiguous-separator' | 'too-large';

const MAX_AMOUNT = 1_000_000;
const CURRENCY = '(?:₾|gel|laris?|лари|ლარი|ლ)\\.?';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'u');

function removeDigitGrouping(text: string): string {
  if (/^\d{1,3}( \d{3})+([.,]\d+)?$/.test(text)) return text.replaceAll(' ', '');
  if (/^\d{1,3}(,\d{3})+\.\d+$/.test(text)) return text.replaceAll(',', '');
  if (/^\d{1,3}(\.\d{3})+,\d+$/.test(text)) return text.replaceAll('.', '');
  return text;
}

/** Parses a positive amount with either decimal separator and an optional lari symbol or name. */
export function parseAmount(text: string): Result<number, AmountError> {
  const numberText = foldText(text).replace(CURRENCY_AFFIX, '').trim();
  if (numberText === '') return { ok: false, reason: 'empty' };
  if (/^[\p{Pd}\u2212] ?\d/u.test(numberText)) return { ok: false, reason: 'negative' };
  // `1,200` is 1200 in English and 1.2 in Georgian and Russian.
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText)) return { ok: false, reason: 'ambiguous-separator' };

  const decimalText = removeDigitGrouping(numberText).replace(',', '.');
  if (!/^(\d+(\.\d*)?|\.\d+)$/.test(decimalText)) return { ok: false, reason: 'not-a-number' };
  const value = Number(decimalText);
  if (value === 0) return { ok: false, reason: 'zero' };
  return value > MAX_AMOUNT ? { ok: false, reason: 'too-large' } : { ok: true, value };
}
