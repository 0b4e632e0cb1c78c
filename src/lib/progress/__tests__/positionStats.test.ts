import { totalPositionStats } from "../positionStats";

const stat = {
  stringCount: 6,
  string: 6,
  fret: 3,
  mode: "fretToNote",
  openNote: 40,
  attempts: 4,
  correct: 3,
  totalResponseMs: 8000,
};
const stats = [
  stat,
  { ...stat, openNote: 38 },
  { ...stat, mode: "noteToFrets" },
  { ...stat, stringCount: 7 },
];

test.each([
  [6, "all", 12],
  [6, "fretToNote", 8],
  [7, "all", 4],
  [8, "all", undefined],
])("string 6 of a %i-string guitar in mode %s has %s attempts", (stringCount, mode, expected) => {
  expect(
    totalPositionStats(stats, { stringCount, mode }, ({ string }) => string).get(6)?.attempts,
  ).toBe(expected);
});
