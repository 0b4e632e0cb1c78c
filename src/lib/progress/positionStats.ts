import { sumBy } from "@/lib/arrays";
import { getPositionKey, type Position } from "@/lib/music/positions";
import type { StringCount } from "@/lib/music/tunings";
import type { PositionAttempt, QuizMode } from "@/lib/quiz/types";

import { matchesFilter, type ProgressFilter } from "./progressFilter";

export interface AttemptTotals {
  attempts: number;
  correct: number;
  totalResponseMs: number;
}

export interface PositionStatIdentity extends Position {
  stringCount: StringCount;
  mode: QuizMode;
  openNote: number;
}

export type PositionStat = PositionStatIdentity & AttemptTotals;

/** Returns an integer that is unique per position, open note, string count and mode. */
export function getPositionStatKey(stat: PositionStatIdentity): number {
  const modeBit = stat.mode === "fretToNote" ? 0 : 1;
  return ((getPositionKey(stat) * 128 + stat.openNote) * 16 + stat.stringCount) * 2 + modeBit;
}

export function addAttempt(
  stat: PositionStat | undefined,
  attempt: PositionStatIdentity & PositionAttempt,
): PositionStat {
  const { stringCount, string, fret, mode, openNote } = attempt;
  return {
    stringCount,
    string,
    fret,
    mode,
    openNote,
    attempts: (stat?.attempts ?? 0) + 1,
    correct: (stat?.correct ?? 0) + (attempt.correct ? 1 : 0),
    totalResponseMs: (stat?.totalResponseMs ?? 0) + attempt.responseMs,
  };
}

function sumTotals(totals: readonly AttemptTotals[]): AttemptTotals {
  return {
    attempts: sumBy(totals, (total) => total.attempts),
    correct: sumBy(totals, (total) => total.correct),
    totalResponseMs: sumBy(totals, (total) => total.totalResponseMs),
  };
}

/** Totals the stats that match `filter`, grouped by `getGroupKey`. Untried groups are absent. */
export function totalPositionStats(
  stats: readonly PositionStat[],
  filter: ProgressFilter,
  getGroupKey: (position: Position) => number,
): Map<number, AttemptTotals> {
  const totals = new Map<number, AttemptTotals>();
  for (const stat of stats) {
    if (!matchesFilter(stat, filter)) continue;
    const previous = totals.get(getGroupKey(stat));
    totals.set(getGroupKey(stat), sumTotals(previous ? [previous, stat] : [stat]));
  }
  return totals;
}
