const FIRST_RETRY_MS = 2000;
/** So that another device's change arrives within a minute. */
const POLL_MS = 45_000;

/** How long an open vault waits before it syncs by itself, after that many failures in a row. */
export function delayBeforeNextRun(failures: number): number {
  return failures === 0 ? POLL_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), POLL_MS);
}
