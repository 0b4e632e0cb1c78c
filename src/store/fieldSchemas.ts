// zod/v3 rather than the package root, whose unused locales add 0.6 MB to the Hermes bundle.
import { z } from "zod/v3";

import { MAX_FRET } from "@/lib/music/positions";
import { MAX_OPEN_NOTE, MIN_OPEN_NOTE, STRING_COUNTS } from "@/lib/music/tunings";
import { ANSWER_METHODS, QUESTION_COUNTS, QUIZ_MODES, type QuizSetup } from "@/lib/quiz/types";

export function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  return z.number().int().min(minimum).max(maximum);
}

/** Accepts any of the numbers in `values`. */
function createChoiceSchema<Value extends number>(values: readonly Value[]): z.ZodType<Value> {
  return z.custom<Value>((value) => values.includes(value as Value));
}

export const countSchema = z.number().int().nonnegative();
export const timestampSchema = z.string().datetime();
export const stringCountSchema = createChoiceSchema(STRING_COUNTS);
export const stringSchema = createIntegerSchema(1, Math.max(...STRING_COUNTS));
export const fretSchema = createIntegerSchema(0, MAX_FRET);
export const pitchClassSchema = createIntegerSchema(0, 11);
export const openNoteSchema = createIntegerSchema(MIN_OPEN_NOTE, MAX_OPEN_NOTE);

export const quizSetupSchema: z.ZodType<QuizSetup> = z
  .object({
    mode: z.enum(QUIZ_MODES),
    questionCount: createChoiceSchema(QUESTION_COUNTS),
    answerMethod: z.enum(ANSWER_METHODS),
    strings: z.array(stringSchema).min(1),
    fretFrom: fretSchema,
    fretTo: fretSchema,
    naturalsOnly: z.boolean(),
    focusWeakSpots: z.boolean(),
    pitchClasses: z.array(pitchClassSchema).nullable(),
  })
  .refine(({ fretFrom, fretTo }) => fretFrom <= fretTo, "fretFrom must not exceed fretTo");
