import { MS_PER_MINUTE, type MetronomeConfig } from "./config";

/** The length of the bundled samples. It must stay below the 60 ms between the fastest clicks. */
export const CLICK_DURATION_MS = 35;

/** A click this close ahead can already be in the output buffer, and would survive a pause. */
const OUTPUT_BUFFER_MS = 25;
/** Two clicks closer than this are heard as one doubled click. */
const MIN_CLICK_INTERVAL_MS = 50;

export function getBeatDurationMs(config: MetronomeConfig): number {
  return MS_PER_MINUTE / config.bpm;
}

function getClickIntervalMs(config: MetronomeConfig): number {
  return getBeatDurationMs(config) / config.clicksPerBeat;
}

/** Returns the time from `positionMs` until the track can be paused without cutting a click. */
export function getDelayUntilSilenceMs(config: MetronomeConfig, positionMs: number): number {
  const intervalMs = getClickIntervalMs(config);
  const sinceClickMs = positionMs % intervalMs;
  const untilClickMs = intervalMs - sinceClickMs;
  if (sinceClickMs < CLICK_DURATION_MS) return CLICK_DURATION_MS - sinceClickMs;
  return untilClickMs < OUTPUT_BUFFER_MS ? untilClickMs + CLICK_DURATION_MS : 0;
}

/** Maps `beatPosition` into a bar of `beatsPerBar`; a beat that no longer exists ends the bar. */
export function fitBeatPosition(beatPosition: number, beatsPerBar: number): number {
  return beatPosition < beatsPerBar ? beatPosition : beatsPerBar - 1 + (beatPosition % 1);
}

/**
 * Returns where the `next` track takes over from the `previous` one, paused at `positionMs`: the
 * same position in the bar, moved forward past any click that would repeat the last one heard.
 */
export function getSwitchPositionMs(
  previous: MetronomeConfig,
  next: MetronomeConfig,
  positionMs: number,
): number {
  const beatPosition = (positionMs / getBeatDurationMs(previous)) % previous.beatsPerBar;
  const nextPositionMs = fitBeatPosition(beatPosition, next.beatsPerBar) * getBeatDurationMs(next);
  const intervalMs = getClickIntervalMs(next);
  const lastClickMs = Math.floor(nextPositionMs / intervalMs) * intervalMs;
  const upcomingClickMs = lastClickMs + intervalMs;
  const startMs = Math.max(nextPositionMs, lastClickMs + CLICK_DURATION_MS);

  // A subdivision of the new grid can fall just after one of the old grid. A beat is never skipped.
  const sinceHeardClickMs = positionMs % getClickIntervalMs(previous);
  const isUpcomingBeat = Math.round(upcomingClickMs / intervalMs) % next.clicksPerBeat === 0;
  const isTooClose = sinceHeardClickMs + upcomingClickMs - startMs < MIN_CLICK_INTERVAL_MS;
  return isTooClose && !isUpcomingBeat ? upcomingClickMs + CLICK_DURATION_MS : startMs;
}
