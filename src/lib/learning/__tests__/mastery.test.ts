import fc from "fast-check";

import { listPositions, listStrings } from "@/lib/music/positions";

import {
  findMastery,
  getMasteryKey,
  getMasteryLevel,
  isDue,
  isMastered,
  updateMastery,
} from "../mastery";
import {
  createState,
  DAY_MS,
  masterPositions,
  QUICK,
  SLOW,
  STANDARD,
  TUNINGS,
  WRONG,
} from "./fixtures";

const POSITION = { string: 6, fret: 3, openNote: 40 };

function applyAnswers(answers, record = undefined, nowMs = 0) {
  return answers.reduce(
    (previous, answer) => updateMastery(previous, { ...POSITION, ...answer }, nowMs),
    record,
  );
}

test.each([
  ["no answer", [], 0],
  ["a wrong answer", [WRONG], 1],
  ["only slow correct answers", [SLOW, SLOW, SLOW, SLOW], 1],
  ["one quick answer", [QUICK], 2],
  ["two quick answers", [QUICK, QUICK], 3],
  ["two quick answers around a wrong one", [QUICK, WRONG, QUICK], 2],
  ["a wrong answer to a mastered position", [QUICK, QUICK, WRONG], 1],
  ["a slow answer to a mastered position", [QUICK, QUICK, SLOW], 2],
  ["one slow answer among quick ones", [QUICK, QUICK, SLOW, QUICK], 3],
])("the level after %s", (_, answers, expected) => {
  expect(getMasteryLevel(applyAnswers(answers))).toBe(expected);
});

test.each([
  [3000, true],
  [3001, false],
])("two correct answers in %i ms give mastered = %s", (responseMs, expected) => {
  const answer = { correct: true, responseMs };
  expect(isMastered(applyAnswers([answer, answer]))).toBe(expected);
});

test("a mastered position is not due on the same day", () => {
  expect(isDue(applyAnswers([QUICK, QUICK]), DAY_MS / 2)).toBe(false);
});

test("a mastered position is due on the next day at an earlier hour", () => {
  expect(isDue(applyAnswers([QUICK, QUICK]), 0.8 * DAY_MS)).toBe(true);
});

test("an unmastered position is never due", () => {
  expect(isDue(applyAnswers([QUICK]), 1000 * DAY_MS)).toBe(false);
});

test("each successful review lengthens the interval, up to 160 days", () => {
  let record = applyAnswers([QUICK, QUICK]);
  const intervalsDays = Array.from({ length: 7 }, () => {
    record = applyAnswers([QUICK], record, record.dueAtMs);
    return Math.round((record.dueAtMs - record.lastSeenAtMs) / DAY_MS);
  });
  expect(intervalsDays).toEqual([3, 7, 16, 35, 75, 160, 160]);
});

test("a quick answer before the due time leaves the due time unchanged", () => {
  const record = applyAnswers([QUICK, QUICK]);
  expect(applyAnswers([QUICK], record, DAY_MS / 2).dueAtMs).toBe(record.dueAtMs);
});

test("a failed review restarts at the first interval", () => {
  const reviewed = applyAnswers([QUICK], applyAnswers([QUICK, QUICK]), DAY_MS);
  const relearned = applyAnswers([WRONG, QUICK, QUICK], reviewed, 5 * DAY_MS);
  expect(isDue(relearned, 6 * DAY_MS)).toBe(true);
});

test("Drop D hides the mastery of string 6 only", () => {
  const state = createState();
  const positions = listStrings(6).map((string) => ({ string, fret: 3 }));
  masterPositions(state, positions);
  const dropD = [...STANDARD.slice(0, 5), 38];
  const levels = positions.map((position) =>
    getMasteryLevel(findMastery(state.mastery, dropD, position)),
  );
  expect(levels).toEqual([3, 3, 3, 3, 3, 0]);
});

test("mastery on a 6-string carries over to the same string of an 8-string", () => {
  const state = createState();
  masterPositions(state, [POSITION]);
  expect(isMastered(findMastery(state.mastery, [...STANDARD, 35, 30], POSITION))).toBe(true);
});

test.each(TUNINGS)("every position of a %s tuning has its own key", (_, openNotes) => {
  const positions = listPositions({
    strings: listStrings(openNotes.length),
    fretFrom: 0,
    fretTo: 24,
  });
  const keys = positions.map((position) =>
    getMasteryKey({ ...position, openNote: openNotes[position.string - 1] }),
  );
  expect(new Set(keys).size).toBe(openNotes.length * 25);
});

test("every stored field is a non-negative integer", () => {
  const answer = fc.record({
    correct: fc.boolean(),
    responseMs: fc.double({ min: 0, max: 1e6, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(answer, { minLength: 1 }), (answers) => {
      const values = Object.values(applyAnswers(answers, undefined, 0.5));
      expect(values.filter((value) => !Number.isSafeInteger(value) || value < 0)).toEqual([]);
    }),
  );
});
