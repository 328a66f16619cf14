import { transliterateText } from '../../text/transliterate';
import type { Token } from '../matching/tokenize';

const CYRILLIC_ALPHABET = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';
const CYRILLIC_IN_LATIN = 'a,b,v,g,d,e,zh,z,i,i,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,sh,,y,,e,iu,ia'.split(',');
// prettier-ignore
const SIMILAR_SOUNDS: Record<string, string> = {
  dzh: 'j', dj: 'j', tch: 'ch', ch: 'ch', sh: 'sh', zh: 'j', kh: 'h', x: 'h', gh: 'g',
  ts: 'c', tz: 'c', ph: 'p', f: 'p', q: 'k',
};
const GEORGIAN_CASE_ENDING = /(ისკენ|ისთვის|იდან|ამდე|სთან|თან|დან|მდე|შია|შიც|ში|ზეა|ზე|ის|ით|ს)$/;
const LATIN_GEORGIAN_CASE_ENDING = /(idan|amde|stan|tan|dan|mde|shi|ze|is)$/;
const RUSSIAN_ENDING = /(ого|его|ому|ами|ом|ой|ым|ую|ая|ый|ий|ые|ых|ое|ем|ах|ях|ей|[аеиоуыюяь])$/;
// Shorter stems collide with common words: гор-ы and Гор-и.
const MIN_STEM_LENGTH = 4;

/** Returns a Latin spelling that is the same for a name in any script and in most romanisations. */
export function getSoundKey(word: string): string {
  return transliterateText(word.replaceAll('y', 'i'), 'latin')
    .replace(/[а-я]/g, (letter) => CYRILLIC_IN_LATIN[CYRILLIC_ALPHABET.indexOf(letter)] ?? letter)
    .replace(/dzh|dj|tch|[cszkgp]h|t[sz]|[xfq]/g, (letters) => SIMILAR_SOUNDS[letters] ?? letters)
    .replace(/(.)\1/g, '$1');
}

export function getStem({ text, script }: Token): string {
  if (script === 'cyrillic') return text.replace(RUSSIAN_ENDING, '');
  const ending = script === 'georgian' ? GEORGIAN_CASE_ENDING : LATIN_GEORGIAN_CASE_ENDING;
  return text.replace(ending, '').replace(/[აეიოუaeiou]$/, '');
}

/** Returns the forms under which a word of a name is indexed: as written, and as a stem. */
export function listNameForms(word: Token): string[] {
  return [getSoundKey(word.text), `${getSoundKey(getStem(word))}-`];
}

/** Returns the forms to look up for a typed word. It has a stem only if it can be an inflected name. */
export function listTypedForms(word: Token): string[] {
  const isLongEnough = getStem(word).length >= MIN_STEM_LENGTH;
  const canBeInflected =
    GEORGIAN_CASE_ENDING.test(word.text) ||
    word.text.endsWith('shi') ||
    (isLongEnough && (word.script !== 'latin' || LATIN_GEORGIAN_CASE_ENDING.test(word.text)));
  return canBeInflected ? listNameForms(word) : [getSoundKey(word.text)];
}
