import { FakePitchInput } from "../../../../dev/audio/FakePitchInput";
import { createMicrophoneCapture, type CaptureStatus } from "../microphoneCapture";

function createFixture(sampleRateHz?: number) {
  const input = new FakePitchInput(sampleRateHz);
  input.permission = "granted";
  const statuses: CaptureStatus[] = [];
  const onStreamStart = jest.fn();
  const onFrame = jest.fn();
  const capture = createMicrophoneCapture(input, {
    onStatusChange: (status) => statuses.push(status),
    onStreamStart,
    onFrame,
  });
  return { input, capture, statuses, onStreamStart, onFrame };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("the status is starting until the first frame, then listening", () => {
  const { capture, statuses } = createFixture();

  capture.start();
  jest.advanceTimersByTime(10_000);

  expect(statuses).toEqual(["starting", "listening"]);
});

test("a stream is announced once, with its real sample rate, before its first frame", () => {
  const { capture, onStreamStart, onFrame } = createFixture(48_000);

  capture.start();
  jest.advanceTimersByTime(500);

  expect(onStreamStart.mock.calls).toEqual([[48_000]]);
  expect(onStreamStart.mock.invocationCallOrder[0]).toBeLessThan(
    onFrame.mock.invocationCallOrder[0],
  );
});

test("a second start keeps the current stream", () => {
  const { capture, onStreamStart } = createFixture();
  capture.start();
  jest.advanceTimersByTime(100);

  capture.start();
  jest.advanceTimersByTime(100);

  expect(onStreamStart).toHaveBeenCalledTimes(1);
});

test("stop closes the microphone and it stays closed", () => {
  const { input, capture } = createFixture();
  capture.start();
  jest.advanceTimersByTime(100);

  capture.stop();
  jest.advanceTimersByTime(10_000);

  expect(input.isOpen).toBe(false);
});

test("stop from the stream listener suppresses the frame that follows", () => {
  const { capture, onStreamStart, onFrame } = createFixture();
  onStreamStart.mockImplementation(capture.stop);

  capture.start();
  jest.advanceTimersByTime(10_000);

  expect(onFrame).not.toHaveBeenCalled();
});

test("capture recovers with a new stream after frames stop for a phone call", () => {
  const { input, capture, statuses, onStreamStart } = createFixture();
  capture.start();
  jest.advanceTimersByTime(100);

  input.isStalled = true;
  jest.advanceTimersByTime(20_000);
  input.isStalled = false;
  jest.advanceTimersByTime(100);

  expect(statuses).toEqual(["starting", "listening", "starting", "listening"]);
  expect(onStreamStart).toHaveBeenCalledTimes(2);
});

test("a failing microphone stays unavailable through retries, then recovers by itself", () => {
  const { input, capture, statuses } = createFixture();
  input.isFailing = true;
  capture.start();
  jest.advanceTimersByTime(20_000);

  input.isFailing = false;
  jest.advanceTimersByTime(2100);

  expect(statuses).toEqual(["starting", "unavailable", "listening"]);
});

test("start retries at once while unavailable", () => {
  const { input, capture } = createFixture();
  input.isFailing = true;
  capture.start();
  jest.advanceTimersByTime(10);
  input.isFailing = false;

  capture.start();

  expect(input.isOpen).toBe(true);
});

test("stop cancels a scheduled retry", () => {
  const { input, capture } = createFixture();
  input.isFailing = true;
  capture.start();
  jest.advanceTimersByTime(10);
  input.isFailing = false;

  capture.stop();
  jest.advanceTimersByTime(10_000);

  expect(input.isOpen).toBe(false);
});
