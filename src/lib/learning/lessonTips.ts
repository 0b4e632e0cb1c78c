import type { LessonContent, LessonTip } from "./lessonTypes";
import {
  createAccidentalGroupTip,
  createHalfStepsTip,
  createMarkerFretsTip,
  createNaturalFretTip,
  createNoteLocationsTip,
  createOctaveShapeTip,
  createSameAsStringTip,
  createSharpOrFlatTip,
  createTwelveFretsTip,
  createUnisonTip,
} from "./tipFactories";

/** Returns undefined when the tip is not true of, or not useful for, this lesson and tuning. */
type TipFactory = (lesson: LessonContent, openNotes: readonly number[]) => LessonTip | undefined;

/** Returns the factories in order of preference; at least one of them gives a tip. */
function listTipFactories({ section, kind }: LessonContent): TipFactory[] {
  if (kind === "stringReview")
    return [createUnisonTip, createNoteLocationsTip, createOctaveShapeTip];
  if (kind === "fretReview" && section === "accidentals") {
    return [createNoteLocationsTip, createOctaveShapeTip];
  }
  if (kind === "fretReview")
    return [createNaturalFretTip, createOctaveShapeTip, createNoteLocationsTip];
  if (section === "accidentals")
    return [createSharpOrFlatTip, createAccidentalGroupTip, createOctaveShapeTip];
  const stringFactories = [
    createHalfStepsTip,
    createMarkerFretsTip,
    createOctaveShapeTip,
    createSameAsStringTip,
  ];
  return section === "naturals"
    ? [...stringFactories, createTwelveFretsTip]
    : [createTwelveFretsTip, ...stringFactories];
}

/** Returns a tip that holds for `openNotes`, of the kind least recently used in `earlierTips`. */
export function selectTip(
  lesson: LessonContent,
  openNotes: readonly number[],
  earlierTips: readonly LessonTip[],
): LessonTip {
  const tips = listTipFactories(lesson).flatMap((createTip) => createTip(lesson, openNotes) ?? []);
  // These two give the player every note of the lesson, so they take precedence over variety.
  const isFirstUpperLesson =
    lesson.section === "upperFrets" &&
    lesson.kind === "study" &&
    lesson.strings[0] === openNotes.length;
  const essential = tips.find(({ kind }) =>
    lesson.section === "naturals"
      ? kind === "sameAsString"
      : isFirstUpperLesson && kind === "twelveFrets",
  );
  const earlierKinds = earlierTips.map(({ kind }) => kind);
  return (
    essential ??
    tips.reduce((best, next) =>
      earlierKinds.lastIndexOf(next.kind) < earlierKinds.lastIndexOf(best.kind) ? next : best,
    )
  );
}
