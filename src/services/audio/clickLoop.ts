import { renderClickTrack } from "@/lib/metronome/clickTrack";
import type { MetronomeConfig } from "@/lib/metronome/config";
import { getDelayUntilSilenceMs, getSwitchPositionMs } from "@/lib/metronome/trackSwitch";

import type { AudioOutput, ClickSounds, Sound, SoundEndReason } from "./audioOutput";

interface TrackPosition {
  config: MetronomeConfig;
  positionMs: number;
}

/** The audio of one run of the metronome: at most one track sounds while the next one loads. */
export interface ClickLoop {
  /** Starts a track for `config`, or switches to it. Calls must not overlap. */
  play(config: MetronomeConfig): Promise<void>;
  /** Returns null before the first track starts, during a switch and after `release`. */
  getPosition(): TrackPosition | null;
  /** Releases every track, including one that is still loading. The loop cannot be reused. */
  release(): void;
}

interface Track {
  config: MetronomeConfig;
  sound: Sound;
}

export function createClickLoop(
  audioOutput: AudioOutput,
  onEnd: (reason: SoundEndReason) => void,
): ClickLoop {
  const loadedSounds = new Set<Sound>();
  let clickSounds: ClickSounds | undefined;
  let playingTrack: Track | null = null;
  let isReleased = false;

  async function loadTrack(config: MetronomeConfig): Promise<Sound> {
    clickSounds ??= await audioOutput.loadClickSounds();
    const { sampleRateHz } = clickSounds.click;
    const samples = renderClickTrack({
      ...config,
      sampleRateHz,
      clickSamples: clickSounds.click.samples,
      accentSamples: clickSounds.accent.samples,
    });
    return audioOutput.loadSound({ samples, sampleRateHz }, { isLooping: true, onEnd });
  }

  async function waitForSilence({ config, sound }: Track): Promise<void> {
    const delayMs = Math.ceil(getDelayUntilSilenceMs(config, sound.getPositionMs()));
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  async function switchTrack(previous: Track, next: Track): Promise<void> {
    await waitForSilence(previous);
    if (isReleased) return;
    // The position is read after the pause, so a late timer cannot cause a click to be repeated.
    previous.sound.pause();
    playingTrack = null;
    const positionMs = previous.sound.getPositionMs();
    await next.sound.play(getSwitchPositionMs(previous.config, next.config, positionMs));
    previous.sound.release();
    loadedSounds.delete(previous.sound);
  }

  async function play(config: MetronomeConfig): Promise<void> {
    const track = { config, sound: await loadTrack(config) };
    if (isReleased) return track.sound.release();
    loadedSounds.add(track.sound);
    await (playingTrack ? switchTrack(playingTrack, track) : track.sound.play(0));
    if (!isReleased) playingTrack = track;
  }

  return {
    play,
    getPosition: () =>
      playingTrack && {
        config: playingTrack.config,
        positionMs: playingTrack.sound.getPositionMs(),
      },
    release() {
      isReleased = true;
      playingTrack = null;
      loadedSounds.forEach((sound) => sound.release());
      loadedSounds.clear();
    },
  };
}
