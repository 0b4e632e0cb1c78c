import { pickRandom } from "@/lib/arrays";
import { PITCH_CLASSES } from "@/lib/music/notes";
import { getPitchClassAt } from "@/lib/music/positions";

import { listQuizPositions } from "./setup";
import type { Prompt, QuizSetup } from "./types";

/** Returns every question that `setup` can ask: one per position, or one per pitch class. */
export function listPrompts(setup: QuizSetup, openNotes: readonly number[]): Prompt[] {
  const positions = listQuizPositions(setup, openNotes);
  if (setup.mode === "fretToNote") {
    return positions.map((position) => ({
      kind: "fretToNote",
      ...position,
      targetPitchClass: getPitchClassAt(openNotes, position),
      expectedPositions: [position],
    }));
  }
  return PITCH_CLASSES.map((pitchClass): Prompt => ({
    kind: "noteToFrets",
    string: null,
    fret: null,
    targetPitchClass: pitchClass,
    expectedPositions: positions.filter(
      (position) => getPitchClassAt(openNotes, position) === pitchClass,
    ),
  })).filter((prompt) => prompt.expectedPositions.length > 0);
}

export function isSamePrompt(first: Prompt, second: Prompt): boolean {
  return (
    first.string === second.string &&
    first.fret === second.fret &&
    first.targetPitchClass === second.targetPitchClass
  );
}

/** Removes `previous` from `prompts`, unless it is the only prompt. */
function excludePreviousPrompt(
  prompts: readonly Prompt[],
  previous: Prompt | undefined,
): readonly Prompt[] {
  if (previous === undefined || prompts.length === 1) return prompts;
  return prompts.filter((prompt) => !isSamePrompt(prompt, previous));
}

/**
 * Picks uniformly among the prompts that `asked` contains least often, so a prompt repeats only
 * when the quiz has more questions than prompts. `prompts` must not be empty.
 */
export function selectRandomPrompt(
  prompts: readonly Prompt[],
  asked: readonly Prompt[],
  random: () => number,
): Prompt {
  const currentCycle = asked.slice(asked.length - (asked.length % prompts.length));
  const candidates = excludePreviousPrompt(prompts, asked.at(-1)).filter(
    (prompt) => !currentCycle.some((earlier) => isSamePrompt(prompt, earlier)),
  );
  return pickRandom(candidates, random);
}
