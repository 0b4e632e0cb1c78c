import { createAudioSession } from "@/services/audio/audioSession";

import { sessionDriver } from "../sessionDriver";
import { createSoundLoader } from "../soundLoader";
import { native, resetNativeState } from "./expoFakes";

jest.mock("expo-audio", () => jest.requireActual("./expoFakes").expoAudio);
jest.mock("expo-file-system", () => jest.requireActual("./expoFakes").expoFileSystem);

function createFixture() {
  const session = createAudioSession(sessionDriver);
  const loader = createSoundLoader(session);
  const onEnd = jest.fn();
  const audio = { samples: new Int16Array(8), sampleRateHz: 44_100 };
  return { session, onEnd, loadSound: () => loader(audio, { isLooping: true, onEnd }) };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeState();
});

describe("capture", () => {
  test("a planar stereo chunk yields its first channel at the delivered rate", async () => {
    const onFrame = jest.fn();
    await sessionDriver.startMicrophone(onFrame);
    const data = new Float32Array(4096).fill(1, 2048).buffer;

    native.streams[0].events.emit("audioStreamBuffer", { data, sampleRate: 48_000, channels: 2 });

    expect(onFrame.mock.calls).toEqual([
      [{ samples: new Float32Array(2048), sampleRateHz: 48_000 }],
    ]);
  });

  test("a stream that fails to start is released", async () => {
    native.isStreamFailing = true;

    await expect(sessionDriver.startMicrophone(jest.fn())).rejects.toThrow("in use");
    expect(native.streams[0].isReleased).toBe(true);
  });
});

describe("playback", () => {
  test("after capture the mode is reset, then set to mix and to ignore the silent switch", async () => {
    const { session, loadSound } = createFixture();
    (await loadSound()).release();
    const stream = session.openStream({ onFrame: jest.fn(), onError: jest.fn() });
    await jest.runAllTimersAsync();
    stream.close();
    native.audioModes = [];

    await loadSound();

    expect(native.audioModes).toEqual([
      { playsInSilentMode: true, interruptionMode: "doNotMix" },
      { playsInSilentMode: true, interruptionMode: "mixWithOthers" },
    ]);
  });

  test("a seek has zero tolerance", async () => {
    const sound = await createFixture().loadSound();

    await sound.play(1250);

    expect(native.players[0].seekTo).toHaveBeenCalledWith(1.25, 0, 0);
  });

  test("a sound released during its seek does not start", async () => {
    const sound = await createFixture().loadSound();

    const started = sound.play(1250);
    sound.release();
    await started;

    expect(native.players[0].isPlaying).toBe(false);
  });

  test.each([
    ["a pause before playback starts", [{}], []],
    ["a pause by the system", [{ timeControlStatus: "playing" }, {}], [["stopped"]]],
    ["the end of the audio", [{ didJustFinish: true }], [["stopped"]]],
    ["a player error", [{ error: "Source error" }], [["failed"]]],
  ])("onEnd interprets %s", async (_name, statuses, expectedCalls) => {
    const { loadSound, onEnd } = createFixture();
    await (await loadSound()).play(0);

    statuses.forEach((status) => native.players[0].emitStatus(status));

    expect(onEnd.mock.calls).toEqual(expectedCalls);
  });

  test("our own pause is not reported as an interruption", async () => {
    const { loadSound, onEnd } = createFixture();
    const sound = await loadSound();
    native.players[0].emitStatus({ timeControlStatus: "playing" });

    sound.pause();
    native.players[0].emitStatus({});

    expect(onEnd).not.toHaveBeenCalled();
  });

  test("loading resolves when the player reports that it is loaded", async () => {
    native.isPlayerPreloaded = false;
    const sound = createFixture().loadSound();
    await jest.advanceTimersByTimeAsync(100);

    native.players[0].emitStatus({ isLoaded: true });

    await expect(sound).resolves.toHaveProperty("play");
  });

  test("a player that never loads times out and leaves no player or file", async () => {
    native.isPlayerPreloaded = false;

    const result = createFixture()
      .loadSound()
      .catch((error: Error) => error.message);
    await jest.runAllTimersAsync();

    expect(await result).toContain("3000 ms");
    expect([native.players[0].isReleased, native.files.size]).toEqual([true, 0]);
  });
});

describe("sound files", () => {
  test("release deletes the file, and can be repeated", async () => {
    const sound = await createFixture().loadSound();

    sound.release();
    sound.release();

    expect(native.files.size).toBe(0);
  });

  test("release tolerates a purged cache", async () => {
    const sound = await createFixture().loadSound();
    native.files.clear();

    expect(sound.release).not.toThrow();
  });

  test("the first load deletes the files of an earlier process", async () => {
    native.files.add("0.wav").add("7.wav");

    await createFixture().loadSound();

    expect([...native.files]).toEqual(["0.wav"]);
  });
});
