import { convertMidiToFrequency } from "@/lib/music/frequency";
import { STANDARD_TUNINGS } from "@/lib/music/tunings";

import { INITIAL_TUNER_STATE, isInTune, reduceTuner } from "../tunerState";

const FRAME_MS = 50;

/** Takes one fractional MIDI note, or null, per frame. */
function hear(pitches, { openNotes = STANDARD_TUNINGS[6].openNotes, selectedString = null } = {}) {
  const target = {
    frequenciesHz: openNotes.map((midi) => convertMidiToFrequency(midi, 440)),
    selectedString,
  };
  return pitches.reduce((state, pitch, index) => {
    const reading = {
      frequencyHz: pitch && convertMidiToFrequency(pitch, 440),
      isOnset: index === 0,
    };
    return reduceTuner(state, reading, FRAME_MS, target);
  }, INITIAL_TUNER_STATE);
}

function hold(pitch, durationMs) {
  return Array(durationMs / FRAME_MS).fill(pitch);
}

test.each([
  [5, true],
  [-5.4, true],
  [5.6, false],
])("%d cents is in tune: %s", (cents, expected) => {
  expect(isInTune(cents)).toBe(expected);
});

test("Auto selects the nearest string", () => {
  expect(hear([49.2]).string).toBe(4);
});

test("Auto uses physical string numbers in a re-entrant tuning", () => {
  expect(hear([67], { openNotes: [64, 59, 67, 62, 57, 52] }).string).toBe(3);
});

test("Auto keeps its string while the pitch drifts just past the midpoint", () => {
  expect(hear([...hold(47.4, 300), ...hold(47.65, 300)]).string).toBe(5);
});

test("a selected string is kept however far the pitch is", () => {
  expect(hear([50], { selectedString: 5 }).reading.cents).toBeCloseTo(500);
});

test("one stray reading does not move the needle", () => {
  expect(hear([45, 45, 45, 57]).reading.cents).toBeCloseTo(0);
});

test("the last reading is held for a second of silence", () => {
  expect(hear([45, ...hold(null, 1000)]).reading.frequencyHz).toBeCloseTo(110);
});

test("the reading clears after a longer silence", () => {
  expect(hear([45, ...hold(null, 1500)]).reading).toBeNull();
});

test("a string that stays in tune is checked", () => {
  expect(hear(hold(45.02, 800)).tunedStrings).toEqual([5]);
});

test("a string that only passes through the note is not checked", () => {
  expect(hear([...hold(45, 300), ...hold(45.1, 800)]).tunedStrings).toEqual([]);
});

test("a checked string that goes out of tune loses its mark", () => {
  expect(hear([...hold(45, 800), ...hold(45.3, 1000)]).tunedStrings).toEqual([]);
});
