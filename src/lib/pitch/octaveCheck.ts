import type { DifferenceFunction } from "./differenceFunction";
import type { Dip } from "./dipInterpolation";
import { isNearMainsPeriodMultiple } from "./mainsFrequencies";
import { findNearestDip } from "./periodSearch";

/** The strongest partial of a guitar note is at most about its fifth. */
const MAX_PERIOD_MULTIPLE = 5;
/** Noise deepens no multiple; partials of a lower fundamental deepen its period by this factor. */
const MAX_DEPTH_RATIO = 0.3;
/**
 * A body resonance or a second string adds one faint partial that can fit any multiple. Below this
 * gain only the octave is considered, and it must fit closely.
 */
const MIN_STRONG_DEPTH_GAIN = 0.05;
const MAX_FAINT_DEPTH_RATIO = 0.15;
/** Hum is off the note's exact subharmonic, so it never deepens a dip by this factor. */
const EXACT_DEPTH_RATIO = 0.01;
/** A fundamental 25 dB below its second harmonic gives 0.006, or 0.0005 after the high-pass. */
const MIN_DEPTH_GAIN = 0.004;
const MIN_EXACT_DEPTH_GAIN = 0.0003;

interface OctaveCheckOptions {
  rateHz: number;
  /** Largest depth that mains hum can account for. */
  humDepth: number;
}

function isFundamental(dip: Dip, best: Dip, { rateHz, humDepth }: OctaveCheckOptions): boolean {
  const depthGain = best.depth - dip.depth;
  if (dip.depth < EXACT_DEPTH_RATIO * best.depth) return depthGain > MIN_EXACT_DEPTH_GAIN;
  if (depthGain < humDepth && isNearMainsPeriodMultiple(dip.lag / rateHz)) return false;
  if (depthGain > MIN_STRONG_DEPTH_GAIN) return dip.depth < MAX_DEPTH_RATIO * best.depth;
  const isOctave = Math.round(dip.lag / best.lag) === 2;
  return isOctave && depthGain > MIN_DEPTH_GAIN && dip.depth < MAX_FAINT_DEPTH_RATIO * best.depth;
}

/**
 * When one harmonic dominates, `firstDip` is that harmonic's period. Returns the multiple of it at
 * which the weaker partials repeat too, or null while the window is too short to test the octave.
 */
export function findFundamentalDip(
  difference: DifferenceFunction,
  firstDip: Dip,
  options: OctaveCheckOptions,
): Dip | null {
  if (difference.maxLag < Math.min(2 * firstDip.lag + 2, difference.maxPeriod)) return null;
  let best = firstDip;
  for (let multiple = 2; multiple <= MAX_PERIOD_MULTIPLE; multiple++) {
    const dip = findNearestDip(difference, firstDip.lag * multiple);
    if (dip === null) break;
    if (isFundamental(dip, best, options)) best = dip;
  }
  return best;
}
