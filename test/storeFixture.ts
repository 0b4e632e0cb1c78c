import { sumBy } from "@/lib/arrays";
import { createDefaultSetup } from "@/lib/quiz/setup";
import type { QuizSetup } from "@/lib/quiz/types";
import { loadAppStore } from "@/store/appStore";
import { listRows } from "@/store/history/pagedTable";
import { summarizeLog } from "@/store/history/sessionLog";
import { getActiveTuning } from "@/store/preferences/preferences";

import { playSampleSession } from "../dev/sampleData";
import { FakeClock } from "./FakeClock";
import { MemoryStorage } from "./MemoryStorage";
import { createSeededRandom } from "./seededRandom";

/** Loads the real store on `storage`, with shortcuts for playing sessions and reading totals. */
export async function openStore(storage = new MemoryStorage(), clock = new FakeClock()) {
  const store = await loadAppStore(storage, clock);
  const player = { clock, random: createSeededRandom(5), skill: 0.5 };
  const getStringCount = () => getActiveTuning(store.preferences.state.getState()).stringCount;
  const getSummary = () =>
    summarizeLog(store.history.state.getState().sessionLog, {
      stringCount: getStringCount(),
      mode: "all",
    });
  return {
    ...store,
    storage,
    clock,
    getSummary,
    getStatus: () => store.repository.status.getState(),
    getAttemptCount: () =>
      sumBy(listRows(store.history.state.getState().positionStats), (stat) => stat.attempts),
    async playSessions(sessionCount: number, setup: Partial<QuizSetup> = {}, answerCount?: number) {
      for (let index = 0; index < sessionCount; index++) {
        playSampleSession(
          store,
          { ...createDefaultSetup(getStringCount()), ...setup },
          player,
          answerCount,
        );
      }
      await store.repository.flush();
    },
    /** Loads a second store on a copy of what has been written so far. */
    async reopen() {
      await store.repository.flush();
      return openStore(new MemoryStorage(storage.values), clock);
    },
  };
}
