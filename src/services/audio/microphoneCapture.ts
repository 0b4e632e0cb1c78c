import type { PitchFrame, PitchInput, PitchStream } from "./pitchInput";

/** Devices deliver a chunk about every 100 ms. */
const FRAME_TIMEOUT_MS = 1000;
const FIRST_FRAME_TIMEOUT_MS = 3000;
const RETRY_DELAY_MS = 2000;

/** "starting" also covers a restart after frames stop arriving. */
export type CaptureStatus = "starting" | "listening" | "unavailable";

export interface CaptureListener {
  onStatusChange(status: CaptureStatus): void;
  /** Precedes the first frame of each stream, and the first frame at a new sample rate. */
  onStreamStart(sampleRateHz: number): void;
  onFrame(frame: PitchFrame): void;
}

export interface MicrophoneCapture {
  /** Opens the microphone. While unavailable it retries at once; otherwise it is idempotent. */
  start(): void;
  /** Closes the microphone. No listener is called until the next `start`. */
  stop(): void;
}

export function createMicrophoneCapture(
  pitchInput: PitchInput,
  listener: CaptureListener,
): MicrophoneCapture {
  let status: CaptureStatus | null = null;
  let stream: PitchStream | null = null;
  let streamSampleRateHz: number | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(nextStatus: CaptureStatus): void {
    if (nextStatus === status) return;
    status = nextStatus;
    listener.onStatusChange(nextStatus);
  }

  function closeStream(): void {
    clearTimeout(restartTimer);
    stream?.close();
    stream = null;
    streamSampleRateHz = null;
  }

  function openStream(): void {
    closeStream();
    stream = pitchInput.openStream({ onFrame: handleFrame, onError: handleError });
    scheduleRestart(FIRST_FRAME_TIMEOUT_MS);
  }

  function scheduleRestart(delayMs: number): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      openStream();
      // "unavailable" lasts until a frame arrives, so that automatic retries do not flicker.
      if (status === "listening") setStatus("starting");
    }, delayMs);
  }

  function handleFrame(frame: PitchFrame): void {
    scheduleRestart(FRAME_TIMEOUT_MS);
    if (frame.sampleRateHz !== streamSampleRateHz) {
      streamSampleRateHz = frame.sampleRateHz;
      listener.onStreamStart(frame.sampleRateHz);
    }
    // Each listener call can stop the capture.
    if (stream) setStatus("listening");
    if (stream) listener.onFrame(frame);
  }

  function handleError(): void {
    closeStream();
    scheduleRestart(RETRY_DELAY_MS);
    setStatus("unavailable");
  }

  return {
    start() {
      if (status === "starting" || status === "listening") return;
      openStream();
      setStatus("starting");
    },
    stop() {
      closeStream();
      status = null;
    },
  };
}
