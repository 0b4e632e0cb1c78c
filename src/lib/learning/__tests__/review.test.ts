import fc from "fast-check";

import { getPositionKey, listPositions } from "@/lib/music/positions";
import { listQuizPositions } from "@/lib/quiz/setup";

import { countDuePositions, createReviewSetup } from "../review";
import {
  createState,
  DAY_MS,
  listKeys,
  masterPositions,
  openNotesArbitrary,
  QUICK,
  recordAnswers,
  runQuiz,
  STANDARD,
} from "./fixtures";

const POSITIONS = listPositions({ strings: [1, 2, 3, 4, 5, 6], fretFrom: 0, fretTo: 24 });

function createDueState(positions, openNotes = STANDARD) {
  const state = createState(openNotes);
  masterPositions(state, positions);
  state.nowMs += DAY_MS;
  return state;
}

test("there is no review while nothing is due", () => {
  const state = createState();
  masterPositions(state, POSITIONS);
  expect(createReviewSetup(state, "fretToNote", "tap")).toBeNull();
});

test("the due count leaves out a retuned string", () => {
  const state = createDueState(POSITIONS);
  expect(countDuePositions({ ...state, openNotes: [...STANDARD.slice(0, 5), 38] })).toBe(125);
});

test.each([
  [1, 10],
  [14, 10],
  [15, 20],
  [23, 30],
  [150, 30],
])("%i due positions give a review of %i questions", (dueCount, expected) => {
  const state = createDueState(POSITIONS.slice(0, dueCount));
  expect(createReviewSetup(state, "fretToNote", "tap").questionCount).toBe(expected);
});

test("a review asks every due position before any other", () => {
  fc.assert(
    fc.property(
      openNotesArbitrary,
      fc.subarray(POSITIONS, { minLength: 1, maxLength: 40 }),
      (openNotes, due) => {
        const state = createDueState(due, openNotes);
        const questions = runQuiz(
          state,
          createReviewSetup(state, "fretToNote", "tap"),
          () => QUICK,
        );
        const leadingKeys = new Set(listKeys(questions).slice(0, due.length));
        const askedDue = due.filter((position) => leadingKeys.has(getPositionKey(position)));
        expect(askedDue).toHaveLength(Math.min(due.length, questions.length));
      },
    ),
  );
});

test("a Note to Frets review clears the due positions", () => {
  const state = createDueState(POSITIONS.slice(0, 8));
  runQuiz(state, createReviewSetup(state, "noteToFrets", "tap"), () => QUICK);
  expect(countDuePositions(state)).toBe(0);
});

test("a single due position is reviewed among its tried neighbours", () => {
  const state = createDueState([{ string: 6, fret: 5 }]);
  recordAnswers(
    state,
    [0, 1, 3, 7, 8, 10].map((fret) => ({ string: 6, fret })),
    [QUICK],
  );
  const positions = listQuizPositions(createReviewSetup(state, "fretToNote", "tap"), STANDARD);
  expect(positions.map(({ fret }) => fret)).toEqual([1, 3, 5, 7, 8]);
});
