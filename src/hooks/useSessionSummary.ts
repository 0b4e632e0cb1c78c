import { useMemo } from "react";

import type { ProgressFilter } from "@/lib/progress/progressFilter";
import type { SessionSummary } from "@/lib/progress/sessionSummary";
import { summarizeLog } from "@/store/history/sessionLog";

import { useHistory } from "./useHistory";
import { useActiveTuning } from "./usePreferences";

/** Summarizes the sessions played with the active string count. */
export function useSessionSummary(mode: ProgressFilter["mode"]): SessionSummary {
  const log = useHistory("sessionLog");
  const { stringCount } = useActiveTuning();
  return useMemo(() => summarizeLog(log, { stringCount, mode }), [log, stringCount, mode]);
}
