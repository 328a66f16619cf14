import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');
const TEXT_DIRECTORIES = ['content/data', 'app/config', 'app/src', 'domain/src', 'server/src', 'dev/server'];
// Lists of word stems that are matched against input and never shown.
const MATCHING_LIST_NAME = /vocabular|keyword|alias|-words\.ts$/i;
const EXCLUDED_FILE = /node_modules|\.test\./;
// Excludes a case ending after a number, a Latin word or a placeholder, as in `112-ზე`.
const GEORGIAN_WORD = /(?<![ა-ჰ]|(^|[^ა-ჰ])-)[ა-ჰ]+/gu;

function collectGeorgianStrings(node: ts.Node, isGeorgian: boolean, strings: string[]) {
  const name = ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node) ? (node.name.text ?? '') : '';
  if (MATCHING_LIST_NAME.test(name)) return;
  if (isGeorgian && (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))) strings.push(node.text);
  node.forEachChild((child) => collectGeorgianStrings(child, isGeorgian || name === 'ka', strings));
}

/** Returns the distinct words of every string under a `ka` key, or of every string in a `ka.ts` file. */
export function extractGeorgianWords(file: string, source: string) {
  const strings: string[] = [];
  collectGeorgianStrings(
    ts.createSourceFile(file, source, ts.ScriptTarget.Latest),
    /\bka\.ts$/.test(file),
    strings,
  );
  return [...new Set(strings.flatMap((text) => text.match(GEORGIAN_WORD) ?? []))];
}

export function listGeorgianWordsByFile() {
  return TEXT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true }).map(
      (name) => `${directory}/${name}`,
    ),
  )
    .filter(
      (file) => /\.(json|tsx?)$/.test(file) && !EXCLUDED_FILE.test(file) && !MATCHING_LIST_NAME.test(file),
    )
    .map((file) => ({ file, source: readFileSync(path.join(REPOSITORY_ROOT, file), 'utf8') }))
    .filter(({ source }) => /[ა-ჰ]/u.test(source))
    .map(({ file, source }) => ({ file, words: extractGeorgianWords(file, source) }));
}
