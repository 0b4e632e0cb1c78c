import type { DifferenceFunction } from "./differenceFunction";
import type { Dip } from "./dipInterpolation";
import { isNearMainsPeriodMultiple } from "./mainsFrequencies";
import { findNearestDip } from "./periodSearch";
import { getHighPassPowerGain } from "./signalHistory";

// A multiple's "gain" is the depth that it removes: about twice the power share of the partials
// that repeat at the multiple and not at the shorter period.

/** The strongest partial of a guitar note is at most about its fifth. */
const MAX_PERIOD_MULTIPLE = 5;
/** Noise has the same depth at every multiple, so it never passes a ratio test. */
const MAX_DEPTH_RATIO = 0.3;
/**
 * A body resonance adds one faint partial that can fit any multiple. Below this gain only the
 * octave is considered, and it must fit closely.
 */
const MIN_STRONG_GAIN = 0.05;
const MAX_FAINT_DEPTH_RATIO = 0.2;
/** A fundamental 25 dB below its second harmonic gives 0.006; further even partials dilute it. */
const MIN_FAINT_GAIN = 0.0025;
/** Hum is off the note's exact subharmonic, so it never deepens a dip by this factor. */
const EXACT_DEPTH_RATIO = 0.01;
/** `(ALIASING_LAG / lag) ** 8` bounds the depth error from partials that the low-pass lets alias. */
const ALIASING_LAG = 2.6;
/** Just below B0. Waiting to exclude a lower fundamental would delay every note under B1. */
const MIN_AWAITED_OCTAVE_HZ = 30.2;

interface OctaveContext {
  rateHz: number;
  /** Largest gain that mains hum can account for. */
  humGain: number;
  /** Returns the largest gain from `shortLag` to `longLag` that an earlier note can account for. */
  getRingingGain(shortLag: number, longLag: number): number;
}

function getMinFaintGain(fundamentalHz: number, shortLag: number): number {
  const attenuation = getHighPassPowerGain(fundamentalHz) / getHighPassPowerGain(2 * fundamentalHz);
  return MIN_FAINT_GAIN * attenuation + (ALIASING_LAG / shortLag) ** 8;
}

function isInterference(dip: Dip, best: Dip, context: OctaveContext): boolean {
  const gain = best.depth - dip.depth;
  const fitsHum =
    gain < context.humGain &&
    dip.depth > EXACT_DEPTH_RATIO * best.depth &&
    isNearMainsPeriodMultiple(dip.lag / context.rateHz);
  return fitsHum || gain < context.getRingingGain(best.lag, dip.lag);
}

function isFundamental(dip: Dip, best: Dip, rateHz: number): boolean {
  const gain = best.depth - dip.depth;
  if (gain > MIN_STRONG_GAIN) return true;
  return (
    Math.round(dip.lag / best.lag) === 2 &&
    dip.depth < MAX_FAINT_DEPTH_RATIO * best.depth &&
    gain > getMinFaintGain(rateHz / dip.lag, best.lag)
  );
}

/**
 * When one harmonic dominates, `firstDip` is that harmonic's period. Returns the multiple of it at
 * which the weaker partials repeat too, or null while the window is too short to test the octave.
 */
export function findFundamentalDip(
  difference: DifferenceFunction,
  firstDip: Dip,
  context: OctaveContext,
): Dip | null {
  const octaveLag = 2 * firstDip.lag;
  const isOctaveAwaited = context.rateHz / octaveLag >= MIN_AWAITED_OCTAVE_HZ;
  if (isOctaveAwaited && Math.ceil(octaveLag) >= difference.maxLag) return null;

  let best = firstDip;
  for (let multiple = 2; multiple <= MAX_PERIOD_MULTIPLE; multiple++) {
    const dip = findNearestDip(difference, firstDip.lag * multiple);
    if (dip === null) break;
    if (dip.depth >= MAX_DEPTH_RATIO * best.depth) continue;
    if (isInterference(dip, best, context)) break;
    if (isFundamental(dip, best, context.rateHz)) best = dip;
  }
  return best;
}
