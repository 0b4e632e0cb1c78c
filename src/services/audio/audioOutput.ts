import type { PcmAudio } from "@/lib/audio/pcm";

/** The bundled metronome samples, which share one sample rate. */
export interface ClickSounds {
  click: PcmAudio;
  accent: PcmAudio;
}

/** "stopped" covers both the end of the audio and an interruption by the system. */
export type SoundEndReason = "stopped" | "failed";

export interface SoundOptions {
  isLooping: boolean;
  /** Called when playback ends for any cause other than `pause` or `release`. */
  onEnd(reason: SoundEndReason): void;
}

export interface Sound {
  /** Starts playback at `positionMs`, unless released during the seek. Call it once. */
  play(positionMs: number): Promise<void>;
  pause(): void;
  /** Blocks on Android's main thread, so call it at most a few times a second. */
  getPositionMs(): number;
  /** Silences the sound and frees its player and file. Idempotent. */
  release(): void;
}

export interface AudioOutput {
  loadClickSounds(): Promise<ClickSounds>;
  /** Resolves with a paused sound once it can start without buffering. */
  loadSound(audio: PcmAudio, options: SoundOptions): Promise<Sound>;
}
