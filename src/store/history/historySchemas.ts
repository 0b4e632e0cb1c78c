import { z } from "zod/v3";

import type { MasteryRecord } from "@/lib/learning/mastery";
import type { PositionStat } from "@/lib/progress/positionStats";
import { QUIZ_MODES, type Question, type Session } from "@/lib/quiz/types";

import {
  countSchema,
  fretSchema,
  openNoteSchema,
  pitchClassSchema,
  quizSetupSchema,
  stringCountSchema,
  stringSchema,
  timestampSchema,
} from "../fieldSchemas";
import type { TablePage } from "./pagedTable";
import type { SessionLog } from "./sessionLog";

const modeSchema = z.enum(QUIZ_MODES);
const sessionIdSchema = z.string().regex(/^\d+$/);
const positionSchema = z.object({ string: stringSchema, fret: fretSchema });

const scoreSchema = z.object({
  id: sessionIdSchema,
  startedAt: timestampSchema,
  correctCount: countSchema,
  questionCount: countSchema,
});

export const sessionsSchema: z.ZodType<Session[]> = z.array(
  scoreSchema.extend({
    tuningId: z.string(),
    tuningName: z.string(),
    openNotes: z.array(openNoteSchema),
    stringCount: stringCountSchema,
    setup: quizSetupSchema,
    lessonId: z.string().nullable(),
    endedAt: timestampSchema.nullable(),
    status: z.enum(["inProgress", "completed", "abandoned"]),
    answeredCount: countSchema,
    totalResponseMs: countSchema,
  }),
);

export const sessionLogSchema: z.ZodType<SessionLog> = z.object({
  archiveCount: countSchema,
  archivedGroups: z.array(
    z.object({
      stringCount: stringCountSchema,
      mode: modeSchema,
      archiveIndexes: z.array(countSchema),
      sessionCount: countSchema,
      answeredCount: countSchema,
      correctCount: countSchema,
      totalResponseMs: countSchema,
      recentScores: z.array(scoreSchema),
    }),
  ),
  sessions: sessionsSchema,
});

export const questionsSchema: z.ZodType<Question[]> = z.array(
  z.object({
    id: z.string(),
    sessionId: sessionIdSchema,
    index: countSchema,
    kind: modeSchema,
    string: stringSchema.nullable(),
    fret: fretSchema.nullable(),
    targetPitchClass: pitchClassSchema,
    expectedPositions: z.array(positionSchema).min(1),
    givenAnswer: z.union([z.string(), z.array(positionSchema), z.null()]),
    correct: z.boolean(),
    responseMs: countSchema,
    answeredAt: timestampSchema,
  }),
);

function createPageSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<TablePage<Row>> {
  return z.object({ lastQuestionId: z.string().nullable(), rows: z.array(rowSchema) });
}

export const positionStatPageSchema = createPageSchema<PositionStat>(
  positionSchema.extend({
    stringCount: stringCountSchema,
    mode: modeSchema,
    openNote: openNoteSchema,
    attempts: countSchema,
    correct: countSchema,
    totalResponseMs: countSchema,
  }),
);

export const masteryPageSchema = createPageSchema<MasteryRecord>(
  positionSchema.extend({
    openNote: openNoteSchema,
    streak: countSchema,
    reviewCount: countSchema,
    averageCostMs: countSchema,
    lastSeenAtMs: countSchema,
    dueAtMs: countSchema,
  }),
);
