import { pickRandom } from "@/lib/arrays";
import type { Prompt } from "@/lib/quiz/types";

import { listPromptStates, type PromptHistory, type PromptState } from "./promptStates";

/** Other questions between two occurrences of a prompt. A missed one waits this or one more. */
const MIN_GAP = 2;
/** New prompts pause while this many weak ones were first asked within INTRODUCTION_WINDOW. */
const MAX_WEAK_INTRODUCTIONS = 4;
const INTRODUCTION_WINDOW = 8;
/** With this few unmastered prompts, one quiz can master them all, so they take precedence. */
const MAX_FINAL_PROMPTS = 12;
/** Ends that precedence, so that a prompt that stays slow does not fill the quiz. */
const MAX_FINAL_ASK_COUNT = 3;

const COST_EXPONENT = 3;
/** Keeps the priority positive when `costMs` is 0. */
const MIN_COST_MS = 500;
const UNMASTERED_WEIGHT = 10;

/** The random factor, 1 to 2, prevents a fixed order that the player could learn. */
function getPriority(
  { costMs, elapsedMs, isUnmastered }: PromptState,
  random: () => number,
): number {
  const weakness = Math.max(costMs, MIN_COST_MS) ** COST_EXPONENT;
  return weakness * elapsedMs * (isUnmastered ? UNMASTERED_WEIGHT : 1) * (1 + random());
}

function findHighestPriority(
  states: readonly PromptState[],
  random: () => number,
): PromptState | undefined {
  const priorities = states.map((state) => getPriority(state, random));
  return states[priorities.indexOf(Math.max(...priorities))];
}

function findMissed(
  candidates: readonly PromptState[],
  random: () => number,
): PromptState | undefined {
  const missed = candidates.filter((state) => state.isMissed);
  const overdue = missed.find((state) => state.lastGap > MIN_GAP);
  return overdue ?? (random() < 0.5 ? missed[0] : undefined);
}

/** Returns a new prompt or a weak one from an earlier session, with equal probability. */
function findNewOrWeak(
  states: readonly PromptState[],
  random: () => number,
): PromptState | undefined {
  const newStates = states.filter((state) => state.isNew);
  if (newStates.length === 0) return undefined;

  const weak = states.filter((state) => state.isWeak);
  const introduced = weak.filter((state) => state.firstGap < INTRODUCTION_WINDOW);
  if (introduced.length >= MAX_WEAK_INTRODUCTIONS) return undefined;

  const unasked = weak.filter((state) => state.askCount === 0);
  if (unasked.length > 0 && random() < 0.5) return findHighestPriority(unasked, random);
  return pickRandom(newStates, random);
}

/** Returns the tried candidates to practise when nothing is missed, due or ready to introduce. */
function listPracticeCandidates(candidates: readonly PromptState[]): PromptState[] {
  const tried = candidates.filter((state) => !state.isNew);
  const unmastered = tried.filter((state) => state.isUnmastered);
  if (unmastered.length <= MAX_FINAL_PROMPTS) {
    const final = unmastered.filter((state) => state.askCount < MAX_FINAL_ASK_COUNT);
    if (final.length > 0) return final;
  }
  const unasked = tried.filter((state) => state.askCount === 0);
  return unasked.length > 0 ? unasked : tried;
}

/** Returns one element of `prompts`. docs/learning.md gives the rules in order. */
export function selectAdaptivePrompt({
  random,
  ...history
}: PromptHistory & { random: () => number }): Prompt {
  const states = listPromptStates(history);
  const minGap = Math.min(MIN_GAP, states.length - 1);
  const candidates = states.filter((state) => state.lastGap >= minGap);
  const due = candidates.filter((state) => state.isDue);

  const selected =
    findMissed(candidates, random) ??
    findHighestPriority(due, random) ??
    findNewOrWeak(states, random) ??
    findHighestPriority(listPracticeCandidates(candidates), random) ??
    pickRandom(candidates, random);
  return selected.prompt;
}
