import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** A non-ASCII word, or several that are consecutive items of a JSON array. */
const NON_ASCII_RUN = /([^ -~]+(?:","[^ -~]+)* ?)/;
const AFTER_SEPARATOR = /(?<= |":"|",")/;

/** What each use of a literal costs in Hermes bytecode. */
const LITERAL_OVERHEAD_BYTES = 4;

function splitIntoWords(json: string): string[] {
  return json
    .split(NON_ASCII_RUN)
    .flatMap((run) => (NON_ASCII_RUN.test(run) ? run : run.split(AFTER_SEPARATOR)))
    .filter(Boolean);
}

/**
 * Hermes stores equal literals once, and a literal with any non-ASCII character as UTF-16. So a frequent word is a
 * literal of its own, and consecutive other words of the same character width share one.
 */
function splitIntoLiterals(json: string): string[] {
  const words = splitIntoWords(json);
  const countByWord = new Map<string, number>();
  for (const word of words) countByWord.set(word, (countByWord.get(word) ?? 0) + 1);

  const literals: string[] = [];
  let openLiteralWidth: number | null = null;
  for (const word of words) {
    const count = countByWord.get(word) as number;
    const width = NON_ASCII_RUN.test(word) ? 2 : 1;
    const isFrequent = (count - 1) * word.length * width > count * LITERAL_OVERHEAD_BYTES;
    if (!isFrequent && width === openLiteralWidth) literals[literals.length - 1] += word;
    else literals.push(word);
    openLiteralWidth = isFrequent ? null : width;
  }
  return literals;
}

/** Renames into place, so a running bundler or test never reads a partial file. */
function writeFileAtomically(filePath: string, text: string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, filePath);
}

/**
 * Writes one module for each property of `parts`, and an `index.cjs` that exports them as lazy getters.
 * CommonJS, because `require` is the only synchronous lazy import that Metro, Node and esbuild share.
 */
export function writePack(outputDirectory: string, exportName: string, parts: object): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, value] of Object.entries(parts)) {
    // An array of strings costs the bundler and the JavaScript parser far less than an object literal.
    const literals = JSON.stringify(splitIntoLiterals(JSON.stringify(value)));
    writeFileAtomically(
      path.join(outputDirectory, `${name}.cjs`),
      `module.exports = JSON.parse(${literals}.join(''));\n`,
    );
  }
  const getters = Object.keys(parts).map((name) => `  get ${name}() { return require('./${name}.cjs'); },\n`);
  writeFileAtomically(
    path.join(outputDirectory, 'index.cjs'),
    `exports.${exportName} = {\n${getters.join('')}};\n`,
  );
}
