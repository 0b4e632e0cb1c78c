import { clamp } from "../numbers";
import { MAX_BPM, MIN_BPM } from "./config";

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Published ranges overlap; these follow a mechanical metronome's scale. `maxBpm` is inclusive. */
const TEMPO_RANGES = [
  { name: "grave", maxBpm: 39 },
  { name: "largo", maxBpm: 59 },
  { name: "larghetto", maxBpm: 65 },
  { name: "adagio", maxBpm: 75 },
  { name: "andante", maxBpm: 107 },
  { name: "moderato", maxBpm: 119 },
  { name: "allegro", maxBpm: 167 },
  { name: "presto", maxBpm: 199 },
] as const;

export type TempoName = (typeof TEMPO_RANGES)[number]["name"] | "prestissimo";

/** Rounds `bpm` to an integer from MIN_BPM to MAX_BPM. */
export function clampTempo(bpm: number): number {
  return clamp(Math.round(bpm), MIN_BPM, MAX_BPM);
}

/** Accepts a decimal point or comma. Returns `previousBpm` when `text` is not a number. */
export function parseTempoInput(text: string, previousBpm: number): number {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return previousBpm;
  return clampTempo(Number(trimmedText.replace(",", ".")));
}

export function getTempoName(bpm: number): TempoName {
  return TEMPO_RANGES.find(({ maxBpm }) => bpm <= maxBpm)?.name ?? "prestissimo";
}
