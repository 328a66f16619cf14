import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type ParseError, parse, printParseErrorCode, visit } from 'jsonc-parser';
import { z } from 'zod';
import type { Problem } from './problem';

export interface LocatedRecord<Value> {
  file: string;
  /** The record's id. With `file`, it locates a `Problem`. */
  record: string;
  value: Value;
}

/** Reads and validates the editor's files, collecting every problem instead of stopping at the first. */
export class DataReader {
  readonly problems: Problem[] = [];
  /** Every valid record read so far, for checks that apply to all kinds of record. */
  readonly records: LocatedRecord<unknown>[] = [];

  constructor(private readonly dataDirectory: string) {}

  /** Lists the JSON files of `subdirectory`, relative to the data directory. */
  listFiles(subdirectory: string): string[] {
    return readdirSync(path.join(this.dataDirectory, subdirectory))
      .filter((name) => name.endsWith('.json'))
      .sort()
      .map((name) => `${subdirectory}/${name}`);
  }

  readFile<Value>(file: string, schema: z.ZodType<Value>): Value | undefined {
    const json = this.parseFile(file);
    return json === undefined ? undefined : this.validateValue(json, schema, { file });
  }

  /** Reads `files`, each an array of records whose `idField` is unique across all of them. */
  readRecords<Value>(files: string[], schema: z.ZodType<Value>, idField = 'id'): LocatedRecord<Value>[] {
    const records: LocatedRecord<Value>[] = [];
    const fileById = new Map<string, string>();
    for (const file of files) {
      const entries = this.readFile(file, z.array(z.record(z.string(), z.unknown()))) ?? [];
      for (const [index, entry] of entries.entries()) {
        const record = String(entry[idField] ?? `#${index + 1}`);
        const firstFile = fileById.get(record);
        if (firstFile)
          this.problems.push({ file, record, cause: `repeated ${idField}, first used in ${firstFile}` });
        else fileById.set(record, file);
        const value = this.validateValue(entry, schema, { file, record });
        if (value !== undefined && !firstFile) records.push({ file, record, value });
      }
    }
    this.records.push(...records);
    return records;
  }

  private validateValue<Value>(
    json: unknown,
    schema: z.ZodType<Value>,
    location: Omit<Problem, 'cause'>,
  ): Value | undefined {
    const result = schema.safeParse(json);
    for (const issue of result.error?.issues ?? []) {
      const field = z.core.toDotPath(issue.path);
      this.problems.push({ ...location, cause: field ? `${field}: ${issue.message}` : issue.message });
    }
    return result.data;
  }

  private parseFile(file: string): unknown {
    const filePath = path.join(this.dataDirectory, file);
    if (!existsSync(filePath)) {
      this.problems.push({ file, cause: 'file is missing' });
      return undefined;
    }
    const text = new TextDecoder().decode(readFileSync(filePath));
    const syntaxErrors: ParseError[] = [];
    const json: unknown = parse(text, syntaxErrors, { allowTrailingComma: true });
    const cause = describeTextError(text, syntaxErrors[0]) ?? findRepeatedKey(text);
    if (cause === undefined) return json;
    this.problems.push({ file, cause });
    return undefined;
  }
}

function describeTextError(text: string, syntaxError: ParseError | undefined): string | undefined {
  if (text.includes('\uFFFD')) return 'invalid UTF-8; save the file with UTF-8 encoding';
  if (!syntaxError) return undefined;
  const lineNumber = text.slice(0, syntaxError.offset).split('\n').length;
  return `line ${lineNumber}: invalid JSON (${printParseErrorCode(syntaxError.error)})`;
}

/** A JSON parser keeps only the last value of a repeated key, which would silently discard an edit. */
function findRepeatedKey(text: string): string | undefined {
  const keyPaths = new Set<string>();
  let cause: string | undefined;
  visit(text, {
    onObjectProperty(key, _offset, _length, lineIndex, _column, getParentPath) {
      const keyPath = JSON.stringify([...getParentPath(), key]);
      if (keyPaths.has(keyPath)) cause ??= `line ${lineIndex + 1}: repeated key "${key}"`;
      keyPaths.add(keyPath);
    },
  });
  return cause;
}
