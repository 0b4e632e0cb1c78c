import fc from "fast-check";

import { createAudioSession } from "../audioSession";
import type { PitchFrame, PitchStream } from "../pitchInput";

const TRANSITION_MS = 50;
const FRAME = { samples: new Float32Array(2048), sampleRateHz: 44_100 };

/** Models the iOS session: slow transitions, and one category at a time. */
class FakeDriver {
  category: "none" | "record" | "playback" = "none";
  openCount = 0;
  configureCount = 0;
  isFailing = false;
  hasOverlapped = false;
  emitFrame: (frame: PitchFrame) => void = () => {};
  private isBusy = false;

  async startMicrophone(onFrame: (frame: PitchFrame) => void) {
    await this.changeCategory("record");
    this.emitFrame = onFrame;
    this.openCount++;
    return () => void this.openCount--;
  }

  async configurePlayback() {
    await this.changeCategory("playback");
    this.configureCount++;
  }

  private async changeCategory(category: "record" | "playback") {
    this.hasOverlapped ||= this.isBusy || this.openCount > 0;
    this.isBusy = true;
    this.category = category;
    await new Promise((resolve) => setTimeout(resolve, TRANSITION_MS));
    this.isBusy = false;
    if (this.isFailing) throw new Error("Transition failed");
  }
}

function createFixture() {
  const driver = new FakeDriver();
  const listener = { onFrame: jest.fn(), onError: jest.fn() };
  return { driver, listener, session: createAudioSession(driver) };
}

beforeEach(() => jest.useFakeTimers());

test("a stream closed during its start leaves the microphone closed", async () => {
  const { driver, listener, session } = createFixture();
  const stream = session.openStream(listener);
  await jest.advanceTimersByTimeAsync(TRANSITION_MS / 2);

  stream.close();
  await jest.runAllTimersAsync();

  expect(driver.openCount).toBe(0);
});

test("a frame that arrives after close is dropped", async () => {
  const { driver, listener, session } = createFixture();
  const stream = session.openStream(listener);
  await jest.runAllTimersAsync();

  stream.close();
  driver.emitFrame(FRAME);

  expect(listener.onFrame).not.toHaveBeenCalled();
});

test("closing a replaced stream leaves its replacement open", async () => {
  const { driver, listener, session } = createFixture();
  const replacedStream = session.openStream(listener);
  session.openStream(listener);
  await jest.runAllTimersAsync();

  replacedStream.close();

  expect(driver.openCount).toBe(1);
});

test("a failed start is reported to the listener", async () => {
  const { driver, listener, session } = createFixture();
  driver.isFailing = true;

  session.openStream(listener);
  await jest.runAllTimersAsync();

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test("playback suspends a stream until the lock is released", async () => {
  const { driver, listener, session } = createFixture();
  session.openStream(listener);
  await jest.runAllTimersAsync();

  const lock = session.acquirePlaybackLock();
  await jest.runAllTimersAsync();
  expect(driver.openCount).toBe(0);

  (await lock)();
  await jest.runAllTimersAsync();
  expect(driver.openCount).toBe(1);
});

test("consecutive sounds configure the session once", async () => {
  const { driver, session } = createFixture();

  void session.acquirePlaybackLock();
  void session.acquirePlaybackLock();
  await jest.runAllTimersAsync();

  expect(driver.configureCount).toBe(1);
});

test("a failed playback transition does not block capture", async () => {
  const { driver, listener, session } = createFixture();
  driver.isFailing = true;
  const result = session.acquirePlaybackLock().catch((error: Error) => error.message);
  await jest.runAllTimersAsync();
  driver.isFailing = false;

  session.openStream(listener);
  await jest.runAllTimersAsync();

  expect(await result).toBe("Transition failed");
  expect(driver.openCount).toBe(1);
});

test("capture and playback exclude each other in any call order", async () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom("open", "close", "lock", "unlock"), fc.constantFrom(0, 20, 120)),
    { maxLength: 20, size: "max" },
  );
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { driver, listener, session } = createFixture();
      const heldLocks: (() => void)[] = [];
      let stream: PitchStream | undefined;
      let isCaptureRequested = false;
      let hasConflict = false;

      for (const [action, delayMs] of sequence) {
        if (action === "open") stream = session.openStream(listener);
        if (action === "close") stream?.close();
        if (action === "open" || action === "close") isCaptureRequested = action === "open";
        if (action === "lock")
          void session.acquirePlaybackLock().then((lock) => heldLocks.push(lock));
        if (action === "unlock") heldLocks.pop()?.();
        if (delayMs > 0) await jest.advanceTimersByTimeAsync(delayMs);
        hasConflict ||= heldLocks.length > 0 && driver.category !== "playback";
      }
      await jest.runAllTimersAsync();

      expect(hasConflict || driver.hasOverlapped).toBe(false);
      expect(driver.openCount).toBe(isCaptureRequested && heldLocks.length === 0 ? 1 : 0);
    }),
  );
});
