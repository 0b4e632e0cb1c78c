import type { AudioOutput } from "./audio/audioOutput";
import type { PitchInput } from "./audio/pitchInput";
import type { Clock } from "./clock";
import type { KeyValueStorage } from "./storage";
import type { System } from "./system";

/** Everything that the app needs from its host. An entry point passes it to `App`. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  /** Returns a number in [0, 1). */
  random: () => number;
  system: System;
  pitchInput: PitchInput;
  audioOutput: AudioOutput;
}
