import { getCentsDeviation } from "../music/frequency";

const MAINS_FREQUENCIES_HZ = [50, 60];
/** Hum reads as a harmonic when a rectifier or the microphone removes its lower partials. */
const HUM_FREQUENCIES_HZ = MAINS_FREQUENCIES_HZ.flatMap((hz) => [hz, 2 * hz, 3 * hz]);
/** In mains cycles. Within it the low harmonics of hum still repeat. */
const PERIOD_TOLERANCE = 0.07;

/** Returns the distance to the nearest frequency that hum can read as. */
export function getCentsFromHum(frequencyHz: number): number {
  return HUM_FREQUENCIES_HZ.reduce(
    (minimum, humHz) => Math.min(minimum, Math.abs(getCentsDeviation(frequencyHz, humHz))),
    Infinity,
  );
}

export function isNearMainsPeriodMultiple(lagSeconds: number): boolean {
  return MAINS_FREQUENCIES_HZ.some((mainsHz) => {
    const cycleCount = lagSeconds * mainsHz;
    return cycleCount > 0.5 && Math.abs(cycleCount - Math.round(cycleCount)) < PERIOD_TOLERANCE;
  });
}
