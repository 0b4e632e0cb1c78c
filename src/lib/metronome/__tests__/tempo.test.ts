import { addTap, getTappedTempo } from "../tapTempo";
import { getTempoName, parseTempoInput } from "../tempo";

describe("parseTempoInput", () => {
  test.each([
    ["300", 250],
    ["5", 30],
    ["-80", 30],
    [" 96 ", 96],
    ["96,5", 97],
    ["96.5", 97],
    ["96.4", 96],
    ["96.", 96],
  ])("%j becomes %i", (text, expectedBpm) => {
    expect(parseTempoInput(text, 120)).toBe(expectedBpm);
  });

  test.each(["", "  ", "fast", "96abc", "1e2", "0x60", "Infinity", "9.6.5", ","])(
    "%j keeps the previous tempo",
    (text) => {
      expect(parseTempoInput(text, 120)).toBe(120);
    },
  );
});

describe("tap tempo", () => {
  const getTempoAfterTaps = (timesMs: number[]) =>
    getTappedTempo(timesMs.reduce<number[]>(addTap, []));

  test("one tap gives no tempo", () => {
    expect(getTempoAfterTaps([1000])).toBeNull();
  });

  test("two taps give a tempo", () => {
    expect(getTempoAfterTaps([1000, 1500])).toBe(120);
  });

  test("only the last four taps are averaged", () => {
    expect(getTempoAfterTaps([0, 1500, 2080, 2700, 3300])).toBe(100);
  });

  test("a gap of over 2 s resets the taps", () => {
    expect(getTempoAfterTaps([0, 500, 2501])).toBeNull();
  });

  test("a gap of exactly 2 s gives the slowest tempo", () => {
    expect(getTempoAfterTaps([0, 2000])).toBe(30);
  });

  test("simultaneous taps are clamped to the fastest tempo", () => {
    expect(getTempoAfterTaps([0, 0])).toBe(250);
  });
});

test.each([
  [30, "grave"],
  [40, "largo"],
  [90, "andante"],
  [119, "moderato"],
  [120, "allegro"],
  [250, "prestissimo"],
])("%i BPM is %s", (bpm, expectedName) => {
  expect(getTempoName(bpm)).toBe(expectedName);
});
