import { createStore } from "zustand/vanilla";

import type { BeatAnchor } from "@/lib/metronome/beatAnchor";
import type { MetronomeConfig } from "@/lib/metronome/config";
import { clamp } from "@/lib/numbers";
import type { Clock } from "@/services/clock";

import type { AudioOutput } from "./audioOutput";
import { startMetronomeRun, type MetronomeRun } from "./metronomeRun";

/** A change is applied once updates pause for this long... */
const DEBOUNCE_MS = 120;
/** ...or this long after the first of a continuous series, such as a slider drag. */
const MAX_DEBOUNCE_MS = 500;

interface MetronomeSnapshot {
  isRunning: boolean;
  /** The run continues without sound. Cleared by `stop`; the next `start` tries audio again. */
  isSoundUnavailable: boolean;
  /** Null when stopped, and from `start` until the first click. */
  anchor: BeatAnchor | null;
}

export interface MetronomeEngine {
  /** Starts on the first beat of a bar. While running it acts as `update`. */
  start(config: MetronomeConfig): void;
  /** Debounced, so it can be called on every slider event. Ignored when stopped. */
  update(config: MetronomeConfig): void;
  stop(): void;
  /** With `subscribe`, the arguments of React's `useSyncExternalStore`. */
  getSnapshot(): MetronomeSnapshot;
  subscribe(listener: () => void): () => void;
}

export function createMetronomeEngine(audioOutput: AudioOutput, clock: Clock): MetronomeEngine {
  const store = createStore<MetronomeSnapshot>(() => ({
    isRunning: false,
    isSoundUnavailable: false,
    anchor: null,
  }));
  let run: MetronomeRun | null = null;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let debounceDeadlineMs: number | null = null;

  function cancelUpdate(): void {
    clearTimeout(debounceTimer);
    debounceDeadlineMs = null;
  }

  function update(config: MetronomeConfig): void {
    if (!run) return;
    const nowMs = clock.getMonotonicMs();
    debounceDeadlineMs ??= nowMs + MAX_DEBOUNCE_MS;
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(
      () => {
        debounceDeadlineMs = null;
        run?.setConfig(config);
      },
      clamp(debounceDeadlineMs - nowMs, 0, DEBOUNCE_MS),
    );
  }

  function stop(): void {
    cancelUpdate();
    run?.stop();
    run = null;
    store.setState(store.getInitialState(), true);
  }

  function start(config: MetronomeConfig): void {
    if (run) return update(config);
    run = startMetronomeRun(audioOutput, clock, config, {
      onAnchorChange: (anchor) => store.setState({ anchor }),
      onSoundFailure: () => store.setState({ isSoundUnavailable: true }),
      onInterruption: stop,
    });
    store.setState({ isRunning: true });
  }

  return { start, update, stop, getSnapshot: store.getState, subscribe: store.subscribe };
}
