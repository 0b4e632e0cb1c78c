import { t } from "i18next";

import type { Lesson, LessonTip } from "@/lib/learning/lessonTypes";
import { formatPitchClass, getPitchClass, type NoteNaming } from "@/lib/music/notes";

import { formatFretRange } from "./format";

function formatList(items: readonly (string | number)[]): string {
  if (items.length === 1) return String(items[0]);
  return t("lesson.list", { leading: items.slice(0, -1).join(", "), last: items.at(-1) });
}

export function formatLessonTitle(
  lesson: Lesson,
  openNotes: readonly number[],
  naming: NoteNaming,
): string {
  const { kind, strings } = lesson;
  if (kind === "fretReview") return t("lesson.fretReviewTitle", { frets: formatFretRange(lesson) });
  if (strings.length > 1) {
    return t(kind === "study" ? "lesson.stringsTitle" : "lesson.stringReviewTitle", {
      strings: formatList([...strings].reverse()),
    });
  }
  const [string] = strings;
  return t("lesson.stringTitle", {
    string,
    note: formatPitchClass(getPitchClass(openNotes[string - 1]), naming),
  });
}

export function formatTip(tip: LessonTip, naming: NoteNaming): string {
  function formatNotes(pitchClasses: number[]): string[] {
    return pitchClasses.map((pitchClass) => formatPitchClass(pitchClass, naming));
  }

  switch (tip.kind) {
    case "halfSteps":
      return t("lesson.tips.halfSteps", { ...tip, fFret: tip.eFret + 1, cFret: tip.bFret + 1 });
    case "sameAsString":
      return t("lesson.tips.sameAsString", tip);
    case "octaveShape":
    case "unison":
    case "twelveFrets":
      return t(`lesson.tips.${tip.kind}`, {
        ...tip,
        note: formatPitchClass(tip.pitchClass, naming),
      });
    case "markerFrets":
    case "accidentalGroup":
      return t(`lesson.tips.${tip.kind}`, {
        string: tip.string,
        frets: formatList(tip.frets),
        notes: formatList(formatNotes(tip.pitchClasses)),
      });
    case "sharpOrFlat":
      return t("lesson.tips.sharpOrFlat", {
        ...tip,
        sharp: formatPitchClass(tip.pitchClass, "sharp"),
        flat: formatPitchClass(tip.pitchClass, "flat"),
        below: formatPitchClass(tip.pitchClass - 1, naming),
        above: formatPitchClass(tip.pitchClass + 1, naming),
      });
    case "naturalFret":
      return t("lesson.tips.naturalFret", {
        fret: tip.fret,
        notes: formatNotes(tip.pitchClasses).join(" "),
      });
    case "noteLocations":
      return t("lesson.tips.noteLocations", {
        note: formatPitchClass(tip.pitchClass, naming),
        positions: formatList(
          tip.positions.map((position) => t("common.shortPosition", { ...position })),
        ),
      });
  }
}
