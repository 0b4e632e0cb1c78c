export const INT16_MAX = 32_767;

/** Mono 16-bit audio. */
export interface PcmAudio {
  samples: Int16Array;
  sampleRateHz: number;
}
