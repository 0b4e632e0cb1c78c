import { getCentsDeviation } from "../music/frequency";
import { createDifferenceFunction } from "./differenceFunction";
import { findFirstDip, findFundamentalDip, refinePeriod } from "./periodSearch";
import { getMeanPower } from "./power";
import { createSignalHistory } from "./signalHistory";

export interface PitchReading {
  /** Null when the frame holds no note. */
  frequencyHz: number | null;
  /** Periodicity from 0 to 1; at least 0.9 when `frequencyHz` is not null. */
  clarity: number;
  /** RMS of the unfiltered frame; full scale is 1. */
  rms: number;
  /** True on the first reading of each note. */
  isOnset: boolean;
}

export interface PitchTracker {
  /** Takes consecutive mono frames of one stream. */
  processFrame(frame: Float32Array): PitchReading;
}

export function createPitchTracker({ sampleRateHz }: { sampleRateHz: number }): PitchTracker {
  const history = createSignalHistory(sampleRateHz);
  const difference = createDifferenceFunction(Math.ceil(history.rateHz / 22));
  let previousHz: number | null = null;
  let previousRms = 0;

  function processFrame(frame: Float32Array): PitchReading {
    const rms = Math.sqrt(getMeanPower(frame, 0, frame.length));
    history.appendFrame(frame);
    difference.update(history.samples.subarray(-1100));
    if (rms > 1.5 * previousRms) previousHz = null;
    previousRms = rms;
    const firstDip = rms > 2e-4 ? findFirstDip(difference) : null;
    const dip = firstDip && findFundamentalDip(difference, firstDip);
    const clarity = dip ? 1 - dip.depth : 0;
    if (dip === null || clarity < 0.9) return { frequencyHz: null, clarity, rms, isOnset: false };
    const frequencyHz = history.rateHz / refinePeriod(difference, dip);
    const isOnset =
      previousHz === null || Math.abs(getCentsDeviation(frequencyHz, previousHz)) > 70;
    if (isOnset) previousHz = frequencyHz;
    return { frequencyHz, clarity, rms, isOnset };
  }

  return { processFrame };
}
