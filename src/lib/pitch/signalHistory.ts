const HIGH_PASS_HZ = 80;
const LOW_PASS_HZ = 2000;
const MAX_ANALYSIS_RATE_HZ = 12_000;
const HISTORY_LENGTH = 4096;
const SECOND_ORDER_BUTTERWORTH_Q = Math.SQRT1_2;
const FOURTH_ORDER_BUTTERWORTH_Q = [0.5412, 1.3066];
/** Added to the input so that filter state never decays to subnormal numbers, which are slow. */
const SUBNORMAL_OFFSET = 1e-12;

/** The most recent input, band-passed and decimated. */
export interface SignalHistory {
  /** Sample rate of `samples`. */
  rateHz: number;
  /** Oldest first; zero before the start of the stream. */
  samples: Float64Array;
  /** Appends a frame of finite samples and returns the number of decimated samples added. */
  appendFrame(frame: Float32Array): number;
}

interface Biquad {
  gain: number;
  feedback1: number;
  feedback2: number;
}

/** The numerator is `gain * (1, 2, 1)` for a low-pass and `gain * (1, -2, 1)` for a high-pass. */
function designBiquad(type: "lowPass" | "highPass", cutoffRatio: number, q: number): Biquad {
  const cosine = Math.cos(2 * Math.PI * cutoffRatio);
  const alpha = Math.sin(2 * Math.PI * cutoffRatio) / (2 * q);
  return {
    gain: (type === "lowPass" ? 1 - cosine : 1 + cosine) / 2 / (1 + alpha),
    feedback1: (2 * cosine) / (1 + alpha),
    feedback2: (alpha - 1) / (1 + alpha),
  };
}

/** Returns the share of a partial's power that passes the high-pass. */
export function getHighPassPowerGain(frequencyHz: number): number {
  return 1 / (1 + (HIGH_PASS_HZ / frequencyHz) ** 4);
}

/**
 * The low-pass prevents aliasing and removes the most inharmonic partials. The high-pass removes
 * DC, rumble and the mains fundamental; a lower note keeps its period through its harmonics.
 */
export function createSignalHistory(sampleRateHz: number): SignalHistory {
  const decimationFactor = Math.ceil(sampleRateHz / MAX_ANALYSIS_RATE_HZ);
  const rateHz = sampleRateHz / decimationFactor;
  const [firstLowPass, secondLowPass] = FOURTH_ORDER_BUTTERWORTH_Q.map((q) =>
    designBiquad("lowPass", LOW_PASS_HZ / sampleRateHz, q),
  );
  const highPass = designBiquad("highPass", HIGH_PASS_HZ / rateHz, SECOND_ORDER_BUTTERWORTH_Q);
  const gain = firstLowPass.gain * secondLowPass.gain * highPass.gain;
  const samples = new Float64Array(HISTORY_LENGTH);
  const delayLines = new Float64Array(6);
  let pendingInputCount = 0;

  function appendFrame(frame: Float32Array): number {
    const frameLength = frame.length;
    const addedCount = Math.floor((pendingInputCount + frameLength) / decimationFactor);
    samples.copyWithin(0, addedCount);

    // The three direct-form II sections share one loop and keep their state in locals: this is
    // the only filter code that runs at the input rate.
    const { feedback1: firstFeedback1, feedback2: firstFeedback2 } = firstLowPass;
    const { feedback1: secondFeedback1, feedback2: secondFeedback2 } = secondLowPass;
    const { feedback1: highFeedback1, feedback2: highFeedback2 } = highPass;
    let [first1, first2, second1, second2, high1, high2] = delayLines;
    let phase = pendingInputCount;
    let outputIndex = HISTORY_LENGTH - addedCount;
    for (let index = 0; index < frameLength; index++) {
      const first =
        frame[index] + SUBNORMAL_OFFSET + firstFeedback1 * first1 + firstFeedback2 * first2;
      const second =
        first + 2 * first1 + first2 + secondFeedback1 * second1 + secondFeedback2 * second2;
      if (++phase === decimationFactor) {
        phase = 0;
        const high = second + 2 * second1 + second2 + highFeedback1 * high1 + highFeedback2 * high2;
        samples[outputIndex++] = gain * (high - 2 * high1 + high2);
        high2 = high1;
        high1 = high;
      }
      first2 = first1;
      first1 = first;
      second2 = second1;
      second1 = second;
    }
    delayLines.set([first1, first2, second1, second2, high1, high2]);
    pendingInputCount = phase;
    return addedCount;
  }

  return { rateHz, samples, appendFrame };
}
