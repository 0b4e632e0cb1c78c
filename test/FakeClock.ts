import type { Clock } from "@/services/clock";

/** A clock that moves only when `advance` is called. */
export class FakeClock implements Clock {
  constructor(private epochMs = Date.UTC(2027, 0, 1)) {}

  advance(durationMs: number): void {
    this.epochMs += durationMs;
  }

  getEpochMs(): number {
    return this.epochMs;
  }

  getMonotonicMs(): number {
    return this.epochMs;
  }
}
