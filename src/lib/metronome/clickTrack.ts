import { INT16_MAX } from "../audio/pcm";
import { clamp } from "../numbers";
import type { MetronomeConfig } from "./config";

const MIN_TRACK_DURATION_S = 30;
/** 2 ms per hour. */
const MAX_DRIFT_RATIO = 0.002 / 3600;
const SUBDIVISION_GAIN = 0.4;

export interface ClickTrackOptions extends MetronomeConfig {
  sampleRateHz: number;
  clickSamples: Int16Array;
  accentSamples: Int16Array;
}

/**
 * Returns the rounded length of the fewest whole bars that last 30 s and meet MAX_DRIFT_RATIO.
 * The drift limit adds bars only at sample rates below 30 kHz.
 */
function getTrackLength(samplesPerBar: number, sampleRateHz: number): number {
  let barCount = Math.ceil((MIN_TRACK_DURATION_S * sampleRateHz) / samplesPerBar);
  const getDriftRatio = (length: number): number => Math.abs(Math.round(length) / length - 1);
  while (getDriftRatio(barCount * samplesPerBar) >= MAX_DRIFT_RATIO) barCount++;
  return Math.round(barCount * samplesPerBar);
}

/** Adds `samples` to `track` from `startIndex`, wrapping at the end of the loop. */
function mixSamples(track: Int16Array, samples: Int16Array, startIndex: number): void {
  for (let offset = 0; offset < samples.length; offset++) {
    const index = (startIndex + offset) % track.length;
    track[index] = clamp(track[index] + samples[offset], -INT16_MAX - 1, INT16_MAX);
  }
}

/** Renders a loop of whole bars, at least 30 s long, with the first click at index 0. */
export function renderClickTrack(options: ClickTrackOptions): Int16Array {
  const { bpm, beatsPerBar, clicksPerBeat, accentFirst, sampleRateHz, clickSamples } = options;
  const samplesPerBeat = (60 * sampleRateHz) / bpm;
  const samplesPerClick = samplesPerBeat / clicksPerBeat;
  const track = new Int16Array(getTrackLength(samplesPerBeat * beatsPerBar, sampleRateHz));
  const clickCount = Math.round(track.length / samplesPerClick);
  const downbeatSamples = accentFirst ? options.accentSamples : clickSamples;
  const subdivisionSamples = clickSamples.map((sample) => Math.round(sample * SUBDIVISION_GAIN));
  const canOverlap = Math.max(downbeatSamples.length, clickSamples.length) + 1 > samplesPerClick;

  function selectSamples(clickIndex: number): Int16Array {
    if (clickIndex % (clicksPerBeat * beatsPerBar) === 0) return downbeatSamples;
    return clickIndex % clicksPerBeat === 0 ? clickSamples : subdivisionSamples;
  }

  for (let clickIndex = 0; clickIndex < clickCount; clickIndex++) {
    // Each position is rounded from the ideal time, so rounding errors do not accumulate.
    const startIndex = Math.round(clickIndex * samplesPerClick);
    // `set` is a native copy, which matters without a JIT.
    if (canOverlap) mixSamples(track, selectSamples(clickIndex), startIndex);
    else track.set(selectSamples(clickIndex), startIndex);
  }
  return track;
}
