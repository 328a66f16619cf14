import { createLexicon } from '../matching/lexicon';
import { type Token, tokenizeText } from '../matching/tokenize';
import { COMMON_WORDS, LOCATION_ALIASES, OPTIONAL_NAME_WORDS } from './name-vocabulary';
import type { NamedLocation } from './named-locations';
import { getSoundKey, listNameForms, listTypedForms } from './word-forms';

export type LocationFinder = (tokens: Token[]) => NamedLocation[];

interface Name {
  location: NamedLocation;
  formsByWord: string[][];
  precedence: number;
}

interface NameMatch extends Name {
  tokenIndexes: number[];
}

const NAME_SEPARATOR = / and | и | და |[(),/]/;
const MIN_CORRECTED_LENGTH = 6;

function listNameVariants(location: NamedLocation): Token[][] {
  const optionalWords = OPTIONAL_NAME_WORDS.split(/\s+/);
  const commonWords = COMMON_WORDS.split(/\s+/);
  const names = Object.values(location.name).flatMap((name) => [name, ...name.split(NAME_SEPARATOR)]);
  const aliases =
    location.kind === 'place'
      ? location.place.aliases
      : names.flatMap((name) => LOCATION_ALIASES[name.trim()]?.split(',') ?? []);
  return [...new Set([...names, ...(aliases ?? [])])]
    .map((name) => tokenizeText(name).filter(({ text }) => !optionalWords.includes(text)))
    .filter((words) => words.some(({ text }) => !commonWords.includes(text)));
}

/** The words of a name may come in any order, with one other word among them: "airport in Kutaisi". */
function matchName(name: Name, formsByToken: string[][], firstIndex: number): NameMatch[] {
  const maxOffset = name.formsByWord.length;
  const start = Math.max(0, firstIndex - maxOffset);
  const nearbyForms = formsByToken.slice(start, firstIndex + maxOffset + 1);
  const offsets = name.formsByWord.map((nameForms) =>
    nearbyForms.findIndex((forms) => forms.some((form) => nameForms.includes(form))),
  );
  return offsets.includes(-1) ? [] : [{ ...name, tokenIndexes: offsets.map((offset) => start + offset) }];
}

function getSpan({ tokenIndexes }: NameMatch): number {
  return Math.max(...tokenIndexes) - Math.min(...tokenIndexes);
}

function selectLongestMatches(matches: NameMatch[]): NameMatch[] {
  const usedIndexes = new Set<number>();
  return matches
    .sort(
      (left, right) =>
        right.tokenIndexes.length - left.tokenIndexes.length ||
        getSpan(left) - getSpan(right) ||
        left.precedence - right.precedence,
    )
    .filter(({ tokenIndexes }) => {
      if (tokenIndexes.some((index) => usedIndexes.has(index))) return false;
      tokenIndexes.forEach((index) => usedIndexes.add(index));
      return true;
    });
}

/** Returns a function that lists the locations a message names, in the order of the message. */
export function createLocationFinder(locations: NamedLocation[]): LocationFinder {
  const commonWords = COMMON_WORDS.split(/\s+/);
  const namesByFirstForm = new Map<string, Name[]>();
  const knownForms = new Set<string>();
  locations.forEach((location, precedence) => {
    for (const words of listNameVariants(location)) {
      const name = { location, precedence, formsByWord: words.map(listNameForms) };
      name.formsByWord.flat().forEach((form) => knownForms.add(form));
      for (const form of name.formsByWord[0] ?? []) {
        namesByFirstForm.set(form, [...(namesByFirstForm.get(form) ?? []), name]);
      }
    }
  });
  const lexicon = createLexicon(
    [...knownForms].filter((form) => form.length >= MIN_CORRECTED_LENGTH && !form.endsWith('-')),
  );

  function findKnownForms(token: Token): string[] {
    const forms = listTypedForms(token).filter((form) => knownForms.has(form));
    if (forms.length > 0 || token.text.length < MIN_CORRECTED_LENGTH) return forms;
    return lexicon.findSimilarTerms(getSoundKey(token.text));
  }

  return (tokens) => {
    const formsByToken = tokens.map(findKnownForms);
    const matches = formsByToken
      .flatMap((forms, index) =>
        forms
          .flatMap((form) => namesByFirstForm.get(form) ?? [])
          .flatMap((name) => matchName(name, formsByToken, index)),
      )
      .filter(({ tokenIndexes }) =>
        tokenIndexes.some((index) => !commonWords.includes(tokens[index]?.text ?? '')),
      );
    const selected = selectLongestMatches(matches).sort(
      (left, right) => Math.min(...left.tokenIndexes) - Math.min(...right.tokenIndexes),
    );
    return [...new Set(selected.map(({ location }) => location))];
  };
}
