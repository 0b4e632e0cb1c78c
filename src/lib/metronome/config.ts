export const MIN_BPM = 30;
export const MAX_BPM = 250;
export const MIN_BEATS_PER_BAR = 1;
export const MAX_BEATS_PER_BAR = 12;
export const MIN_CLICKS_PER_BEAT = 1;
export const MAX_CLICKS_PER_BEAT = 4;

export const MS_PER_MINUTE = 60_000;

export interface MetronomeConfig {
  bpm: number;
  beatsPerBar: number;
  clicksPerBeat: number;
  accentFirst: boolean;
}

export function isSameConfig(first: MetronomeConfig, second: MetronomeConfig): boolean {
  return (
    first.bpm === second.bpm &&
    first.beatsPerBar === second.beatsPerBar &&
    first.clicksPerBeat === second.clicksPerBeat &&
    first.accentFirst === second.accentFirst
  );
}
