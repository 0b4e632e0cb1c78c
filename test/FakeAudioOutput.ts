import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { PcmAudio } from "@/lib/audio/pcm";
import { decodeWav } from "@/lib/audio/wav";
import type {
  AudioOutput,
  ClickSounds,
  Sound,
  SoundEndReason,
  SoundOptions,
} from "@/services/audio/audioOutput";

/** A run of zeros this long separates two clicks. */
const MIN_SILENCE_MS = 5;

function readSound(fileName: string): PcmAudio {
  return decodeWav(readFileSync(join(__dirname, "../assets/sounds", fileName)));
}

export const CLICK_SOUNDS: ClickSounds = {
  click: readSound("click.wav"),
  accent: readSound("accent.wav"),
};

interface Click {
  index: number;
  timeMs: number;
  peak: number;
}

/** Finds each burst of non-zero samples. */
export function findClicks({ samples, sampleRateHz }: PcmAudio): Click[] {
  const minSilenceLength = (MIN_SILENCE_MS * sampleRateHz) / 1000;
  const clicks: Click[] = [];
  let lastNonZeroIndex = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    if (sample === 0) continue;
    if (index - lastNonZeroIndex > minSilenceLength) {
      clicks.push({ index, timeMs: (index * 1000) / sampleRateHz, peak: 0 });
    }
    const click = clicks[clicks.length - 1];
    const magnitude = sample < 0 ? -sample : sample;
    if (magnitude > click.peak) click.peak = magnitude;
    lastNonZeroIndex = index;
  }
  return clicks;
}

const ACCENT_PEAK = findClicks(CLICK_SOUNDS.accent)[0].peak;

/** One stretch of sound. Times are `performance.now()`, which Jest's fake timers control. */
interface Playback {
  audio: PcmAudio;
  options: SoundOptions;
  positionMs: number;
  startMs: number;
  endMs: number | null;
}

function getDurationMs({ samples, sampleRateHz }: PcmAudio): number {
  return (samples.length * 1000) / sampleRateHz;
}

function getElapsedMs({ startMs, endMs }: Playback): number {
  return (endMs ?? performance.now()) - startMs;
}

function findPlayedClicks(playback: Playback): Click[] {
  const { samples, sampleRateHz } = playback.audio;
  const offset = Math.round((playback.positionMs * sampleRateHz) / 1000);
  const played = new Int16Array(Math.round((getElapsedMs(playback) * sampleRateHz) / 1000));
  for (let index = 0; index < played.length; index++) {
    played[index] = samples[(offset + index) % samples.length];
  }
  return findClicks({ samples: played, sampleRateHz });
}

async function simulateLatency(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

export class FakeAudioOutput implements AudioOutput {
  /** Makes every later load reject. */
  isFailing = false;
  loadDelayMs = 0;
  seekDelayMs = 0;
  /** The speed of the audio clock relative to the system clock, as reported by the position. */
  clockRatio = 1;

  readonly playbacks: Playback[] = [];
  /** Sounds that are loaded and not released; each stands for a player and a file. */
  readonly loadedSounds = new Set<Sound>();
  maxPlayingCount = 0;

  get playingCount(): number {
    return this.playbacks.filter(({ endMs }) => endMs === null).length;
  }

  /** Returns the clicks in the audio played so far, timed from the start of the first playback. */
  getClicks(): { timeMs: number; isAccent: boolean }[] {
    return this.playbacks.flatMap((playback) =>
      findPlayedClicks(playback).map(({ timeMs, peak }) => ({
        timeMs: playback.startMs - this.playbacks[0].startMs + timeMs,
        isAccent: peak === ACCENT_PEAK,
      })),
    );
  }

  /** Ends what is playing, as a phone call ("stopped") or a player error ("failed") does. */
  interrupt(reason: SoundEndReason = "stopped"): void {
    this.playbacks.forEach((playback) => this.endPlayback(playback, reason));
  }

  async loadClickSounds(): Promise<ClickSounds> {
    if (this.isFailing) throw new Error("Simulated asset failure");
    return CLICK_SOUNDS;
  }

  async loadSound(audio: PcmAudio, options: SoundOptions): Promise<Sound> {
    await simulateLatency(this.loadDelayMs);
    if (this.isFailing) throw new Error("Simulated player failure");
    let playback: Playback | undefined;
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    const sound: Sound = {
      play: async (positionMs) => {
        if (positionMs > 0) await simulateLatency(this.seekDelayMs);
        if (!this.loadedSounds.has(sound)) return;
        const started = { audio, options, positionMs, startMs: performance.now(), endMs: null };
        playback = started;
        this.playbacks.push(started);
        this.maxPlayingCount = Math.max(this.maxPlayingCount, this.playingCount);
        if (options.isLooping) return;
        const remainingMs = getDurationMs(audio) - positionMs;
        endTimer = setTimeout(() => this.endPlayback(started, "stopped"), remainingMs);
      },
      pause: () => {
        clearTimeout(endTimer);
        if (playback) playback.endMs ??= performance.now();
      },
      getPositionMs: () => {
        if (!this.loadedSounds.has(sound)) throw new Error("getPositionMs called after release");
        if (!playback) return 0;
        const positionMs = playback.positionMs + getElapsedMs(playback) * this.clockRatio;
        return positionMs % getDurationMs(audio);
      },
      release: () => {
        sound.pause();
        this.loadedSounds.delete(sound);
      },
    };
    this.loadedSounds.add(sound);
    return sound;
  }

  private endPlayback(playback: Playback, reason: SoundEndReason): void {
    if (playback.endMs !== null) return;
    playback.endMs = performance.now();
    playback.options.onEnd(reason);
  }
}
