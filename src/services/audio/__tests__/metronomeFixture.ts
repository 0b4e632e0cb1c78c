import { getBeatPosition } from "@/lib/metronome/beatAnchor";
import { systemClock } from "@/services/clock";
import { FakeAudioOutput } from "@test/FakeAudioOutput";

import { createMetronomeEngine } from "../metronomeEngine";

export const CONFIG = { bpm: 120, beatsPerBar: 4, clicksPerBeat: 1, accentFirst: true };

export function createMetronomeFixture() {
  const output = new FakeAudioOutput();
  const engine = createMetronomeEngine(output, systemClock);
  return {
    output,
    engine,
    getClickTimesMs: () => output.getClicks().map(({ timeMs }) => Math.round(timeMs)),
    getAccents: () => output.getClicks().map(({ isAccent }) => isAccent),
    getAnchorPosition: () => {
      const { anchor } = engine.getSnapshot();
      return anchor && getBeatPosition(anchor, systemClock.getMonotonicMs());
    },
  };
}
