import { getCentsFromHum, isNearMainsPeriodMultiple } from "./mainsFrequencies";

/** The grid stays within about 0.4% (7 cents). G1 is 35 cents from 50 Hz, B1 49 from 60 Hz. */
const HUM_TOLERANCE_CENTS = 12;
/** A note that starts further than this from a hum frequency cannot move on to it. */
const MAX_START_DISTANCE_CENTS = 25;
/** Hum this close to a note is in the same dip, and pulls the reading towards itself. */
const PULL_RANGE_CENTS = 120;
/** 9 dB, about the least at which a note reaches a clarity of 0.9. */
const MIN_POWER_OVER_HUM = 8;
/** 15 dB. Further above the background, a note is clear at its own period. */
const MAX_MIXTURE_POWER_RATIO = 30;
const MAX_FADED_POWER_RATIO = 0.1;
/** A common period is at least two of the note's. */
const MAX_COMMON_FREQUENCY_RATIO = 0.6;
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
  // The first clear pitch since the latest attack, or a much louder one: a pluck that follows the
  // start of hum closely is merged into the same attack.
  let firstPitch: { frequencyHz: number; power: number } | null = null;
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
    firstPitch = null;
    lastDecaySeconds = -Infinity;
  }

  function getHumGain(power: number): number {
    return Math.min(MAX_HUM_GAIN, (DEPTH_PER_POWER_SHARE * backgroundPower) / power);
  }

  function isDecaying(power: number, seconds: number): boolean {
    if (power < DECAY_STEP_RATIO * decayReferencePower) {
      decayReferencePower = power;
      lastDecaySeconds = seconds;
    }
    return seconds - lastDecaySeconds < DECAY_TIMEOUT_SECONDS;
  }

  function isHum(frequencyHz: number, power: number, seconds: number): boolean {
    if (firstPitch === null || power > MIN_POWER_OVER_HUM * firstPitch.power) {
      firstPitch = { frequencyHz, power };
      decayReferencePower = power;
    }
    const distanceCents = getCentsFromHum(frequencyHz);
    const isPluck =
      isDecaying(power, seconds) &&
      getCentsFromHum(firstPitch.frequencyHz) <= MAX_START_DISTANCE_CENTS;
    wasLastPitchHum = distanceCents <= HUM_TOLERANCE_CENTS && !isPluck;
    const isPulled =
      isBackgroundHum &&
      power < MIN_POWER_OVER_HUM * backgroundPower &&
      distanceCents <= PULL_RANGE_CENTS;
    // A faded note and the hum repeat together at a whole number of mains cycles.
    const isCommonPeriod =
      power < MAX_MIXTURE_POWER_RATIO * backgroundPower &&
      power < MAX_FADED_POWER_RATIO * firstPitch.power &&
      frequencyHz < MAX_COMMON_FREQUENCY_RATIO * firstPitch.frequencyHz &&
      isNearMainsPeriodMultiple(1 / frequencyHz);
    return wasLastPitchHum || isPulled || isCommonPeriod;
  }

  return { registerFrame, registerAttack, getHumGain, isHum };
}
