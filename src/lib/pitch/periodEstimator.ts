import { clamp } from "../numbers";
import { createDifferenceFunction } from "./differenceFunction";
import { type Dip, interpolateValue } from "./dipInterpolation";
import { findFundamentalDip } from "./octaveCheck";
import { findFirstDip, findNearestDip, refinePeriod } from "./periodSearch";
import { createRingingProfile } from "./ringingProfile";

const MIN_CLARITY = 0.9;
/** 90 cents below MIDI 18, the lowest string of a custom tuning. */
const MIN_FREQUENCY_HZ = 22;
/** About a semitone. A dip further from the sustained period belongs to another note. */
const MAX_SUSTAIN_DRIFT_RATIO = 0.06;
/** A string's decay changes a depth by far less than this between frames. */
const MIN_ABRUPT_DEPTH_RISE = 0.12;

interface PeriodEstimate {
  /** In samples; null when clarity is below `MIN_CLARITY`. */
  period: number | null;
  clarity: number;
}

export interface PeriodEstimator {
  /** Analyses `window`, whose latest band power is `power`. The other methods read the result. */
  loadWindow(window: Float64Array, power: number): void;
  /** Call before loading the attack's first window, with the previous frame's band power. */
  registerAttack(previousPower: number): void;
  /** Call once a window. True if `notePeriod` was clear in the previous one and broke abruptly. */
  hasPeriodEnded(notePeriod: number): boolean;
  /** Keeps to `sustainedPeriod` while it is clear, whichever partials are left. */
  estimatePeriod(sustainedPeriod: number | null, humGain: number): PeriodEstimate;
}

export function createPeriodEstimator(rateHz: number): PeriodEstimator {
  const difference = createDifferenceFunction(Math.ceil(rateHz / MIN_FREQUENCY_HZ));
  const ringingProfile = createRingingProfile(difference);
  let windowPower = 0;
  let previousNoteDepth = 1;

  function loadWindow(window: Float64Array, power: number): void {
    difference.update(window);
    windowPower = power;
  }

  function getRingingGain(shortLag: number, longLag: number): number {
    return ringingProfile.getGain(shortLag, longLag, windowPower);
  }

  function hasPeriodEnded(notePeriod: number): boolean {
    if (notePeriod > difference.maxLag) return false;
    const depth = interpolateValue(difference.values, notePeriod);
    const hasEnded =
      previousNoteDepth <= 1 - MIN_CLARITY && depth > previousNoteDepth + MIN_ABRUPT_DEPTH_RISE;
    previousNoteDepth = depth;
    return hasEnded;
  }

  function findSustainedDip(period: number): Dip | null {
    const dip = findNearestDip(difference, period);
    if (dip === null || 1 - dip.depth < MIN_CLARITY) return null;
    return Math.abs(dip.lag / period - 1) < MAX_SUSTAIN_DRIFT_RATIO ? dip : null;
  }

  function searchDip(humGain: number): Dip | null {
    const firstDip = findFirstDip(difference);
    return (
      firstDip && findFundamentalDip(difference, firstDip, { rateHz, humGain, getRingingGain })
    );
  }

  function estimatePeriod(sustainedPeriod: number | null, humGain: number): PeriodEstimate {
    const sustainedDip = sustainedPeriod === null ? null : findSustainedDip(sustainedPeriod);
    const dip = sustainedDip ?? searchDip(humGain);
    if (dip === null) return { period: null, clarity: 0 };
    const clarity = clamp(1 - dip.depth, 0, 1);
    return { period: clarity < MIN_CLARITY ? null : refinePeriod(difference, dip), clarity };
  }

  return { loadWindow, registerAttack: ringingProfile.capture, hasPeriodEnded, estimatePeriod };
}
