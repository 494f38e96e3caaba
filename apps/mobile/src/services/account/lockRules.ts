export const LOCK_AFTER_MINUTES = 15;
export const UNLOCK_TRIES = 5;

/** Phones correct their clocks by a second or two on their own. */
const CLOCK_CORRECTION_MS = 5_000;

/**
 * Whether a return to the app needs unlocking. `byClock` is the time away by the phone's clock,
 * which anyone can set. `byTimer` is by one that cannot be set, but may stop while the phone sleeps
 * and is 0 after a restart. The first falling behind the second means that the clock went back.
 */
export const mustLock = (byClock: number, byTimer = 0): boolean =>
  Math.max(byClock, byTimer) >= LOCK_AFTER_MINUTES * 60_000 ||
  byClock < byTimer - CLOCK_CORRECTION_MS;
