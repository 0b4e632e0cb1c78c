import { format } from "date-fns/format";
import { t } from "i18next";

/** Returns `count / total` as a whole percentage, or a dash when `total` is 0. */
export function formatPercent(count: number, total: number): string {
  if (total === 0) return t("common.noValue");
  return t("common.percent", { value: Math.round((100 * count) / total) });
}

/** Returns `totalMs / count` in seconds, or a dash when `count` is 0. */
export function formatAverageTime(totalMs: number, count: number): string {
  if (count === 0) return t("common.noValue");
  return t("common.seconds", { value: (totalMs / count / 1000).toFixed(1) });
}

export function formatFretRange({
  fretFrom,
  fretTo,
}: {
  fretFrom: number;
  fretTo: number;
}): string {
  return t("common.fretRange", { count: fretTo - fretFrom + 1, fretFrom, fretTo });
}

/** Spells out accidentals, which screen readers skip or read as symbol names. */
export function formatForSpeech(text: string): string {
  return text
    .replace(/♯\//g, () => `♯ ${t("speech.or")} `)
    .replace(/♯/g, () => ` ${t("speech.sharp")}`)
    .replace(/♭/g, () => ` ${t("speech.flat")}`);
}

/** Returns a date and time such as "10 Jan 2027, 17:05" in the device's time zone. */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, t("common.dateTimePattern"));
}

/** Rounds `value` and prefixes a plus or a typographic minus sign, except to zero. */
export function formatSignedInteger(value: number): string {
  const magnitude = Math.round(Math.abs(value));
  if (magnitude === 0) return "0";
  return `${value < 0 ? "−" : "+"}${magnitude}`;
}
