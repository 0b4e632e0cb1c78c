import { CONFIG, createMetronomeFixture } from "./metronomeFixture";

const STOPPED = { isRunning: false, isSoundUnavailable: false, anchor: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("start", () => {
  test("the first interval is as long as the others, however slow the load", async () => {
    const { output, engine, getClickTimesMs } = createMetronomeFixture();
    output.loadDelayMs = 330;

    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(2000);

    expect(getClickTimesMs()).toEqual([0, 500, 1000, 1500]);
  });

  test("beat 1 of each bar is accented", async () => {
    const { engine, getAccents } = createMetronomeFixture();

    engine.start({ ...CONFIG, bpm: 250, beatsPerBar: 3 });
    await jest.advanceTimersByTimeAsync(800);

    expect(getAccents()).toEqual([true, false, false, true]);
  });

  test("the clicks keep their interval across the end of the track", async () => {
    const { engine, getClickTimesMs } = createMetronomeFixture();

    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(30_600);

    expect(getClickTimesMs().slice(-3)).toEqual([29_500, 30_000, 30_500]);
  });

  test("a restart during a load plays one track", async () => {
    const { output, engine } = createMetronomeFixture();
    output.loadDelayMs = 100;
    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(50);

    engine.stop();
    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(1000);

    expect([output.playbacks.length, output.loadedSounds.size]).toEqual([1, 1]);
  });
});

describe("the anchor", () => {
  test("is null until the track plays", async () => {
    const { output, engine } = createMetronomeFixture();
    output.loadDelayMs = 330;

    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(300);

    expect(engine.getSnapshot()).toEqual({ ...STOPPED, isRunning: true });
  });

  test("follows a player whose clock runs 1% slow", async () => {
    const { output, engine, getAnchorPosition } = createMetronomeFixture();
    output.clockRatio = 0.99;

    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getAnchorPosition()).toBeCloseTo(3.6, 1);
  });

  test("is not republished while it matches the player", async () => {
    const { engine } = createMetronomeFixture();
    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(10);
    const listener = jest.fn();
    engine.subscribe(listener);

    await jest.advanceTimersByTimeAsync(65_000);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe("stop", () => {
  test.each([
    ["the first load", 50],
    ["playback", 500],
    ["the debounce", 1050],
    ["the load of a new track", 1170],
    ["the seek of a new track", 1260],
  ])("during %s leaves no sound, player or timer", async (_phase, stopTimeMs) => {
    const { output, engine } = createMetronomeFixture();
    output.loadDelayMs = 100;
    output.seekDelayMs = 100;
    engine.start(CONFIG);
    setTimeout(() => engine.update({ ...CONFIG, bpm: 90 }), 1000);
    await jest.advanceTimersByTimeAsync(stopTimeMs);

    engine.stop();
    await jest.advanceTimersByTimeAsync(2000);

    expect([output.playingCount, output.loadedSounds.size, jest.getTimerCount()]).toEqual([
      0, 0, 0,
    ]);
    expect(engine.getSnapshot()).toEqual(STOPPED);
  });

  test("an interruption stops the metronome, and a pending change does not restart it", async () => {
    const { output, engine } = createMetronomeFixture();
    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(700);
    engine.update({ ...CONFIG, bpm: 90 });

    output.interrupt();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(engine.getSnapshot()).toEqual(STOPPED);
    expect(output.loadedSounds.size).toBe(0);
  });
});

describe("without audio", () => {
  test("a failed load reports sound as unavailable and keeps the anchor running", async () => {
    const { output, engine, getAnchorPosition } = createMetronomeFixture();
    output.isFailing = true;

    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(1250);

    expect(engine.getSnapshot()).toMatchObject({ isRunning: true, isSoundUnavailable: true });
    expect(getAnchorPosition()).toBeCloseTo(2.5);
  });

  test("a player error keeps the position in the bar", async () => {
    const { output, engine, getAnchorPosition } = createMetronomeFixture();
    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(750);

    output.interrupt("failed");
    await jest.advanceTimersByTimeAsync(500);

    expect(getAnchorPosition()).toBeCloseTo(2.5);
  });

  test("a failed change silences the track at the old tempo", async () => {
    const { output, engine } = createMetronomeFixture();
    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(100);
    output.isFailing = true;

    engine.update({ ...CONFIG, bpm: 60 });
    await jest.advanceTimersByTimeAsync(500);

    expect(output.playingCount).toBe(0);
    expect(engine.getSnapshot()).toMatchObject({ isSoundUnavailable: true, anchor: { bpm: 60 } });
  });

  test("a tempo change still moves the anchor", async () => {
    const { output, engine, getAnchorPosition } = createMetronomeFixture();
    output.isFailing = true;
    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(380);

    engine.update({ ...CONFIG, bpm: 60 });
    await jest.advanceTimersByTimeAsync(1620);

    expect(getAnchorPosition()).toBeCloseTo(2.5);
  });

  test("the next start tries audio again", async () => {
    const { output, engine } = createMetronomeFixture();
    output.isFailing = true;
    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(100);
    engine.stop();
    output.isFailing = false;

    engine.start(CONFIG);
    await jest.advanceTimersByTimeAsync(100);

    expect(output.playingCount).toBe(1);
    expect(engine.getSnapshot().isSoundUnavailable).toBe(false);
  });
});
