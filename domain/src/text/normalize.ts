const MTAVRULI_OFFSET = 0x1c90 - 0x10d0;

/** Removes invisible format characters and folds compatibility forms, as found in pasted text. */
export function cleanPastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** Folds `text` for matching. Hermes takes its case tables from the system, and older Android versions lack Mtavruli. */
export function foldText(text: string): string {
  return cleanPastedText(text)
    .toLowerCase()
    .replace(/[\u1c90-\u1cbf]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - MTAVRULI_OFFSET))
    .replaceAll('ё', 'е')
    .normalize('NFD')
    .replace(/([a-z])\p{M}+/gu, '$1')
    .normalize('NFC');
}
