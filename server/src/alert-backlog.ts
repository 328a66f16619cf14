/** The state of the alert queue across all nodes, which check-ins compute and monitoring reports. */
export interface AlertBacklog {
  /** 0 when no alert is waiting. */
  oldestUnsentAlertAgeSeconds: number;
  pendingCount: number;
  /** Messages of the last 24 h that failed for good, or failed a whole round and are still being retried. */
  undeliveredCount: number;
  dailySentCount: number;
}
