/** An expected outcome. Exceptions are reserved for bugs. */
export type Result<Value, Reason extends string> = { ok: true; value: Value } | { ok: false; reason: Reason };
