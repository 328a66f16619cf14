interface RoundTrip {
  /** By the phone's clock, as is `receivedAtMs`. */
  sentAtMs: number;
  receivedAtMs: number;
  serverNowMs: number;
}

/**
 * Returns how far the server's clock is ahead of the phone's. A round trip only bounds that value, so
 * `offsetMs` moves no further than the bounds require. Latency therefore never makes a countdown jitter.
 */
export function correctClockOffset(
  offsetMs: number,
  { sentAtMs, receivedAtMs, serverNowMs }: RoundTrip,
): number {
  return Math.max(Math.min(offsetMs, serverNowMs - sentAtMs), serverNowMs - receivedAtMs);
}
