import type { DifferenceFunction } from "./differenceFunction";
import { interpolateValue } from "./dipInterpolation";

/** A smaller contrast means that the earlier sound fits both lags, as a re-picked note does. */
const MIN_DEPTH_CONTRAST = 0.3;
/** A sound this loud would have hidden the dip at the shorter lag, so it has been damped. */
const MAX_RINGING_GAIN = 0.5;
/** Allows for beating between the two notes. */
const GAIN_MARGIN = 2;

/**
 * The sound before the latest attack. Another string that rings on makes the sum periodic at the
 * two notes' common period, which must not pass for a weak fundamental.
 */
export interface RingingProfile {
  /** Copies the difference function of the last window before an attack, and that one's power. */
  capture(power: number): void;
  /** Returns the most depth that this sound can remove between two lags in a window of `power`. */
  getGain(shortLag: number, longLag: number, power: number): number;
}

export function createRingingProfile(difference: DifferenceFunction): RingingProfile {
  const values = new Float64Array(difference.values.length);
  let maxLag = 0;
  let ringingPower = 0;

  function capture(power: number): void {
    values.set(difference.values);
    maxLag = difference.maxLag;
    ringingPower = power;
  }

  function getGain(shortLag: number, longLag: number, power: number): number {
    if (longLag > maxLag) return 0;
    const contrast = interpolateValue(values, shortLag) - interpolateValue(values, longLag);
    const gain = (contrast * ringingPower) / power;
    return contrast < MIN_DEPTH_CONTRAST || gain > MAX_RINGING_GAIN ? 0 : GAIN_MARGIN * gain;
  }

  return { capture, getGain };
}
