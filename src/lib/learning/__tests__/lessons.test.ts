import fc from "fast-check";

import { getPositionKey } from "@/lib/music/positions";
import { listQuizPositions } from "@/lib/quiz/setup";

import { getLessonProgress, getRecommendedLesson } from "../lessonProgress";
import { createLessonSetup, listLessons } from "../lessons";
import {
  createState,
  DAY_MS,
  masterPositions,
  openNotesArbitrary,
  QUICK,
  runQuiz,
  STANDARD,
  TUNINGS,
  WRONG,
} from "./fixtures";

const LESSONS = listLessons(STANDARD);

test("the first lesson holds the naturals of the lowest string", () => {
  expect(LESSONS[0].positions).toEqual(
    [0, 1, 3, 5, 7, 8, 10, 12].map((fret) => ({ string: 6, fret })),
  );
});

test("the path runs from naturals through accidentals to the upper frets", () => {
  const sections = LESSONS.map(({ section }) => section);
  expect(sections.filter((section, index) => section !== sections[index - 1])).toEqual([
    "naturals",
    "accidentals",
    "upperFrets",
  ]);
});

test("a 7-string path mixes each group of strings after studying it", () => {
  const strings = listLessons([...STANDARD, 35])
    .slice(0, 10)
    .map((lesson) => lesson.strings.join(""));
  expect(strings).toEqual(["7", "6", "67", "5", "4", "45", "3", "2", "1", "123"]);
});

test.each(TUNINGS)("a %s path starts on the highest-numbered string", (_, openNotes) => {
  expect(listLessons(openNotes)[0].strings).toEqual([openNotes.length]);
});

test("study lessons hold every position exactly once", () => {
  fc.assert(
    fc.property(openNotesArbitrary, (openNotes) => {
      const keys = listLessons(openNotes)
        .filter(({ kind }) => kind === "study")
        .flatMap(({ positions }) => positions.map(getPositionKey))
        .sort((first, second) => first - second);
      expect(keys).toEqual(Array.from({ length: openNotes.length * 25 }, (_, index) => index));
    }),
  );
});

test("lesson ids are unique", () => {
  fc.assert(
    fc.property(openNotesArbitrary, (openNotes) => {
      const ids = listLessons(openNotes).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test("retuning a string keeps the lesson ids", () => {
  const dropD = listLessons([...STANDARD.slice(0, 5), 38]);
  expect(dropD.map(({ id }) => id)).toEqual(LESSONS.map(({ id }) => id));
});

describe.each(TUNINGS)("in a %s tuning", (_, openNotes) => {
  const lessons = listLessons(openNotes);

  test("each lesson's quiz covers exactly its positions", () => {
    const quizPositions = lessons.map((lesson) =>
      listQuizPositions(createLessonSetup(lesson, "fretToNote", "tap"), openNotes),
    );
    expect(quizPositions).toEqual(lessons.map(({ positions }) => positions));
  });

  test.each(["fretToNote", "noteToFrets"])(
    "a quick player masters any one-string lesson in one %s quiz",
    (mode) => {
      for (const lesson of lessons.filter(({ strings }) => strings.length === 1)) {
        const state = createState(openNotes);
        runQuiz(state, createLessonSetup(lesson, mode, "tap"), () => QUICK);
        expect(getLessonProgress(lesson, state).masteredCount).toBe(lesson.positions.length);
      }
    },
  );

  test("following the recommendation visits the whole path in order", () => {
    const state = createState(openNotes);
    let lastLessonId = null;
    const visitedIds = lessons.map(() => {
      const lesson = getRecommendedLesson(lessons, state, lastLessonId);
      masterPositions(state, lesson.positions);
      lastLessonId = lesson.id;
      return lesson.id;
    });
    expect(visitedIds).toEqual(lessons.map(({ id }) => id));
  });
});

test("two early misses do not prevent mastering the first lesson in one quiz", () => {
  const state = createState();
  runQuiz(state, createLessonSetup(LESSONS[0], "fretToNote", "tap"), (_, index) =>
    index < 2 ? WRONG : QUICK,
  );
  expect(getLessonProgress(LESSONS[0], state).masteredCount).toBe(8);
});

test("progress counts a due position as mastered", () => {
  const state = createState();
  masterPositions(state, LESSONS[0].positions.slice(0, 2));
  state.nowMs += DAY_MS;
  masterPositions(state, LESSONS[0].positions.slice(2, 3));
  expect(getLessonProgress(LESSONS[0], state)).toEqual({
    masteredCount: 3,
    dueCount: 2,
    totalCount: 8,
  });
});

describe("the recommended lesson", () => {
  test("is the unfinished lesson that the player skipped ahead to", () => {
    expect(getRecommendedLesson(LESSONS, createState(), "upperFrets-s5-f13-24").id).toBe(
      "upperFrets-s5-f13-24",
    );
  });

  test("follows the finished lesson that the player skipped ahead to", () => {
    const state = createState();
    masterPositions(state, LESSONS.find(({ id }) => id === "upperFrets-s5-f13-24").positions);
    expect(getRecommendedLesson(LESSONS, state, "upperFrets-s5-f13-24").id).toBe(
      "upperFrets-s4-f13-24",
    );
  });

  test("returns to a skipped lesson after the end of the path", () => {
    expect(getRecommendedLesson(LESSONS, createState(), LESSONS.at(-1).id)).toBe(LESSONS[0]);
  });

  test("is the first unfinished one when the last lesson belongs to another guitar", () => {
    const state = createState();
    masterPositions(state, LESSONS[0].positions);
    expect(getRecommendedLesson(LESSONS, state, "naturals-s8-f0-12")).toBe(LESSONS[1]);
  });

  test("is the one due first when everything is mastered", () => {
    const state = createState();
    masterPositions(state, LESSONS[3].positions);
    state.nowMs += 1000;
    for (const { positions } of LESSONS) masterPositions(state, positions);
    expect(getRecommendedLesson(LESSONS, state, null)).toBe(LESSONS[3]);
  });
});
