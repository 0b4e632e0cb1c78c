import fc from "fast-check";

import { createFrameAssembler } from "../frameAssembler";
import type { PitchFrame } from "../pitchInput";

test("chunks of any length become consecutive 2048-sample frames", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5000), { maxLength: 6 }), (chunkLengths) => {
      const frames: PitchFrame[] = [];
      const addChunk = createFrameAssembler((frame) => frames.push(frame));
      let sampleCount = 0;
      for (const length of chunkLengths) {
        addChunk(
          Float32Array.from({ length }, () => sampleCount++),
          44_100,
        );
      }

      const values = frames.flatMap(({ samples }) => Array.from(samples));
      expect(frames).toHaveLength(Math.floor(sampleCount / 2048));
      expect(values.findIndex((value, index) => value !== index)).toBe(-1);
    }),
  );
});

test("a change of sample rate discards the partial frame", () => {
  const onFrame = jest.fn();
  const addChunk = createFrameAssembler(onFrame);

  addChunk(new Float32Array(1000).fill(1), 44_100);
  addChunk(new Float32Array(2048), 48_000);

  expect(onFrame.mock.calls).toEqual([[{ samples: new Float32Array(2048), sampleRateHz: 48_000 }]]);
});
