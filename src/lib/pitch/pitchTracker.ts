import { isDamped, isRepick } from "./envelope";
import { createHumGuard } from "./humGuard";
import { createNoteFollower } from "./noteFollower";
import { createPeriodEstimator } from "./periodEstimator";
import { getPeriodAlignedLength, getRecentPower } from "./power";
import { createSegmenter } from "./segmenter";
import { createSignalHistory } from "./signalHistory";

const MIN_SAMPLE_RATE_HZ = 8000;
/**
 * -74 dBFS. With no gain control an unplugged electric guitar is faint, so the gate only excludes
 * near-silence and clarity rejects noise.
 */
const MIN_RMS = 2e-4;
/** Lower than the gate's, because the high-pass attenuates the lowest fundamentals. */
const MIN_BAND_POWER = MIN_RMS ** 2 / 10;
/** About 23 ms at the analysis rate. Shorter windows of noise can look periodic. */
const MIN_WINDOW_LENGTH = 256;
/** At least 100 ms: two periods of the lowest note. With its lags it must fit the FFT's 2048. */
const MAX_WINDOW_LENGTH = 1200;
/** About 45 ms, the span of a level measurement. */
const LEVEL_LENGTH = 512;

export interface PitchReading {
  /** Null when the frame holds no note: silence, noise, mains hum or the start of an attack. */
  frequencyHz: number | null;
  /** Periodicity from 0 to 1; at least 0.9 when `frequencyHz` is not null. */
  clarity: number;
  /** RMS of the unfiltered frame; full scale is 1. */
  rms: number;
  /**
   * True on the first reading of each note, so never with a null `frequencyHz`. A re-pick, a
   * hammer-on, a pull-off and the end of a slide each start a note.
   */
  isOnset: boolean;
}

export interface PitchTracker {
  /** Takes consecutive mono frames of one stream, 2048 samples each. */
  processFrame(frame: Float32Array): PitchReading;
}

type Detection = Omit<PitchReading, "rms">;

function createEmptyDetection(clarity: number): Detection {
  return { frequencyHz: null, clarity, isOnset: false };
}

/** Creates the detector for one stream. docs/pitch-detection.md describes its stages. */
export function createPitchTracker({ sampleRateHz }: { sampleRateHz: number }): PitchTracker {
  if (!Number.isFinite(sampleRateHz) || sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}: ${sampleRateHz}`);
  }
  const history = createSignalHistory(sampleRateHz);
  const { samples, rateHz } = history;
  const segmenter = createSegmenter(history);
  const estimator = createPeriodEstimator(rateHz);
  const humGuard = createHumGuard();
  const follower = createNoteFollower();
  let seconds = 0;
  let previousPower = 0;

  function getNotePeriod(): number | null {
    const frequencyHz = follower.getFrequencyHz();
    return frequencyHz === null ? null : rateHz / frequencyHz;
  }

  function classifyPeriod(period: number, clarity: number): Detection {
    const frequencyHz = rateHz / period;
    const levelLength = Math.min(LEVEL_LENGTH, segmenter.getSegmentLength()) - period;
    const power = getRecentPower(samples, getPeriodAlignedLength(period, levelLength), 0);
    if (humGuard.isHum(frequencyHz, power, seconds)) return createEmptyDetection(clarity);

    const attackAge = segmenter.takeAttackAge();
    const isRepicked = attackAge !== null && isRepick(samples, attackAge, period);
    const role = follower.classifyPitch(frequencyHz, seconds, isRepicked);
    if (role === "remnant") return createEmptyDetection(clarity);
    return { frequencyHz, clarity, isOnset: role === "onset" };
  }

  function detectNote(power: number): Detection {
    const windowLength = Math.min(MAX_WINDOW_LENGTH, segmenter.getSegmentLength());
    if (windowLength < MIN_WINDOW_LENGTH) return createEmptyDetection(0);
    estimator.loadWindow(samples.subarray(-windowLength), power);

    const notePeriod = getNotePeriod();
    const hasPeriodEnded = notePeriod !== null && estimator.hasPeriodEnded(notePeriod);
    if (hasPeriodEnded || (follower.isSustaining(seconds) && isDamped(samples, power))) {
      follower.registerDiscontinuity(seconds);
    }
    const sustainedPeriod = follower.isSustaining(seconds) ? notePeriod : null;
    const { period, clarity } = estimator.estimatePeriod(
      sustainedPeriod,
      humGuard.getHumGain(power),
    );
    return period === null ? createEmptyDetection(clarity) : classifyPeriod(period, clarity);
  }

  function processFrame(frame: Float32Array): PitchReading {
    const rms = Math.sqrt(getRecentPower(frame, frame.length, 0));
    // One NaN or infinite sample would stay in the filters' state for the rest of the stream.
    if (!Number.isFinite(rms)) return processFrame(new Float32Array(frame.length));

    seconds += frame.length / sampleRateHz;
    if (segmenter.advance(history.appendFrame(frame), getNotePeriod())) {
      estimator.registerAttack(previousPower);
      humGuard.registerAttack();
      follower.registerDiscontinuity(seconds);
    }
    const power = getRecentPower(samples, LEVEL_LENGTH, 0);
    const isAudible = rms >= MIN_RMS && power >= MIN_BAND_POWER;
    const detection = isAudible ? detectNote(power) : createEmptyDetection(0);
    humGuard.registerFrame(power, detection.frequencyHz !== null);
    previousPower = power;
    return { ...detection, rms };
  }

  return { processFrame };
}
