import { useMemo, useState } from "react";

import { useAppContext } from "@/hooks/useAppContext";
import { useHistory } from "@/hooks/useHistory";
import type { ProgressFilter } from "@/lib/progress/progressFilter";
import type { Session } from "@/lib/quiz/types";
import { filterEndedSessions, listArchiveIndexes } from "@/store/history/sessionLog";

type Archive = Session[] | "loading" | "failed";

interface SessionPages {
  /** Newest first. */
  sessions: Session[];
  isLoading: boolean;
  hasFailure: boolean;
  loadNextArchive(): void;
  retryFailedArchives(): void;
}

/** Lists the ended sessions that match `filter`, reading one archive at a time. */
export function useSessionPages(filter: ProgressFilter): SessionPages {
  const { history } = useAppContext();
  const log = useHistory("sessionLog");
  const [archives, setArchives] = useState<Partial<Record<number, Archive>>>({});
  const indexes = useMemo(() => listArchiveIndexes(log, filter), [log, filter]);
  const nextIndex = indexes.find((index) => archives[index] === undefined);

  const sessions = useMemo(() => {
    // An older archive that another filter loaded stays hidden until the gap before it is read.
    const contiguous = indexes.filter((index) => nextIndex === undefined || index > nextIndex);
    const pages = [log.sessions, ...contiguous.map((index) => archives[index])];
    return pages.flatMap((page) =>
      Array.isArray(page) ? filterEndedSessions(page, filter).reverse() : [],
    );
  }, [log, archives, indexes, nextIndex, filter]);

  async function loadArchive(index: number): Promise<void> {
    setArchives((previous) => ({ ...previous, [index]: "loading" }));
    const archive = await history.readSessionArchive(index).catch(() => "failed" as const);
    setArchives((previous) => ({ ...previous, [index]: archive }));
  }

  const isLoading = indexes.some((index) => archives[index] === "loading");
  const failedIndexes = indexes.filter((index) => archives[index] === "failed");
  return {
    sessions,
    isLoading,
    hasFailure: failedIndexes.length > 0,
    loadNextArchive() {
      if (nextIndex !== undefined && !isLoading) void loadArchive(nextIndex);
    },
    retryFailedArchives: () => failedIndexes.forEach(loadArchive),
  };
}
