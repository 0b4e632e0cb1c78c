import fc from "fast-check";

import { getPositionKey, listPositions } from "@/lib/music/positions";
import { listPrompts } from "@/lib/quiz/prompts";
import { createDefaultSetup } from "@/lib/quiz/setup";

import {
  createState,
  DAY_MS,
  listKeys,
  masterPositions,
  openNotesArbitrary,
  QUICK,
  recordAnswers,
  runQuiz,
  SLOW,
  WRONG,
} from "./fixtures";

const SETUP = createDefaultSetup(6);
const ONE_STRING = { ...SETUP, strings: [6] };
const TARGET = { string: 6, fret: 7 };

/** Two consecutive quizzes with arbitrary answers; yields the second and its prompt count. */
const quizArbitrary = fc
  .record({
    openNotes: openNotesArbitrary,
    limits: fc.record({
      mode: fc.constantFrom("fretToNote", "noteToFrets"),
      answerMethod: fc.constantFrom("tap", "play"),
      strings: fc.subarray([1, 2, 3, 4, 5, 6], { minLength: 1 }),
      fretTo: fc.integer({ min: 0, max: 12 }),
    }),
    answers: fc.array(fc.constantFrom(QUICK, QUICK, SLOW, WRONG), { minLength: 30, maxLength: 30 }),
    seed: fc.integer(),
  })
  .map(({ openNotes, limits, answers, seed }) => {
    const state = createState(openNotes);
    const setup = { ...SETUP, ...limits, questionCount: 30 };
    runQuiz(state, { ...setup, answerMethod: "tap" }, (_, index) => answers[29 - index], seed);
    state.nowMs += DAY_MS;
    const questions = runQuiz(state, setup, (_, index) => answers[index], seed);
    return { questions, promptCount: listPrompts(setup, openNotes).length };
  });

test("no prompt repeats back to back", () => {
  fc.assert(
    fc.property(quizArbitrary, ({ questions, promptCount }) => {
      fc.pre(promptCount > 1);
      const keys = listKeys(questions);
      expect(keys.filter((key, index) => key === keys[index - 1])).toEqual([]);
    }),
  );
});

test("a missed prompt returns after two or three other questions", () => {
  fc.assert(
    fc.property(quizArbitrary, ({ questions, promptCount }) => {
      fc.pre(promptCount > 2);
      const keys = listKeys(questions);
      const gaps = questions
        .slice(0, -4)
        .flatMap(({ correct }, index) =>
          correct ? [] : [keys.indexOf(keys[index], index + 1) - index - 1],
        );
      expect(gaps.filter((gap) => gap !== 2 && gap !== 3)).toEqual([]);
    }),
  );
});

test("a quiz with one prompt repeats it", () => {
  const questions = runQuiz(createState(), { ...ONE_STRING, fretTo: 0 }, () => WRONG);
  expect(questions.map(({ fret }) => fret)).toEqual(Array(10).fill(0));
});

test("a slow player meets four new positions in the first eight questions", () => {
  const keys = listKeys(runQuiz(createState(), SETUP, () => SLOW));
  expect(new Set(keys.slice(0, 8)).size).toBe(4);
});

test("a player who stays slow still meets every position of a string", () => {
  const questions = runQuiz(createState(), { ...ONE_STRING, questionCount: 30 }, () => SLOW);
  expect(new Set(listKeys(questions)).size).toBe(13);
});

test("a quick player meets a new position in every question", () => {
  const questions = runQuiz(createState(), { ...SETUP, questionCount: 30 }, () => QUICK);
  expect(new Set(listKeys(questions)).size).toBe(30);
});

test("a due position comes before new ones", () => {
  const state = createState();
  masterPositions(state, [TARGET]);
  state.nowMs += DAY_MS;
  expect(runQuiz(state, SETUP, () => QUICK)[0]).toMatchObject(TARGET);
});

test("a mastered position that is not due waits while new ones remain", () => {
  const state = createState();
  masterPositions(state, [TARGET]);
  const questions = runQuiz(state, { ...SETUP, questionCount: 30 }, () => QUICK);
  expect(listKeys(questions)).not.toContain(getPositionKey(TARGET));
});

test("a position missed in an earlier session is asked among new ones", () => {
  const state = createState();
  recordAnswers(state, [TARGET], [WRONG]);
  expect(listKeys(runQuiz(state, SETUP, () => QUICK))).toContain(getPositionKey(TARGET));
});

test.each(["fretToNote", "noteToFrets"])("%s asks the only unmastered position first", (mode) => {
  const state = createState();
  masterPositions(state, listPositions(SETUP));
  recordAnswers(state, [TARGET], [SLOW]);
  expect(runQuiz(state, { ...SETUP, mode }, () => QUICK)[0].expectedPositions).toContainEqual(
    TARGET,
  );
});

test("of mastered positions, the slowest comes first", () => {
  const state = createState();
  recordAnswers(state, [TARGET], Array(3).fill({ correct: true, responseMs: 3000 }));
  masterPositions(
    state,
    listPositions(ONE_STRING).filter(({ fret }) => fret !== TARGET.fret),
  );
  expect(runQuiz(state, ONE_STRING, () => QUICK)[0]).toMatchObject(TARGET);
});

test("of mastered positions, the least recently seen comes first", () => {
  const state = createState();
  masterPositions(state, [TARGET]);
  state.nowMs += DAY_MS / 2;
  masterPositions(
    state,
    listPositions(ONE_STRING).filter(({ fret }) => fret !== TARGET.fret),
  );
  expect(runQuiz(state, ONE_STRING, () => QUICK)[0]).toMatchObject(TARGET);
});

describe("Fret to Note play-along, which does not update mastery", () => {
  const setup = { ...ONE_STRING, fretTo: 9, answerMethod: "play" };

  test("asks ten untried positions in ten questions", () => {
    expect(new Set(listKeys(runQuiz(createState(), setup, () => SLOW))).size).toBe(10);
  });

  test("moves on from positions that stay due or unmastered", () => {
    const state = createState();
    const positions = listPositions(setup);
    masterPositions(state, positions.slice(0, 3));
    state.nowMs += DAY_MS;
    recordAnswers(state, positions.slice(3, 6), [WRONG]);
    masterPositions(state, positions.slice(6, 8));
    const questions = runQuiz(state, { ...setup, questionCount: 20 }, () => QUICK);
    expect(new Set(listKeys(questions)).size).toBe(10);
  });
});
