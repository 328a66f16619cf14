import type { Country } from '../content/country';
import type { Lang } from '../language';
import { foldText } from '../text/normalize';

/** Returns 0 for a whole-name match, 1 for a prefix, 2 for a substring, and -1 for no match. */
function rankMatch(names: string[], query: string): number {
  if (names.includes(query)) return 0;
  if (names.some((name) => name.startsWith(query))) return 1;
  return names.some((name) => name.includes(query)) ? 2 : -1;
}

/** Returns a search over names in every language. Equal matches are alphabetical in `lang`. */
export function createCountrySearch(countries: readonly Country[], lang: Lang): (query: string) => Country[] {
  const entries = countries
    .map((country) => ({ country, sortKey: foldText(country.name[lang]) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  return (query) => {
    const foldedQuery = foldText(query);
    return entries
      .map(({ country }) => ({ country, rank: rankMatch(country.searchNames, foldedQuery) }))
      .filter(({ rank }) => rank >= 0)
      .sort((first, second) => first.rank - second.rank)
      .map(({ country }) => country);
  };
}
