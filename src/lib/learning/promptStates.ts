import { getPositionKey } from "@/lib/music/positions";
import type { Prompt, Question } from "@/lib/quiz/types";

import { findMastery, getAnswerCostMs, isDue, isMastered, type MasteryState } from "./mastery";

/** Converts a distance in questions to a time, since not every answer updates `lastSeenAtMs`. */
const NOMINAL_QUESTION_MS = 4000;

export interface PromptHistory extends MasteryState {
  /** Every prompt of the quiz; must not be empty. */
  prompts: readonly Prompt[];
  /** The answered questions of this session, in order; `mastery` already includes them. */
  asked: readonly Question[];
}

/** What mastery and the session show about a prompt, which is as weak as its weakest position. */
export interface PromptState {
  prompt: Prompt;
  askCount: number;
  /** Questions since the prompt was first and last asked in this session; Infinity if never. */
  firstGap: number;
  lastGap: number;
  /** The last answer in this session was wrong. */
  isMissed: boolean;
  /** Missed, or has a tried position with no recent quick answer. */
  isWeak: boolean;
  isNew: boolean;
  isDue: boolean;
  /** Has a position that is tried but not mastered. */
  isUnmastered: boolean;
  costMs: number;
  elapsedMs: number;
}

/** The prompts of one quiz share no position, so the first position identifies a prompt. */
function getPromptKey(prompt: Prompt): number {
  return getPositionKey(prompt.expectedPositions[0]);
}

function groupIndexesByPrompt(asked: readonly Question[]): Map<number, number[]> {
  const indexesByKey = new Map<number, number[]>();
  asked.forEach((question, index) => {
    const key = getPromptKey(question);
    indexesByKey.set(key, [...(indexesByKey.get(key) ?? []), index]);
  });
  return indexesByKey;
}

/** Returns the state of a prompt that this session has not asked. */
function getStoredState(
  prompt: Prompt,
  { asked, openNotes, mastery, nowMs }: PromptHistory,
): PromptState {
  const state: PromptState = {
    prompt,
    askCount: 0,
    firstGap: Infinity,
    lastGap: Infinity,
    isMissed: false,
    isWeak: false,
    isNew: false,
    isDue: false,
    isUnmastered: false,
    costMs: 0,
    elapsedMs: (asked.length + 1) * NOMINAL_QUESTION_MS,
  };
  for (const position of prompt.expectedPositions) {
    const record = findMastery(mastery, openNotes, position);
    if (record === undefined) {
      state.isNew = true;
      continue;
    }
    state.isWeak ||= record.streak === 0;
    state.isDue ||= isDue(record, nowMs);
    state.isUnmastered ||= !isMastered(record);
    state.costMs = Math.max(state.costMs, record.averageCostMs);
    state.elapsedMs = Math.max(state.elapsedMs, nowMs - record.lastSeenAtMs);
  }
  return state;
}

/** Asking a prompt ends its new or due state even when the answer does not update mastery. */
function applySession(
  stored: PromptState,
  asked: readonly Question[],
  indexes: readonly number[],
): PromptState {
  const lastIndex = indexes[indexes.length - 1];
  const lastGap = asked.length - 1 - lastIndex;
  const { correct, responseMs, expectedPositions } = asked[lastIndex];
  return {
    ...stored,
    askCount: indexes.length,
    firstGap: asked.length - 1 - indexes[0],
    lastGap,
    isMissed: !correct,
    isWeak: stored.isWeak || !correct,
    isNew: false,
    isDue: false,
    costMs: stored.isNew
      ? getAnswerCostMs({ correct, responseMs: responseMs / expectedPositions.length })
      : stored.costMs,
    elapsedMs: (lastGap + 1) * NOMINAL_QUESTION_MS,
  };
}

export function listPromptStates(history: PromptHistory): PromptState[] {
  const indexesByKey = groupIndexesByPrompt(history.asked);
  return history.prompts.map((prompt) => {
    const stored = getStoredState(prompt, history);
    const indexes = indexesByKey.get(getPromptKey(prompt));
    return indexes === undefined ? stored : applySession(stored, history.asked, indexes);
  });
}
