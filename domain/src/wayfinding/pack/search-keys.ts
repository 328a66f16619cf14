import { foldText } from '../../text/normalize';
import { transliterateText } from '../../text/transliterate';

const RUSSIAN_ALPHABET = 'абвгдежзийклмнопрстуфхцчшщыэюя';
const RUSSIAN_KEYS = 'a b v g d e j z i i k l m n o p r s t u p k ts ch s s i e iu ia'.split(' ');

// Letters that the three scripts, or two romanisations, tell apart differently share one key.
// prettier-ignore
const LATIN_KEYS: Record<string, string> = {
  dzh: 'j', dj: 'j', zh: 'j', tch: 'c', ch: 'c', c: 'ts', tz: 'ts', sh: 's', dz: 'z', ds: 'z', gh: 'g',
  th: 't', ph: 'p', f: 'p', kh: 'k', h: 'k', x: 'k', q: 'k', w: 'v', y: 'i',
};

/** Returns one ASCII key for each word of `text`. Kazbegi, Qazbegi, ყაზბეგი and Казбеги have the same key. */
export function listSearchKeys(text: string): string[] {
  return (
    transliterateText(foldText(text), 'latin')
      .replace(/['’ʼ`ъь]/g, '')
      .replace(/[а-я]/g, (letter) => RUSSIAN_KEYS[RUSSIAN_ALPHABET.indexOf(letter)] as string)
      .replace(/dzh|tch|[zcsgtpk]h|d[jsz]|tz|[cfhxqwy]/g, (letters) => LATIN_KEYS[letters] as string)
      .replace(/([a-z])\1+/g, '$1')
      .match(/[a-z]+|\d+/g) ?? []
  );
}
