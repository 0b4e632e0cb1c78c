import { FRAME_SAMPLE_COUNT, type PitchFrame } from "./pitchInput";

/** Returns a function that takes mono chunks of any length and emits whole frames. */
export function createFrameAssembler(
  onFrame: (frame: PitchFrame) => void,
): (chunk: Float32Array, sampleRateHz: number) => void {
  let samples = new Float32Array(FRAME_SAMPLE_COUNT);
  let filledCount = 0;
  let frameSampleRateHz = 0;

  return (chunk, sampleRateHz) => {
    // A frame must not mix two sample rates.
    if (sampleRateHz !== frameSampleRateHz) filledCount = 0;
    frameSampleRateHz = sampleRateHz;

    for (let offset = 0; offset < chunk.length;) {
      const part = chunk.subarray(offset, offset + FRAME_SAMPLE_COUNT - filledCount);
      samples.set(part, filledCount);
      offset += part.length;
      filledCount += part.length;
      if (filledCount === FRAME_SAMPLE_COUNT) {
        const frame = { samples, sampleRateHz };
        samples = new Float32Array(FRAME_SAMPLE_COUNT);
        filledCount = 0;
        onFrame(frame);
      }
    }
  };
}
