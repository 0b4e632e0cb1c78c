import type { TileLevel } from "@/components/Fretboard/TileLayer";
import { QUICK_RESPONSE_MS } from "@/lib/learning/mastery";
import type { AttemptTotals } from "@/lib/progress/positionStats";

export const HEATMAP_METRICS = ["accuracy", "speed"] as const;
export type HeatmapMetric = (typeof HEATMAP_METRICS)[number];

export function getHeatmapLevel(
  totals: AttemptTotals | undefined,
  metric: HeatmapMetric,
): TileLevel {
  if (!totals) return 0;
  if (metric === "accuracy") {
    const accuracy = totals.correct / totals.attempts;
    if (accuracy < 0.5) return "weak";
    if (accuracy < 0.7) return 1;
    return accuracy < 0.9 ? 2 : 3;
  }
  const averageMs = totals.totalResponseMs / totals.attempts;
  if (averageMs > 5000) return "weak";
  if (averageMs > QUICK_RESPONSE_MS) return 1;
  return averageMs > 2000 ? 2 : 3;
}
