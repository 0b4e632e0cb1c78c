import type { PitchFrame, PitchStream, PitchStreamListener } from "./pitchInput";

/** The native operations that change the audio session. They are never called concurrently. */
export interface AudioSessionDriver {
  /** Resolves with the function that stops the microphone. */
  startMicrophone(onFrame: (frame: PitchFrame) => void): Promise<() => void>;
  configurePlayback(): Promise<void>;
}

/**
 * The only owner of the audio session, which on iOS serves capture or playback but not both.
 * Playback has priority: a stream is suspended while any lock is held, and resumes afterwards.
 */
export interface AudioSession {
  /** Replaces the previous stream. */
  openStream(listener: PitchStreamListener): PitchStream;
  /** Resolves when playback is possible, with the function that releases the lock. Call it once. */
  acquirePlaybackLock(): Promise<() => void>;
}

export function createAudioSession(driver: AudioSessionDriver): AudioSession {
  let lastTransition: Promise<void> = Promise.resolve();
  let captureRequest: { listener: PitchStreamListener } | null = null;
  let stopMicrophone: (() => void) | null = null;
  let playbackLockCount = 0;
  let isPlaybackConfigured = false;

  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition, transition);
    return lastTransition;
  }

  function closeMicrophone(): void {
    stopMicrophone?.();
    stopMicrophone = null;
  }

  async function enterCapture(): Promise<void> {
    const request = captureRequest;
    if (!request || stopMicrophone || playbackLockCount > 0) return;
    isPlaybackConfigured = false;
    try {
      stopMicrophone = await driver.startMicrophone((frame) => {
        if (request === captureRequest) request.listener.onFrame(frame);
      });
    } catch (error) {
      if (request !== captureRequest) return;
      captureRequest = null;
      request.listener.onError(error);
    }
    // The native stop does nothing during a start, so a cancelled start is stopped here.
    if (request !== captureRequest) closeMicrophone();
  }

  async function enterPlayback(): Promise<void> {
    closeMicrophone();
    if (isPlaybackConfigured) return;
    await driver.configurePlayback();
    isPlaybackConfigured = true;
  }

  function releasePlaybackLock(): void {
    playbackLockCount--;
    void enqueueTransition(enterCapture);
  }

  return {
    openStream(listener) {
      const request = { listener };
      closeMicrophone();
      captureRequest = request;
      void enqueueTransition(enterCapture);
      return {
        close() {
          if (request !== captureRequest) return;
          captureRequest = null;
          closeMicrophone();
        },
      };
    },
    async acquirePlaybackLock() {
      playbackLockCount++;
      try {
        await enqueueTransition(enterPlayback);
      } catch (error) {
        releasePlaybackLock();
        throw error;
      }
      return releasePlaybackLock;
    },
  };
}
