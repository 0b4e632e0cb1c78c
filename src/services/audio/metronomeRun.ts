import { getBeatPosition, type BeatAnchor } from "@/lib/metronome/beatAnchor";
import { isSameConfig, type MetronomeConfig } from "@/lib/metronome/config";
import { fitBeatPosition, getBeatDurationMs } from "@/lib/metronome/trackSwitch";
import type { Clock } from "@/services/clock";

import type { AudioOutput } from "./audioOutput";
import { createClickLoop } from "./clickLoop";

const POLL_INTERVAL_MS = 200;
/** About one display frame; a smaller correction is invisible and would only cause a render. */
const MAX_ANCHOR_ERROR_MS = 15;

interface MetronomeRunListener {
  onAnchorChange(anchor: BeatAnchor): void;
  onSoundFailure(): void;
  onInterruption(): void;
}

/** The metronome from one Start to the next Stop. */
export interface MetronomeRun {
  /** Plays `config`. Of the configs set while a track loads, only the last is played. */
  setConfig(config: MetronomeConfig): void;
  /** No listener is called afterwards. */
  stop(): void;
}

export function startMetronomeRun(
  audioOutput: AudioOutput,
  clock: Clock,
  initialConfig: MetronomeConfig,
  listener: MetronomeRunListener,
): MetronomeRun {
  let state: "sounding" | "silent" | "stopped" = "sounding";
  let requestedConfig = initialConfig;
  let isLoading = false;
  let anchor: BeatAnchor | null = null;

  const pollTimer = setInterval(followPlayer, POLL_INTERVAL_MS);
  const clickLoop = createClickLoop(audioOutput, (reason) =>
    reason === "failed" ? continueSilently() : listener.onInterruption(),
  );

  function setAnchor({ bpm, beatsPerBar }: MetronomeConfig, beatPosition: number): void {
    anchor = { beatPosition, monotonicMs: clock.getMonotonicMs(), bpm, beatsPerBar };
    listener.onAnchorChange(anchor);
  }

  function isAnchorAccurate(config: MetronomeConfig, beatPosition: number): boolean {
    if (anchor?.bpm !== config.bpm || anchor.beatsPerBar !== config.beatsPerBar) return false;
    const difference = Math.abs(getBeatPosition(anchor, clock.getMonotonicMs()) - beatPosition);
    const errorBeats = Math.min(difference, config.beatsPerBar - difference);
    return errorBeats * getBeatDurationMs(config) <= MAX_ANCHOR_ERROR_MS;
  }

  function followPlayer(): void {
    const position = clickLoop.getPosition();
    if (!position) return;
    const { config, positionMs } = position;
    const beatPosition = (positionMs / getBeatDurationMs(config)) % config.beatsPerBar;
    if (!isAnchorAccurate(config, beatPosition)) setAnchor(config, beatPosition);
  }

  function followClock(): void {
    const beatPosition = anchor ? getBeatPosition(anchor, clock.getMonotonicMs()) : 0;
    setAnchor(requestedConfig, fitBeatPosition(beatPosition, requestedConfig.beatsPerBar));
  }

  function releaseAudio(): void {
    clearInterval(pollTimer);
    clickLoop.release();
  }

  function continueSilently(): void {
    if (state !== "sounding") return;
    state = "silent";
    releaseAudio();
    followClock();
    listener.onSoundFailure();
  }

  async function playRequestedConfig(): Promise<void> {
    isLoading = true;
    let config: MetronomeConfig;
    do {
      config = requestedConfig;
      await clickLoop.play(config);
      followPlayer();
    } while (state === "sounding" && !isSameConfig(config, requestedConfig));
    isLoading = false;
  }

  playRequestedConfig().catch(continueSilently);

  return {
    setConfig(config) {
      if (isSameConfig(config, requestedConfig)) return;
      requestedConfig = config;
      if (state === "silent") followClock();
      else if (state === "sounding" && !isLoading) playRequestedConfig().catch(continueSilently);
    },
    stop() {
      state = "stopped";
      releaseAudio();
    },
  };
}
