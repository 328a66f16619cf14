export function getFirstSentence(text: string): string {
  return text.replace(/\. .*/u, '.');
}
