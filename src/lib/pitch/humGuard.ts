import { getCentsFromHum } from "./mainsFrequencies";

/** The grid stays within about 0.4% (7 cents). G1 is 35 cents from 50 Hz, B1 49 from 60 Hz. */
const HUM_TOLERANCE_CENTS = 12;
/** A note that starts further than this from a hum frequency cannot move on to it. */
const MAX_START_DISTANCE_CENTS = 25;
/** Hum this close to a note is in the same dip, and pulls the reading towards itself. */
const PULL_RANGE_CENTS = 120;
const MIN_POWER_OVER_HUM = 8;
/** A note at a hum frequency must lose 1 dB within each `DECAY_TIMEOUT_SECONDS`. */
const DECAY_STEP_RATIO = 0.8;
const DECAY_TIMEOUT_SECONDS = 0.7;
/** Interference adds up to twice its share of the power to a dip's depth; the rest is margin. */
const DEPTH_PER_POWER_SHARE = 3;
const MAX_HUM_GAIN = 0.15;

export interface HumGuard {
  /** Call after each frame with its band power. */
  registerFrame(power: number, hasNote: boolean): void;
  registerAttack(): void;
  /** Returns the largest dip depth that hum can account for in a window of `power`. */
  getHumGain(power: number): number;
  /** Call once for each clear pitch. `seconds` is the stream time. */
  isHum(frequencyHz: number, power: number, seconds: number): boolean;
}

/** Tells mains hum from notes: hum is at a known frequency and, unlike a string, does not decay. */
export function createHumGuard(): HumGuard {
  // Unknown, and so assumed loud, when the stream starts with a note.
  let backgroundPower = Infinity;
  let idlePower: number | null = null;
  let previousPower = Infinity;
  let isBackgroundHum = false;
  let wasLastPitchHum = false;
  let startDistanceCents: number | null = null;
  let decayReferencePower = 0;
  let lastDecaySeconds = -Infinity;

  function registerFrame(power: number, hasNote: boolean): void {
    // An attack can begin in the frame before the one that detects it, hence the minimum of two.
    idlePower = hasNote ? null : Math.min(power, previousPower);
    previousPower = power;
  }

  function registerAttack(): void {
    if (idlePower !== null) {
      backgroundPower = idlePower;
      isBackgroundHum = wasLastPitchHum;
    }
    wasLastPitchHum = false;
    startDistanceCents = null;
    decayReferencePower = 0;
    lastDecaySeconds = -Infinity;
  }

  function getHumGain(power: number): number {
    return Math.min(MAX_HUM_GAIN, (DEPTH_PER_POWER_SHARE * backgroundPower) / power);
  }

  function isHum(frequencyHz: number, power: number, seconds: number): boolean {
    const distanceCents = getCentsFromHum(frequencyHz);
    if (startDistanceCents === null) {
      startDistanceCents = distanceCents;
      decayReferencePower = power;
    } else if (power < DECAY_STEP_RATIO * decayReferencePower) {
      decayReferencePower = power;
      lastDecaySeconds = seconds;
    }
    const isPluck =
      startDistanceCents <= MAX_START_DISTANCE_CENTS &&
      seconds - lastDecaySeconds < DECAY_TIMEOUT_SECONDS;
    const isMasked = isBackgroundHum && power < MIN_POWER_OVER_HUM * backgroundPower;
    wasLastPitchHum = distanceCents <= HUM_TOLERANCE_CENTS && !isPluck;
    return wasLastPitchHum || (isMasked && distanceCents <= PULL_RANGE_CENTS);
  }

  return { registerFrame, registerAttack, getHumGain, isHum };
}
