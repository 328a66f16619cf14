import { decodeIntegers, encodeIntegers } from './varint';

/** Encodes integer `rows` of equal length. Each field is a delta from the same field of the previous row. */
export function encodeRows(rows: number[][]): string {
  return encodeIntegers(
    rows.flatMap((row, rowIndex) =>
      row.map((value, fieldIndex) => value - (rows[rowIndex - 1]?.[fieldIndex] ?? 0)),
    ),
  );
}

export function decodeRows<Row extends number[]>(text: string, fieldCount: Row['length']): Row[] {
  const values = decodeIntegers(text);
  for (let index = fieldCount; index < values.length; index++) {
    values[index] = (values[index] as number) + (values[index - fieldCount] as number);
  }
  const rows: Row[] = [];
  for (let offset = 0; offset < values.length; offset += fieldCount) {
    rows.push(values.slice(offset, offset + fieldCount) as Row);
  }
  return rows;
}
