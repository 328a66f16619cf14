import { en as getEnglishCategory, ru as getRussianCategory } from 'make-plural/cardinals';

// Hermes has no Intl.PluralRules. Georgian needs no function: a noun stays singular after a numeral.

export function pluralizeEn(count: number, one: string, other: string): string {
  return `${count} ${getEnglishCategory(count) === 'one' ? one : other}`;
}

export function pluralizeRu(count: number, one: string, few: string, many: string): string {
  return `${count} ${{ one, few, many, other: few }[getRussianCategory(count)]}`;
}
