import { STANDARD_TUNINGS } from "@/lib/music/tunings";

import { gradeAnswer, listPositionAttempts } from "../grading";
import { listPrompts } from "../prompts";
import { createDefaultSetup } from "../setup";

const { openNotes } = STANDARD_TUNINGS[6];
const setup = { ...createDefaultSetup(6), fretTo: 5 };
const findE = listPrompts({ ...setup, mode: "noteToFrets" }, openNotes)[4];
const [nameOpenE] = listPrompts(setup, openNotes);

function listAttempts(prompt, givenAnswer, answerMethod = "tap") {
  const question = {
    ...prompt,
    givenAnswer,
    correct: gradeAnswer(prompt, givenAnswer),
    responseMs: 8000,
  };
  return listPositionAttempts(question, { openNotes, setup: { ...setup, answerMethod } });
}

test("the order of a selection does not matter", () => {
  expect(gradeAnswer(findE, [...findE.expectedPositions].reverse())).toBe(true);
});

test("an extra position makes a selection wrong", () => {
  expect(gradeAnswer(findE, [...findE.expectedPositions, { string: 3, fret: 3 }])).toBe(false);
});

test("found positions are correct attempts; missed and wrongly picked ones are incorrect", () => {
  const attempts = listAttempts(findE, [
    { string: 1, fret: 0 },
    { string: 3, fret: 3 },
  ]);
  expect(attempts.map(({ string, fret, correct }) => [string, fret, correct])).toEqual([
    [1, 0, true],
    [2, 5, false],
    [4, 2, false],
    [6, 0, false],
    [3, 3, false],
  ]);
});

test("a Note to Frets response time is shared among the expected positions", () => {
  expect(listAttempts(findE, findE.expectedPositions)[0].responseMs).toBe(2000);
});

test("a timeout with no note detected gives no attempt", () => {
  expect(listAttempts(nameOpenE, null, "play")).toEqual([]);
});

test("a timeout after an out-of-tune note is an incorrect attempt", () => {
  expect(listAttempts(nameOpenE, "", "play")).toMatchObject([{ correct: false }]);
});

test("playing a marked position does not count toward mastery", () => {
  expect(listAttempts(nameOpenE, "E", "play")).toMatchObject([
    { correct: true, countsTowardMastery: false },
  ]);
});

test("a played pitch counts toward mastery only where it has one position", () => {
  const attempts = listAttempts(findE, findE.expectedPositions, "play");
  expect(
    attempts.filter((attempt) => attempt.countsTowardMastery).map(({ string }) => string),
  ).toEqual([4, 6]);
});
