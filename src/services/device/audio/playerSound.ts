import { createAudioPlayer, type AudioPlayer } from "expo-audio";

import type { Sound, SoundOptions } from "@/services/audio/audioOutput";

const LOAD_TIMEOUT_MS = 3000;

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  if (player.isLoaded) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => settle(new Error(`The audio player did not load within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener("playbackStatusUpdate", ({ error, isLoaded }) => {
      if (error) settle(new Error(error));
      else if (isLoaded) settle();
    });

    function settle(error?: Error): void {
      clearTimeout(timer);
      subscription.remove();
      if (error) reject(error);
      else resolve();
    }
  });
}

/** Loads the file at `uri` into a native player. `release` must be called exactly once. */
export async function loadPlayerSound(uri: string, options: SoundOptions): Promise<Sound> {
  // Otherwise a pause deactivates the iOS session 100 ms later, even under a new stream.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let hasStarted = false;
  let isReleased = false;

  // expo-audio has no interruption event: it pauses the player, and later resumes it if it can.
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    const isPaused = status.timeControlStatus === "paused";
    if (status.error) options.onEnd("failed");
    else if (status.didJustFinish || (hasStarted && isPaused)) options.onEnd("stopped");
    hasStarted ||= !isPaused;
  });

  function pause(): void {
    subscription.remove();
    player.pause();
  }

  function release(): void {
    isReleased = true;
    pause();
    // `remove` only takes the player off the list that is resumed; `release` frees it.
    player.remove();
    player.release();
  }

  async function play(positionMs: number): Promise<void> {
    // Without zero tolerances iOS may seek to any nearby position.
    if (positionMs > 0) await player.seekTo(positionMs / 1000, 0, 0);
    if (!isReleased) player.play();
  }

  try {
    player.loop = options.isLooping;
    await waitUntilLoaded(player);
  } catch (error) {
    release();
    throw error;
  }
  return { play, pause, release, getPositionMs: () => Math.max(0, player.currentTime * 1000) };
}
