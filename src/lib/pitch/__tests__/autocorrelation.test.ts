import fc from "fast-check";

import { createAutocorrelator } from "../autocorrelation";

it("equals the direct sum of lagged products", () => {
  const autocorrelate = createAutocorrelator();
  const samplesArbitrary = fc.float64Array({
    min: -1,
    max: 1,
    noNaN: true,
    maxLength: 1200,
    size: "max",
  });
  fc.assert(
    fc.property(samplesArbitrary, fc.nat(559), (samples, lag) => {
      const output = new Float64Array(560);
      autocorrelate(samples, output.length, output);
      const expected = samples.reduce(
        (sum, sample, index) => sum + sample * (samples[index + lag] ?? 0),
        0,
      );
      expect(output[lag]).toBeCloseTo(expected, 8);
    }),
    { numRuns: 30 },
  );
});
