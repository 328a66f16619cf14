export interface Problem {
  /** Relative to the data directory. */
  file: string;
  /** The record's id, or its 1-based index when it has none. Absent for a file-level problem. */
  record?: string;
  cause: string;
}

export function formatProblem({ file, record, cause }: Problem): string {
  return record === undefined ? `${file}: ${cause}` : `${file}: record ${record}: ${cause}`;
}
