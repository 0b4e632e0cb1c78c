import {
  FRAME_SAMPLE_COUNT,
  type MicrophonePermission,
  type PitchInput,
  type PitchStream,
  type PitchStreamListener,
} from "../../src/services/audio/pitchInput";

const TONE_AMPLITUDE = 0.3;
const PLUCK_DURATION_MS = 3000;
const PLUCK_DECAY_TIME_S = 1;
const PLUCK_HARMONIC_AMPLITUDES = [0.22, 0.16, 0.09, 0.05, 0.03];

interface Signal {
  getValue(timeS: number): number;
  sampleIndex: number;
  sampleCount: number;
}

function getPluckValue(frequencyHz: number, timeS: number): number {
  return PLUCK_HARMONIC_AMPLITUDES.reduce((sum, amplitude, index) => {
    const harmonic = index + 1;
    const envelope = Math.exp((-timeS * Math.sqrt(harmonic)) / PLUCK_DECAY_TIME_S);
    return sum + amplitude * envelope * Math.sin(2 * Math.PI * harmonic * frequencyHz * timeS);
  }, 0);
}

/** A microphone that delivers silence, or the last signal played, at the real frame rate. */
export class FakePitchInput implements PitchInput {
  permission: MicrophonePermission = "undetermined";
  /** What the system prompt answers. A promise keeps the prompt open until it resolves. */
  promptAnswer: MicrophonePermission | Promise<MicrophonePermission> = "granted";
  /** Makes every later `openStream` fail, as when another app holds the microphone. */
  isFailing = false;
  /** Stops frames without an error, as during a phone call. */
  isStalled = false;

  private readonly sampleRateHz: number;
  private readonly listeners = new Set<PitchStreamListener>();
  private frameTimer: ReturnType<typeof setInterval> | undefined;
  private signal: Signal | null = null;

  constructor(sampleRateHz = 44_100) {
    this.sampleRateHz = sampleRateHz;
  }

  get isOpen(): boolean {
    return this.listeners.size > 0;
  }

  /** Plays a sine wave from the next frame. It is not heard if the microphone is closed. */
  playTone(frequencyHz: number, durationMs: number): void {
    this.playSignal(
      (timeS) => TONE_AMPLITUDE * Math.sin(2 * Math.PI * frequencyHz * timeS),
      durationMs,
    );
  }

  /** Like `playTone`, with decaying harmonics that ring for 3 s. */
  playPluck(frequencyHz: number): void {
    this.playSignal((timeS) => getPluckValue(frequencyHz, timeS), PLUCK_DURATION_MS);
  }

  async getPermission(): Promise<MicrophonePermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MicrophonePermission> {
    if (this.permission === "undetermined") this.permission = await this.promptAnswer;
    return this.permission;
  }

  openStream(listener: PitchStreamListener): PitchStream {
    if (this.isFailing || this.permission !== "granted") {
      const errorTimer = setTimeout(() => listener.onError(new Error("Microphone unavailable")), 0);
      return { close: () => clearTimeout(errorTimer) };
    }
    if (!this.isOpen) {
      const frameDurationMs = (FRAME_SAMPLE_COUNT * 1000) / this.sampleRateHz;
      this.frameTimer = setInterval(() => this.emitFrame(), frameDurationMs);
      this.signal = null;
    }
    this.listeners.add(listener);
    return {
      close: () => {
        this.listeners.delete(listener);
        if (!this.isOpen) clearInterval(this.frameTimer);
      },
    };
  }

  private playSignal(getValue: Signal["getValue"], durationMs: number): void {
    const sampleCount = Math.round((durationMs * this.sampleRateHz) / 1000);
    this.signal = { getValue, sampleIndex: 0, sampleCount };
  }

  private emitFrame(): void {
    const { signal, sampleRateHz } = this;
    const samples = new Float32Array(FRAME_SAMPLE_COUNT);
    if (signal) {
      const count = Math.min(FRAME_SAMPLE_COUNT, signal.sampleCount - signal.sampleIndex);
      for (let index = 0; index < count; index++) {
        samples[index] = signal.getValue(signal.sampleIndex++ / sampleRateHz);
      }
    }
    if (this.isStalled) return;
    Array.from(this.listeners).forEach((listener) => listener.onFrame({ samples, sampleRateHz }));
  }
}
