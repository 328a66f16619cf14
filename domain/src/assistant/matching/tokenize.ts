import { foldText } from '../../text/normalize';

export type Script = 'latin' | 'georgian' | 'cyrillic' | 'other';

export interface Token {
  /** Lower case, without apostrophes. A letter repeated more than twice is shortened to two. */
  text: string;
  script: Script;
  clauseIndex: number;
  sentenceIndex: number;
  isQuoted: boolean;
}

/** The tokens from `start` up to, and not including, `end`. */
export interface TokenRange {
  start: number;
  end: number;
}

// Latin-spelled Russian writes ч as 4 and ш as 6, so those digits may begin a word.
const LEXEME = /[46]?\p{L}[\p{L}\d]*|\d+(?:[.:]\d+)?|[🆘😂🤣😅😍😄😀😊😋₾$€]|[.!?\n,;:()—–"«»“”„]| - /gu;
const INNER_APOSTROPHE = /(\p{L})['’‘`ʼ](?=\p{L})/gu;
const SINGLE_QUOTATION = /(^|\s)['‘]([^'‘’]{1,120})['’]/g;
const STRETCHED_LETTER = /(\p{L})\1{2,}/gu;
const FUSED_NEGATION =
  /(^|\s)(не(?=мог|мож|дыш|пуск|выпуск|отпуск|останав|знаю|хочу)|ne(?=mog|mozh|pusk|znay)|ვერ(?=ვ|გა|სუნთ)|ver(?=v|ga|sunt)|არ(?=ვი|მიშ|მეშ|მინდ|აჩერ|სუნთ|ჩერ)|ar(?=vic|mish|mesh|mind|sunt))/g;
const SENTENCE_ENDS = '.!?\n';
const CLAUSE_ENDS = ',;:()—– - ';
const QUOTATION_MARKS = '"«»“”„';

function detectScript(word: string): Script {
  if (/[ა-ჰ]/.test(word)) return 'georgian';
  if (/[а-я]/.test(word)) return 'cyrillic';
  return /[a-z]/.test(word) ? 'latin' : 'other';
}

/** Splits `text` into words, numbers, question marks, currency signs and a few emoji. */
export function tokenizeText(text: string): Token[] {
  const lexemes = foldText(text)
    .replace(INNER_APOSTROPHE, '$1')
    .replace(SINGLE_QUOTATION, '$1"$2"')
    .replace(STRETCHED_LETTER, '$1$1')
    .replace(FUSED_NEGATION, '$1$2 ')
    .match(LEXEME);
  const tokens: Token[] = [];
  let clauseIndex = 0;
  let sentenceIndex = 0;
  let isQuoted = false;
  for (const lexeme of lexemes ?? []) {
    if (lexeme === '?') tokens.push({ text: lexeme, script: 'other', clauseIndex, sentenceIndex, isQuoted });
    if (SENTENCE_ENDS.includes(lexeme)) {
      sentenceIndex++;
      clauseIndex++;
    } else if (CLAUSE_ENDS.includes(lexeme)) clauseIndex++;
    else if (QUOTATION_MARKS.includes(lexeme)) isQuoted = !isQuoted;
    else tokens.push({ text: lexeme, script: detectScript(lexeme), clauseIndex, sentenceIndex, isQuoted });
  }
  return tokens;
}
