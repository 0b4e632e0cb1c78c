export const FRAME_SAMPLE_COUNT = 2048;

export type MicrophonePermission = "undetermined" | "granted" | "denied";

export interface PitchFrame {
  /** FRAME_SAMPLE_COUNT mono samples from -1 to 1. */
  samples: Float32Array;
  /** The rate that the hardware delivered, which can differ from the requested 44.1 kHz. */
  sampleRateHz: number;
}

export interface PitchStreamListener {
  onFrame(frame: PitchFrame): void;
  /** The stream failed to start. Never called before `openStream` returns. */
  onError(error: unknown): void;
}

export interface PitchStream {
  /** Closes the microphone, or cancels a pending start. No listener is called afterwards. */
  close(): void;
}

export interface PitchInput {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** Screens use `createMicrophoneCapture`, which adds recovery from interruptions. */
  openStream(listener: PitchStreamListener): PitchStream;
}
