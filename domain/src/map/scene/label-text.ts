import type { Size } from '../camera';

export const LABEL_FONTS = {
  occupied: { fontSize: 11, isStrong: true },
  city: { fontSize: 14, isStrong: true },
  town: { fontSize: 12, isStrong: false },
  zone: { fontSize: 13, isStrong: true },
  district: { fontSize: 12, isStrong: false },
  village: { fontSize: 11, isStrong: false },
  place: { fontSize: 11, isStrong: true },
  street: { fontSize: 11, isStrong: false },
  water: { fontSize: 12, isStrong: false },
} as const;

export type LabelKind = keyof typeof LABEL_FONTS;

export const LINE_HEIGHT_RATIO = 1.2;

const DEFAULT_LINE_LENGTH = 16;
const MAX_LINE_COUNT = 3;

const ABBREVIATIONS = new Map([
  ['Street', 'St'],
  ['Avenue', 'Ave'],
  ['Square', 'Sq'],
  ['Highway', 'Hwy'],
  ['ქუჩა', 'ქ.'],
  ['გამზირი', 'გამზ.'],
  ['შესახვევი', 'შეს.'],
  ['улица', 'ул.'],
  ['проспект', 'просп.'],
  ['переулок', 'пер.'],
  ['площадь', 'пл.'],
  ['набережная', 'наб.'],
]);

export function abbreviateStreetName(name: string): string {
  return name
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

/** Reduces the first name to an initial when a street has a person's full name: "K. Abkhazi St". */
export function shortenFirstName(abbreviatedName: string): string {
  return abbreviatedName
    .replace(/^(\p{L})\p{L}{2,}(?= \p{L}{5,} \S+$)/u, '$1.')
    .replace(/^(\p{Ll}+\. \p{Lu})\p{L}{2,}(?= \p{L}{5,}$)/u, '$1.');
}

/** Breaks `text` into lines at spaces, and ends it with an ellipsis when it needs too many. */
export function wrapLabel(text: string, maxLineLength = DEFAULT_LINE_LENGTH): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const lastLine = lines.at(-1);
    if (lastLine && lastLine.length + word.length < maxLineLength) lines[lines.length - 1] += ` ${word}`;
    else lines.push(word);
  }
  if (lines.length > MAX_LINE_COUNT) lines[MAX_LINE_COUNT - 1] += '…';
  return lines.slice(0, MAX_LINE_COUNT);
}

/** Returns the mean advance of a letter of the app's font, in em. */
function getLetterWidth(text: string): number {
  if (/[ა-ჰ]/u.test(text)) return 0.63;
  return /[а-я]/u.test(text) ? 0.57 : 0.53;
}

/** Estimates the size of `lines`. The scene is built without access to a text renderer. */
export function measureLabel(kind: LabelKind, lines: string[]): Size {
  const { fontSize, isStrong } = LABEL_FONTS[kind];
  const widthEm = Math.max(0, ...lines.map((line) => line.length * getLetterWidth(line)));
  return {
    width: widthEm * fontSize * (isStrong ? 1.06 : 1) + 4,
    height: lines.length * fontSize * LINE_HEIGHT_RATIO,
  };
}
