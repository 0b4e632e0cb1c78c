import fc from "fast-check";

import { CLICK_SOUNDS, findClicks } from "@test/FakeAudioOutput";

import { renderClickTrack, type ClickTrackOptions } from "../clickTrack";
import { CLICK_DURATION_MS } from "../trackSwitch";

const ALL_TEMPOS = Array.from({ length: 221 }, (_, index) => 30 + index);

function renderTrack(overrides: Partial<ClickTrackOptions>) {
  return renderClickTrack({
    bpm: 120,
    beatsPerBar: 4,
    clicksPerBeat: 1,
    accentFirst: true,
    sampleRateHz: 44_100,
    clickSamples: Int16Array.of(1000),
    accentSamples: Int16Array.of(2000),
    ...overrides,
  });
}

function getPeaks(samples: Int16Array, count: number) {
  return findClicks({ samples, sampleRateHz: 44_100 })
    .slice(0, count)
    .map(({ peak }) => peak);
}

/** Locates unit-length clicks with the native `indexOf`, which keeps 221 tracks quick to scan. */
function findImpulses(samples: Int16Array) {
  const indexes = [];
  for (let index = samples.indexOf(1000); index >= 0; index = samples.indexOf(1000, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}

test("at every tempo each click is within one sample of its ideal time", () => {
  for (const bpm of ALL_TEMPOS) {
    const samples = renderTrack({ bpm, accentFirst: false });
    const samplesPerBeat = (60 * 44_100) / bpm;
    const errors = findImpulses(samples).map((index, beat) =>
      Math.abs(index - beat * samplesPerBeat),
    );

    expect(errors).toHaveLength(Math.round(samples.length / samplesPerBeat));
    expect(Math.max(...errors)).toBeLessThan(1);
  }
});

test("the bundled samples start within one sample of their ideal time in any meter", () => {
  const configs = fc.record({
    bpm: fc.integer({ min: 30, max: 250 }),
    beatsPerBar: fc.integer({ min: 1, max: 12 }),
    clicksPerBeat: fc.integer({ min: 1, max: 4 }),
  });
  fc.assert(
    fc.property(configs, (config) => {
      const samples = renderTrack({
        ...config,
        clickSamples: CLICK_SOUNDS.click.samples,
        accentSamples: CLICK_SOUNDS.accent.samples,
      });
      const samplesPerClick = (60 * 44_100) / config.bpm / config.clicksPerBeat;
      const errors = findClicks({ samples, sampleRateHz: 44_100 }).map(({ index }, clickIndex) =>
        Math.abs(index - clickIndex * samplesPerClick),
      );

      expect(errors.length % (config.beatsPerBar * config.clicksPerBeat)).toBe(0);
      expect(Math.max(...errors)).toBeLessThan(1);
    }),
    { numRuns: 25 },
  );
});

test.each([16_000, 44_100, 48_000])(
  "at %i Hz the loop length drifts under 2 ms per hour at every tempo",
  (sampleRateHz) => {
    for (const bpm of ALL_TEMPOS) {
      const samples = renderTrack({ bpm, beatsPerBar: 3, sampleRateHz, accentFirst: false });
      const idealDurationS = (findImpulses(samples).length * 60) / bpm;
      const driftRatio = Math.abs(samples.length / sampleRateHz / idealDurationS - 1);

      expect(driftRatio * 3_600_000).toBeLessThan(2);
    }
  },
);

test.each([
  { bpm: 120, beatsPerBar: 4, expectedS: 30 },
  { bpm: 30, beatsPerBar: 12, expectedS: 48 },
  { bpm: 250, beatsPerBar: 7, expectedS: 30.24 },
])("$beatsPerBar beats at $bpm BPM fill whole bars of $expectedS s", ({ expectedS, ...config }) => {
  expect(renderTrack(config).length / 44_100).toBeCloseTo(expectedS, 4);
});

test("the first beat of each bar uses the accent sample", () => {
  expect(getPeaks(renderTrack({ beatsPerBar: 3 }), 4)).toEqual([2000, 1000, 1000, 2000]);
});

test("every beat is alike when the accent is off", () => {
  expect(getPeaks(renderTrack({ accentFirst: false }), 3)).toEqual([1000, 1000, 1000]);
});

test("subdivisions are quieter than beats", () => {
  expect(getPeaks(renderTrack({ clicksPerBeat: 3 }), 5)).toEqual([2000, 400, 400, 1000, 400]);
});

test("a sample longer than the interval mixes with the next click and wraps at the loop end", () => {
  const samples = renderTrack({
    clickSamples: new Int16Array(22_060).fill(100),
    accentFirst: false,
  });

  expect([samples[0], samples[10], samples[22_050]]).toEqual([200, 100, 200]);
});

test("overlapping samples clip instead of overflowing", () => {
  const clickSamples = new Int16Array(22_060).fill(30_000);

  expect(renderTrack({ clickSamples, accentFirst: false })[0]).toBe(32_767);
});

test("the bundled samples are no longer than CLICK_DURATION_MS", () => {
  for (const { samples, sampleRateHz } of Object.values(CLICK_SOUNDS)) {
    expect((samples.length * 1000) / sampleRateHz).toBeLessThanOrEqual(CLICK_DURATION_MS);
  }
});
