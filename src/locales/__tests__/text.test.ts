import "../i18n";
import fc from "fast-check";

import { listLessons } from "@/lib/learning/lessons";
import { STANDARD_TUNINGS } from "@/lib/music/tunings";

import { formatForSpeech, formatSignedInteger } from "../format";
import { formatLessonTitle, formatTip } from "../lessonText";

test("both spellings of a note are spoken as words", () => {
  expect(formatForSpeech("C♯/D♭")).toBe("C sharp or D flat");
});

test("a deviation that rounds to zero has no sign", () => {
  expect(formatSignedInteger(-0.3)).toBe("0");
});

test("the first tip in Standard names the half steps of string 6", () => {
  expect(formatTip(listLessons(STANDARD_TUNINGS[6].openNotes)[0].tip, "sharp")).toBe(
    "Natural notes are two frets apart, except E and F (frets 0 and 1) and B and C (frets 7 and 8).",
  );
});

test("every lesson of any tuning has a complete title and tip", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 18, max: 76 }), { minLength: 6, maxLength: 8 }),
      (openNotes) => {
        const texts = listLessons(openNotes).flatMap((lesson) => [
          formatLessonTitle(lesson, openNotes, "both"),
          formatTip(lesson.tip, "both"),
        ]);
        expect(texts.join(" ")).not.toMatch(/\{\{|undefined|NaN|lesson\./);
      },
    ),
    { numRuns: 25 },
  );
});
