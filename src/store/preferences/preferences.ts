import { z } from "zod/v3";

import {
  MAX_BEATS_PER_BAR,
  MAX_BPM,
  MAX_CLICKS_PER_BEAT,
  MIN_BPM,
  type MetronomeConfig,
} from "@/lib/metronome/config";
import { DEFAULT_A4_HZ, MAX_A4_HZ, MIN_A4_HZ } from "@/lib/music/frequency";
import { NOTE_NAMINGS } from "@/lib/music/notes";
import {
  BUILT_IN_TUNINGS,
  STANDARD_TUNINGS,
  type StringCount,
  type Tuning,
} from "@/lib/music/tunings";
import { createDefaultSetup } from "@/lib/quiz/setup";
import { ANSWER_METHODS, QUIZ_MODES, type QuizSetup } from "@/lib/quiz/types";

import {
  createIntegerSchema,
  openNoteSchema,
  quizSetupSchema,
  stringCountSchema,
  timestampSchema,
} from "../fieldSchemas";

export const APPEARANCES = ["system", "light", "dark"] as const;

function createSetupSchema(stringCount: StringCount): z.ZodType<QuizSetup> {
  return quizSetupSchema.refine(
    ({ strings }) => strings.every((string) => string <= stringCount),
    `strings must not exceed ${stringCount}`,
  );
}

export const settingsSchema = z.object({
  activeTuningId: z.string(),
  /** The tuning that was last active, per string count. */
  lastTuningIds: z.object({ 6: z.string(), 7: z.string(), 8: z.string() }),
  noteNaming: z.enum(NOTE_NAMINGS),
  a4Hz: z.number().min(MIN_A4_HZ).max(MAX_A4_HZ),
  leftHanded: z.boolean(),
  haptics: z.boolean(),
  appearance: z.enum(APPEARANCES),
  lastSetup: z.object({
    6: createSetupSchema(6),
    7: createSetupSchema(7),
    8: createSetupSchema(8),
  }),
  lessonMode: z.enum(QUIZ_MODES),
  lessonAnswerMethod: z.enum(ANSWER_METHODS),
});

export const tuningsSchema: z.ZodType<Tuning[]> = z.array(
  z
    .object({
      id: z.string(),
      name: z.string().min(1),
      stringCount: stringCountSchema,
      openNotes: z.array(openNoteSchema),
      builtIn: z.boolean(),
      createdAt: timestampSchema,
    })
    .refine(
      ({ openNotes, stringCount }) => openNotes.length === stringCount,
      "openNotes.length must equal stringCount",
    ),
);

export const metronomeSchema: z.ZodType<MetronomeConfig> = z.object({
  bpm: createIntegerSchema(MIN_BPM, MAX_BPM),
  beatsPerBar: createIntegerSchema(1, MAX_BEATS_PER_BAR),
  clicksPerBeat: createIntegerSchema(1, MAX_CLICKS_PER_BEAT),
  accentFirst: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Each field is stored as the collection of the same name. */
export interface Preferences {
  settings: Settings;
  /** The custom tunings. */
  tunings: Tuning[];
  metronome: MetronomeConfig;
}

export const DEFAULT_PREFERENCES: Preferences = {
  settings: {
    activeTuningId: STANDARD_TUNINGS[6].id,
    lastTuningIds: {
      6: STANDARD_TUNINGS[6].id,
      7: STANDARD_TUNINGS[7].id,
      8: STANDARD_TUNINGS[8].id,
    },
    noteNaming: "sharp",
    a4Hz: DEFAULT_A4_HZ,
    leftHanded: false,
    haptics: true,
    appearance: "system",
    lastSetup: { 6: createDefaultSetup(6), 7: createDefaultSetup(7), 8: createDefaultSetup(8) },
    lessonMode: "fretToNote",
    lessonAnswerMethod: "tap",
  },
  tunings: [],
  metronome: { bpm: 96, beatsPerBar: 4, clicksPerBeat: 1, accentFirst: true },
};

export function findTuning({ tunings }: Preferences, id: string): Tuning | undefined {
  return [...BUILT_IN_TUNINGS, ...tunings].find((tuning) => tuning.id === id);
}

/** Falls back to 6-string Standard when the custom tunings could not be read. */
export function getActiveTuning(preferences: Preferences): Tuning {
  return findTuning(preferences, preferences.settings.activeTuningId) ?? STANDARD_TUNINGS[6];
}
