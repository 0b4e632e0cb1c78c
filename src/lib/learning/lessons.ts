import { isNatural, PITCH_CLASSES } from "@/lib/music/notes";
import { listStrings, MAX_FRET, OCTAVE_FRET } from "@/lib/music/positions";
import { createDefaultSetup, listQuizPositions } from "@/lib/quiz/setup";
import {
  type AnswerMethod,
  QUESTION_COUNTS,
  type QuizMode,
  type QuizSetup,
} from "@/lib/quiz/types";

import { selectTip } from "./lessonTips";
import type { Lesson, LessonContent, LessonSection, LessonTip } from "./lessonTypes";
import { MASTERED_STREAK } from "./mastery";

type FretRange = readonly [fretFrom: number, fretTo: number];

const LOWER_FRETS: FretRange = [0, OCTAVE_FRET];
const UPPER_FRETS: FretRange = [OCTAVE_FRET + 1, MAX_FRET];
const LOWER_REVIEW_RANGES: FretRange[] = [
  [0, 4],
  [5, 8],
  [9, 12],
];
const UPPER_REVIEW_RANGES: FretRange[] = [
  [13, 16],
  [17, 20],
  [21, 24],
];

const NATURALS = PITCH_CLASSES.filter(isNatural);
const ACCIDENTALS = PITCH_CLASSES.filter((pitchClass) => !isNatural(pitchClass));

/** Splits `strings` into pairs; with an odd count the last group has three. */
function groupStrings(strings: readonly number[]): number[][] {
  const groupCount = Math.floor(strings.length / 2);
  return Array.from({ length: groupCount }, (_, index) =>
    strings.slice(2 * index, index === groupCount - 1 ? undefined : 2 * index + 2),
  );
}

function listLessonContents(openNotes: readonly number[]): LessonContent[] {
  const allStrings = listStrings(openNotes.length).reverse();
  const stringGroups = groupStrings(allStrings);

  function createContent(
    section: LessonSection,
    kind: Lesson["kind"],
    lessonStrings: readonly number[],
    [fretFrom, fretTo]: FretRange,
    pitchClasses: number[],
  ): LessonContent {
    const strings = [...lessonStrings].sort((first, second) => first - second);
    const limits = { strings, fretFrom, fretTo, pitchClasses };
    const positions = listQuizPositions(
      { ...createDefaultSetup(openNotes.length), ...limits },
      openNotes,
    );
    const id = `${section}-s${strings.join("")}-f${fretFrom}-${fretTo}`;
    return { id, section, kind, ...limits, positions };
  }

  return [
    ...stringGroups.flatMap((group) => [
      ...group.map((string) => createContent("naturals", "study", [string], LOWER_FRETS, NATURALS)),
      createContent("naturals", "stringReview", group, LOWER_FRETS, NATURALS),
    ]),
    ...LOWER_REVIEW_RANGES.map((frets) =>
      createContent("naturals", "fretReview", allStrings, frets, NATURALS),
    ),
    ...stringGroups.map((group) =>
      createContent("accidentals", "study", group, LOWER_FRETS, ACCIDENTALS),
    ),
    ...LOWER_REVIEW_RANGES.map((frets) =>
      createContent("accidentals", "fretReview", allStrings, frets, PITCH_CLASSES),
    ),
    ...allStrings.map((string) =>
      createContent("upperFrets", "study", [string], UPPER_FRETS, PITCH_CLASSES),
    ),
    ...UPPER_REVIEW_RANGES.map((frets) =>
      createContent("upperFrets", "fretReview", allStrings, frets, PITCH_CLASSES),
    ),
  ];
}

/** Returns the path in order. Its "study" lessons hold every position exactly once. */
export function listLessons(openNotes: readonly number[]): Lesson[] {
  const earlierTips: LessonTip[] = [];
  return listLessonContents(openNotes).map((content) => {
    const tip = selectTip(content, openNotes, earlierTips);
    earlierTips.push(tip);
    return { ...content, tip };
  });
}

/** A study quiz is long enough to master each prompt, and a review to ask each once. */
export function createLessonSetup(
  lesson: Lesson,
  mode: QuizMode,
  answerMethod: AnswerMethod,
): QuizSetup {
  const { kind, strings, fretFrom, fretTo, pitchClasses, positions } = lesson;
  const promptCount = mode === "fretToNote" ? positions.length : pitchClasses.length;
  const requiredCount = promptCount * (kind === "study" ? MASTERED_STREAK : 1);
  return {
    mode,
    answerMethod,
    // Strictly greater, which leaves questions for correcting a miss.
    questionCount: QUESTION_COUNTS.find((count) => count > requiredCount) ?? 30,
    strings,
    fretFrom,
    fretTo,
    pitchClasses,
    naturalsOnly: false,
    focusWeakSpots: true,
  };
}
