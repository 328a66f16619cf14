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
/** As typed on Latin and Georgian keyboards. Russian speakers type the brackets alone. */
const SMILING_EMOTICON = /(?:[:;]-?(?:\)+|d+|დ+)|\){2,})(?=\s|$)/g;
const STRETCHED_LETTER = /(\p{L})\1{2,}/gu;
/** The first of two words that are often typed without the space between them. */
const FUSED_WORDS = [
  '(?:cant|wont|dont|not)(?=breat|get|mov|stop|let|wak|feel|see|walk|leav|know|want|safe)',
  '(?:please|pls|plz|need|send)(?=help|call|come|hurry)',
  '(?:help|save|kill|let|[a-z]{3,9}(?:ing|ed))(?=me\\b|please|pls)',
  'im(?=lost|scared|hurt|bleed|trapped|stuck|being|dying)',
  'get(?=out)',
  'н[еи](?=м[оа]г|мож|дыш|пуск|выпуск|отпуск|останав|знаю|хочу|дает|дают|отста[ею]|отвеча|реагир|вижу)',
  'ne(?=mog|mozh|pusk|znay|dysh|dish)',
  'за(?=мной|нами)|za(?=mno)|у(?=меня|него|нее)|без(?=сознания)',
  '(?:кто|что|какой|какие|куда|где)(?=то|нибудь)|(?:kto|chto|kuda)(?=to)',
  'ვერ(?=ვ|გა|სუნ)|ver(?=v|ga|sunt)',
  'არ(?=ვი|მიშ|მეშ|მინდ|აჩერ|სუნთ|ჩერ)|ar(?=vic|mish|mesh|mind|sunt)',
];
const FUSED_WORD = new RegExp(`(^|\\s)(${FUSED_WORDS.join('|')})`, 'g');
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
    .replace(SMILING_EMOTICON, ' 😊')
    .replace(INNER_APOSTROPHE, '$1')
    .replace(SINGLE_QUOTATION, '$1"$2"')
    .replace(STRETCHED_LETTER, '$1$1')
    .replace(FUSED_WORD, '$1$2 ')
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
