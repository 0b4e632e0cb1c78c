import fc from "fast-check";

import { formatPitchClass } from "@/lib/music/notes";
import { getPositionKey } from "@/lib/music/positions";
import { MAX_OPEN_NOTE, MIN_OPEN_NOTE, STANDARD_TUNINGS } from "@/lib/music/tunings";
import { listPositionAttempts } from "@/lib/quiz/grading";
import { listPrompts } from "@/lib/quiz/prompts";
import { createSeededRandom } from "@test/seededRandom";

import { selectAdaptivePrompt } from "../adaptiveSelection";
import { getMasteryKey, updateMastery } from "../mastery";

export const DAY_MS = 86_400_000;
export const STANDARD = STANDARD_TUNINGS[6].openNotes;
export const TUNINGS = [
  ["6-string", STANDARD],
  ["7-string", STANDARD_TUNINGS[7].openNotes],
  ["8-string", STANDARD_TUNINGS[8].openNotes],
  ["re-entrant", [64, 59, 67, 62, 57, 52]],
  ["unison", [50, 50, 50, 50, 50, 50]],
];

export const QUICK = { correct: true, responseMs: 1500 };
export const SLOW = { correct: true, responseMs: 5000 };
export const WRONG = { correct: false, responseMs: 2000 };

export const openNotesArbitrary = fc.oneof(
  fc.array(fc.integer({ min: MIN_OPEN_NOTE, max: MAX_OPEN_NOTE }), { minLength: 6, maxLength: 8 }),
  fc.constantFrom(...TUNINGS.map(([, openNotes]) => openNotes)),
);

export function createState(openNotes = STANDARD) {
  return { mastery: new Map(), openNotes, nowMs: 0 };
}

function recordAttempt(state, attempt) {
  const key = getMasteryKey(attempt);
  state.mastery.set(key, updateMastery(state.mastery.get(key), attempt, state.nowMs));
}

export function recordAnswers(state, positions, answers) {
  for (const position of positions) {
    const openNote = state.openNotes[position.string - 1];
    for (const answer of answers) recordAttempt(state, { ...position, openNote, ...answer });
  }
}

export function masterPositions(state, positions) {
  recordAnswers(state, positions, [QUICK, QUICK]);
}

/** Runs one adaptive quiz, updating `state`, and returns its questions. */
export function runQuiz(state, setup, getAnswer, seed = 1) {
  const random = createSeededRandom(seed);
  const prompts = listPrompts(setup, state.openNotes);
  const asked = [];
  while (asked.length < setup.questionCount) {
    const prompt = selectAdaptivePrompt({ ...state, prompts, asked, random });
    const { correct, responseMs } = getAnswer(prompt, asked.length);
    const noteName = formatPitchClass((prompt.targetPitchClass + (correct ? 0 : 1)) % 12, "sharp");
    const selection = correct ? prompt.expectedPositions : [];
    const question = {
      ...prompt,
      correct,
      responseMs: responseMs * prompt.expectedPositions.length,
      givenAnswer: prompt.kind === "fretToNote" ? noteName : selection,
    };
    asked.push(question);
    state.nowMs += question.responseMs + 1000;
    listPositionAttempts(question, { openNotes: state.openNotes, setup })
      .filter((attempt) => attempt.countsTowardMastery)
      .forEach((attempt) => recordAttempt(state, attempt));
  }
  return asked;
}

export function listKeys(questions) {
  return questions.map((question) => getPositionKey(question.expectedPositions[0]));
}
