import { getPositionKey, type Position } from "@/lib/music/positions";
import type { PositionAttempt } from "@/lib/quiz/types";

/** A slower correct answer was probably counted up from the open string, not recalled. */
export const QUICK_RESPONSE_MS = 3000;
export const MASTERED_STREAK = 2;
/** The cost of a wrong answer, and the cap that limits the effect of an interrupted one. */
const MAX_COST_MS = 6000;
/** Weight of the latest answer in `averageCostMs`. */
const COST_SMOOTHING = 0.3;

const DAY_MS = 24 * 60 * 60 * 1000;
const REVIEW_INTERVALS_DAYS = [1, 3, 7, 16, 35, 75, 160];
/** Subtracted from each interval, so that practice at an earlier hour still finds the review. */
const REVIEW_MARGIN_MS = DAY_MS / 4;
const MIDI_NOTE_COUNT = 128;

/** Every field is a non-negative integer. */
export interface MasteryRecord extends Position {
  openNote: number;
  /** Recent quick correct answers, 0 to MASTERED_STREAK. */
  streak: number;
  /** Successful reviews since the last wrong answer. */
  reviewCount: number;
  /** Exponential moving average of `getAnswerCostMs`. */
  averageCostMs: number;
  lastSeenAtMs: number;
  /** Meaningful only while the position is mastered. */
  dueAtMs: number;
}

export type MasteryMap = ReadonlyMap<number, MasteryRecord>;

/** Mastery as seen from one tuning at one time. */
export interface MasteryState {
  mastery: MasteryMap;
  openNotes: readonly number[];
  nowMs: number;
}

/** Returns an integer that is unique per string index, open note and fret. */
export function getMasteryKey(position: Position & { openNote: number }): number {
  return getPositionKey(position) * MIDI_NOTE_COUNT + position.openNote;
}

export function findMastery(
  mastery: MasteryMap,
  openNotes: readonly number[],
  { string, fret }: Position,
): MasteryRecord | undefined {
  return mastery.get(getMasteryKey({ string, fret, openNote: openNotes[string - 1] }));
}

export function isMastered(record: MasteryRecord | undefined): boolean {
  return record !== undefined && record.streak >= MASTERED_STREAK;
}

/** A due position still counts as mastered. */
export function isDue(record: MasteryRecord | undefined, nowMs: number): boolean {
  return record !== undefined && isMastered(record) && nowMs >= record.dueAtMs;
}

/** Returns 0 when untried, 1 with no recent quick answer, 2 with some, and 3 when mastered. */
export function getMasteryLevel(record: MasteryRecord | undefined): 0 | 1 | 2 | 3 {
  if (record === undefined) return 0;
  if (isMastered(record)) return 3;
  return record.streak > 0 ? 2 : 1;
}

/** Combines accuracy and speed into one measure of weakness. */
export function getAnswerCostMs({
  correct,
  responseMs,
}: Pick<PositionAttempt, "correct" | "responseMs">): number {
  return correct ? Math.min(responseMs, MAX_COST_MS) : MAX_COST_MS;
}

export function updateMastery(
  record: MasteryRecord | undefined,
  attempt: PositionAttempt,
  nowMs: number,
): MasteryRecord {
  const costMs = getAnswerCostMs(attempt);
  const previousCostMs = record?.averageCostMs ?? costMs;
  const next: MasteryRecord = {
    string: attempt.string,
    fret: attempt.fret,
    openNote: attempt.openNote,
    streak: record?.streak ?? 0,
    reviewCount: record?.reviewCount ?? 0,
    averageCostMs: Math.round(previousCostMs + COST_SMOOTHING * (costMs - previousCostMs)),
    lastSeenAtMs: Math.round(nowMs),
    dueAtMs: record?.dueAtMs ?? 0,
  };
  if (!attempt.correct) return { ...next, streak: 0, reviewCount: 0 };
  if (attempt.responseMs > QUICK_RESPONSE_MS)
    return { ...next, streak: Math.max(next.streak - 1, 0) };

  const isReview = isDue(record, nowMs);
  // An answer before the due time does not show that the memory lasts for the whole interval.
  if (isMastered(record) && !isReview) return next;

  const reviewCount = next.reviewCount + (isReview ? 1 : 0);
  const intervalDays =
    REVIEW_INTERVALS_DAYS[Math.min(reviewCount, REVIEW_INTERVALS_DAYS.length - 1)];
  return {
    ...next,
    streak: Math.min(next.streak + 1, MASTERED_STREAK),
    reviewCount,
    dueAtMs: next.lastSeenAtMs + intervalDays * DAY_MS - REVIEW_MARGIN_MS,
  };
}
