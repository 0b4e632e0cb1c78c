export interface Clock {
  /** Milliseconds since the Unix epoch, for dates. */
  getEpochMs(): number;
  /** Milliseconds from an arbitrary origin, for durations; unaffected by system clock changes. */
  getMonotonicMs(): number;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
