import { getPeriodAlignedLength, getRecentPower } from "./power";

// Lengths and ages are in samples at the analysis rate of 8 to 12 kHz.

/** About 12 ms: shorter than the time for which a pick mutes the string. */
const MIN_SEGMENT_LENGTH = 128;
/** About 45 ms. */
const TREND_LENGTH = 512;
const MIN_POWER_RISE = 1.25;
/** Of the power that the note's earlier decay predicts. */
const MAX_SOFTER_POWER_RATIO = 0.5;
/** A muted string loses more than this from one segment to the next; a ringing one less. */
const MIN_SUSTAIN_RATIO = 0.8;
/** About 200 ms, beyond which the earlier decay predicts nothing. */
const MAX_SOFTER_AGE = 2300;
/** 6 dB in about 70 ms, several times a free string's decay. */
const MAX_DAMPED_POWER_RATIO = 0.25;

/** Like `getRecentPower`, of the first difference, which weights the upper partials. */
function getTreblePower(samples: Float64Array, length: number, age: number): number {
  const end = samples.length - age;
  let energy = 0;
  for (let index = end - length; index < end; index++) {
    const slope = samples[index] - samples[index - 1];
    energy += slope * slope;
  }
  return energy / length;
}

function hasPowerRisen(samples: Float64Array, length: number, oldestAge: number): boolean {
  return [getRecentPower, getTreblePower].some((getPower) => {
    const currentPower = getPower(samples, length, 0);
    for (let age = oldestAge; age > 0; age -= MIN_SEGMENT_LENGTH) {
      if (currentPower > MIN_POWER_RISE * getPower(samples, length, age)) return true;
    }
    return false;
  });
}

function hasSettledLower(samples: Float64Array, length: number, oldestAge: number): boolean {
  const currentPower = getRecentPower(samples, length, 0);
  const powerBefore = getRecentPower(samples, length, oldestAge);
  const trend = powerBefore / getRecentPower(samples, length, oldestAge + TREND_LENGTH);
  const expectedPower = powerBefore * Math.min(1, trend) ** (oldestAge / TREND_LENGTH);
  return (
    currentPower < MAX_SOFTER_POWER_RATIO * expectedPower &&
    currentPower > MIN_SUSTAIN_RATIO * getRecentPower(samples, length, length)
  );
}

/**
 * Decides whether the attack `attackAge` samples ago restarted the note of `period`. A knock leaves
 * the envelope as it was; a pick raises it, brightens it or sets it to a lower, sustained level.
 */
export function isRepick(samples: Float64Array, attackAge: number, period: number): boolean {
  const length = getPeriodAlignedLength(period, MIN_SEGMENT_LENGTH);
  const oldestAge = Math.min(attackAge + MIN_SEGMENT_LENGTH, samples.length - length - 1);
  return (
    hasPowerRisen(samples, length, oldestAge) ||
    (attackAge < MAX_SOFTER_AGE && hasSettledLower(samples, length, oldestAge))
  );
}

/** True if the latest `power` has fallen faster than a free string decays. */
export function isDamped(samples: Float64Array, power: number): boolean {
  return power < MAX_DAMPED_POWER_RATIO * getRecentPower(samples, TREND_LENGTH, 1.5 * TREND_LENGTH);
}
