import type { Clock } from "@/services/clock";
import type { KeyValueStorage } from "@/services/storage";

import { HistoryStore } from "./history/historyStore";
import { Repository } from "./persistence/repository";
import { PreferencesStore } from "./preferences/preferencesStore";

export interface AppStore {
  preferences: PreferencesStore;
  history: HistoryStore;
  repository: Repository;
}

/** Never rejects: unreadable collections start from defaults and set `repository.status`. */
export async function loadAppStore(storage: KeyValueStorage, clock: Clock): Promise<AppStore> {
  const repository = new Repository(storage, clock);
  const [preferences, history] = await Promise.all([
    PreferencesStore.load(repository, clock),
    HistoryStore.load(repository, clock),
  ]);
  return { preferences, history, repository };
}
