import { convertMidiToFrequency } from "@/lib/music/frequency";
import { STANDARD_TUNINGS } from "@/lib/music/tunings";

import {
  getCompletedAnswer,
  getTimeoutAnswer,
  INITIAL_PLAY_ALONG_STATE,
  reducePlayAlong,
} from "../playAlong";
import { listPrompts } from "../prompts";
import { createDefaultSetup } from "../setup";

const FRAME_MS = 50;
const { openNotes } = STANDARD_TUNINGS[6];
const setup = { ...createDefaultSetup(6), fretTo: 5 };
const nameA = { prompt: listPrompts(setup, openNotes)[5], openNotes, a4Hz: 440 };
const findE = {
  prompt: listPrompts({ ...setup, mode: "noteToFrets" }, openNotes)[4],
  openNotes,
  a4Hz: 440,
};

function createReadings(midi, durationMs, hasOnset = true) {
  const frequencyHz = midi === null ? null : convertMidiToFrequency(midi, 440);
  return Array.from({ length: durationMs / FRAME_MS }, (_, index) => ({
    frequencyHz,
    isOnset: hasOnset && index === 0,
  }));
}

function hear(context, ...notes) {
  return notes
    .flat()
    .reduce(
      (state, reading) => reducePlayAlong(state, reading, FRAME_MS, context),
      INITIAL_PLAY_ALONG_STATE,
    );
}

test.each([
  ["the target held for 300 ms", [createReadings(69, 300)], "A"],
  ["the target in another octave", [createReadings(45, 300)], "A"],
  ["the target 39 cents flat", [createReadings(68.61, 300)], "A"],
  ["the target 41 cents sharp", [createReadings(69.41, 1000)], undefined],
  ["the target held for 250 ms", [createReadings(69, 250)], undefined],
  ["the target without an onset", [createReadings(69, 1000, false)], undefined],
  ["the target after a wrong note", [createReadings(67, 500), createReadings(69, 300)], "A"],
  [
    "a hold with one missing reading",
    [createReadings(69, 150), createReadings(null, 50, false), createReadings(69, 150, false)],
    "A",
  ],
  [
    "two short notes with a gap",
    [createReadings(69, 200), createReadings(null, 150, false), createReadings(69, 200)],
    undefined,
  ],
])("Fret to Note with %s", (_name, notes, expected) => {
  expect(getCompletedAnswer(hear(nameA, ...notes), nameA)).toBe(expected);
});

test("the tolerance follows the A4 reference", () => {
  const context = { ...nameA, a4Hz: 430 };
  expect(hear(context, createReadings(69.1, 300)).note.verdict).toBe("sharp");
});

test("a note 55 cents below the target is flat, not wrong", () => {
  expect(hear(nameA, createReadings(68.45, 100)).note.verdict).toBe("flat");
});

test.each([
  ["silence", [], null],
  ["a wrong note", [createReadings(67, 200)], "G"],
  ["the target out of tune", [createReadings(69.45, 500)], ""],
])("the timeout answer after %s", (_name, notes, expected) => {
  expect(getTimeoutAnswer(hear(nameA, ...notes), nameA)).toBe(expected);
});

test("one pitch fills every position with that MIDI note", () => {
  expect(getTimeoutAnswer(hear(findE, createReadings(64, 300)), findE)).toEqual([
    { string: 1, fret: 0 },
    { string: 2, fret: 5 },
  ]);
});

test("Note to Frets rejects an octave that is out of range", () => {
  expect(hear(findE, createReadings(76, 300)).matchedMidis).toEqual([]);
});

test("Note to Frets completes when every pitch has been played", () => {
  const state = hear(findE, ...[40, 52, 64].map((midi) => createReadings(midi, 300)));
  expect(getCompletedAnswer(state, findE)).toHaveLength(4);
});
