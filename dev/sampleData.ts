import { formatPitchClass, getPitchClass } from "@/lib/music/notes";
import type { StringCount } from "@/lib/music/tunings";
import { createDefaultSetup } from "@/lib/quiz/setup";
import type { GivenAnswer, Prompt, QuizSetup } from "@/lib/quiz/types";
import { type AppStore, loadAppStore } from "@/store/appStore";
import { getActiveTuning, type Settings } from "@/store/preferences/preferences";
import { QuizRun } from "@/store/quizRun";
import { FakeClock } from "@test/FakeClock";
import { MemoryStorage } from "@test/MemoryStorage";
import { createSeededRandom } from "@test/seededRandom";

const SESSION_INTERVAL_MS = 8 * 60 * 60 * 1000;
const FEEDBACK_MS = 1000;

export interface SampleOptions {
  sessionCount?: number;
  stringCount?: StringCount;
  /** Created in order; the last one becomes active. */
  tunings?: { name: string; openNotes: number[] }[];
  settings?: Partial<Settings>;
  /** Becomes the remembered setup of the active string count. */
  setup?: Partial<QuizSetup>;
}

export function createAnswer(prompt: Prompt, isCorrect: boolean): GivenAnswer {
  if (prompt.kind === "noteToFrets") return prompt.expectedPositions.slice(isCorrect ? 0 : 1);
  return formatPitchClass(getPitchClass(prompt.targetPitchClass + (isCorrect ? 0 : 1)), "sharp");
}

interface SimulatedPlayer {
  clock: FakeClock;
  random: () => number;
  /** 0 to 1. A more skilled player is quicker and more accurate, most of all on low frets. */
  skill: number;
}

/** Plays `answerCount` questions in the active tuning through the real quiz and store. */
export function playSampleSession(
  { history, preferences }: AppStore,
  setup: QuizSetup,
  { clock, random, skill }: SimulatedPlayer,
  answerCount: number = setup.questionCount,
): void {
  const tuning = getActiveTuning(preferences.state.getState());
  const run = new QuizRun(history.startSession({ tuning, setup, lessonId: null }), {
    history,
    clock,
    random,
  });
  for (let index = 0; index < answerCount; index++) {
    const { prompt } = run.state.getState();
    const difficulty = (0.2 + (prompt.fret ?? 4) / 14) * (1.15 - skill);
    clock.advance(
      Math.round((1100 + 6000 * difficulty * random()) * prompt.expectedPositions.length),
    );
    run.submitAnswer(createAnswer(prompt, random() > 0.8 * difficulty));
    clock.advance(FEEDBACK_MS);
    run.advance(() => {});
  }
  history.endSession();
}

/** Returns the stored values of a simulated player whose last session has just ended. */
export async function createSampleValues(options: SampleOptions): Promise<[string, string][]> {
  const { sessionCount = 0, stringCount = 6, tunings = [], settings = {}, setup = {} } = options;
  const storage = new MemoryStorage();
  const clock = new FakeClock(Date.now() - sessionCount * SESSION_INTERVAL_MS - 30 * 60_000);
  const random = createSeededRandom(7);
  const store = await loadAppStore(storage, clock);
  const { preferences, repository } = store;

  preferences.activateStringCount(stringCount);
  for (const tuning of tunings) preferences.activateTuning(preferences.createTuning(tuning));
  preferences.updateSettings(settings);
  const activeCount = getActiveTuning(preferences.state.getState()).stringCount;
  const defaultSetup = createDefaultSetup(activeCount);
  preferences.saveLastSetup(activeCount, { ...defaultSetup, ...setup });

  const firstMs = clock.getEpochMs();
  for (let index = 1; index <= sessionCount; index++) {
    clock.advance(firstMs + index * SESSION_INTERVAL_MS - clock.getEpochMs());
    const sessionSetup: QuizSetup =
      index % 6 === 4
        ? { ...defaultSetup, mode: "noteToFrets", fretTo: 7 }
        : { ...defaultSetup, questionCount: 20, fretTo: 11 };
    playSampleSession(
      store,
      sessionSetup,
      { clock, random, skill: (0.8 * index) / sessionCount },
      index % 7 === 0 ? 5 : undefined,
    );
    await repository.flush();
  }
  await repository.flush();
  return [...storage.values];
}
