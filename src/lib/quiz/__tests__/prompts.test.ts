import fc from "fast-check";

import { STANDARD_TUNINGS } from "@/lib/music/tunings";
import { createSeededRandom } from "@test/seededRandom";

import { isSamePrompt, listPrompts, selectRandomPrompt } from "../prompts";
import { createDefaultSetup } from "../setup";

const { openNotes } = STANDARD_TUNINGS[6];

function createPrompts(changes) {
  return listPrompts({ ...createDefaultSetup(6), ...changes }, openNotes);
}

function askQuestions(prompts, count, seed = 1) {
  const random = createSeededRandom(seed);
  const asked = [];
  while (asked.length < count) asked.push(selectRandomPrompt(prompts, asked, random));
  return asked;
}

test("Note to Frets asks only pitch classes that are in range", () => {
  const prompts = createPrompts({ mode: "noteToFrets", strings: [1], fretTo: 2 });
  expect(prompts.map((prompt) => prompt.targetPitchClass)).toEqual([4, 5, 6]);
});

test("natural notes only leaves 48 of the 78 default positions", () => {
  expect(createPrompts({ naturalsOnly: true })).toHaveLength(48);
});

test("a one-position range repeats its position", () => {
  const asked = askQuestions(createPrompts({ strings: [1], fretFrom: 5, fretTo: 5 }), 10);
  expect(asked.map((prompt) => prompt.fret)).toEqual(Array(10).fill(5));
});

test("no position repeats while there are enough positions", () => {
  expect(new Set(askQuestions(createPrompts({}), 30)).size).toBe(30);
});

test("no prompt repeats back to back", () => {
  fc.assert(
    fc.property(
      fc.constantFrom("fretToNote", "noteToFrets"),
      fc.integer({ min: 1, max: 24 }),
      fc.integer(),
      (mode, fretTo, seed) => {
        const asked = askQuestions(createPrompts({ mode, strings: [3], fretTo }), 30, seed);
        expect(
          asked.slice(1).filter((prompt, index) => isSamePrompt(prompt, asked[index])),
        ).toEqual([]);
      },
    ),
  );
});
