import { FakePitchInput } from "../FakePitchInput";

function recordSamples(play: (input: FakePitchInput) => void, durationMs: number) {
  const input = new FakePitchInput();
  input.permission = "granted";
  const recorded: number[] = [];
  const stream = input.openStream({
    onFrame: ({ samples }) => recorded.push(...samples),
    onError: jest.fn(),
  });
  play(input);
  jest.advanceTimersByTime(durationMs);
  stream.close();
  return recorded;
}

function countRisingCrossings(samples: number[]) {
  return samples.filter((sample, index) => sample > 0 && samples[index - 1] <= 0).length;
}

beforeEach(() => jest.useFakeTimers());

test("an open microphone delivers 21 silent frames a second", () => {
  expect(recordSamples(() => {}, 1000)).toEqual(Array(21 * 2048).fill(0));
});

test("a 440 Hz tone of 500 ms has 220 cycles", () => {
  const samples = recordSamples((input) => input.playTone(440, 500), 1000);

  expect(countRisingCrossings(samples)).toBe(220);
});

test("a pluck decays", () => {
  const samples = recordSamples((input) => input.playPluck(110), 2000);

  expect(Math.max(...samples.slice(-2048))).toBeLessThan(Math.max(...samples.slice(0, 2048)) / 4);
});

test("a denied permission is not asked for again", async () => {
  const input = new FakePitchInput();
  input.permission = "denied";

  expect(await input.requestPermission()).toBe("denied");
});
