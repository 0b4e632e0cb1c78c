import fc from "fast-check";

import type { MetronomeConfig } from "@/lib/metronome/config";

import { CONFIG, createMetronomeFixture } from "./metronomeFixture";

const configs = fc.record({
  bpm: fc.integer({ min: 30, max: 250 }),
  beatsPerBar: fc.integer({ min: 1, max: 12 }),
  clicksPerBeat: fc.integer({ min: 1, max: 4 }),
  accentFirst: fc.boolean(),
});

/** Starts with `previous`, updates to `next` at `updateTimeMs`, and stops at `stopTimeMs`. */
async function playChange(
  previous: MetronomeConfig,
  next: MetronomeConfig,
  updateTimeMs: number,
  stopTimeMs: number,
) {
  const fixture = createMetronomeFixture();
  fixture.engine.start(previous);
  await jest.advanceTimersByTimeAsync(updateTimeMs);
  fixture.engine.update(next);
  await jest.advanceTimersByTimeAsync(stopTimeMs - updateTimeMs);
  fixture.engine.stop();
  return fixture;
}

function getIntervals(timesMs: number[]) {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("going from 30 to 200 BPM does not wait out the old interval", async () => {
  const fixture = await playChange({ ...CONFIG, bpm: 30 }, { ...CONFIG, bpm: 200 }, 280, 1300);

  expect(fixture.getClickTimesMs()).toEqual([0, 640, 940, 1240]);
});

test("a tempo change keeps the position in the bar", async () => {
  const fixture = await playChange(CONFIG, { ...CONFIG, bpm: 240 }, 600, 1400);

  expect(fixture.getAccents()).toEqual([true, false, false, false, true]);
});

test("a change that falls on a click lets it finish and does not repeat it", async () => {
  const fixture = await playChange(CONFIG, { ...CONFIG, bpm: 240 }, 385, 1100);

  expect(fixture.getClickTimesMs()).toEqual([0, 500, 750, 1000]);
});

test("shortening the bar past the current beat makes the next beat the first", async () => {
  const previous = { ...CONFIG, beatsPerBar: 6 };
  const fixture = await playChange(previous, { ...CONFIG, beatsPerBar: 2 }, 1100, 2600);

  expect(fixture.getAccents()).toEqual([true, false, false, true, false, true]);
});

test("adding subdivisions leaves the beats in place", async () => {
  const fixture = await playChange(CONFIG, { ...CONFIG, clicksPerBeat: 2 }, 500, 1300);

  expect(fixture.getClickTimesMs()).toEqual([0, 500, 750, 1000, 1250]);
});

test("a new subdivision that falls just after an old one is skipped", async () => {
  const previous = { ...CONFIG, clicksPerBeat: 4 };
  const fixture = await playChange(previous, { ...CONFIG, clicksPerBeat: 3 }, 10, 400);

  expect(Math.min(...getIntervals(fixture.getClickTimesMs()))).toBe(125);
});

test("no change doubles a click, drops a beat or plays two tracks at once", async () => {
  await fc.assert(
    fc.asyncProperty(configs, configs, fc.nat(2000), async (previous, next, updateTimeMs) => {
      const fixture = await playChange(previous, next, updateTimeMs, updateTimeMs + 2500);
      const intervalsMs = getIntervals(fixture.getClickTimesMs());
      const longestBeatMs = 60_000 / Math.min(previous.bpm, next.bpm);

      expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(49);
      expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(longestBeatMs + 1);
      expect(fixture.output.maxPlayingCount).toBe(1);
    }),
  );
});

test("any change is playing within the shortest beat of 240 ms", async () => {
  await fc.assert(
    fc.asyncProperty(configs, fc.nat(2000), async (config, updateTimeMs) => {
      const next = { ...config, accentFirst: !config.accentFirst };
      const { output } = await playChange(config, next, updateTimeMs, updateTimeMs + 240);

      expect(output.playbacks).toHaveLength(2);
    }),
    { numRuns: 30 },
  );
});

test("a slow seek delays the next click without repeating one", async () => {
  const { output, engine, getClickTimesMs } = createMetronomeFixture();
  output.seekDelayMs = 80;
  engine.start(CONFIG);
  await jest.advanceTimersByTimeAsync(330);

  engine.update({ ...CONFIG, accentFirst: false });
  await jest.advanceTimersByTimeAsync(800);

  expect(getClickTimesMs()).toEqual([0, 580, 1080]);
});

test("a change that is undone within the debounce keeps the track", async () => {
  const { output, engine } = createMetronomeFixture();
  engine.start(CONFIG);

  engine.update({ ...CONFIG, bpm: 121 });
  engine.update({ ...CONFIG });
  await jest.advanceTimersByTimeAsync(1000);

  expect(output.playbacks).toHaveLength(1);
});

describe("a 2 s slider drag", () => {
  async function dragSlider(loadDelayMs: number) {
    const fixture = createMetronomeFixture();
    fixture.output.loadDelayMs = loadDelayMs;
    fixture.engine.start({ ...CONFIG, bpm: 60 });
    for (let bpm = 61; bpm <= 185; bpm++) {
      await jest.advanceTimersByTimeAsync(16);
      fixture.engine.update({ ...CONFIG, bpm });
    }
    await jest.advanceTimersByTimeAsync(3000);
    return fixture;
  }

  test("switches track twice a second", async () => {
    const { output } = await dragSlider(0);

    expect(output.playbacks).toHaveLength(5);
  });

  test("ends on the last tempo even when loads are slower than the debounce", async () => {
    const { engine } = await dragSlider(700);

    expect(engine.getSnapshot().anchor?.bpm).toBe(185);
  });

  test("releases every track but the last", async () => {
    const { output } = await dragSlider(700);

    expect([output.loadedSounds.size, output.maxPlayingCount]).toEqual([1, 1]);
  });
});
