/** Removes invisible format characters and folds compatibility forms, as found in pasted text. */
export function cleanPastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** Folds `text` for matching. `toLowerCase` also maps Georgian Mtavruli to Mkhedruli. */
export function foldText(text: string): string {
  return cleanPastedText(text)
    .toLowerCase()
    .replaceAll('ё', 'е')
    .normalize('NFD')
    .replace(/([a-z])\p{M}+/gu, '$1')
    .normalize('NFC');
}
