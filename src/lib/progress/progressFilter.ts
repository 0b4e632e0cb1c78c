import type { StringCount } from "@/lib/music/tunings";
import type { QuizMode } from "@/lib/quiz/types";

export interface ProgressFilter {
  stringCount: StringCount;
  mode: QuizMode | "all";
}

export function matchesFilter(
  { stringCount, mode }: { stringCount: StringCount; mode: QuizMode },
  filter: ProgressFilter,
): boolean {
  return stringCount === filter.stringCount && (filter.mode === "all" || mode === filter.mode);
}
